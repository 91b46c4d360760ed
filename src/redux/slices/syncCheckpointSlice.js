import { createSlice } from '@reduxjs/toolkit';

const INITIAL_STATE = {
  /** Identifies the key and token that the other fields, and every 'synced' status, refer to. */
  credentialsHash: null,
  cursor: null,
  lastAcknowledgedAt: null,
  lastReceivedAt: null,
  /** 'key' or 'token' while the server refuses that credential. */
  refusal: null,
};

export const syncCheckpointSlice = createSlice({
  name: 'syncCheckpoint',
  initialState: INITIAL_STATE,
  reducers: {
    checkpointCleared: () => INITIAL_STATE,
    checkpointChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
  selectors: {
    selectCheckpoint: (state) => state,
    selectLastReceivedAt: (state) => state.lastReceivedAt,
    selectRefusal: (state) => state.refusal,
  },
});

export const { checkpointCleared, checkpointChanged } = syncCheckpointSlice.actions;
export const { selectCheckpoint, selectLastReceivedAt, selectRefusal } =
  syncCheckpointSlice.selectors;
