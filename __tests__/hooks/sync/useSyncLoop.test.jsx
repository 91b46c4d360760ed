import { act, screen } from '@testing-library/react-native';
import { buildItems, buildNote } from '../../../test-utils/factories';
import { advanceTime, restartApp, setAppState, startApp } from '../../../test-utils/renderApp';
import {
  getPushedBatches,
  holdNextResponse,
  isPull,
  PULL_ROUTE,
  refuseRequests,
} from '../../../test-utils/serverFaults';
import { startLocalParent, startSyncedParent } from '../../../test-utils/syncActions';
import { addChild, createWorkspace } from '../../../test-utils/syncDevices';
import { openTab, tapItem } from '../../../test-utils/userActions';

const items = buildItems(2);
const buildNotes = (count) =>
  Array.from({ length: count }, () => buildNote({ date: '2026-01-01' }));
const setOnline = (services, isOnline) => act(async () => services.network.setOnline(isOnline));

async function startWithoutRequests() {
  const workspace = await startSyncedParent(items);
  workspace.server.requests.length = 0;
  return workspace;
}

test('shows "Sync off" and sends nothing without a key', async () => {
  const { server } = await startLocalParent(items);

  await tapItem('Item 1');
  await advanceTime(60_000);

  expect(screen.getByText('Sync off')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('shows "Sync off" and keeps working once the key is refused', async () => {
  const { server } = await startSyncedParent(items);
  refuseRequests(server, () => true, 401);

  await advanceTime(30_000);
  await tapItem('Item 1');

  expect(screen.getByText('Sync off')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /^Item 1,/ })).toBeChecked();
});

test('pushes quick taps together a second later', async () => {
  const { server } = await startWithoutRequests();
  await tapItem('Item 1');
  await tapItem('Item 2');
  expect(screen.getByText('Pending 1')).toBeOnTheScreen();

  await advanceTime(1000);

  expect(getPushedBatches(server)).toHaveLength(1);
  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('shows "Offline" while nothing waits', async () => {
  const { services } = await startSyncedParent(items);

  await setOnline(services, false);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('keeps the queue across a restart and pushes it on reconnect', async () => {
  const { services } = await startSyncedParent(items);
  await setOnline(services, false);
  await tapItem('Item 1');
  await restartApp(services);
  expect(screen.getByText('Pending 1')).toBeOnTheScreen();

  await setOnline(services, true);
  await advanceTime(0);

  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('does not wait for a hung request after a reconnect', async () => {
  const { server, services } = await startSyncedParent(items);
  holdNextResponse(server, isPull);
  await tapItem('Item 1');
  await advanceTime(1000);

  await setOnline(services, false);
  await setOnline(services, true);
  await advanceTime(0);

  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('backs off during an outage, whatever is tapped', async () => {
  const { server } = await startWithoutRequests();
  server.setReachable(false);

  for (let second = 0; second < 15; second += 1) {
    await tapItem('Item 1');
    await advanceTime(1000);
  }

  // At 1 s, then after 1 to 2, 2 to 4, 4 to 8 and 8 to 16 s.
  expect(server.requests).toHaveLength(4);
});

test('waits as long as a 429 asks', async () => {
  const { server } = await startWithoutRequests();
  refuseRequests(server, () => true, 429, { 'retry-after': '120' });

  await advanceTime(149_000);

  expect(server.requests).toHaveLength(1);
});

test('pushes a waiting change on leaving the foreground, then sends nothing', async () => {
  const { server } = await startWithoutRequests();
  await tapItem('Item 1');

  await setAppState('background');
  await advanceTime(0);
  const requestCount = server.requests.length;
  await advanceTime(120_000);

  expect(getPushedBatches(server)).toHaveLength(1);
  expect(server.requests).toHaveLength(requestCount);
});

test('pulls on return to the foreground', async () => {
  const { server } = await startWithoutRequests();
  await setAppState('background');

  await setAppState('active');
  await advanceTime(0);

  expect(server.requests.filter(isPull)).toHaveLength(1);
});

test('polls a child every 30 seconds, on the Calendar too', async () => {
  const workspace = await createWorkspace(items);
  await startApp((await addChild(workspace)).services);
  await openTab('Calendar');
  workspace.server.requests.length = 0;

  await advanceTime(90_000);

  expect(workspace.server.requests.map(({ route }) => route)).toEqual(Array(3).fill(PULL_ROUTE));
});

test('reads and writes as much for a tap with 500 past records as with none', async () => {
  async function measureTap(records) {
    const { services } = await startSyncedParent([...items, ...records]);
    await advanceTime(30_000);
    services.disk.resetCounters();
    await tapItem('Item 1');
    await advanceTime(1000);
    await screen.unmount();
    return services.disk.getCounters();
  }

  expect(await measureTap(buildNotes(500))).toEqual(await measureTap([]));
});
