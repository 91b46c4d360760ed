export function createBackupQueries(database) {
  return {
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
