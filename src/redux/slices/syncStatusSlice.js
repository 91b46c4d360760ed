import { createSlice } from '@reduxjs/toolkit';

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: {
    failure: null,
    historyCounts: { pendingCount: 0, failedCount: 0 },
    downloadedCount: null,
  },
  reducers: {
    syncEnded(state, { payload: failure }) {
      state.failure = failure;
      state.downloadedCount = null;
    },
    historyCounted(state, { payload: counts }) {
      Object.assign(state.historyCounts, counts);
    },
    firstDownloadStarted(state) {
      state.downloadedCount = 0;
    },
    firstDownloadDismissed(state) {
      state.downloadedCount = null;
    },
    pageStored(state, { payload: recordCount }) {
      if (state.downloadedCount !== null) state.downloadedCount += recordCount;
    },
  },
  selectors: {
    /** Why the last cycle failed: 'server', 'storage' or `null`. */
    selectSyncFailure: (state) => state.failure,
    /** The counts of pending and failed entries in SQLite. */
    selectHistoryCounts: (state) => state.historyCounts,
    /** The records received so far in the first download after joining, otherwise `null`. */
    selectDownloadedCount: (state) => state.downloadedCount,
  },
});

export const {
  syncEnded,
  historyCounted,
  firstDownloadStarted,
  firstDownloadDismissed,
  pageStored,
} = syncStatusSlice.actions;
export const { selectSyncFailure, selectHistoryCounts, selectDownloadedCount } =
  syncStatusSlice.selectors;
