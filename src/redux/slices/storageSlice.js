import { createSlice } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { hasUnwrittenState: false, historyRevision: 0, editRevision: 0 },
  reducers: {
    unwrittenStateChanged(state, { payload: hasUnwrittenState }) {
      state.hasUnwrittenState = hasUnwrittenState;
    },
    historyChanged(state) {
      state.historyRevision += 1;
    },
    editStored(state) {
      state.editRevision += 1;
    },
  },
  selectors: {
    /** True while a write of Redux state has failed and has not been repeated successfully. */
    selectHasUnwrittenState: (state) => state.hasUnwrittenState,
    /** Increases after every write to SQLite. */
    selectHistoryRevision: (state) => state.historyRevision,
    /** Increases whenever a pending entry is stored, in any store. */
    selectEditRevision: (state) => state.editRevision,
  },
});

export const { unwrittenStateChanged, historyChanged, editStored } = storageSlice.actions;
export const { selectHasUnwrittenState, selectHistoryRevision, selectEditRevision } =
  storageSlice.selectors;
