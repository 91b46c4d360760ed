const ZXING_WASM_PATH = require.resolve('zxing-wasm/reader/zxing_reader.wasm');

function waitForLaunch(page) {
  return page.waitForFunction(() => window.flipsignDev);
}

/** Replaces the stored data and restarts the app. `role` defaults to 'parent', `pin` to '1234'. */
export function loadRecords(page, { role, records, pin }) {
  return page.evaluate(
    (json) => window.flipsignDev.loadRecords(JSON.parse(json)),
    JSON.stringify({ role, records, pin }),
  );
}

/**
 * Opens the app without the preview controls. It starts as an empty install, as the sample café
 * with `data: 'cafe'`, or with `records` (see `loadRecords`). Other options are the URL
 * parameters of dev/browser/urlParameters.js, such as `camera: 'real'` and `api`.
 */
export async function openApp(page, { role, records, pin, ...urlParameters } = {}) {
  // expo-camera's web decoder requests this file from a CDN.
  await page.route('**/zxing_reader.wasm', (route) => route.fulfill({ path: ZXING_WASM_PATH }));
  // An app that started first could write its initial state over `records`.
  const query = { controls: '0', ...(records && { data: 'deferred' }), ...urlParameters };
  await page.goto(`/?${new URLSearchParams(query)}`);
  await waitForLaunch(page);
  if (records) await loadRecords(page, { role, records, pin });
}

/** Reloads the page, which restarts the app on its stored data. */
export async function restartApp(page) {
  await page.reload();
  await waitForLaunch(page);
}

/** Calls a control of a fake: `callService(page, 'camera', 'setPermission', 'blocked')`. */
export function callService(page, serviceName, methodName, ...methodArguments) {
  return page.evaluate(
    ([service, method, values]) => window.flipsignDev.services[service][method](...values),
    [serviceName, methodName, methodArguments],
  );
}

/** Waits until the simulated camera is on screen, then scans `data`. */
export async function emitCode(page, data) {
  await page.waitForFunction(() => window.flipsignDev.services.camera.isMounted());
  await callService(page, 'camera', 'emitCode', { data });
}
