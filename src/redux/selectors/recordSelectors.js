import { createSelector } from '@reduxjs/toolkit';
import { findClosedDay } from '../../domain/closedDays';
import { compareByOrder, SETTINGS_ID } from '../../domain/records';
import { SLICE_NAMES_BY_TYPE } from '../slices/recordSlices';

const NO_WEEKDAYS = [];

function createRecordsSelector(type) {
  return createSelector([(state) => state[SLICE_NAMES_BY_TYPE[type]].entriesById], (entriesById) =>
    Object.values(entriesById).map((entry) => entry.record),
  );
}

const excludeDeleted = (records) => records.filter((record) => !record.deleted);

/** Returns the entry that Redux holds for `type` and `id`, tombstones included. */
export function selectEntry(state, { type, id }) {
  return state[SLICE_NAMES_BY_TYPE[type]]?.entriesById[id];
}

/** Returns every entry in the record slices: all but the PIN and history. */
export function selectStateEntries(state) {
  return Object.values(SLICE_NAMES_BY_TYPE).flatMap((name) =>
    Object.values(state[name].entriesById),
  );
}

export const selectDevices = createRecordsSelector('device');

/** Yesterday's, today's and later sessions. Earlier ones are in SQLite. */
export const selectSessions = createRecordsSelector('session');

export const selectItems = createSelector([createRecordsSelector('item')], (items) =>
  excludeDeleted(items).sort(compareByOrder),
);

/** Returns the item with `id`, even if it is deleted. */
export function selectItem(state, id) {
  return selectEntry(state, { type: 'item', id })?.record;
}

export const selectLocations = createSelector([createRecordsSelector('location')], (locations) =>
  excludeDeleted(locations).sort(compareByOrder),
);

/** Returns `null` when `id` is `null` or names a deleted location. */
export function selectLocationName(state, id) {
  const location = selectEntry(state, { type: 'location', id })?.record;
  return location && !location.deleted ? location.name : null;
}

export const selectStaff = createSelector([createRecordsSelector('staff')], (staff) =>
  [...staff].sort((first, second) => first.name.localeCompare(second.name)),
);

export const selectActiveStaff = createSelector([selectStaff], (staff) =>
  staff.filter((member) => !member.archived),
);

export function selectWeeklyClosed(state) {
  const entry = selectEntry(state, { type: 'settings', id: SETTINGS_ID });
  return entry?.record.weeklyClosed ?? NO_WEEKDAYS;
}

export const selectClosedDates = createSelector([createRecordsSelector('closedDate')], (records) =>
  excludeDeleted(records).sort((first, second) => first.date.localeCompare(second.date)),
);

export const selectClosedDays = createSelector(
  [selectWeeklyClosed, selectClosedDates],
  (weeklyClosed, closedDates) => ({ weeklyClosed, closedDates }),
);

/** `(state, date)` → `{ label }` on a closed day, otherwise `null`. */
export const selectClosedDay = createSelector(
  [(_state, date) => date, selectClosedDays],
  findClosedDay,
);
