import { useSyncExternalStore } from 'react';

import App from '../src/App';
import { createSampleCafe, SAMPLE_PIN } from './sampleData/createSampleCafe';
import { seedInstallation } from './seedInstallation';

async function eraseDatabase(database) {
  const tables = await database.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    [],
  );
  const dropStatements = tables.map(({ name }) => `DROP TABLE "${name}";`).join(' ');
  await database.execAsync(`BEGIN; ${dropStatements} PRAGMA user_version = 0; COMMIT;`);
}

/**
 * Mounts the app, and replaces its stored data while it is unmounted. Secure storage is left as
 * it is, as after a reinstall on iOS: the app ignores the secrets of an earlier installation.
 */
export function createLauncher({ services, clearKeyValueStore }) {
  const listeners = new Set();
  let isRunning = false;

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function setRunning(nextIsRunning) {
    isRunning = nextIsRunning;
    listeners.forEach((listener) => listener());
  }

  async function reinstall(installation) {
    setRunning(false);
    await eraseDatabase(await services.openDatabase());
    await clearKeyValueStore();
    if (installation) await seedInstallation(services, installation);
    setRunning(true);
  }

  function loadRecords({ role = 'parent', pin = SAMPLE_PIN, records }) {
    return reinstall({ role, pin, records });
  }

  function LaunchedApp() {
    return useSyncExternalStore(subscribe, () => isRunning) ? <App services={services} /> : null;
  }

  return {
    LaunchedApp,
    start: () => setRunning(true),
    reset: () => reinstall(null),
    loadRecords,
    loadSampleCafe: () => loadRecords({ records: createSampleCafe() }),
  };
}
