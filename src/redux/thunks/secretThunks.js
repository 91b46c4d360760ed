import { selectDeviceId } from '../slices/installationSlice';
import { secretsChanged, selectSecrets } from '../slices/secretsSlice';

const SECRETS_KEY = 'secrets';

/** The iOS keychain outlives an uninstall, so secrets stored with another `deviceId` are ignored. */
export const loadSecrets =
  () =>
  async (dispatch, getState, { secureStore }) => {
    const stored = JSON.parse(await secureStore.getItem(SECRETS_KEY));
    if (stored?.deviceId === selectDeviceId(getState())) dispatch(secretsChanged(stored.secrets));
  };

/** The caller must hold `storageMutex`; other callers use `saveSecrets`. */
export const writeSecrets =
  (changes) =>
  async (dispatch, getState, { secureStore, flushState }) => {
    // Secrets stored before their `deviceId` would be ignored after a restart.
    await flushState();
    const secrets = { ...selectSecrets(getState()), ...changes };
    const deviceId = selectDeviceId(getState());
    await secureStore.setItem(SECRETS_KEY, JSON.stringify({ deviceId, secrets }));
    dispatch(secretsChanged(secrets));
  };

/** Stores any of `pinEntry`, `syncKey` and `parentToken` in one write. Rejects if the write fails. */
export const saveSecrets =
  (changes) =>
  (dispatch, _getState, { storageMutex }) =>
    storageMutex.runExclusive(() => dispatch(writeSecrets(changes)));
