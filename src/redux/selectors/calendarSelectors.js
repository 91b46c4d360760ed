import { createSelector } from '@reduxjs/toolkit';
import {
  createSessionChecklist,
  getDayChecklists,
  summarizeFolders,
} from '../../domain/dayChecklists';
import { createSnapshotItem, getItemState } from '../../domain/sessions';
import { selectToday } from '../slices/clockSlice';
import { selectRecentCompletionRecords } from '../slices/recentHistorySlice';
import { selectActiveItems } from './checklistSelectors';
import { selectLocations, selectSessions } from './recordSelectors';

/** Returns a checklist for each session in Redux, with the items that are in use now. */
export const selectCurrentChecklists = createSelector(
  [
    selectSessions,
    selectLocations,
    (state) => selectActiveItems(state, 'opening'),
    (state) => selectActiveItems(state, 'closing'),
  ],
  (sessions, locations, opening, closing) => {
    const itemsByFolder = { opening, closing };
    const locationsById = new Map(locations.map((location) => [location.id, location]));
    return sessions.map((session) => {
      const snapshotItems = itemsByFolder[session.folder].map((item) => {
        const locationName = locationsById.get(item.locationId)?.name ?? null;
        return createSnapshotItem(item, getItemState(session, item), locationName);
      });
      return createSessionChecklist(session, snapshotItems);
    });
  },
);

/** Returns today's opening checklist and closing checklist. */
export const selectTodayChecklists = createSelector(
  [selectToday, selectRecentCompletionRecords, selectCurrentChecklists],
  (today, completionRecords, currentChecklists) =>
    summarizeFolders(today, getDayChecklists(today, { completionRecords, currentChecklists })),
);
