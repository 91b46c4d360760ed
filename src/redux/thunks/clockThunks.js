import { clockTicked, selectToday } from '../slices/clockSlice';
import { loadRecentHistory, rotateSessions } from './historyThunks';

/** Updates the clock and, when the date changed, the data that depends on the date. */
export const updateClock =
  () =>
  async (dispatch, getState, { locale }) => {
    const previousDate = selectToday(getState());
    dispatch(clockTicked({ now: Date.now(), uses24HourClock: locale.uses24HourClock() }));
    if (selectToday(getState()) === previousDate) return;

    await dispatch(loadRecentHistory());
    // On a full disk the sessions stay where they are, and the app must still open.
    await dispatch(rotateSessions()).catch(() => {});
  };
