import { screen } from '@testing-library/react-native';
import { turnOffSync } from '../../src/redux/sync/membershipThunks';
import { buildItem, buildNote, TEST_PIN } from '../../test-utils/factories';
import { advanceTime, startApp } from '../../test-utils/renderApp';
import { holdNextResponse, isPull } from '../../test-utils/serverFaults';
import { chooseFromChildMenu, submitKey } from '../../test-utils/syncActions';
import {
  addChild,
  createWorkspace,
  getContent,
  openDevice,
  readContent,
  readEntries,
  writeNote,
} from '../../test-utils/syncDevices';
import { enterPin, pressButton, pressSheetButton } from '../../test-utils/userActions';

const records = getContent([buildItem(), buildNote()]);

async function startChild() {
  const workspace = await createWorkspace(records);
  const { services } = await addChild(workspace);
  await startApp(services);
  return { ...workspace, services };
}

test('changes to parent with the PIN alone', async () => {
  await startChild();

  await chooseFromChildMenu('Change to parent');
  await pressButton('Continue as parent');
  await enterPin(TEST_PIN);

  expect(await screen.findByRole('checkbox', { name: /^Unlock the door,/ })).toBeOnTheScreen();
});

test('says that changing to parent needs the server', async () => {
  const { server } = await startChild();
  server.setReachable(false);

  await chooseFromChildMenu('Change to parent');

  expect(screen.getByText('Could not connect')).toBeOnTheScreen();
});

test('leaves without a PIN, and keeps no record', async () => {
  const { services } = await startChild();

  await chooseFromChildMenu('Leave this workplace');
  await pressSheetButton('Remove and leave');

  expect(screen.getByText('How will this device be used?')).toBeOnTheScreen();
  expect(await readEntries(await openDevice(services))).toEqual([]);
});

test('offers a backup before leaving a workspace that was erased', async () => {
  const { parent } = await startChild();
  await parent.dispatch(turnOffSync());
  await advanceTime(30_000);

  await chooseFromChildMenu('Leave this workplace');
  expect(screen.getByText('2 records may exist only on this device')).toBeOnTheScreen();
  await pressSheetButton('Make a backup first');

  expect(screen.getByRole('heading', { name: 'Backup' })).toBeOnTheScreen();
});

test('holds only the new workspace after a switch during a slow poll', async () => {
  const { server, parent, services } = await startChild();
  const otherRecords = [buildNote()];
  const other = await createWorkspace(otherRecords, server);
  await writeNote(parent, 'For the first workspace');
  await parent.sync();
  const poll = holdNextResponse(server, isPull);
  await advanceTime(30_000);

  await chooseFromChildMenu('Enter another key');
  await submitKey(other.syncKey);
  poll.release();
  await advanceTime(0);

  expect(await readContent(await openDevice(services))).toEqual(otherRecords);
});
