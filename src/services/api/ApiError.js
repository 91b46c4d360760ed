/**
 * A request that did not succeed. `kind` is one of:
 * - 'unreachable': no response, a 5xx, or a response that is not the sync server's;
 * - 'unauthorized' (401), 'forbidden' (403), 'conflict' (409), 'tooLarge' (413), 'rateLimited' (429);
 * - 'invalid': any other 4xx.
 */
export class ApiError extends Error {
  constructor(kind, message, retryAfterSeconds = 0) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

const KINDS_BY_STATUS = {
  401: 'unauthorized',
  403: 'forbidden',
  408: 'unreachable',
  409: 'conflict',
  413: 'tooLarge',
  429: 'rateLimited',
};

function getErrorKind(status, hasErrorBody) {
  if (status < 400 || status >= 500) return 'unreachable';
  // A captive portal or a proxy also answers 401 and 403, which says nothing about the credentials.
  if ((status === 401 || status === 403) && !hasErrorBody) return 'unreachable';
  return KINDS_BY_STATUS[status] ?? 'invalid';
}

/** Creates the error for an axios response that is not the expected one. */
export function createResponseError({ status, data, headers }) {
  const hasErrorBody = data?.fieldErrors !== undefined;
  return new ApiError(
    getErrorKind(status, hasErrorBody),
    hasErrorBody ? data.message : `Unexpected response with status ${status}`,
    Number(headers['retry-after']) || 0,
  );
}
