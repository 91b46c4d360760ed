import { screen } from '@testing-library/react-native';
import { buildItems } from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { returnToToday } from '../../test-utils/settingsActions';
import { openSettings, press } from '../../test-utils/userActions';

test('removes an item on hold from Today and from the progress total', async () => {
  await renderApp({ records: buildItems(3) });
  expect(screen.getByText('0 / 3')).toBeOnTheScreen();

  await openSettings('Items');
  await press('switch', 'Item 2 in use');
  await returnToToday();

  expect(screen.queryByText('Item 2')).not.toBeOnTheScreen();
  expect(screen.getByText('0 / 2')).toBeOnTheScreen();
});
