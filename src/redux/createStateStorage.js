import { Mutex } from 'async-mutex';

/**
 * Wraps `keyValueStore` for redux-persist, which neither repeats a failed write nor reports it to
 * the caller of `flush`. This storage keeps each value until it is written, and calls
 * `onWriteSettled(hasUnwrittenValues)` after every attempt.
 */
export function createStateStorage(keyValueStore, onWriteSettled) {
  const unwrittenValues = new Map();
  const writeMutex = new Mutex();

  /** Writes every unwritten value. Rejects if one cannot be written. */
  function flush() {
    return writeMutex.runExclusive(async () => {
      try {
        for (const [key, value] of [...unwrittenValues]) {
          await keyValueStore.setItem(key, value);
          if (unwrittenValues.get(key) === value) unwrittenValues.delete(key);
        }
      } catch (error) {
        onWriteSettled(true);
        throw error;
      }
      onWriteSettled(false);
    });
  }

  return {
    flush,
    getItem: (key) => keyValueStore.getItem(key),
    setItem(key, value) {
      unwrittenValues.set(key, value);
      // `onWriteSettled` has reported the failure.
      return flush().catch(() => {});
    },
  };
}
