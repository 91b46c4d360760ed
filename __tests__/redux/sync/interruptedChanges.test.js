// Kills the app after each write of each change of role or key, then starts it and syncs.
import {
  selectMembership,
  selectOwnDeviceEntry,
  selectSyncKey,
} from '../../../src/redux/selectors/syncSelectors';
import { selectHasPin } from '../../../src/redux/slices/secretsSlice';
import {
  becomeChild,
  joinAsChild,
  joinAsParent,
  leaveWorkspace,
  replaceSyncKey,
  turnOnSync,
} from '../../../src/redux/sync/membershipThunks';
import { buildItem, buildNote, TEST_PIN } from '../../../test-utils/factories';
import '../../../test-utils/renderApp';
import {
  addChild,
  createWorkspace,
  getContent,
  readContent,
  readUnsyncedEntries,
  restartDevice,
  writeNote,
} from '../../../test-utils/syncDevices';

const MAX_WRITE_COUNT = 60;

const ownRecords = getContent([buildItem(), buildNote()]);
const otherRecords = getContent([buildItem(), buildNote()]);

async function createWorkspaces() {
  const own = await createWorkspace(ownRecords);
  return { own, other: await createWorkspace(otherRecords, own.server), server: own.server };
}

/**
 * Runs `prepare()` → `{ device, change, ...context }` with a kill after 0, 1, 2… writes, until the
 * change and its first cycle complete. Calls `expectOutcome(restartedDevice, context)` each time.
 */
async function expectAfterEachKill(prepare, expectOutcome) {
  for (let writeCount = 0; writeCount <= MAX_WRITE_COUNT; writeCount += 1) {
    const { device, change, ...context } = await prepare();
    device.services.disk.resetCounters();
    device.services.disk.failWritesAfter(writeCount);
    await device.dispatch(change).then(device.sync, () => {});
    const isComplete = device.services.disk.getCounters().writeCount < writeCount;

    const restartedDevice = await restartDevice(device);
    await restartedDevice.sync();
    await expectOutcome(restartedDevice, context);
    if (isComplete) return;
  }
  throw new Error(`The change did not complete within ${MAX_WRITE_COUNT} writes`);
}

function expectConsistentRole(device) {
  const state = device.getState();
  const { role, parentToken } = selectMembership(state);
  expect({ role, hasToken: parentToken !== null }).not.toEqual({ role: 'child', hasToken: true });
  expect({ role, hasPin: selectHasPin(state) }).not.toEqual({ role: 'parent', hasPin: false });
}

test('replacing the key leaves every record on the server once sync is on again', async () => {
  await expectAfterEachKill(
    async () => {
      const { server, parent } = await createWorkspace(ownRecords);
      return { device: parent, change: replaceSyncKey(), server };
    },
    async (parent, { server }) => {
      const hasWorkspace = server.getRecords(selectSyncKey(parent.getState())) !== undefined;
      if (!hasWorkspace) await parent.dispatch(turnOnSync()).then(parent.sync);
      expect(getContent(server.getRecords(selectSyncKey(parent.getState())))).toEqual(ownRecords);
      expect(await readUnsyncedEntries(parent)).toEqual([]);
    },
  );
});

test('becoming a child strands no record and leaves one role', async () => {
  await expectAfterEachKill(
    async () => {
      const workspace = await createWorkspace([]);
      const note = await writeNote(workspace.parent, 'Milk');
      return { device: workspace.parent, change: becomeChild(), note, ...workspace };
    },
    (device, { server, syncKey, note }) => {
      const { record } = selectOwnDeviceEntry(device.getState());
      expectConsistentRole(device);
      expect(record.role).toBe(selectMembership(device.getState()).role);
      expect(server.getRecords(syncKey)).toEqual(expect.arrayContaining([note, record]));
    },
  );
});

test('a child that becomes the parent of another workspace leaks nothing into it', async () => {
  await expectAfterEachKill(
    async () => {
      const { own, other } = await createWorkspaces();
      const change = joinAsParent({ syncKey: other.syncKey, pin: TEST_PIN });
      return { device: await addChild(own), change, other };
    },
    async (device, { other }) => {
      expectConsistentRole(device);
      await device.dispatch(joinAsParent({ syncKey: other.syncKey, pin: TEST_PIN }));
      await device.sync();
      expect(getContent(other.server.getRecords(other.syncKey))).toEqual(otherRecords);
    },
  );
});

test.each([
  { role: 'child', getDevice: addChild },
  { role: 'parent', getDevice: (workspace) => workspace.parent },
])('a $role that becomes a child of another workspace never mixes the two', async (testCase) => {
  await expectAfterEachKill(
    async () => {
      const { own, other } = await createWorkspaces();
      return { device: await testCase.getDevice(own), change: joinAsChild(other.syncKey), other };
    },
    async (device, { other }) => {
      expectConsistentRole(device);
      await device.dispatch(joinAsChild(other.syncKey));
      await device.sync();
      expect(await readContent(device)).toEqual(otherRecords);
    },
  );
});

test('a child that leaves and joins again downloads everything', async () => {
  await expectAfterEachKill(
    async () => {
      const workspace = await createWorkspace(ownRecords);
      return { device: await addChild(workspace), change: leaveWorkspace(), ...workspace };
    },
    async (child, { syncKey }) => {
      await child.dispatch(joinAsChild(syncKey));
      await child.sync();
      expect(await readContent(child)).toEqual(ownRecords);
    },
  );
});

test('a parent that joins with a replaced key uploads what only it has', async () => {
  await expectAfterEachKill(
    async () => {
      const { own, other } = await createWorkspaces();
      const change = joinAsParent({ syncKey: other.syncKey, pin: TEST_PIN });
      return { device: own.parent, change, own, other };
    },
    (parent, { own, other }) => {
      const expectedRecords = {
        [own.syncKey]: ownRecords,
        [other.syncKey]: getContent([...ownRecords, ...otherRecords]),
      };
      const syncKey = selectSyncKey(parent.getState());
      expect(getContent(own.server.getRecords(syncKey))).toEqual(expectedRecords[syncKey]);
    },
  );
});
