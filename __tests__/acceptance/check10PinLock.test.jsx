import { screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../test-utils/factories';
import { advanceTime, renderApp } from '../../test-utils/renderApp';
import { enterPin, openTab } from '../../test-utils/userActions';

test('locks the gate for 60 seconds after five wrong PINs', async () => {
  await renderApp();
  await openTab('Settings');

  await enterPin('0000'.repeat(5));
  expect(screen.getByText('Try again in 60 seconds.')).toBeOnTheScreen();

  await advanceTime(59_000);
  await enterPin(TEST_PIN);
  expect(screen.getByText('Try again in 1 second.')).toBeOnTheScreen();

  await advanceTime(1000);
  await enterPin(TEST_PIN);
  expect(screen.getByText('Change PIN')).toBeOnTheScreen();
});
