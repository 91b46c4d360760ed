import { createSlice } from '@reduxjs/toolkit';

/** Values that belong to this device and are neither synced nor backed up. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { hasSeenLongPressHint: false, lastBackupAt: null },
  reducers: {
    longPressHintSeen(state) {
      state.hasSeenLongPressHint = true;
    },
    backupCreated(state, { payload: createdAt }) {
      state.lastBackupAt = createdAt;
    },
    backupsRevoked(state) {
      state.lastBackupAt = null;
    },
  },
  selectors: {
    selectHasSeenLongPressHint: (state) => state.hasSeenLongPressHint,
    selectLastBackupAt: (state) => state.lastBackupAt,
  },
});

export const { longPressHintSeen, backupCreated, backupsRevoked } = preferencesSlice.actions;
export const { selectHasSeenLongPressHint, selectLastBackupAt } = preferencesSlice.selectors;
