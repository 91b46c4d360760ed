const STORE_NAMES = ['keyValueStore', 'secureStore', 'database'];

const createCounters = () => ({
  readCount: 0,
  writeCount: 0,
  bytesRead: 0,
  bytesWritten: 0,
  rowsRead: 0,
});

const countBytes = (text) => new TextEncoder().encode(text).length;

/** A database row is an object of column values, and a key-value row is a string or undefined. */
const getRowText = (row) => (row instanceof Object ? Object.values(row).join('') : (row ?? ''));

/**
 * Fault injection and I/O counters shared by the three fake stores. A `storeName` is
 * 'keyValueStore', 'secureStore' or 'database'; a control called without one applies to all three.
 */
export function createFakeDisk() {
  const unreadableStores = new Set();
  const unwritableStores = new Set();
  const readBlockers = new Map();
  let remainingWriteCount = Infinity;
  let counters;

  const selectStores = (storeName) => (storeName ? [storeName] : STORE_NAMES);

  function resetCounters() {
    counters = Object.fromEntries(STORE_NAMES.map((name) => [name, createCounters()]));
  }
  resetCounters();

  return {
    /** Rejects reads until `clearFaults`. */
    failReads(storeName) {
      selectStores(storeName).forEach((name) => unreadableStores.add(name));
    },

    /** Rejects writes, as a full disk does, until `clearFaults`. */
    failWrites(storeName) {
      selectStores(storeName).forEach((name) => unwritableStores.add(name));
    },

    /** Simulates a killed process: `writeCount` more writes succeed, across all three stores. */
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },

    /** Simulates slow reads: they stay pending until the returned function is called. */
    blockReads(storeName) {
      const { promise, resolve } = Promise.withResolvers();
      selectStores(storeName).forEach((name) => readBlockers.set(name, promise));
      return resolve;
    },

    clearFaults() {
      unreadableStores.clear();
      unwritableStores.clear();
      remainingWriteCount = Infinity;
    },

    /** Returns `{ readCount, writeCount, bytesRead, bytesWritten, rowsRead }` since `resetCounters`. */
    getCounters(storeName) {
      const totals = createCounters();
      for (const name of selectStores(storeName)) {
        Object.keys(totals).forEach((key) => (totals[key] += counters[name][key]));
      }
      return totals;
    },

    resetCounters,

    /** For the fake stores: runs `readRows`, which returns an array, unless a fault applies. */
    async read(storeName, readRows) {
      await readBlockers.get(storeName);
      if (unreadableStores.has(storeName)) {
        throw new Error(`Simulated read failure in ${storeName}`);
      }
      const rows = readRows();
      counters[storeName].readCount += 1;
      counters[storeName].bytesRead += countBytes(rows.map(getRowText).join(''));
      counters[storeName].rowsRead += rows.length;
      return rows;
    },

    /** For the fake stores: runs `applyWrite` unless a fault applies, and counts `payload`. */
    async write(storeName, payload, applyWrite) {
      if (unwritableStores.has(storeName) || remainingWriteCount === 0) {
        throw new Error(`Simulated write failure in ${storeName}: disk is full`);
      }
      remainingWriteCount -= 1;
      counters[storeName].writeCount += 1;
      counters[storeName].bytesWritten += countBytes(payload);
      return applyWrite();
    },
  };
}
