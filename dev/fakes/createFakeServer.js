import { createApiClient } from '../../src/services/api/createApiClient';
import { createFakeServerRoutes } from './createFakeServerRoutes';

export const FAKE_SERVER_URL = 'https://sync.example.com';

function parseRequest({ method, url, params, headers, data }) {
  return {
    route: `${method.toUpperCase()} ${url}`,
    syncKey: headers.get('Authorization')?.replace('Bearer ', ''),
    parentToken: headers.get('X-Parent-Token'),
    query: params,
    body: data && JSON.parse(data),
  };
}

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('Request aborted')));
  });
}

/**
 * An in-memory sync server. It replaces only the transport, so the app's real API client runs.
 * `requests` lists each request that was sent as `{ route, syncKey, parentToken, query, body }`.
 */
export function createFakeServer() {
  const workspaces = new Map();
  const handleRequest = createFakeServerRoutes(workspaces);
  const requests = [];
  let isReachable = true;
  let interceptor = null;

  async function sendRequest(config, network) {
    const request = parseRequest(config);
    requests.push(request);
    if (!isReachable || network?.isOnline() === false) throw new Error('Network Error');
    const respond = () => handleRequest(request);
    const { status, data, headers } = await Promise.race([
      interceptor ? interceptor(request, respond) : respond(),
      rejectOnAbort(config.signal),
    ]);
    return { status, data: JSON.stringify(data), headers, config };
  }

  return {
    requests,

    /** Returns a `services.api`. Given a fake `network`, its requests fail while that is offline. */
    createApi: (network) =>
      createApiClient(FAKE_SERVER_URL, (config) => sendRequest(config, network)),

    /** Simulates an outage: while `false`, every request fails with a network error. */
    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
    },

    /**
     * Passes each request to `nextInterceptor(request, respond)`, or to none given `null`.
     * It returns or resolves to `{ status, data, headers }`, and throws for a network error.
     * `respond()` runs the route and returns its response.
     */
    intercept(nextInterceptor) {
      interceptor = nextInterceptor;
    },

    /** Returns the stored records of the workspace, or `undefined` if there is none. */
    getRecords(syncKey) {
      const workspace = workspaces.get(syncKey);
      return workspace && Object.values(workspace.rows).map((row) => row.record);
    },

    /** Dumps the database, and returns a function that restores that dump. */
    createDump() {
      const dump = JSON.stringify([...workspaces]);
      return function restoreDump() {
        workspaces.clear();
        JSON.parse(dump).forEach(([syncKey, workspace]) => workspaces.set(syncKey, workspace));
      };
    },
  };
}
