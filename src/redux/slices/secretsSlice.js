import { createSlice } from '@reduxjs/toolkit';

/** An in-memory copy of secure storage. It is never given to redux-persist. */
export const secretsSlice = createSlice({
  name: 'secrets',
  initialState: { pinEntry: null, syncKey: null, parentToken: null },
  reducers: {
    secretsChanged: (_state, { payload: secrets }) => secrets,
  },
  selectors: {
    selectSecrets: (state) => state,
    selectHasPin: (state) => state.pinEntry !== null,
  },
});

export const { secretsChanged } = secretsSlice.actions;
export const { selectSecrets, selectHasPin } = secretsSlice.selectors;
