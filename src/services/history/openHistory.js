import { createBackupQueries } from './createBackupQueries';
import { createCalendarQueries } from './createCalendarQueries';
import { createEntryStore } from './createEntryStore';
import { createSyncQueries } from './createSyncQueries';
import { migrateHistory } from './migrations';

/** Opens the SQLite store of completion records, handover notes and past sessions. */
export async function openHistory(openDatabase) {
  const database = await openDatabase();
  await migrateHistory(database);
  return {
    ...createEntryStore(database),
    ...createCalendarQueries(database),
    ...createSyncQueries(database),
    ...createBackupQueries(database),
  };
}
