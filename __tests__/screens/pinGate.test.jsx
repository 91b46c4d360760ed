import { screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../test-utils/factories';
import { advanceTime, renderApp, restartApp, setAppState } from '../../test-utils/renderApp';
import { enterPin, openSettings, openTab, pressButton } from '../../test-utils/userActions';

const WRONG_PIN = '0000';
const GATE_TITLE = 'Enter administrator PIN';

async function enterWrongPins(count) {
  await openTab('Settings');
  await enterPin(WRONG_PIN.repeat(count));
}

test('hides Settings until the PIN is entered', async () => {
  await renderApp();

  await openTab('Settings');

  expect(screen.getByText(GATE_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Change PIN')).not.toBeOnTheScreen();
});

test('says how many tries are left after a wrong PIN', async () => {
  await renderApp();

  await enterWrongPins(1);

  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});

test('deletes the last digit', async () => {
  await renderApp();
  await openTab('Settings');

  await enterPin('129');
  await pressButton('Delete last digit');
  await enterPin('34');

  expect(screen.getByText('Change PIN')).toBeOnTheScreen();
});

test('keeps the try count across a restart', async () => {
  const services = await renderApp();
  await enterWrongPins(3);

  await restartApp(services);
  await openTab('Settings');

  expect(screen.getByText('Wrong PIN. 2 tries left.')).toBeOnTheScreen();
});

test('keeps the lock across a restart', async () => {
  const services = await renderApp();
  await enterWrongPins(5);

  await restartApp(services);
  await openTab('Settings');

  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('does not extend the lock when the clock is set back', async () => {
  const services = await renderApp();
  await enterWrongPins(5);

  jest.setSystemTime(Date.now() - 60 * 60_000);
  await restartApp(services);
  await openTab('Settings');
  await advanceTime(60_000);
  await enterPin(TEST_PIN);

  expect(screen.getByText('Change PIN')).toBeOnTheScreen();
});

test('locks on leaving Settings', async () => {
  await renderApp();
  await openSettings();

  await openTab('Today');
  await openTab('Settings');

  expect(screen.getByText(GATE_TITLE)).toBeOnTheScreen();
});

test('locks after two idle minutes', async () => {
  await renderApp();
  await openSettings();

  await advanceTime(2 * 60_000);

  expect(screen.getByText(GATE_TITLE)).toBeOnTheScreen();
});

test.each([
  { backgroundMs: 30_000, expectedText: 'Change PIN' },
  { backgroundMs: 120_000, expectedText: GATE_TITLE },
])('shows "$expectedText" after $backgroundMs ms in the background', async (testCase) => {
  await renderApp();
  await openSettings();

  await setAppState('background');
  jest.setSystemTime(Date.now() + testCase.backgroundMs);
  await setAppState('active');

  expect(screen.getByText(testCase.expectedText)).toBeOnTheScreen();
});
