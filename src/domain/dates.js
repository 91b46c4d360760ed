// A "date" is a local `YYYY-MM-DD` string. An "instant" is a UTC ISO string.
// A "timestamp" is a count of milliseconds since the epoch.
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local date of a timestamp, an instant or a `Date`. */
export function toLocalDate(time) {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns local midnight of `date`. `new Date(date)` would return midnight in UTC. */
export function parseLocalDate(date) {
  return parseISO(date);
}

export function toInstant(timestamp) {
  return new Date(timestamp).toISOString();
}

export function shiftDate(date, dayCount) {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns "Tuesday 12 January". */
export function formatLongDate(date) {
  return format(parseLocalDate(date), 'EEEE d MMMM');
}

/** Returns "Tue 12 Jan". */
export function formatShortDate(date) {
  return format(parseLocalDate(date), 'EEE d MMM');
}

export function formatTime(time, uses24HourClock) {
  return format(time, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** Returns "08:42" for a time on `today`, otherwise "Yesterday 21:48" or "Sat 9 Jan 21:48". */
export function formatRelativeTime(time, today, uses24HourClock) {
  const date = toLocalDate(time);
  const timeText = formatTime(time, uses24HourClock);
  if (date === today) return timeText;
  return `${date === shiftDate(today, -1) ? 'Yesterday' : formatShortDate(date)} ${timeText}`;
}
