import { getRetryDelayMs, POLL_INTERVAL_MS } from '../../domain/syncRules';

const EDIT_DELAY_MS = 1000;

/**
 * Decides when cycles run. `runCycle({ shouldDetectRestore })` resolves to an error or `null`.
 * After `runNow()`, cycles repeat until `stop()`: at the poll interval, or with backoff on failure.
 */
export function createSyncScheduler(runCycle) {
  let timeoutId;
  let currentCycle = null;
  let failureCount = 0;
  let hasNewEdit = false;

  function stop() {
    clearTimeout(timeoutId);
    currentCycle = null;
  }

  function scheduleCycle(delayMs) {
    clearTimeout(timeoutId);
    // A restore of the server's database follows an outage, so a retry also checks for one.
    timeoutId = setTimeout(() => startCycle({ shouldDetectRestore: failureCount > 0 }), delayMs);
  }

  function getNextDelayMs(error) {
    if (!error) return hasNewEdit ? EDIT_DELAY_MS : POLL_INTERVAL_MS;
    const serverDelayMs = (error.retryAfterSeconds ?? 0) * 1000;
    return Math.max(getRetryDelayMs(failureCount, Math.random()), serverDelayMs);
  }

  async function startCycle(options) {
    stop();
    hasNewEdit = false;
    const cycle = runCycle(options);
    currentCycle = cycle;
    const error = await cycle;
    if (currentCycle !== cycle) return;

    currentCycle = null;
    failureCount = error ? failureCount + 1 : 0;
    scheduleCycle(getNextDelayMs(error));
  }

  return {
    stop,

    runNow() {
      failureCount = 0;
      startCycle({ shouldDetectRestore: true });
    },

    /** Edits within the delay share one cycle. During backoff, they wait for the next retry. */
    runAfterEdit() {
      if (!hasNewEdit && currentCycle === null && failureCount === 0) scheduleCycle(EDIT_DELAY_MS);
      hasNewEdit = true;
    },
  };
}
