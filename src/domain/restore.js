import { createEditedEntry, getRecordKey } from './records';

const DEVICE_BOUND_TYPES = ['device', 'pin'];

/** Returns the backup's records that a restore adds or skips, each type and id once. */
export function getRestorableRecords(records) {
  const restorableRecords = records.filter(
    (record) => !DEVICE_BOUND_TYPES.includes(record.type) && !record.deleted,
  );
  return [...new Map(restorableRecords.map((record) => [getRecordKey(record), record])).values()];
}

/**
 * Returns the entry that restores `record`, or `undefined` if the record exists. An absent record
 * keeps its `updatedAt`, so it never wins over newer synced data. One that replaces a tombstone
 * gets a later `updatedAt`, so the deletion is undone on every device.
 */
export function resolveRestoredEntry(record, currentEntry, now) {
  if (!currentEntry) return { record, syncStatus: 'pending' };
  return currentEntry.record.deleted ? createEditedEntry(record, currentEntry, now) : undefined;
}
