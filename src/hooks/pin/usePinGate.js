import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_PIN_ATTEMPTS, PIN_LOCK_MS } from '../../domain/pinLock';
import { formatCount } from '../../domain/text';
import { pinLockAdjusted, selectPinLock } from '../../redux/slices/pinLockSlice';
import { verifyPin } from '../../redux/thunks/pinThunks';
import { useAdminAccess } from '../useAdminAccess';
import { useServices } from '../useServices';

const SECOND_MS = 1000;

/** Returns the seconds left until `lockedUntil`, and ends the lock when none are. */
function useLockCountdown(lockedUntil) {
  const dispatch = useDispatch();
  const [secondCount, setSecondCount] = useState(PIN_LOCK_MS / SECOND_MS);

  useEffect(() => {
    if (lockedUntil === null) return undefined;
    function updateCountdown() {
      const now = Date.now();
      dispatch(pinLockAdjusted(now));
      setSecondCount(Math.ceil(Math.min(lockedUntil - now, PIN_LOCK_MS) / SECOND_MS));
    }
    updateCountdown();
    const intervalId = setInterval(updateCountdown, SECOND_MS);
    return () => clearInterval(intervalId);
  }, [dispatch, lockedUntil]);

  return secondCount;
}

export function usePinGate() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { unlockSettings } = useAdminAccess();
  const { failedAttemptCount, lockedUntil } = useSelector(selectPinLock);
  const secondCount = useLockCountdown(lockedUntil);
  const isLockedOut = lockedUntil !== null;

  async function submitPin(pin) {
    if (await dispatch(verifyPin(pin))) {
      unlockSettings();
    } else {
      haptics.playError();
      AccessibilityInfo.announceForAccessibility('Wrong PIN');
    }
  }

  function getError() {
    if (isLockedOut) return `Try again in ${formatCount(secondCount, 'second')}.`;
    if (failedAttemptCount === 0) return null;
    return `Wrong PIN. ${formatCount(MAX_PIN_ATTEMPTS - failedAttemptCount, 'try', 'tries')} left.`;
  }

  return { isLockedOut, error: getError(), submitPin };
}
