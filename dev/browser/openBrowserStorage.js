import { get, set } from 'idb-keyval';
// The package's main entry requires Node modules, which Metro cannot resolve for a phone.
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

/** Opens the data of the simulated device `deviceName`, kept in localStorage and IndexedDB. */
export async function openBrowserStorage(deviceName) {
  const getPrefix = (storeName) => `flipsign/${deviceName}/${storeName}/`;
  const databaseKey = getPrefix('database');
  const [{ Database }, databaseBytes] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get(databaseKey),
  ]);
  const sqlDatabase = new Database(databaseBytes);

  return {
    sqlDatabase,
    onDatabaseWrite: () => set(databaseKey, sqlDatabase.export()),

    createEntries: (storeName) => ({
      get: (key) => localStorage.getItem(getPrefix(storeName) + key),
      set: (key, value) => localStorage.setItem(getPrefix(storeName) + key, value),
      delete: (key) => localStorage.removeItem(getPrefix(storeName) + key),
    }),

    clearKeyValueStore() {
      Object.keys(localStorage)
        .filter((key) => key.startsWith(getPrefix('keyValueStore')))
        .forEach((key) => localStorage.removeItem(key));
    },
  };
}
