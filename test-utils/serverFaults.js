// Faults for the fake server. Each replaces the previous one; `server.intercept(null)` ends it.
import { createErrorResponse } from '../dev/fakes/createFakeServerRoutes';

export const PULL_ROUTE = 'GET /sync/pull';

/** Returns the pushes that held at least one record, as arrays of records. */
export function getPushedBatches(server) {
  return server.requests.map(({ body }) => body?.records ?? []).filter(({ length }) => length > 0);
}

export const hasRecords = (request) => request.body?.records?.length > 0;
export const isPull = (request) => request.route === PULL_ROUTE;

export function refuseRequests(server, isMatch, status, headers) {
  server.intercept((request, respond) =>
    isMatch(request) ? createErrorResponse(status, `Refused with ${status}`, headers) : respond(),
  );
}

/** The server handles each matching request, and the client sees a network error. */
export function loseResponses(server, isMatch) {
  server.intercept((request, respond) => {
    const response = respond();
    if (isMatch(request)) throw new Error('Network Error');
    return response;
  });
}

/**
 * Handles the next matching request and withholds its response until `release()`.
 * `received` resolves when that request has arrived.
 */
export function holdNextResponse(server, isMatch) {
  const received = Promise.withResolvers();
  const released = Promise.withResolvers();
  server.intercept(async (request, respond) => {
    const response = respond();
    if (isMatch(request)) {
      server.intercept(null);
      received.resolve();
      await released.promise;
    }
    return response;
  });
  return { received: received.promise, release: released.resolve };
}
