// A "dot state" is 'registered', 'partial' or 'none', or `null` where no dot is drawn.
import { format } from 'date-fns/format';
import { findClosedDay } from './closedDays';
import { formatLongDate, parseLocalDate } from './dates';
import { FOLDER_LABELS } from './labels';
import { countProgress, FOLDERS, getSessionId } from './sessions';

export const DOT_LABELS = { registered: 'Registered', partial: 'Partial', none: 'None' };

/**
 * Combines a month read from SQLite with `currentChecklists`, which come from Redux and replace an
 * archived session of the same id. `registeredIds` and `partialIds` are sets of session ids.
 */
export function mergeMonthActivity(storedMonth, currentChecklists, today) {
  const partialIds = new Set(storedMonth.partialIds);
  for (const { id, items } of currentChecklists) {
    if (countProgress(items).hasProgress) partialIds.add(id);
    else partialIds.delete(id);
  }
  const [firstRecordedDate] = [
    storedMonth.firstRecordedDate ?? today,
    today,
    ...currentChecklists.map(({ date }) => date),
  ].sort();
  return { registeredIds: new Set(storedMonth.registeredIds), partialIds, firstRecordedDate };
}

/** Returns a day of the grid. While `activity` is `undefined`, every dot state is `null`. */
export function createCalendarDay(date, { activity, closedDays, today }) {
  const closedDay = findClosedDay(date, closedDays);
  const isFuture = date > today;

  function getDotState(folder) {
    if (!activity) return null;
    const sessionId = getSessionId(date, folder);
    if (activity.registeredIds.has(sessionId)) return 'registered';
    if (activity.partialIds.has(sessionId)) return 'partial';
    return closedDay || isFuture || date < activity.firstRecordedDate ? null : 'none';
  }

  return {
    date,
    dayOfMonth: parseLocalDate(date).getDate(),
    closedDay,
    isFuture,
    isToday: date === today,
    dotStates: Object.fromEntries(FOLDERS.map((folder) => [folder, getDotState(folder)])),
  };
}

/** Returns "Tuesday 12 January, Today, Opening: Registered, Closing: None". */
export function describeCalendarDay({ date, closedDay, isToday, dotStates }) {
  const dotDescriptions = FOLDERS.filter((folder) => dotStates[folder]).map(
    (folder) => `${FOLDER_LABELS[folder]}: ${DOT_LABELS[dotStates[folder]]}`,
  );
  return [
    formatLongDate(date),
    isToday && 'Today',
    closedDay && 'Closed day',
    closedDay?.label,
    ...dotDescriptions,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns "Tue". */
export function formatWeekday(date) {
  return format(parseLocalDate(date), 'EEE');
}

/** Returns "Tuesday 12 January", followed by the year if it is not that of `today`. */
export function formatDayTitle(date, today) {
  const year = parseLocalDate(date).getFullYear();
  const isCurrentYear = year === parseLocalDate(today).getFullYear();
  return isCurrentYear ? formatLongDate(date) : `${formatLongDate(date)} ${year}`;
}
