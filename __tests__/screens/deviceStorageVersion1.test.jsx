// The JSON file is the storage of a parent device as release 1.0.0 wrote it, with two changes not
// yet pushed. Every later release must open it, so never regenerate it.
import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../dev/fakes/createFakeServer';
import { getDayCell } from '../../test-utils/calendarActions';
import { startApp } from '../../test-utils/renderApp';
import { createServicesFor } from '../../test-utils/syncDevices';
import { getItemRow, openSettings, openTab } from '../../test-utils/userActions';
import storage from './deviceStorageVersion1.json';

beforeEach(async () => {
  const server = createFakeServer();
  server.setReachable(false);
  const services = await createServicesFor(server);
  for (const storeName of ['keyValueStore', 'secureStore']) {
    for (const [key, value] of Object.entries(storage[storeName])) {
      await services[storeName].setItem(key, value);
    }
  }
  await (await services.openDatabase()).execAsync(storage.databaseStatements.join(';'));
  await startApp(services);
});

test('opens the checks in progress', () => {
  expect(getItemRow('Check the fridge')).toHaveAccessibleName(
    'Check the fridge, Done, Kitchen · Scanned 08:00, 4 °C',
  );
});

test('opens the notes', () => {
  expect(screen.getByText('Written offline')).toBeOnTheScreen();
});

test('keeps the queue of changes', () => {
  expect(screen.getByText('Pending 2')).toBeOnTheScreen();
});

test.each([
  ['2027-01-11', /Opening: Registered/],
  ['2027-01-10', /Closed day/],
  ['2027-01-08', /Opening: Partial/],
  ['2027-01-06', /Training/],
])('opens the history of %s', async (date, expectedName) => {
  await openTab('Calendar');

  expect(getDayCell(date)).toHaveAccessibleName(expectedName);
});

test('accepts the PIN and lists the staff', async () => {
  await openSettings('Staff');

  expect(screen.getByText('A. Staff')).toBeOnTheScreen();
});
