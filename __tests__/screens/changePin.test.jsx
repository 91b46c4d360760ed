import { screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../test-utils/factories';
import { renderApp, restartApp } from '../../test-utils/renderApp';
import { enterPin, openSettings, openTab } from '../../test-utils/userActions';

const NEW_PIN = '9075';

async function changePin(firstPin, secondPin) {
  const services = await renderApp();
  await openSettings('Change PIN');
  await enterPin(firstPin + secondPin);
  return services;
}

async function unlockAfterRestart(services, pin) {
  await restartApp(services);
  await openTab('Settings');
  await enterPin(pin);
}

test('confirms the change and returns to Settings', async () => {
  await changePin(NEW_PIN, NEW_PIN);

  expect(screen.getByText('PIN changed')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('accepts the new PIN after a restart', async () => {
  const services = await changePin(NEW_PIN, NEW_PIN);

  await unlockAfterRestart(services, NEW_PIN);

  expect(screen.getByText('Change PIN')).toBeOnTheScreen();
});

test('refuses the old PIN', async () => {
  const services = await changePin(NEW_PIN, NEW_PIN);

  await unlockAfterRestart(services, TEST_PIN);

  expect(screen.getByText(/^Wrong PIN/)).toBeOnTheScreen();
});

test('keeps the old PIN when the two entries differ', async () => {
  const services = await changePin(NEW_PIN, '9076');

  await unlockAfterRestart(services, TEST_PIN);

  expect(screen.getByText('Change PIN')).toBeOnTheScreen();
});
