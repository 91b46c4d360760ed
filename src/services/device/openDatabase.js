import { openDatabaseAsync } from 'expo-sqlite';

let database;

/**
 * Returns the same handle on every call. Handles to one file share a native connection, which
 * Android closes as soon as any of them is garbage-collected.
 */
export async function openDatabase() {
  database ??= await openDatabaseAsync('history.db');
  return database;
}
