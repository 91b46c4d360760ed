import { screen } from '@testing-library/react-native';
import { buildItems } from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { getItemRow, openTab, pressButton, tapItem } from '../../test-utils/userActions';

test('recovers from a render error with the checks intact', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { locale } = await renderApp({ records: buildItems(2) });
  await tapItem('Item 1');
  jest.spyOn(locale, 'getFirstWeekday').mockImplementation(() => {
    throw new Error('Simulated locale failure');
  });

  await openTab('Calendar');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');
  expect(getItemRow('Item 1')).toBeChecked();
});
