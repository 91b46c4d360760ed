import { createSlice } from '@reduxjs/toolkit';
import { toLocalDate } from '../../domain/dates';

/** The time to the minute, so that selectors which depend on it stay pure. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { now: null, today: null, uses24HourClock: true },
  reducers: {
    clockTicked: (_state, { payload: { now, uses24HourClock } }) => ({
      now,
      today: toLocalDate(now),
      uses24HourClock,
    }),
  },
  selectors: {
    selectNow: (state) => state.now,
    selectToday: (state) => state.today,
    selectUses24HourClock: (state) => state.uses24HourClock,
  },
});

export const { clockTicked } = clockSlice.actions;
export const { selectNow, selectToday, selectUses24HourClock } = clockSlice.selectors;
