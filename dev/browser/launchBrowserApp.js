import { createLauncher } from '../createLauncher';
import { getDevApiUrl } from '../getDevApiUrl';
import { createBrowserServices } from './createBrowserServices';
import { openBrowserStorage } from './openBrowserStorage';

/** Dispatched on the window that holds the controls. Its `detail` is `window.flipsignDev`. */
export const LAUNCH_EVENT = 'flipsignlaunch';

/** react-native-safe-area-context reads the insets from the padding of a hidden element. */
function simulateInsets([top, bottom]) {
  const style = document.createElement('style');
  style.textContent = `body > [style*="safe-area-inset"] { padding: ${top}px 0 ${bottom}px !important }`;
  document.head.append(style);
}

/** Starts the app on the browser stand-ins, sets `window.flipsignDev` and returns the root. */
export async function launchBrowserApp({ apiUrl, data, deviceName, insets, isCameraReal }) {
  if (insets) simulateInsets(insets);

  const storage = await openBrowserStorage(deviceName);
  const services = createBrowserServices({
    storage,
    apiUrl: apiUrl ?? getDevApiUrl(window.location.hostname),
    isCameraReal,
  });
  // The benchmark replaces the stand-ins whose cost would distort its figures.
  await window.replaceFlipsignServices?.(services, storage.sqlDatabase);
  const { LaunchedApp, start, ...dataControls } = createLauncher({
    services,
    clearKeyValueStore: storage.clearKeyValueStore,
  });

  if (data === 'cafe') await dataControls.loadSampleCafe();
  else if (data === 'empty') await dataControls.reset();
  else if (data !== 'deferred') start();

  window.flipsignDev = { services, ...dataControls };
  window.parent.dispatchEvent(new CustomEvent(LAUNCH_EVENT, { detail: window.flipsignDev }));
  return LaunchedApp;
}
