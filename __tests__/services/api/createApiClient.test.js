import { createFakeServer } from '../../../dev/fakes/createFakeServer';

const ACCESS = { syncKey: 'KEY', parentToken: 'token' };

const REQUESTS = [
  ['createWorkspace', []],
  ['deleteWorkspace', [ACCESS]],
  ['createParentToken', [ACCESS, { pin: '1234' }]],
  ['pushRecords', [ACCESS, { records: [], lastAcknowledgedAt: null }]],
  ['pullRecords', [ACCESS, null]],
];

describe.each([200, 401, 403])('a captive portal that answers %i', (status) => {
  test.each(REQUESTS)('makes %s fail as unreachable', async (methodName, methodArguments) => {
    const server = createFakeServer();
    server.intercept(() => ({ status, data: '<html>Sign in to Wi-Fi</html>' }));

    await expect(server.createApi()[methodName](...methodArguments)).rejects.toMatchObject({
      kind: 'unreachable',
    });
  });
});
