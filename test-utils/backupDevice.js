import { seedInstallation } from '../dev/seedInstallation';
import { openStore } from '../src/redux/openStore';
import { selectStateEntries } from '../src/redux/selectors/recordSelectors';
import { createBackup, restoreBackup } from '../src/redux/thunks/backupThunks';
import { pickBackupFile } from '../src/services/backup/pickBackupFile';
import { openHistory } from '../src/services/history/openHistory';
import { TEST_PASSPHRASE } from './backupFiles';
import { createNodeServices } from './createNodeServices';
import { TEST_PIN } from './factories';

const HISTORY_TYPES = ['completionRecord', 'handoverNote', 'session'];

const onProgress = () => {};

/** Opens the stores of `services` as a restart does, for backup tests that need no screen. */
export async function reopenDevice(services) {
  const store = await openStore(services);
  const history = await openHistory(services.openDatabase);

  async function dispatchWithFile(createThunk, file, passphrase = TEST_PASSPHRASE) {
    services.files.setNextPickedFile(file);
    const { parts } = await pickBackupFile(services.files);
    return store.dispatch(createThunk({ parts, passphrase, onProgress }));
  }

  return {
    services,
    store,
    history,
    dispatchWithFile,
    restoreFile: (file, passphrase) => dispatchWithFile(restoreBackup, file, passphrase),

    async createBackupFile(passphrase = TEST_PASSPHRASE) {
      const { uri } = await store.dispatch(createBackup({ passphrase, onProgress }));
      return services.files.readFile(uri);
    },

    /** Returns the entries in Redux and SQLite, without the `device` records. */
    async readEntries() {
      const historyEntries = await Promise.all(
        HISTORY_TYPES.map((type) => history.readEntriesByDate(type, '0001-01-01', '9999-12-31')),
      );
      const entries = [...selectStateEntries(store.getState()), ...historyEntries.flat()];
      return entries.filter(({ record }) => record.type !== 'device');
    },
  };
}

export async function openDevice({ role = 'parent', records = [] } = {}) {
  const services = await createNodeServices();
  await seedInstallation(services, { role, pin: TEST_PIN, records });
  return reopenDevice(services);
}
