import { screen } from '@testing-library/react-native';
import { openDay } from '../../test-utils/calendarActions';
import {
  buildCompletionRecord,
  buildItem,
  buildLocation,
  buildSnapshotItem,
  TODAY,
} from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { returnToToday } from '../../test-utils/settingsActions';
import {
  getItemRow,
  openSettings,
  pressButton,
  pressSheetButton,
  typeText,
} from '../../test-utils/userActions';

const kitchen = buildLocation({ name: 'Kitchen' });
const kitchenItem = buildItem({ title: 'Mop', locationId: kitchen.id });

async function openLocations(records) {
  await renderApp({ records });
  await openSettings('Locations');
}

async function addLocation(name) {
  await typeText('Location name', name);
  await pressButton('Add location');
}

async function deleteKitchen(answer) {
  await pressButton(/^Kitchen,/);
  await pressSheetButton('Delete location');
  await pressSheetButton(answer);
}

test('adds a location', async () => {
  await openLocations([]);

  await addLocation(' Terrace ');

  expect(screen.getByRole('button', { name: 'Terrace, 0 items' })).toBeOnTheScreen();
});

test.each([
  { name: '\u3000', expectedMessage: 'Enter a name.' },
  { name: 'x'.repeat(41), expectedMessage: 'Use 40 characters or fewer. This has 41.' },
  { name: 'kitchen ', expectedMessage: 'There is already a location called “Kitchen”.' },
  { name: '${path}', expectedMessage: 'There is already a location called “${path}”.' },
])('refuses "$name" and keeps the text', async ({ name, expectedMessage }) => {
  await openLocations([kitchen, buildLocation({ name: '${path}' })]);

  await addLocation(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Location name')).toHaveProp('value', name);
});

test('accepts the name of a deleted location', async () => {
  await openLocations([buildLocation({ name: 'Terrace', deleted: true })]);

  await addLocation('Terrace');

  expect(screen.getByRole('button', { name: /^Terrace,/ })).toBeOnTheScreen();
});

test('shows a new name on the items of the location', async () => {
  await openLocations([kitchen, kitchenItem]);

  await pressButton('Kitchen, 1 item');
  await typeText('New name', 'Bakery');
  await pressSheetButton('Rename');
  await returnToToday();

  expect(getItemRow('Mop')).toHaveAccessibleName('Mop, Unconfirmed, Bakery');
});

test('keeps the items of a deleted location, without one', async () => {
  await openLocations([kitchen, kitchenItem]);

  await deleteKitchen('Delete');
  await returnToToday();

  expect(getItemRow('Mop')).toHaveAccessibleName('Mop, Unconfirmed');
});

test('keeps the name of a deleted location in past records', async () => {
  const items = [buildSnapshotItem({ itemId: kitchenItem.id, location: 'Kitchen' })];
  await openLocations([kitchen, kitchenItem, buildCompletionRecord({ items })]);

  await deleteKitchen('Delete');
  await pressButton('Back');
  await openDay(TODAY);

  expect(await screen.findByText(/Kitchen/)).toBeOnTheScreen();
});

test('keeps the location when the deletion is cancelled', async () => {
  await openLocations([kitchen]);

  await deleteKitchen('Cancel');

  expect(screen.getByRole('button', { name: /^Kitchen,/ })).toBeOnTheScreen();
});
