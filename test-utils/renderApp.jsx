// Importing this module gives each test a phone-sized window, and fake timers that start at 08:42
// on `TODAY`.
import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { seedInstallation } from '../dev/seedInstallation';
import App from '../src/App';
import { createTestServices } from './createTestServices';
import { buildInstant, TEST_PIN } from './factories';
import { setWindowSize } from './windowSize';

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(buildInstant('08:42')),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  setWindowSize({ width: 390, height: 844 });
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
});

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** `appState` is 'active' or 'background'. */
export function setAppState(appState) {
  AppState.currentState = appState;
  return act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Renders the app on the stores of `services` as they are, and waits for its first screen. */
export async function startApp(services) {
  await render(<App services={services} />);
  await screen.findAllByRole('heading');
  await advanceTime(0);
}

export async function restartApp(services) {
  await screen.unmount();
  await startApp(services);
}

/**
 * Starts the app on a device that holds `records`, and returns its services.
 * `role: null` is a fresh install. `now` is an instant; `services` replaces the default fakes.
 */
export async function renderApp({ role = 'parent', records = [], now, services } = {}) {
  if (now) jest.setSystemTime(new Date(now));
  const deviceServices = services ?? (await createTestServices());
  if (role) await seedInstallation(deviceServices, { role, pin: TEST_PIN, records });
  await startApp(deviceServices);
  return deviceServices;
}
