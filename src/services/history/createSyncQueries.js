export function createSyncQueries() {
  return {};
}
