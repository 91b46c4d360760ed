import { useSelector } from 'react-redux';
import { formatRelativeTime, formatTime } from '../domain/dates';
import { selectToday, selectUses24HourClock } from '../redux/slices/clockSlice';

/** Returns the time formatters, bound to the device's clock setting and today's date. */
export function useTimeFormat() {
  const today = useSelector(selectToday);
  const uses24HourClock = useSelector(selectUses24HourClock);
  return {
    formatTime: (time) => formatTime(time, uses24HourClock),
    formatRelativeTime: (time) => formatRelativeTime(time, today, uses24HourClock),
  };
}
