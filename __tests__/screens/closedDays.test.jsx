import { act, screen } from '@testing-library/react-native';
import {
  buildClosedDate,
  buildInstant,
  buildItem,
  buildSettings,
  YESTERDAY,
} from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { returnToToday } from '../../test-utils/settingsActions';
import {
  getItemRow,
  openSettings,
  press,
  pressButton,
  pressSheetButton,
  tapItem,
  typeText,
} from '../../test-utils/userActions';

const SUNDAY_MORNING = buildInstant('08:42', '2027-01-17');

async function openClosedDays(options) {
  const services = await renderApp(options);
  await openSettings('Closed days');
  return services;
}

async function pickDate({ datePicker }, date) {
  await pressButton('Add date');
  await act(async () => datePicker.pickDate(date));
}

test('shows "Closed day" on a Sunday once Sundays are closed', async () => {
  await openClosedDays({ now: SUNDAY_MORNING });

  await press('checkbox', 'Sunday');
  await returnToToday();

  expect(screen.getByText('Closed day')).toBeOnTheScreen();
});

test('still allows checking on a closed day', async () => {
  await openClosedDays({ now: SUNDAY_MORNING, records: [buildItem({ title: 'Mop' })] });
  await press('checkbox', 'Sunday');
  await returnToToday();

  await tapItem('Mop');

  expect(getItemRow('Mop')).toBeChecked();
});

test('reopens one weekday and keeps the others closed', async () => {
  await openClosedDays({ records: [buildSettings({ weeklyClosed: [0, 1] })] });

  await press('checkbox', 'Sunday');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Monday');
});

test('adds the local date that was picked, with its label', async () => {
  const services = await openClosedDays();

  await pickDate(services, new Date(2027, 11, 25, 23, 30));
  await typeText('Label (optional)', ' Christmas ');
  await pressSheetButton('Save date');

  expect(screen.getByText('Sat 25 December 2027')).toBeOnTheScreen();
  expect(screen.getByText('Christmas')).toBeOnTheScreen();
});

test('closes today when the picker is dismissed and the date is saved', async () => {
  const { datePicker } = await openClosedDays();
  await pressButton('Add date');

  await act(async () => datePicker.cancel());
  await pressSheetButton('Save date');
  await returnToToday();

  expect(screen.getByText('Closed day')).toBeOnTheScreen();
});

test('opens the picker again on the chosen date', async () => {
  const services = await openClosedDays();
  await pickDate(services, new Date(2027, 11, 25, 12));

  await pressButton(/^Change date/);

  expect(services.datePicker.getValue()).toEqual(new Date(2027, 11, 25));
});

test('refuses a date that is already on the list', async () => {
  const services = await openClosedDays({ records: [buildClosedDate({ date: '2027-12-25' })] });

  await pickDate(services, new Date(2027, 11, 25));
  await pressSheetButton('Save date');

  expect(screen.getByText('This date is already on the list.')).toBeOnTheScreen();
});

test('refuses a label that is too long and keeps the text', async () => {
  const services = await openClosedDays();
  await pickDate(services, new Date(2027, 11, 25));

  await typeText('Label (optional)', 'x'.repeat(41));
  await pressSheetButton('Save date');

  expect(screen.getByText('Use 40 characters or fewer. This has 41.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Label (optional)')).toHaveDisplayValue('x'.repeat(41));
});

test('lists an earlier date as past', async () => {
  await openClosedDays({ records: [buildClosedDate({ date: YESTERDAY })] });

  expect(screen.getByText('No upcoming dates')).toBeOnTheScreen();
  expect(screen.getByText('Mon 11 January 2027')).toBeOnTheScreen();
});

test('reopens today when its date is removed', async () => {
  await openClosedDays({ records: [buildClosedDate()] });

  await pressButton('Remove Tue 12 January 2027');
  await pressSheetButton('Remove');
  await returnToToday();

  expect(screen.queryByText('Closed day')).not.toBeOnTheScreen();
});

test('asks before the sheet drops a typed label', async () => {
  await openClosedDays();
  await pressButton('Add date');
  await typeText('Label (optional)', 'Christmas');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
