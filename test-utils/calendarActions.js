import { screen } from '@testing-library/react-native';
import { formatLongDate } from '../src/domain/dates';
import { openTab, pressButton } from './userActions';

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
