import { object, string } from 'yup';
import { findClosedDay } from './closedDays';
import { shiftDate } from './dates';
import { MAX_LENGTH } from './limits';
import { createTextSchema } from './text';

export const MAX_NOTE_AGE_DAYS = 14;

export const noteFormSchema = object({
  staffId: string().required('Choose who is writing this note.'),
  text: createTextSchema({ maxLength: MAX_LENGTH.noteText, requiredMessage: 'Write a note.' }),
});

/** Returns the earliest date whose notes are still handed over: the previous open day. */
export function getHandoverStartDate(today, closedDays) {
  const earliestDate = shiftDate(today, -MAX_NOTE_AGE_DAYS);
  let date = shiftDate(today, -1);
  while (date > earliestDate && findClosedDay(date, closedDays)) {
    date = shiftDate(date, -1);
  }
  return date;
}
