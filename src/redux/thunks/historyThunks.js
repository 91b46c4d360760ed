import { shiftDate } from '../../domain/dates';
import { MAX_NOTE_AGE_DAYS } from '../../domain/notes';
import { compareLatestFirst, isNewer } from '../../domain/records';
import { selectEntry, selectStateEntries } from '../selectors/recordSelectors';
import { selectToday } from '../slices/clockSlice';
import { recentHistoryLoaded } from '../slices/recentHistorySlice';
import { entriesStored, recordsRemoved } from '../slices/recordSlices';
import { historyChanged } from '../slices/storageSlice';

const LAST_DATE = '9999-12-31';

const getRecords = (entries) => entries.map((entry) => entry.record);

/** Sessions dated before yesterday cannot be current, so they belong in SQLite. */
export function isPastSession(record, today) {
  return record.type === 'session' && record.date < shiftDate(today, -1);
}

export const loadRecentHistory =
  () =>
  async (dispatch, getState, { history }) => {
    const today = selectToday(getState());
    const [completionEntries, noteEntries] = await Promise.all([
      history.readEntriesByDate('completionRecord', shiftDate(today, -1), today),
      history.readEntriesByDate('handoverNote', shiftDate(today, -MAX_NOTE_AGE_DAYS), today),
    ]);
    dispatch(
      recentHistoryLoaded({
        completionRecords: getRecords(completionEntries).sort(compareLatestFirst('completedAt')),
        notes: getRecords(noteEntries).sort(compareLatestFirst('createdAt')),
      }),
    );
  };

const archivePastSessions =
  () =>
  async (dispatch, getState, { history }) => {
    const today = selectToday(getState());
    const entries = selectStateEntries(getState()).filter(({ record }) =>
      isPastSession(record, today),
    );
    if (entries.length === 0) return;
    await history.writeEntries(entries);
    dispatch(recordsRemoved(getRecords(entries)));
    dispatch(historyChanged());
  };

/** Returns to Redux the sessions that were archived while the clock was set too far ahead. */
const unarchiveCurrentSessions =
  () =>
  async (dispatch, getState, { history, flushState }) => {
    const today = selectToday(getState());
    const entries = await history.readEntriesByDate('session', shiftDate(today, -1), LAST_DATE);
    if (entries.length === 0) return;
    const newerEntries = entries.filter(({ record }) => {
      const currentEntry = selectEntry(getState(), record);
      return !currentEntry || isNewer(record, currentEntry.record);
    });
    dispatch(entriesStored(newerEntries));
    await flushState();
    await history.deleteEntries(getRecords(entries));
    dispatch(historyChanged());
  };

/**
 * Moves sessions between Redux and SQLite for the current date. Each is written to its new store
 * before it leaves the old one, so a failure loses nothing and the next call completes the move.
 */
export const rotateSessions =
  () =>
  (dispatch, _getState, { storageMutex }) =>
    storageMutex.runExclusive(async () => {
      await dispatch(archivePastSessions());
      await dispatch(unarchiveCurrentSessions());
    });
