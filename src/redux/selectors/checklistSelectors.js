// Selectors of the current checklists. Unless noted, each takes `(state, folder)`.
import { createSelector } from '@reduxjs/toolkit';
import {
  findCurrentRegistration,
  getCurrentSessionDate,
  getDayKey,
  getDefaultFolder,
} from '../../domain/carryOver';
import { getHandoverStartDate } from '../../domain/notes';
import {
  createSnapshotItem,
  getItemState,
  getSessionId,
  getSessionProgress,
} from '../../domain/sessions';
import { selectNow, selectToday } from '../slices/clockSlice';
import { selectRecentCompletionRecords, selectRecentNotes } from '../slices/recentHistorySlice';
import { selectClosedDays, selectItems, selectLocations, selectSessions } from './recordSelectors';

const selectFolderArgument = (_state, folder) => folder;

const selectSessionsById = createSelector([selectSessions], (sessions) =>
  Object.fromEntries(sessions.map((session) => [session.id, session])),
);

export const selectActiveItems = createSelector(
  [selectItems, selectFolderArgument],
  (items, folder) => items.filter((item) => item.active && item.folder === folder),
);

/** Returns the item as it is now, or `undefined` if it is no longer an active QR item of `folder`. */
export function selectScannableItem(state, { itemId, folder }) {
  return selectActiveItems(state, folder).find(({ id, kind }) => id === itemId && kind === 'qr');
}

export const selectSessionDate = createSelector(
  [
    selectFolderArgument,
    selectNow,
    selectActiveItems,
    selectSessionsById,
    selectRecentCompletionRecords,
  ],
  (folder, now, items, sessionsById, completionRecords) =>
    getCurrentSessionDate({ folder, now, items, sessionsById, completionRecords }),
);

/** Returns `undefined` before the first check. */
export function selectCurrentSession(state, folder) {
  return selectSessionsById(state)[getSessionId(selectSessionDate(state, folder), folder)];
}

export function selectItemState(state, item) {
  return getItemState(selectCurrentSession(state, item.folder), item);
}

/** Returns the active items that pass Today's filters. `locationId` is `null` for all locations. */
export function selectFilteredItems(state, { folder, locationId, isUnfinishedOnly }) {
  const session = selectCurrentSession(state, folder);
  return selectActiveItems(state, folder).filter(
    (item) =>
      (locationId === null || item.locationId === locationId) &&
      !(isUnfinishedOnly && getItemState(session, item).status === 'done'),
  );
}

export const selectProgress = createSelector(
  [selectCurrentSession, selectActiveItems],
  getSessionProgress,
);

/** Returns the checklist in the shape of a completion record's `items`. */
export const selectSnapshotItems = createSelector(
  [selectCurrentSession, selectActiveItems, selectLocations],
  (session, items, locations) => {
    const namesById = new Map(locations.map(({ id, name }) => [id, name]));
    return items.map((item) =>
      createSnapshotItem(item, getItemState(session, item), namesById.get(item.locationId) ?? null),
    );
  },
);

export const selectCurrentRegistration = createSelector(
  [selectFolderArgument, selectSessionDate, selectNow, selectRecentCompletionRecords],
  (folder, sessionDate, now, completionRecords) =>
    findCurrentRegistration({ folder, sessionDate, now, completionRecords }),
);

/** Returns the locations that at least one of the folder's active items has. */
export const selectUsedLocations = createSelector(
  [selectLocations, selectActiveItems],
  (locations, items) => {
    const usedIds = new Set(items.map((item) => item.locationId));
    return locations.filter((location) => usedIds.has(location.id));
  },
);

export const selectDayKey = createSelector([selectNow], getDayKey);

export function selectDefaultFolder(state) {
  return getDefaultFolder({
    date: selectSessionDate(state, 'closing'),
    hasClosingItems: selectActiveItems(state, 'closing').length > 0,
    sessionsById: selectSessionsById(state),
    completionRecords: selectRecentCompletionRecords(state),
  });
}

/** `(state)` → the notes of today and back to the previous open day, latest first. */
export const selectHandoverNotes = createSelector(
  [selectRecentNotes, selectToday, selectClosedDays],
  (notes, today, closedDays) => {
    const startDate = getHandoverStartDate(today, closedDays);
    return notes.filter((note) => note.date >= startDate);
  },
);
