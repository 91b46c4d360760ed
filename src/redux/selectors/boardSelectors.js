import { createSelector } from '@reduxjs/toolkit';
import { shiftDate, toLocalDate } from '../../domain/dates';
import { compareLatestFirst } from '../../domain/records';
import { countProgress } from '../../domain/sessions';
import { selectToday } from '../slices/clockSlice';
import { selectRecentCompletionRecords, selectRecentNotes } from '../slices/recentHistorySlice';
import {
  selectCurrentRegistration,
  selectCurrentSession,
  selectSnapshotItems,
} from './checklistSelectors';
import { selectItems, selectSessions } from './recordSelectors';

function selectLastChangeTimestamp(state, folder) {
  const records = [selectCurrentSession(state, folder), selectCurrentRegistration(state, folder)];
  return Math.max(0, ...records.filter(Boolean).map((record) => Date.parse(record.updatedAt)));
}

export function selectLastChangedFolder(state) {
  const isClosingLater =
    selectLastChangeTimestamp(state, 'closing') > selectLastChangeTimestamp(state, 'opening');
  return isClosingLater ? 'closing' : 'opening';
}

/** `(state, folder)` → the cards and their progress: the registered snapshot until a new check. */
export const selectBoardContent = createSelector(
  [selectSnapshotItems, selectCurrentRegistration],
  (currentItems, registration) => {
    const isSnapshotShown = registration !== undefined && !countProgress(currentItems).hasProgress;
    const items = isSnapshotShown ? registration.items : currentItems;
    return { items, registration, progress: countProgress(items) };
  },
);

/**
 * Returns the instant of the parent's last change, or `null` if it was before yesterday: earlier
 * sessions are not in Redux, so an earlier instant could be wrong.
 */
export const selectLastParentChangeAt = createSelector(
  [selectToday, selectSessions, selectItems, selectRecentCompletionRecords, selectRecentNotes],
  (today, ...recordLists) => {
    const [latestRecord] = recordLists.flat().sort(compareLatestFirst('updatedAt'));
    const isRecent = latestRecord && toLocalDate(latestRecord.updatedAt) >= shiftDate(today, -1);
    return isRecent ? latestRecord.updatedAt : null;
  },
);
