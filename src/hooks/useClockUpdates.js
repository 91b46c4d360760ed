import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { updateClock } from '../redux/thunks/clockThunks';
import { useIsForeground } from './useIsForeground';

const MINUTE_MS = 60_000;

/** Updates the store's clock on return to the foreground and at the start of every minute. */
export function useClockUpdates() {
  const dispatch = useDispatch();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return undefined;
    let timeoutId;
    function updateAndSchedule() {
      dispatch(updateClock());
      timeoutId = setTimeout(updateAndSchedule, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    updateAndSchedule();
    return () => clearTimeout(timeoutId);
  }, [dispatch, isForeground]);
}
