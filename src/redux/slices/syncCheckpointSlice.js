import { createSlice } from '@reduxjs/toolkit';

export const syncCheckpointSlice = createSlice({
  name: 'syncCheckpoint',
  initialState: { cursor: null, lastAcknowledgedAt: null },
  reducers: {},
});
