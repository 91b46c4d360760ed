import { parseLocalDate } from './dates';

/**
 * Returns `{ label }` when the workplace is closed on `date`, otherwise `null`.
 * `weeklyClosed` holds weekdays, where 0 is Sunday. `label` is `null` for a weekly closed day.
 */
export function findClosedDay(date, { weeklyClosed, closedDates }) {
  const closedDate = closedDates.find((candidate) => candidate.date === date);
  if (closedDate) return { label: closedDate.label };
  return weeklyClosed.includes(parseLocalDate(date).getDay()) ? { label: null } : null;
}
