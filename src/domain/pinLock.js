export const MAX_PIN_ATTEMPTS = 5;
export const PIN_LOCK_MS = 60_000;

export const INITIAL_PIN_LOCK = { failedAttemptCount: 0, lockedUntil: null };

export function addFailedAttempt({ failedAttemptCount }, now) {
  return failedAttemptCount + 1 >= MAX_PIN_ATTEMPTS
    ? { failedAttemptCount: 0, lockedUntil: now + PIN_LOCK_MS }
    : { failedAttemptCount: failedAttemptCount + 1, lockedUntil: null };
}

/** Ends an expired lock, and shortens one that a clock change extended past `PIN_LOCK_MS`. */
export function adjustLockedUntil(lockedUntil, now) {
  if (lockedUntil === null || lockedUntil <= now) return null;
  return Math.min(lockedUntil, now + PIN_LOCK_MS);
}
