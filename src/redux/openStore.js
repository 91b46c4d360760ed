import { configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { persistStore } from 'redux-persist';
import { openHistory } from '../services/history/openHistory';
import { createStateStorage } from './createStateStorage';
import { createPersistedReducers } from './persistence';
import { clockSlice } from './slices/clockSlice';
import { installationSlice } from './slices/installationSlice';
import { pinLockSlice } from './slices/pinLockSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { recentHistorySlice } from './slices/recentHistorySlice';
import { recordReducers } from './slices/recordSlices';
import { secretsSlice } from './slices/secretsSlice';
import { storageSlice, unwrittenStateChanged } from './slices/storageSlice';
import { syncCheckpointSlice } from './slices/syncCheckpointSlice';
import { syncStatusSlice } from './slices/syncStatusSlice';
import { loadInstallation } from './thunks/installationThunks';

function getReducersByName(slices) {
  return Object.fromEntries(slices.map((slice) => [slice.name, slice.reducer]));
}

const PERSISTED_REDUCERS = {
  ...recordReducers,
  ...getReducersByName([installationSlice, pinLockSlice, preferencesSlice, syncCheckpointSlice]),
};

const IN_MEMORY_REDUCERS = getReducersByName([
  clockSlice,
  recentHistorySlice,
  secretsSlice,
  storageSlice,
  syncStatusSlice,
]);

/**
 * Opens the device's three stores and returns the loaded Redux store. Rejects if one cannot be read.
 *
 * Thunks receive `services` as their extra argument, together with:
 * - `history`: the SQLite store;
 * - `storageMutex`: held while entries in SQLite or secure storage are read and then written;
 * - `flushState()`: resolves once the persisted slices are written, and rejects if a write fails.
 */
export async function openStore(services) {
  const storage = createStateStorage(services.keyValueStore, (hasUnwrittenState) =>
    store.dispatch(unwrittenStateChanged(hasUnwrittenState)),
  );
  const [history, persistedReducers] = await Promise.all([
    openHistory(services.openDatabase),
    createPersistedReducers(PERSISTED_REDUCERS, storage),
  ]);

  async function flushState() {
    await persistor.flush();
    await storage.flush();
  }

  const store = configureStore({
    reducer: { ...persistedReducers, ...IN_MEMORY_REDUCERS },
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, history, storageMutex: new Mutex(), flushState } },
        // Both checks walk the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  let persistor;
  await new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  await store.dispatch(loadInstallation());
  return store;
}
