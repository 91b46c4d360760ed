import { isAppendOnly, isNewer } from './records';

export const MAX_PUSH_RECORDS = 200;

// A fifth of the server's limit, so that a push fits the request timeout on a slow connection.
const MAX_PUSH_BYTES = 1024 * 1024;

export const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2000;

/** Compares JSON values, ignoring the order of keys. */
function areValuesEqual(first, second) {
  if (first === second) return true;
  if (!first || !second || typeof first !== 'object' || typeof second !== 'object') return false;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => areValuesEqual(first[key], second[key]))
  );
}

/**
 * Returns the entry to store for a pulled `record`, or `undefined` to keep `currentEntry`.
 * The newest `updatedAt` wins. The server's copy wins a tie, and always for an append-only record.
 */
export function resolvePulledRecord(record, currentEntry) {
  if (!currentEntry) return { record, syncStatus: 'synced' };
  if (!isAppendOnly(record) && isNewer(currentEntry.record, record)) return undefined;
  // Each pushed record comes back in the next pull. Storing it again would render its rows again.
  if (currentEntry.syncStatus === 'synced' && areValuesEqual(currentEntry.record, record)) {
    return undefined;
  }
  return { record, syncStatus: 'synced' };
}

/** Returns the entries of the pushed `records`, given the server's `rejections`. */
export function createPushedEntries(records, rejections) {
  const messagesByIndex = new Map(rejections.map(({ index, message }) => [index, message]));
  return records.map((record, index) =>
    messagesByIndex.has(index)
      ? { record, syncStatus: 'failed', syncError: messagesByIndex.get(index) }
      : { record, syncStatus: 'synced' },
  );
}

/** Returns the leading `records` that fit one push. The first one is always included. */
export function takePushBatch(records) {
  const encoder = new TextEncoder();
  const batch = [];
  let byteCount = 0;
  for (const record of records.slice(0, MAX_PUSH_RECORDS)) {
    byteCount += encoder.encode(JSON.stringify(record)).length;
    if (byteCount > MAX_PUSH_BYTES && batch.length > 0) break;
    batch.push(record);
  }
  return batch;
}

/**
 * Returns the delay after `failureCount` consecutive failures: exponential up to the poll interval,
 * and reduced by up to half by `jitter`, a number from 0 to 1.
 */
export function getRetryDelayMs(failureCount, jitter) {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);
  return maxDelayMs * (1 - jitter / 2);
}

/** Returns whether `record` is something that users made, as opposed to bookkeeping. */
export function isUserRecord(record) {
  return record.type !== 'device' && record.type !== 'pin' && !record.deleted;
}
