import { createMigrate, getStoredState, persistReducer } from 'redux-persist';

const STATE_VERSION = 1;

/** Slice name → `{ [version]: (previousState) => state }`, for each version after the first. */
const MIGRATIONS_BY_SLICE = {};

/**
 * Reads and migrates a slice before redux-persist starts. Left to itself, redux-persist treats a
 * slow or failed read as an empty store and writes the initial state over the stored data.
 */
async function createPersistedReducer(key, reducer, storage) {
  const storedState = await getStoredState({ key, storage });
  if (storedState?._persist.version > STATE_VERSION) {
    throw new Error(
      `Slice "${key}" has version ${storedState._persist.version}, newer than the supported ${STATE_VERSION}`,
    );
  }
  const state = await createMigrate(MIGRATIONS_BY_SLICE[key] ?? {})(storedState, STATE_VERSION);
  return persistReducer(
    { key, storage, version: STATE_VERSION, timeout: 0, getStoredState: async () => state },
    reducer,
  );
}

/** Persists each of `reducers` under its own key. Rejects if a stored slice cannot be read. */
export async function createPersistedReducers(reducers, storage) {
  const entries = await Promise.all(
    Object.entries(reducers).map(async ([key, reducer]) => [
      key,
      await createPersistedReducer(key, reducer, storage),
    ]),
  );
  return Object.fromEntries(entries);
}
