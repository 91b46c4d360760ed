import { screen } from '@testing-library/react-native';
import { getDayCell, openDay } from '../../test-utils/calendarActions';
import { buildItems, buildLocation, buildStaff, TODAY } from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { openTab, press, pressButton, tapItem } from '../../test-utils/userActions';

test('keeps a registration with its name, time and snapshot, and shows its dot', async () => {
  const location = buildLocation({ name: 'Kitchen' });
  const items = buildItems(2, { locationId: location.id });
  await renderApp({ records: [location, ...items, buildStaff({ name: 'A. Staff' })] });
  await tapItem('Item 1');
  await tapItem('Item 2');

  await pressButton('Register completion');
  await press('radio', 'A. Staff');
  await pressButton('Confirm');

  await openTab('Calendar');
  expect(getDayCell(TODAY)).toHaveAccessibleName(/Opening: Registered, Closing: None$/);

  await openDay(TODAY);
  expect(screen.getByText('Registered 08:42 by A. Staff')).toBeOnTheScreen();
  expect(screen.getByLabelText('Item 1, Done, Kitchen · 08:42')).toBeOnTheScreen();
  expect(screen.getByLabelText('Item 2, Done, Kitchen · 08:42')).toBeOnTheScreen();
});
