// Every write of a record goes through this module, which routes it to its store.
import { createEditedEntry, getRecordKey, isAppendOnly } from '../../domain/records';
import { selectEntry, selectStateEntries } from '../selectors/recordSelectors';
import { selectToday } from '../slices/clockSlice';
import { entriesStored, recordsRemoved } from '../slices/recordSlices';
import { selectSecrets } from '../slices/secretsSlice';
import { editStored, historyChanged } from '../slices/storageSlice';
import { isPastSession, loadRecentHistory } from './historyThunks';
import { writeSecrets } from './secretThunks';

function getStoreName(state, record) {
  if (record.type === 'pin') return 'secrets';
  if (selectEntry(state, record)) return 'state';
  return isAppendOnly(record) || isPastSession(record, selectToday(state)) ? 'history' : 'state';
}

/**
 * Writes the persisted slices. A failure does not reject: the state stays in memory, the write is
 * repeated later, and the storage failure notice is shown until then.
 */
export const persistState =
  () =>
  (_dispatch, _getState, { flushState }) =>
    flushState().catch(() => {});

/**
 * Saves local edits of records that Redux holds, setting their `updatedAt`. The state changes
 * synchronously, and the promise resolves after the write.
 */
export const saveRecords = (records) => (dispatch, getState) => {
  const now = Date.now();
  const entries = records.map((record) =>
    createEditedEntry(record, selectEntry(getState(), record), now),
  );
  dispatch(entriesStored(entries));
  dispatch(editStored());
  return dispatch(persistState());
};

/**
 * Atomically reads and replaces the entry of each of `records`, in whichever store holds it.
 * `resolveEntry(record, currentEntry)` returns the entry to store, or `undefined` for no change.
 * Resolves to the stored entries once they are written, and rejects if a write fails.
 */
export const updateEntries =
  (records, resolveEntry) =>
  (dispatch, getState, { history, storageMutex, flushState }) =>
    storageMutex.runExclusive(async () => {
      const recordsByStore = { history: [], secrets: [], state: [] };
      for (const record of records) recordsByStore[getStoreName(getState(), record)].push(record);

      const resolveEntries = (storeName, getCurrentEntry) =>
        recordsByStore[storeName].flatMap(
          (record) => resolveEntry(record, getCurrentEntry(record)) ?? [],
        );

      const currentEntries = await history.readEntries(recordsByStore.history);
      const entriesByKey = new Map(
        currentEntries.map((entry) => [getRecordKey(entry.record), entry]),
      );
      const historyEntries = resolveEntries('history', (record) =>
        entriesByKey.get(getRecordKey(record)),
      );
      if (historyEntries.length > 0) {
        await history.writeEntries(historyEntries);
        dispatch(historyChanged());
        await dispatch(loadRecentHistory());
      }

      const pinEntries = resolveEntries(
        'secrets',
        () => selectSecrets(getState()).pinEntry ?? undefined,
      );
      if (pinEntries.length > 0) await dispatch(writeSecrets({ pinEntry: pinEntries[0] }));

      // No `await` between reading and storing these: `saveRecords` does not take the mutex.
      const stateEntries = resolveEntries('state', (record) => selectEntry(getState(), record));
      if (stateEntries.length > 0) dispatch(entriesStored(stateEntries));

      const entries = [...historyEntries, ...pinEntries, ...stateEntries];
      if (entries.some((entry) => entry.syncStatus === 'pending')) dispatch(editStored());
      if (recordsByStore.state.length > 0) await flushState();
      return entries;
    });

/** Saves a completion record, a note or the PIN. Rejects if the write fails. */
export const commitRecord = (record) =>
  updateEntries([record], (_record, currentEntry) =>
    createEditedEntry(record, currentEntry, Date.now()),
  );

/** Deletes every record in Redux and SQLite. Secrets and the role are left to the caller. */
export const eraseRecords =
  () =>
  (dispatch, getState, { history, storageMutex, flushState }) =>
    storageMutex.runExclusive(async () => {
      await history.deleteAllEntries();
      dispatch(recordsRemoved(selectStateEntries(getState()).map((entry) => entry.record)));
      dispatch(historyChanged());
      await dispatch(loadRecentHistory());
      await flushState();
    });
