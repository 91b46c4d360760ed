import { screen } from '@testing-library/react-native';
import { FAKE_SERVER_URL } from '../../dev/fakes/createFakeServer';
import { formatSyncKey } from '../../src/domain/syncKey';
import { buildItem, buildNote, TEST_PIN } from '../../test-utils/factories';
import { advanceTime, renderApp, startApp } from '../../test-utils/renderApp';
import { hasRecords, refuseRequests } from '../../test-utils/serverFaults';
import {
  confirmAction,
  getShownSyncKey,
  openSyncSettings,
  startLocalParent,
  startSyncedParent,
} from '../../test-utils/syncActions';
import {
  addChild,
  addParent,
  createWorkspace,
  getContent,
  openDevice,
  readContent,
  readEntries,
  writeNote,
} from '../../test-utils/syncDevices';
import { enterPin, pressButton, tapItem } from '../../test-utils/userActions';

const records = getContent([buildItem(), buildNote()]);

async function openWithSyncOn() {
  const workspace = await startSyncedParent(records);
  await openSyncSettings();
  return workspace;
}

test('says that sync is unavailable in a build without a server', async () => {
  await renderApp();

  await openSyncSettings();

  expect(screen.getByText('Sync is unavailable')).toBeOnTheScreen();
});

test('opens from the "Sync off" banner, behind the PIN', async () => {
  await startLocalParent(records);

  await pressButton(/^Sync off,/);
  await enterPin(TEST_PIN);

  expect(screen.getByText('Sync is off')).toBeOnTheScreen();
});

test('names the server before anything is sent', async () => {
  const { server } = await startLocalParent(records);
  await openSyncSettings();

  await pressButton('Turn on sync');

  expect(screen.getByText(`uploaded to ${FAKE_SERVER_URL}`, { exact: false })).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('uploads everything so far when sync is turned on', async () => {
  const { server } = await startLocalParent(records);
  await openSyncSettings();

  await confirmAction('Turn on sync', 'Turn on and upload');

  expect(getContent(server.getRecords(getShownSyncKey()))).toEqual(records);
});

test('stays off when the server cannot be reached', async () => {
  const { server } = await startLocalParent(records);
  server.setReachable(false);
  await openSyncSettings();

  await confirmAction('Turn on sync', 'Turn on and upload');

  expect(screen.getByText(/^Could not reach the server/)).toBeOnTheScreen();
  expect(screen.getByText('Sync is off')).toBeOnTheScreen();
});

test('copies the key', async () => {
  const { services, syncKey } = await openWithSyncOn();

  await pressButton('Copy');

  expect(services.clipboard.copiedTexts).toEqual([formatSyncKey(syncKey)]);
});

test('prints the key', async () => {
  const { services, syncKey } = await openWithSyncOn();

  await pressButton('Print');

  expect(services.printing.printedDocuments[0]).toContain(formatSyncKey(syncKey));
});

test('lists a child that joined', async () => {
  await addChild(await openWithSyncOn());

  await pressButton('Sync now');

  expect(screen.getByText('Child')).toBeOnTheScreen();
});

test('warns about a second parent', async () => {
  await addParent(await openWithSyncOn());

  await pressButton('Sync now');

  expect(screen.getByText('More than one parent')).toBeOnTheScreen();
});

test('lists a failed change and pushes it again', async () => {
  const { server } = await startSyncedParent(records);
  refuseRequests(server, hasRecords, 400);
  await tapItem('Unlock the door');
  await advanceTime(1000);
  await openSyncSettings();
  expect(await screen.findByText('Checks: Opening, Tue 12 Jan')).toBeOnTheScreen();

  server.intercept(null);
  await pressButton('Try again');

  expect(screen.queryByText('1 failed change')).not.toBeOnTheScreen();
  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('moves another parent’s last note to the new key, without the old devices', async () => {
  const workspace = await openWithSyncOn();
  const secondParent = await addParent(workspace);
  const note = await writeNote(secondParent, 'Milk');
  await secondParent.sync();

  await confirmAction(/^Replace the key,/, 'Replace key');

  const serverRecords = workspace.server.getRecords(getShownSyncKey());
  expect(workspace.server.getRecords(workspace.syncKey)).toBeUndefined();
  expect(getContent(serverRecords)).toEqual(getContent([...records, note]));
  expect(serverRecords.filter(({ type }) => type === 'device')).toHaveLength(1);
});

test('erases the server’s copy and keeps the device’s', async () => {
  const { server, syncKey, services } = await openWithSyncOn();

  await confirmAction(/^Turn off sync,/, 'Turn off and erase');

  expect(screen.getByText('Sync is off')).toBeOnTheScreen();
  expect(server.getRecords(syncKey)).toBeUndefined();
  expect(await readContent(await openDevice(services))).toEqual(records);
});

test('keeps the key when the server’s copy could not be erased', async () => {
  const { server, syncKey } = await openWithSyncOn();
  server.setReachable(false);

  await confirmAction(/^Turn off sync,/, 'Turn off and erase');

  expect(screen.getByText('Could not turn off sync')).toBeOnTheScreen();
  expect(getShownSyncKey()).toBe(syncKey);
});

test('becomes a child that holds no PIN', async () => {
  const { services } = await openWithSyncOn();

  await confirmAction(/^Change to child,/, 'Change role');

  const types = (await readEntries(await openDevice(services))).map(({ record }) => record.type);
  expect(screen.getByRole('button', { name: 'Device menu' })).toBeOnTheScreen();
  expect(types).not.toContain('pin');
});

test('reconnects with the PIN after its token is refused', async () => {
  const workspace = await createWorkspace(records);
  const restoreDump = workspace.server.createDump();
  const secondParent = await addParent(workspace);
  const note = await writeNote(secondParent, 'Milk');
  await secondParent.sync();
  restoreDump();
  await startApp(secondParent.services);
  await openSyncSettings();

  await pressButton('Reconnect with the PIN');
  await pressButton('Continue as parent');
  await enterPin(TEST_PIN);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(workspace.server.getRecords(workspace.syncKey)).toContainEqual(note);
});
