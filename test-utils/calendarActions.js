import { screen } from '@testing-library/react-native';
import { formatLongDate } from '../src/domain/dates';
import { openTab, press, pressButton, typeText } from './userActions';

const createDayPattern = (date) => new RegExp(`^${formatLongDate(date)}(,|$)`);

/** Returns the Calendar's cell for `date`, which must be in the month on screen. */
export function getDayCell(date) {
  return screen.getByRole('button', { name: createDayPattern(date) });
}

/** Opens the Calendar tab and presses `date`, which must be in the month on screen. */
export async function openDay(date) {
  await openTab('Calendar');
  await pressButton(createDayPattern(date));
}

/** On Today, saves a handover note by "A. Staff". */
export async function addNote(text) {
  await pressButton('Add note');
  await typeText('Note', text);
  await press('radio', 'A. Staff');
  await pressButton('Save note');
}
