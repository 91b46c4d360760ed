// A "month" is a local `YYYY-MM` string.
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { format } from 'date-fns/format';
import { parseLocalDate, toLocalDate } from './dates';

const parseMonth = (month) => parseLocalDate(`${month}-01`);

export function toMonth(date) {
  return date.slice(0, 'YYYY-MM'.length);
}

export function shiftMonth(month, monthCount) {
  return toMonth(toLocalDate(addMonths(parseMonth(month), monthCount)));
}

/** `pattern` is a date-fns format, such as 'MMMM yyyy'. */
export function formatMonth(month, pattern) {
  return format(parseMonth(month), pattern);
}

/** Returns the first and the last date of `month`. */
export function getMonthRange(month) {
  return { startDate: `${month}-01`, endDate: toLocalDate(endOfMonth(parseMonth(month))) };
}

/**
 * Returns the weeks that cover `month`, each as seven dates, some of them in adjacent months.
 * `firstWeekday` is 0 (Sunday) to 6.
 */
export function getMonthWeeks(month, firstWeekday) {
  const start = parseMonth(month);
  const options = { weekStartsOn: firstWeekday };
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, options).map((weekStart) =>
    eachDayOfInterval({ start: weekStart, end: endOfWeek(weekStart, options) }).map(toLocalDate),
  );
}
