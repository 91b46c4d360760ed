// Devices that sync through a fake server. Only one app can be rendered at a time, so every other
// device is `{ services, dispatch, getState, sync }`: a store without screens or timers.
import { createFakeServer } from '../dev/fakes/createFakeServer';
import { seedInstallation } from '../dev/seedInstallation';
import { openStore } from '../src/redux/openStore';
import { selectSyncKey } from '../src/redux/selectors/syncSelectors';
import { runSyncCycle } from '../src/redux/sync/cycleThunks';
import { joinAsChild, joinAsParent, turnOnSync } from '../src/redux/sync/membershipThunks';
import { createTestServices } from './createTestServices';
import { TEST_PIN } from './factories';

/** Returns the `services` of a fresh install whose `api` reaches `server`. */
export async function createServicesFor(server, overrides) {
  const services = await createTestServices(overrides);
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
export async function createLocalParent(server, records = [], overrides) {
  const services = await createServicesFor(server, overrides);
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
