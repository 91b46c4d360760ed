import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '../../src/constants/colors';
import { buildInstant, buildItems } from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { openSettings, openTab, press, pressButton } from '../../test-utils/userActions';

const SUNDAYS = ['2027-01-03', '2027-01-10', '2027-01-17', '2027-01-24', '2027-01-31'];
const SHADING = { backgroundColor: LIGHT_COLORS.inset };

test('shades Sundays and shows "Closed day" on Today when Sunday is closed weekly', async () => {
  await renderApp({ records: buildItems(1), now: buildInstant('08:42', '2027-01-10') });
  await openSettings('Closed days');

  await press('checkbox', 'Sunday');
  await pressButton('Back');

  await openTab('Calendar');
  expect(screen.getAllByRole('button', { name: /Closed day/ })).toHaveLength(SUNDAYS.length);
  SUNDAYS.forEach((date) => expect(screen.getByTestId(`day-${date}`)).toHaveStyle(SHADING));
  expect(screen.getByTestId('day-2027-01-11')).not.toHaveStyle(SHADING);

  await openTab('Today');
  expect(screen.getByText('Closed day')).toBeOnTheScreen();
});
