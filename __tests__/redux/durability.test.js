import { createHash } from 'node:crypto';
import { seedInstallation } from '../../dev/seedInstallation';
import { openStore } from '../../src/redux/openStore';
import { selectProgress } from '../../src/redux/selectors/checklistSelectors';
import { selectEntry } from '../../src/redux/selectors/recordSelectors';
import { selectRecentCompletionRecords } from '../../src/redux/slices/recentHistorySlice';
import { selectSecrets } from '../../src/redux/slices/secretsSlice';
import { confirmTapItem, registerCompletion } from '../../src/redux/thunks/checklistThunks';
import { updateClock } from '../../src/redux/thunks/clockThunks';
import { persistState, updateEntries } from '../../src/redux/thunks/recordThunks';
import { openHistory } from '../../src/services/history/openHistory';
import { createTestServices } from '../../test-utils/createTestServices';
import {
  buildInstant,
  buildItem,
  buildNote,
  buildSession,
  buildStaff,
  TEST_PIN,
  TODAY,
} from '../../test-utils/factories';

const item = buildItem();
const session = buildSession({ doneItems: [item] });

async function openDevice(records = [item, session]) {
  const services = await createTestServices();
  await seedInstallation(services, { role: 'parent', pin: TEST_PIN, records });
  const store = await openStore(services);
  await store.dispatch(persistState());
  return { services, store };
}

/** Opens the stores again, without the in-memory state and the timers of the killed process. */
function reopenAfterKill(services) {
  const now = Date.now();
  // This also resets the fake clock.
  jest.clearAllTimers();
  jest.setSystemTime(now);
  services.disk.clearFaults();
  return openStore(services);
}

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(buildInstant('08:42')),
    doNotFake: ['nextTick', 'setImmediate'],
  });
});

test.each([
  { writeCount: 0, expected: { recordCount: 0, isComplete: true } },
  { writeCount: 1, expected: { recordCount: 1, isComplete: true } },
  { writeCount: 2, expected: { recordCount: 1, isComplete: false } },
])(
  'keeps the checks or their record when killed $writeCount writes into a registration',
  async (testCase) => {
    const { services, store } = await openDevice();

    services.disk.failWritesAfter(testCase.writeCount);
    await Promise.allSettled([
      store.dispatch(registerCompletion({ folder: 'opening', staffMember: buildStaff() })),
    ]);
    const state = (await reopenAfterKill(services)).getState();

    expect({
      recordCount: selectRecentCompletionRecords(state).length,
      isComplete: selectProgress(state, 'opening').isComplete,
    }).toEqual(testCase.expected);
  },
);

test.each([0, 1, 2])(
  'keeps a session pending when killed %i writes into archiving it',
  async (writeCount) => {
    const { services, store } = await openDevice();

    jest.setSystemTime(new Date(buildInstant('08:00', '2027-01-15')));
    services.disk.failWritesAfter(writeCount);
    await store.dispatch(updateClock());
    await store.dispatch(persistState());
    const state = (await reopenAfterKill(services)).getState();

    const history = await openHistory(services.openDatabase);
    expect(await history.readEntriesByDate('session', TODAY, TODAY)).toEqual([
      { record: session, syncStatus: 'pending' },
    ]);
    expect(selectEntry(state, session)).toBeUndefined();
  },
);

test('stores an edit and its pending flag in one write', async () => {
  const { services, store } = await openDevice();
  await store.dispatch(updateEntries([session], (record) => ({ record, syncStatus: 'synced' })));

  services.disk.failWritesAfter(1);
  await store.dispatch(confirmTapItem(item));
  const state = (await reopenAfterKill(services)).getState();

  expect(selectEntry(state, session)).toMatchObject({
    syncStatus: 'pending',
    record: { updatedAt: buildInstant('08:42') },
  });
});

test('returns text from SQLite exactly as it was stored', async () => {
  const note = buildNote({ text: `'); DROP TABLE entries; -- "厨房" 🍳 \\n\n\t\u2028` });
  const { services } = await openDevice([note]);

  const history = await openHistory(services.openDatabase);

  expect(await history.readEntries([note])).toEqual([{ record: note, syncStatus: 'pending' }]);
});

test('stores the PIN as a salted SHA-256 hash', async () => {
  const { store } = await openDevice();

  const { pinHash, pinSalt } = selectSecrets(store.getState()).pinEntry.record;

  expect(pinHash).toBe(createHash('sha256').update(`${pinSalt}${TEST_PIN}`).digest('hex'));
});

test('keeps the PIN hash out of the key-value store', async () => {
  const { services, store } = await openDevice();

  const { pinHash } = selectSecrets(store.getState()).pinEntry.record;

  expect([...services.keyValueStore.entries.values()].join()).not.toContain(pinHash);
});

test('ignores the secrets of an earlier install', async () => {
  const { services } = await openDevice();

  services.keyValueStore.entries.clear();
  const state = (await reopenAfterKill(services)).getState();

  expect(selectSecrets(state).pinEntry).toBeNull();
});

test('returns an archived session to Redux when the clock is set back before its date', async () => {
  const { store } = await openDevice();

  for (const date of ['2027-01-15', '2027-01-10']) {
    jest.setSystemTime(new Date(buildInstant('08:00', date)));
    await store.dispatch(updateClock());
  }

  expect(selectEntry(store.getState(), session).record).toEqual(session);
});
