// Devices that sync through a fake server. Only one app can be rendered at a time, so every other
// device is `{ services, dispatch, getState, sync }`: a store without screens or timers.
import { createFakeServer } from '../dev/fakes/createFakeServer';
import { seedInstallation } from '../dev/seedInstallation';
import { getRecordKey } from '../src/domain/records';
import { openStore } from '../src/redux/openStore';
import { selectLoadedEntries, selectSyncKey } from '../src/redux/selectors/syncSelectors';
import { runSyncCycle } from '../src/redux/sync/cycleThunks';
import { joinAsChild, joinAsParent, turnOnSync } from '../src/redux/sync/membershipThunks';
import { addNote } from '../src/redux/thunks/noteThunks';
import { createTestServices } from './createTestServices';
import { buildStaff, TEST_PIN } from './factories';

/** Returns the `services` of a fresh install whose `api` reaches `server`. */
export async function createServicesFor(server) {
  const services = await createTestServices();
  return { ...services, api: server.createApi(services.network) };
}

/** Opens the stores of `services`, as a start of the app does. */
export async function openDevice(services) {
  const { dispatch, getState } = await openStore(services);
  return { services, dispatch, getState, sync: () => dispatch(runSyncCycle()) };
}

/** Runs a cycle and waits until its checkpoint is written, so the app can start on `services`. */
async function finishSetup(device) {
  const error = await device.sync();
  if (error) throw error;
  await device.dispatch((_dispatch, _getState, { flushState }) => flushState());
  return device;
}

/** Returns a parent that holds `records` and has sync off. */
export async function createLocalParent(server, records = []) {
  const services = await createServicesFor(server);
  await seedInstallation(services, { role: 'parent', pin: TEST_PIN, records });
  return openDevice(services);
}

/** Returns `{ server, syncKey, parent }`, where `parent` has uploaded `records`. */
export async function createWorkspace(records, server = createFakeServer()) {
  const parent = await createLocalParent(server, records);
  await parent.dispatch(turnOnSync());
  await finishSetup(parent);
  return { server, syncKey: selectSyncKey(parent.getState()), parent };
}

/** Returns a child that has downloaded the workspace. Render it with `startApp(child.services)`. */
export async function addChild({ server, syncKey }) {
  const child = await openDevice(await createServicesFor(server));
  await child.dispatch(joinAsChild(syncKey));
  return finishSetup(child);
}

/** Returns another parent that has downloaded the workspace. */
export async function addParent({ server, syncKey }) {
  const parent = await openDevice(await createServicesFor(server));
  await parent.dispatch(joinAsParent({ syncKey, pin: TEST_PIN }));
  return finishSetup(parent);
}

/** Simulates a kill and a new start. State that was not written yet is lost with its timer. */
export function restartDevice({ services }) {
  jest.clearAllTimers();
  services.disk.clearFaults();
  return openDevice(services);
}

/** Resolves to the note. */
export async function writeNote(device, text) {
  const [entry] = await device.dispatch(addNote({ staffMember: buildStaff(), text }));
  return entry.record;
}

/** Resolves to the entries in all three stores of `device`. */
export function readEntries(device) {
  return device.dispatch(async (_dispatch, getState, { history }) => {
    const historyEntries = await Promise.all(
      ['pending', 'failed', 'synced'].map((status) => history.readEntriesByStatus(status, -1)),
    );
    return [...selectLoadedEntries(getState()), ...historyEntries.flat()];
  });
}

/** Returns `records` without `device` and `pin` records, in a fixed order. */
export function getContent(records) {
  return records
    .filter(({ type }) => type !== 'device' && type !== 'pin')
    .sort((first, second) => getRecordKey(first).localeCompare(getRecordKey(second)));
}

/** While a session is in both Redux and SQLite, the copy in Redux is the one that counts. */
export async function readContent(device) {
  const records = (await readEntries(device)).map((entry) => entry.record).reverse();
  return getContent([...new Map(records.map((record) => [getRecordKey(record), record])).values()]);
}

export async function readUnsyncedEntries(device) {
  return (await readEntries(device)).filter((entry) => entry.syncStatus !== 'synced');
}
