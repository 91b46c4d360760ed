import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test-utils/renderApp';
import { enterPin, openTab, pressButton } from '../../test-utils/userActions';

test('a new parent sees no items, and Settings demands the PIN', async () => {
  await renderApp({ role: null });

  await pressButton(/^Parent \(input\)/);
  await enterPin('2580');
  await enterPin('2580');
  expect(await screen.findByText('No items.')).toBeOnTheScreen();

  await openTab('Settings');
  expect(screen.getByText('Enter administrator PIN')).toBeOnTheScreen();
});
