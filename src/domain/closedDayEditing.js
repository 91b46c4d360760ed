import { format } from 'date-fns/format';
import { object, string } from 'yup';
import { parseLocalDate } from './dates';
import { MAX_LENGTH } from './limits';
import { createTextSchema } from './text';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** Returns `{ weekday, name }` for the seven days from `firstWeekday`, where 0 is Sunday. */
export function listWeekdays(firstWeekday) {
  const weekdays = WEEKDAY_NAMES.map((name, weekday) => ({ weekday, name }));
  return [...weekdays.slice(firstWeekday), ...weekdays.slice(0, firstWeekday)];
}

/** Returns "Sat 25 December 2027". */
export function formatClosedDate(date) {
  return format(parseLocalDate(date), 'EEE d MMMM yyyy');
}

export function createClosedDateSchema(closedDates) {
  return object({
    date: string().notOneOf(
      closedDates.map(({ date }) => date),
      'This date is already on the list.',
    ),
    label: createTextSchema({ maxLength: MAX_LENGTH.closedDateLabel }),
  });
}
