/** Returns the current URL with `changes` applied to its query. A null value removes a parameter. */
export function createUrl(changes) {
  const url = new URL(window.location.href);
  for (const [name, value] of Object.entries(changes)) {
    if (value === null) url.searchParams.delete(name);
    else url.searchParams.set(name, value);
  }
  return url.href;
}

/**
 * Reads the preview's URL parameters, and removes `data` from the URL so that a reload keeps
 * what is stored.
 *
 * - `controls=0`: the app alone fills the window.
 * - `data=empty|cafe`: replaces the stored data.
 * - `data=deferred`: does not start the app until `window.flipsignDev.loadRecords` is called.
 * - `camera=real`: uses expo-camera instead of the simulated camera.
 * - `api=<url>`: the sync server's address.
 * - `insets=<top>,<bottom>`: simulated safe-area insets.
 * - `device=<name>`: a simulated device with its own storage.
 */
export function consumeUrlParameters() {
  const query = new URLSearchParams(window.location.search);
  window.history.replaceState(null, '', createUrl({ data: null }));
  return {
    hasControls: query.get('controls') !== '0',
    data: query.get('data'),
    isCameraReal: query.get('camera') === 'real',
    apiUrl: query.get('api'),
    insets: query.get('insets')?.split(',').map(Number),
    deviceName: query.get('device') ?? '1',
  };
}
