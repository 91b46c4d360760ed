import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../test-utils/renderApp';
import { enterPin, openTab, pressButton } from '../../test-utils/userActions';

async function openPinSetup() {
  const services = await renderApp({ role: null });
  await pressButton(/^Parent \(input\)/);
  return services;
}

test('starts again when the two PINs differ', async () => {
  await openPinSetup();

  await enterPin('2580');
  await enterPin('2581');

  expect(screen.getByText('The two PINs were different. Start again.')).toBeOnTheScreen();
});

test('opens Settings with the chosen PIN after a restart', async () => {
  const services = await openPinSetup();
  await enterPin('0007'.repeat(2));

  await restartApp(services);
  await openTab('Settings');
  await enterPin('0007');

  expect(screen.getByText('Change PIN')).toBeOnTheScreen();
});

test('stays on PIN set-up when the PIN cannot be written', async () => {
  const services = await openPinSetup();

  services.disk.failWrites('secureStore');
  await enterPin('2580'.repeat(2));

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByText('Set an administrator PIN')).toBeOnTheScreen();
});

test('says that the Child role is unavailable in a build without a server', async () => {
  await renderApp({ role: null });

  expect(screen.getByText(/^Unavailable/)).toBeOnTheScreen();
});
