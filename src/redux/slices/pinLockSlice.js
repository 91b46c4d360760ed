import { createSlice } from '@reduxjs/toolkit';
import { addFailedAttempt, adjustLockedUntil, INITIAL_PIN_LOCK } from '../../domain/pinLock';

export const pinLockSlice = createSlice({
  name: 'pinLock',
  initialState: INITIAL_PIN_LOCK,
  reducers: {
    pinAttemptFailed: (state, { payload: now }) => addFailedAttempt(state, now),
    pinLockAdjusted(state, { payload: now }) {
      state.lockedUntil = adjustLockedUntil(state.lockedUntil, now);
    },
    pinLockCleared: () => INITIAL_PIN_LOCK,
  },
  selectors: {
    selectPinLock: (state) => state,
  },
});

export const { pinAttemptFailed, pinLockAdjusted, pinLockCleared } = pinLockSlice.actions;
export const { selectPinLock } = pinLockSlice.selectors;
