import { getRecordKey } from '../../domain/records';
import { ENTRY_COLUMNS, parseEntryRow } from './entryRows';

export function createSyncQueries(database) {
  return {
    async readEntriesByStatus(syncStatus, limit) {
      const rows = await database.getAllAsync(
        `SELECT ${ENTRY_COLUMNS} FROM entries WHERE sync_status = ? LIMIT ?`,
        [syncStatus, limit],
      );
      return rows.map(parseEntryRow);
    },

    /** Returns `{ pendingCount, failedCount }`. Both are read from the index on `sync_status`. */
    countUnsyncedEntries() {
      return database.getFirstAsync(
        `SELECT (SELECT count(*) FROM entries WHERE sync_status = 'pending') AS pendingCount,
                (SELECT count(*) FROM entries WHERE sync_status = 'failed') AS failedCount`,
        [],
      );
    },

    /** Marks as pending every entry whose status is one of `syncStatuses`. */
    async markEntriesPending(syncStatuses) {
      await database.runAsync(
        `UPDATE entries SET sync_status = 'pending', sync_error = NULL
         WHERE sync_status IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(syncStatuses)],
      );
    },

    /** Stores the status of each of `entries`, unless the stored record has another `updatedAt`. */
    async writeSyncStatuses(entries) {
      const rows = entries.map(({ record, syncStatus, syncError }) => ({
        key: getRecordKey(record),
        updatedAt: record.updatedAt,
        syncStatus,
        syncError,
      }));
      await database.runAsync(
        `UPDATE entries
         SET sync_status = result.value ->> 'syncStatus', sync_error = result.value ->> 'syncError'
         FROM json_each(?) AS result
         WHERE entries.key = result.value ->> 'key'
           AND entries.record ->> 'updatedAt' = result.value ->> 'updatedAt'`,
        [JSON.stringify(rows)],
      );
    },
  };
}
