import { getRecordKey } from '../../domain/records';
import { ENTRY_COLUMNS, parseEntryRow } from './entryRows';

// A batch is passed as one JSON array, so each write is a single atomic statement.
export function createEntryStore(database) {
  return {
    /** Returns the stored entries that have the type and id of one of `records`. */
    async readEntries(records) {
      const rows = await database.getAllAsync(
        `SELECT ${ENTRY_COLUMNS} FROM entries WHERE key IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(records.map(getRecordKey))],
      );
      return rows.map(parseEntryRow);
    },

    /** Returns the entries of `type` dated from `startDate` to `endDate`, inclusive, by date. */
    async readEntriesByDate(type, startDate, endDate) {
      const rows = await database.getAllAsync(
        `SELECT ${ENTRY_COLUMNS} FROM entries
         WHERE type = ? AND date BETWEEN ? AND ? ORDER BY date`,
        [type, startDate, endDate],
      );
      return rows.map(parseEntryRow);
    },

    async countAllEntries() {
      const row = await database.getFirstAsync('SELECT count(*) AS entryCount FROM entries', []);
      return row.entryCount;
    },

    async writeEntries(entries) {
      const rows = entries.map((entry) => ({ ...entry, key: getRecordKey(entry.record) }));
      await database.runAsync(
        `INSERT INTO entries (key, type, date, sync_status, sync_error, record)
         SELECT value ->> 'key', value ->> '$.record.type', value ->> '$.record.date',
                value ->> 'syncStatus', value ->> 'syncError', value -> 'record'
         FROM json_each(?) WHERE true
         ON CONFLICT (key) DO UPDATE SET
           date = excluded.date, sync_status = excluded.sync_status,
           sync_error = excluded.sync_error, record = excluded.record`,
        [JSON.stringify(rows)],
      );
    },

    async deleteEntries(records) {
      await database.runAsync('DELETE FROM entries WHERE key IN (SELECT value FROM json_each(?))', [
        JSON.stringify(records.map(getRecordKey)),
      ]);
    },

    async deleteAllEntries() {
      await database.runAsync('DELETE FROM entries', []);
    },
  };
}
