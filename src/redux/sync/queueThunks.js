// The queue is the set of entries whose `syncStatus` is 'pending', in all three stores.
import { getRecordKey } from '../../domain/records';
import { isUserRecord, MAX_PUSH_RECORDS, takePushBatch } from '../../domain/syncRules';
import {
  selectIsSyncOn,
  selectLoadedEntries,
  selectOwnDeviceEntry,
} from '../selectors/syncSelectors';
import { selectRole } from '../slices/installationSlice';
import { historyCounted } from '../slices/syncStatusSlice';
import { updateEntries } from '../thunks/recordThunks';

const getRecords = (entries) => entries.map((entry) => entry.record);

const filterByStatus = (entries, syncStatuses) =>
  entries.filter((entry) => syncStatuses.includes(entry.syncStatus));

/** A child may push only its own `device` record. */
function selectPushableEntries(state) {
  if (selectRole(state) === 'parent') return selectLoadedEntries(state);
  const deviceEntry = selectOwnDeviceEntry(state);
  return deviceEntry ? [deviceEntry] : [];
}

export const countUnsyncedHistory =
  () =>
  async (dispatch, _getState, { history }) => {
    dispatch(historyCounted(await history.countUnsyncedEntries()));
  };

/** Resolves to the records of the next push; none when the queue is empty. */
export const readPushBatch =
  () =>
  async (_dispatch, getState, { history, storageMutex }) =>
    // The mutex keeps a session from moving between the stores, and so being missed in both.
    storageMutex.runExclusive(async () => {
      const historyEntries =
        selectRole(getState()) === 'parent'
          ? await history.readEntriesByStatus('pending', MAX_PUSH_RECORDS)
          : [];
      const loadedEntries = filterByStatus(selectPushableEntries(getState()), ['pending']);
      return takePushBatch(getRecords([...loadedEntries, ...historyEntries]));
    });

/** Stores the status of each pushed entry, unless its record was edited during the request. */
export const storePushedEntries =
  (pushedEntries) =>
  async (dispatch, getState, { history }) => {
    const entriesByKey = new Map(pushedEntries.map((entry) => [getRecordKey(entry.record), entry]));
    const loadedRecords = getRecords(selectLoadedEntries(getState())).filter((record) =>
      entriesByKey.has(getRecordKey(record)),
    );
    await dispatch(
      updateEntries(loadedRecords, (record, currentEntry) => {
        const pushedEntry = entriesByKey.get(getRecordKey(record));
        const isUnchanged = currentEntry?.record.updatedAt === pushedEntry.record.updatedAt;
        return isUnchanged ? pushedEntry : undefined;
      }),
    );
    // Every entry is looked up, since an interrupted move leaves a session in both stores.
    await history.writeSyncStatuses(pushedEntries);
    await dispatch(countUnsyncedHistory());
  };

/** Queues every pushable entry whose status is one of `syncStatuses`. */
export const requeueEntries =
  (syncStatuses) =>
  async (dispatch, getState, { history, storageMutex, flushState }) => {
    const entries = filterByStatus(selectPushableEntries(getState()), syncStatuses);
    await dispatch(
      updateEntries(
        getRecords(entries),
        (_record, currentEntry) =>
          currentEntry && { record: currentEntry.record, syncStatus: 'pending' },
      ),
    );
    // An earlier attempt may have queued the entries in memory and failed to write them.
    await flushState();
    if (selectRole(getState()) !== 'parent') return;
    await storageMutex.runExclusive(() => history.markEntriesPending(syncStatuses));
    await dispatch(countUnsyncedHistory());
  };

/** Resolves to at most `limit` failed entries. */
export const readFailedEntries =
  (limit) =>
  async (_dispatch, getState, { history }) => {
    const historyEntries = await history.readEntriesByStatus('failed', limit);
    const loadedEntries = filterByStatus(selectLoadedEntries(getState()), ['failed']);
    return [...loadedEntries, ...historyEntries].slice(0, limit);
  };

const selectUserEntries = (state) =>
  selectLoadedEntries(state).filter((entry) => isUserRecord(entry.record));

export const countUserRecords =
  () =>
  async (_dispatch, getState, { history }) =>
    (await history.countAllEntries()) + selectUserEntries(getState()).length;

/** Resolves to the count of records that no server is known to hold. Without sync, that is all. */
export const countLocalOnlyRecords =
  () =>
  async (dispatch, getState, { history }) => {
    if (!selectIsSyncOn(getState())) return dispatch(countUserRecords());
    const { pendingCount, failedCount } = await history.countUnsyncedEntries();
    const loadedEntries = filterByStatus(selectUserEntries(getState()), ['pending', 'failed']);
    return pendingCount + failedCount + loadedEntries.length;
  };
