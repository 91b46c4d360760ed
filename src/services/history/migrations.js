// Migration n (from 1) brings the database to `user_version` n. Append only: devices have run the rest.
const MIGRATIONS = [
  `CREATE TABLE entries (
     key TEXT PRIMARY KEY,
     type TEXT NOT NULL,
     date TEXT NOT NULL,
     sync_status TEXT NOT NULL,
     sync_error TEXT,
     record TEXT NOT NULL
   );
   CREATE INDEX entries_by_type_and_date ON entries (type, date);
   CREATE INDEX entries_by_sync_status ON entries (sync_status);`,
];

export async function migrateHistory(database) {
  const { user_version: storedVersion } = await database.getFirstAsync('PRAGMA user_version', []);
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `History user_version ${storedVersion} is newer than the supported ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version += 1) {
    await database.execAsync(
      `BEGIN; ${MIGRATIONS[version - 1]} PRAGMA user_version = ${version}; COMMIT;`,
    );
  }
}
