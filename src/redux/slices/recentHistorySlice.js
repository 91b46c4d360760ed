import { createSlice } from '@reduxjs/toolkit';

/** The part of SQLite that Today and the Board show, latest first. */
export const recentHistorySlice = createSlice({
  name: 'recentHistory',
  initialState: { completionRecords: [], notes: [] },
  reducers: {
    recentHistoryLoaded: (_state, { payload }) => payload,
  },
  selectors: {
    selectRecentCompletionRecords: (state) => state.completionRecords,
    selectRecentNotes: (state) => state.notes,
  },
});

export const { recentHistoryLoaded } = recentHistorySlice.actions;
export const { selectRecentCompletionRecords, selectRecentNotes } = recentHistorySlice.selectors;
