// One suite, through the app's API client, against the fake server and the real one.
import { createHash } from 'node:crypto';
import { createFakeServer } from '../../dev/fakes/createFakeServer';
import { createApiClient } from '../../src/services/api/createApiClient';
import {
  buildClosedDate,
  buildCompletionRecord,
  buildDevice,
  buildItem,
  buildItems,
  buildLocation,
  buildNote,
  buildQrItem,
  buildSession,
  buildSettings,
  buildStaff,
  TEST_PIN,
} from '../../test-utils/factories';
import { startTestServer } from '../../test-utils/startTestServer';

const EARLIER = '2026-12-01T00:00:00.000Z';
const LATER = '2027-02-01T00:00:00.000Z';
const PIN_RECORD = {
  type: 'pin',
  id: 'pin',
  updatedAt: EARLIER,
  pinSalt: 'salt',
  pinHash: createHash('sha256').update(`salt${TEST_PIN}`).digest('hex'),
};

let realServer;

beforeAll(async () => {
  realServer = await startTestServer();
}, 120_000);

afterAll(() => realServer.stop());

describe.each([
  { serverName: 'fake', createApi: () => createFakeServer().createApi() },
  { serverName: 'real', createApi: () => createApiClient(realServer.url) },
])('the $serverName server', ({ createApi }) => {
  let api;
  let parent;
  let child;

  beforeEach(async () => {
    api = createApi();
    parent = await api.createWorkspace();
    child = { syncKey: parent.syncKey };
  });

  const pushRecords = (access, records, lastAcknowledgedAt = null) =>
    api.pushRecords(access, { records, lastAcknowledgedAt });
  const pullRecords = async (access, since = null) =>
    (await api.pullRecords(access, since)).records;
  const expectError = (promise, kind) => expect(promise).rejects.toMatchObject({ kind });

  test('creates a key of 20 Crockford base32 characters', () => {
    expect(parent.syncKey).toMatch(/^[0-9A-HJKMNP-TV-Z]{20}$/);
  });

  test('returns every type of record as it was pushed', async () => {
    const item = buildQrItem({ title: '冷蔵庫 🧊' });
    const records = [
      ...[PIN_RECORD, buildDevice(), buildSettings(), buildLocation(), buildStaff(), item],
      ...[buildClosedDate(), buildSession({ doneItems: [item] }), buildCompletionRecord()],
      buildNote(),
    ];

    await pushRecords(parent, records);

    expect(await pullRecords(parent)).toEqual(records);
  });

  test('returns 200 records a page, and then nothing', async () => {
    await pushRecords(parent, buildItems(200));
    await pushRecords(parent, buildItems(1));

    const firstPage = await api.pullRecords(child, null);
    const secondPage = await api.pullRecords(child, firstPage.cursor);

    expect([firstPage.records.length, firstPage.hasMore]).toEqual([200, true]);
    expect([secondPage.records.length, secondPage.hasMore]).toEqual([1, false]);
    expect(await pullRecords(child, secondPage.cursor)).toEqual([]);
  });

  test('returns a late push of an old edit to a cursor that has moved on', async () => {
    await pushRecords(parent, [buildItem({ updatedAt: LATER })]);
    const { cursor } = await api.pullRecords(child, null);
    const oldItem = buildItem({ updatedAt: EARLIER });

    await pushRecords(parent, [oldItem]);

    expect(await pullRecords(child, cursor)).toEqual([oldItem]);
  });

  test.each([
    { age: 'newer', updatedAt: LATER, expectedTitle: 'Pushed' },
    { age: 'equally old', updatedAt: buildItem().updatedAt, expectedTitle: 'Stored' },
    { age: 'older', updatedAt: EARLIER, expectedTitle: 'Stored' },
  ])('returns "$expectedTitle" after a push that is $age', async ({ updatedAt, expectedTitle }) => {
    const item = buildItem({ title: 'Stored' });
    await pushRecords(parent, [item]);
    const { cursor } = await api.pullRecords(parent, null);

    await pushRecords(parent, [{ ...item, title: 'Pushed', updatedAt }]);

    expect(await pullRecords(parent, cursor)).toMatchObject([{ title: expectedTitle }]);
  });

  test('changes nothing when a push is repeated', async () => {
    const records = [buildItem(), buildNote()];
    await pushRecords(parent, records);
    const { cursor } = await api.pullRecords(parent, null);

    await pushRecords(parent, records);

    expect(await pullRecords(parent, cursor)).toEqual([]);
  });

  test('never replaces a note', async () => {
    const note = buildNote();
    await pushRecords(parent, [note]);

    await pushRecords(parent, [{ ...note, text: 'Changed', updatedAt: LATER }]);

    expect(await pullRecords(parent)).toEqual([note]);
  });

  test('rejects an invalid record alone, and names the field', async () => {
    const note = buildNote();

    const { rejections } = await pushRecords(parent, [buildItem({ title: '' }), note]);

    expect(rejections).toEqual([{ index: 0, message: expect.stringMatching(/^title: /) }]);
    expect(await pullRecords(parent)).toEqual([note]);
  });

  test('refuses a push of more than 200 records as too large', async () => {
    await expectError(pushRecords(parent, buildItems(201)), 'tooLarge');
  });

  test('accepts its own acknowledgement, and reports a conflict for a later one', async () => {
    const { acknowledgedAt } = await pushRecords(parent, []);
    await pushRecords(parent, [], acknowledgedAt);

    await expectError(pushRecords(parent, [], '2999-01-01T00:00:00.000Z'), 'conflict');
  });

  test('hides the PIN from a child', async () => {
    await pushRecords(parent, [PIN_RECORD]);

    expect(await pullRecords(child)).toEqual([]);
  });

  test('lets a child add its device record, but not change one', async () => {
    const device = buildDevice();
    await pushRecords(child, [device]);

    await pushRecords(child, [{ ...device, updatedAt: LATER }]);

    expect(await pullRecords(parent)).toEqual([device]);
  });

  test('forbids every other write by a child', async () => {
    await expectError(pushRecords(child, [buildNote()]), 'forbidden');
    await expectError(pushRecords(child, [buildDevice({ role: 'parent' })]), 'forbidden');
    await expectError(api.deleteWorkspace(child), 'forbidden');
  });

  test('keeps the records and tokens of two workspaces apart', async () => {
    const other = await api.createWorkspace();
    await pushRecords(parent, [buildNote()]);

    expect(await pullRecords(other)).toEqual([]);
    await expectError(pullRecords({ ...parent, syncKey: other.syncKey }), 'forbidden');
  });

  test('refuses the key of an erased workspace', async () => {
    await api.deleteWorkspace(parent);

    await expectError(pullRecords(child), 'unauthorized');
  });

  test('exchanges the PIN for a working token', async () => {
    await pushRecords(parent, [PIN_RECORD]);

    const { parentToken } = await api.createParentToken(child, { pin: TEST_PIN });

    expect(await pullRecords({ ...child, parentToken })).toEqual([PIN_RECORD]);
  });

  test('refuses even the right PIN for a minute after five wrong ones', async () => {
    await pushRecords(parent, [PIN_RECORD]);
    for (const pin of ['0000', '0001', '0002', '0003', '0004']) {
      await expectError(api.createParentToken(child, { pin }), 'forbidden');
    }

    await expect(api.createParentToken(child, { pin: TEST_PIN })).rejects.toMatchObject({
      kind: 'rateLimited',
      retryAfterSeconds: expect.closeTo(60, -1),
    });
  });
});
