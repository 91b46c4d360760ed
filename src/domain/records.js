// A "record" is the flat JSON object that the device, the server and backups share.
// An "entry" is a record as the device stores it: `{ record, syncStatus, syncError? }`, where
// `syncStatus` is 'pending', 'synced' or 'failed'.
import { toInstant } from './dates';

export const SETTINGS_ID = 'settings';
export const PIN_ID = 'pin';

export function getRecordKey({ type, id }) {
  return `${type}:${id}`;
}

export function isAppendOnly({ type }) {
  return type === 'completionRecord' || type === 'handoverNote';
}

export function isNewer(record, otherRecord) {
  return Date.parse(record.updatedAt) > Date.parse(otherRecord.updatedAt);
}

/**
 * Creates the entry for a local edit. Its `updatedAt` is later than that of `previousEntry`, so the
 * edit wins over the version it replaces even after the clock was set back.
 */
export function createEditedEntry(record, previousEntry, now) {
  const earliestTimestamp = previousEntry ? Date.parse(previousEntry.record.updatedAt) + 1 : now;
  const updatedAt = toInstant(Math.max(now, earliestTimestamp));
  return { record: { ...record, updatedAt }, syncStatus: 'pending' };
}

/** Orders items and locations. The id breaks ties, so that every device shows the same order. */
export function compareByOrder(first, second) {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

/** Returns a comparator that orders records by the instant in `fieldName`, latest first. */
export function compareLatestFirst(fieldName) {
  return (first, second) => Date.parse(second[fieldName]) - Date.parse(first[fieldName]);
}
