import { screen } from '@testing-library/react-native';
import { openDay } from '../../test-utils/calendarActions';
import {
  buildCompletionRecord,
  buildItem,
  buildSession,
  buildStaff,
  TODAY,
} from '../../test-utils/factories';
import { renderApp, restartApp } from '../../test-utils/renderApp';
import { returnToToday } from '../../test-utils/settingsActions';
import {
  openSettings,
  pressButton,
  pressSheetButton,
  typeText,
} from '../../test-utils/userActions';

async function openStaff(records) {
  const services = await renderApp({ records });
  await openSettings('Staff');
  return services;
}

async function addStaffMember(name) {
  await typeText('Name', name);
  await pressButton('Add staff member');
}

test('adds a staff member who is still there after a restart', async () => {
  const services = await openStaff([]);

  await addStaffMember(' M. Okafor ');
  await restartApp(services);
  await openSettings('Staff');

  expect(screen.getByRole('button', { name: 'M. Okafor' })).toBeOnTheScreen();
});

test('empties the field for the next name', async () => {
  await openStaff([]);

  await addStaffMember('M. Okafor');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(screen.queryByText('Enter a name.')).not.toBeOnTheScreen();
});

test.each([
  { name: '  ', expectedMessage: 'Enter a name.' },
  { name: 'x'.repeat(41), expectedMessage: 'Use 40 characters or fewer. This has 41.' },
  { name: 'a.  STAFF ', expectedMessage: /^“A. Staff” is already on the list/ },
  { name: 'Y. Tanaka', expectedMessage: /^“Y. Tanaka” is archived/ },
])('refuses "$name" and keeps the text', async ({ name, expectedMessage }) => {
  await openStaff([buildStaff(), buildStaff({ name: 'Y. Tanaka', archived: true })]);

  await addStaffMember(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveProp('value', name);
});

test('asks before leaving with a name that was not added', async () => {
  await openStaff([]);

  await typeText('Name', 'M. Okafor');
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('renames a staff member, even if only the letter case changes', async () => {
  await openStaff([buildStaff({ name: 'm. okafor' })]);

  await pressButton('m. okafor');
  await typeText('New name', 'M. Okafor');
  await pressSheetButton('Rename');

  expect(screen.getByRole('button', { name: 'M. Okafor' })).toBeOnTheScreen();
});

test('refuses to rename a staff member to the name of another', async () => {
  await openStaff([buildStaff(), buildStaff({ name: 'M. Okafor' })]);

  await pressButton('M. Okafor');
  await typeText('New name', 'A. Staff');
  await pressSheetButton('Rename');

  expect(screen.getByText(/is already on the list/)).toBeOnTheScreen();
});

test('archives a staff member', async () => {
  await openStaff([buildStaff()]);

  await pressButton('A. Staff');
  await pressSheetButton('Archive');

  expect(screen.getByRole('button', { name: 'A. Staff, Archived' })).toBeOnTheScreen();
});

test('unarchives a staff member', async () => {
  await openStaff([buildStaff({ archived: true })]);

  await pressButton('A. Staff, Archived');
  await pressSheetButton('Unarchive');

  expect(screen.getByRole('button', { name: 'A. Staff' })).toBeOnTheScreen();
});

test('leaves an archived staff member out of the picker', async () => {
  const item = buildItem();
  const staff = [buildStaff(), buildStaff({ name: 'M. Okafor' })];
  await openStaff([...staff, item, buildSession({ doneItems: [item] })]);

  await pressButton('A. Staff');
  await pressSheetButton('Archive');
  await returnToToday();
  await pressButton('Register completion');

  expect(screen.getByRole('radio', { name: 'M. Okafor' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'A. Staff' })).not.toBeOnTheScreen();
});

test('keeps the registered name in history after a rename', async () => {
  const member = buildStaff();
  await openStaff([member, buildCompletionRecord({ staffId: member.id })]);

  await pressButton('A. Staff');
  await typeText('New name', 'A. Manager');
  await pressSheetButton('Rename');
  await pressButton('Back');
  await openDay(TODAY);

  expect(await screen.findByText(/A\. Staff/)).toBeOnTheScreen();
  expect(screen.queryByText(/A\. Manager/)).not.toBeOnTheScreen();
});

test('keeps a typed name when the rename sheet is dismissed by mistake', async () => {
  await openStaff([buildStaff()]);
  await pressButton('A. Staff');
  await typeText('New name', 'A. Manager');

  await pressButton('Close');
  await pressSheetButton('Keep editing');

  expect(screen.getByLabelText('New name')).toHaveDisplayValue('A. Manager');
});
