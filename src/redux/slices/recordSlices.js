import { createAction, createReducer } from '@reduxjs/toolkit';

export const entriesStored = createAction('records/entriesStored');
export const recordsRemoved = createAction('records/recordsRemoved');

/** The record types that Redux holds, with the name of each type's slice. */
export const SLICE_NAMES_BY_TYPE = {
  device: 'devices',
  settings: 'settings',
  location: 'locations',
  staff: 'staff',
  item: 'items',
  closedDate: 'closedDates',
  session: 'sessions',
};

function createRecordReducer(type) {
  return createReducer({ entriesById: {} }, (builder) => {
    builder
      .addCase(entriesStored, (state, { payload: entries }) => {
        for (const entry of entries) {
          if (entry.record.type === type) state.entriesById[entry.record.id] = entry;
        }
      })
      .addCase(recordsRemoved, (state, { payload: records }) => {
        for (const record of records) {
          if (record.type === type) delete state.entriesById[record.id];
        }
      });
  });
}

export const recordReducers = Object.fromEntries(
  Object.entries(SLICE_NAMES_BY_TYPE).map(([type, name]) => [name, createRecordReducer(type)]),
);
