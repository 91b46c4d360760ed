export function createBackupQueries() {
  return {};
}
