export const ENTRY_COLUMNS = 'sync_status, sync_error, record';

export function parseEntryRow(row) {
  const entry = { record: JSON.parse(row.record), syncStatus: row.sync_status };
  return row.sync_error === null ? entry : { ...entry, syncError: row.sync_error };
}
