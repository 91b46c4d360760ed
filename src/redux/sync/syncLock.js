import { Mutex } from 'async-mutex';

// Keyed by the thunks' extra argument, of which each store has one.
const locksByStore = new WeakMap();

/**
 * Runs `runTask(signal)` once every earlier task has ended, and aborts the signal of the previous
 * one. A cycle honours its signal, so nothing waits for a request on a connection that has gone.
 * A change of role or key ignores it and always runs to its end.
 */
export const runWithSyncLock = (runTask) => (_dispatch, _getState, extra) => {
  const { mutex = new Mutex(), controller: previousController } = locksByStore.get(extra) ?? {};
  const controller = new AbortController();
  locksByStore.set(extra, { mutex, controller });
  previousController?.abort();
  return mutex.runExclusive(() => runTask(controller.signal));
};
