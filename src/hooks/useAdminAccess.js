import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useIsForeground } from './useIsForeground';

const IDLE_TIMEOUT_MS = 2 * 60_000;

/** The value of `useAdminAccessState`, for the whole navigator. */
export const AdminAccessContext = createContext(null);

/** True inside a Settings screen that the PIN gate is covering. */
export const IsCoveredByGateContext = createContext(false);

export function useAdminAccess() {
  return useContext(AdminAccessContext);
}

/** Holds whether Settings is unlocked, and locks it after `IDLE_TIMEOUT_MS` without activity. */
export function useAdminAccessState() {
  const [isUnlocked, setIsUnlocked] = useState(false);
  const lastActivityRef = useRef(0);
  const isForeground = useIsForeground();

  const recordActivity = useCallback(() => {
    lastActivityRef.current = Date.now();
  }, []);

  // Timers are suspended in the background, so the check also runs on return to the foreground.
  useEffect(() => {
    if (!isUnlocked || !isForeground) return undefined;
    let timeoutId;
    function lockIfIdle() {
      const idleMs = Date.now() - lastActivityRef.current;
      if (idleMs < 0 || idleMs >= IDLE_TIMEOUT_MS) setIsUnlocked(false);
      else timeoutId = setTimeout(lockIfIdle, IDLE_TIMEOUT_MS - idleMs);
    }
    lockIfIdle();
    return () => clearTimeout(timeoutId);
  }, [isUnlocked, isForeground]);

  return useMemo(
    () => ({
      isUnlocked,
      recordActivity,
      lockSettings: () => setIsUnlocked(false),
      unlockSettings() {
        recordActivity();
        setIsUnlocked(true);
      },
    }),
    [isUnlocked, recordActivity],
  );
}
