// Two parents and a child under dropped requests, lost responses, kills and skewed clocks.
import * as fc from 'fast-check';
import { isAppendOnly } from '../../../src/domain/records';
import { selectItems } from '../../../src/redux/selectors/recordSelectors';
import { confirmTapItem, registerCompletion } from '../../../src/redux/thunks/checklistThunks';
import { updateClock } from '../../../src/redux/thunks/clockThunks';
import { saveRecords } from '../../../src/redux/thunks/recordThunks';
import { buildInstant, buildItems, buildStaff } from '../../../test-utils/factories';
import '../../../test-utils/renderApp';
import {
  addChild,
  addParent,
  createWorkspace,
  getContent,
  readContent,
  readUnsyncedEntries,
  restartDevice,
  writeNote,
} from '../../../test-utils/syncDevices';

const SEED = 20270112;
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const ITEM_COUNT = 2;

const parentIndex = fc.nat(1);
const itemIndex = fc.nat(ITEM_COUNT - 1);
const deviceIndex = fc.nat(2);
const faults = fc.array(fc.constantFrom('none', 'dropRequest', 'loseResponse'), { maxLength: 4 });

const createStepArbitrary = (name, fields) => fc.record({ name: fc.constant(name), ...fields });

const stepArbitrary = fc.oneof(
  createStepArbitrary('tapItem', { deviceIndex: parentIndex, itemIndex }),
  createStepArbitrary('renameItem', { deviceIndex: parentIndex, itemIndex }),
  createStepArbitrary('register', { deviceIndex: parentIndex }),
  createStepArbitrary('addNote', { deviceIndex: parentIndex }),
  { weight: 3, arbitrary: createStepArbitrary('sync', { deviceIndex, faults }) },
  createStepArbitrary('killDuringSync', { deviceIndex, writeCount: fc.nat(8) }),
  createStepArbitrary('skewClock', {
    deviceIndex,
    offsetMs: fc.constantFrom(-3 * DAY_MS, -HOUR_MS, 0, HOUR_MS, 3 * DAY_MS),
  }),
  createStepArbitrary('passTime', { deviceIndex, durationMs: fc.constantFrom(1, HOUR_MS, DAY_MS) }),
  createStepArbitrary('dumpServer', { deviceIndex }),
  createStepArbitrary('restoreServer', { deviceIndex }),
);

function injectFaults(server, faultNames) {
  const remainingFaults = [...faultNames];
  server.intercept((_request, respond) => {
    const fault = remainingFaults.shift();
    if (fault === 'dropRequest') throw new Error('Network Error');
    const response = respond();
    if (fault === 'loseResponse') throw new Error('Network Error');
    return response;
  });
}

const STEPS = {
  tapItem: (_world, device, step) =>
    device.dispatch(confirmTapItem(selectItems(device.getState())[step.itemIndex])),

  renameItem(_world, device, step) {
    const item = selectItems(device.getState())[step.itemIndex];
    return device.dispatch(saveRecords([{ ...item, title: `Renamed on ${step.deviceIndex}` }]));
  },

  async register(world, device) {
    for (const item of selectItems(device.getState())) await device.dispatch(confirmTapItem(item));
    const { id } = await device.dispatch(
      registerCompletion({ folder: 'opening', staffMember: buildStaff() }),
    );
    world.appendedIds.push(id);
  },

  async addNote(world, device) {
    world.appendedIds.push((await writeNote(device, 'Milk')).id);
  },

  async sync({ server }, device, step) {
    injectFaults(server, step.faults);
    await device.sync();
    server.intercept(null);
  },

  async killDuringSync(world, device, step) {
    device.services.disk.failWritesAfter(step.writeCount);
    await device.sync();
    world.devices[step.deviceIndex] = await restartDevice(device);
  },

  skewClock(world, _device, step) {
    world.clockOffsets[step.deviceIndex] = step.offsetMs;
  },

  passTime(world, _device, step) {
    world.now += step.durationMs;
  },

  dumpServer(world) {
    world.restoreDump = world.server.createDump();
  },

  restoreServer: (world) => world.restoreDump(),
};

async function createWorld() {
  const now = Date.parse(buildInstant('08:00'));
  jest.setSystemTime(now);
  const workspace = await createWorkspace(buildItems(ITEM_COUNT));
  const devices = [workspace.parent, await addParent(workspace), await addChild(workspace)];
  const restoreDump = workspace.server.createDump();
  return { ...workspace, devices, now, restoreDump, clockOffsets: [0, 0, 0], appendedIds: [] };
}

async function runStep(world, step) {
  const device = world.devices[step.deviceIndex];
  jest.setSystemTime(world.now + world.clockOffsets[step.deviceIndex]);
  await device.dispatch(updateClock());
  await STEPS[step.name](world, device, step);
}

async function expectConvergence(steps) {
  const world = await createWorld();
  for (const step of steps) await runStep(world, step);
  for (const index of [0, 1, 0, 1, 2]) {
    await runStep(world, { name: 'sync', deviceIndex: index, faults: [] });
  }

  const serverRecords = getContent(world.server.getRecords(world.syncKey));
  const appendedIds = serverRecords.filter(isAppendOnly).map((record) => record.id);
  expect(appendedIds.sort()).toEqual(world.appendedIds.sort());
  for (const device of world.devices) {
    expect(await readContent(device)).toEqual(serverRecords);
    expect(await readUnsyncedEntries(device)).toEqual([]);
  }
}

test('every device converges, with each completion record and note present once', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 60 });
  await fc.assert(fc.asyncProperty(stepsArbitrary, expectConvergence), { seed: SEED, numRuns: 60 });
}, 120_000);
