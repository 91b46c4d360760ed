export function createBackupQueries(database) {
  return {
    async countHistoryRecords() {
      const row = await database.getFirstAsync('SELECT COUNT(*) AS recordCount FROM entries', []);
      return row.recordCount;
    },

    /** Returns up to `limit` rows `{ rowId, key, json }` after `previousRowId`, in stored order. */
    readRecordJsonPage(previousRowId, limit) {
      return database.getAllAsync(
        `SELECT rowid AS rowId, key, record AS json FROM entries
         WHERE rowid > ? ORDER BY rowid LIMIT ?`,
        [previousRowId, limit],
      );
    },
  };
}
