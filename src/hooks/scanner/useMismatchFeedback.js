import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { describeCodeOwners, MISMATCH_MESSAGE } from '../../domain/qrMatching';
import { selectItems } from '../../redux/selectors/recordSelectors';
import { hideToast, showToast } from '../../services/toast';
import { useServices } from '../useServices';

// With two labels in view, the right one arrives within this delay and cancels the message.
const SHOW_DELAY_MS = 200;
// The camera repeats a code on nearly every frame, so this long without one means it left the view.
const HIDE_DELAY_MS = 2000;

/** Turns a stream of wrong codes into one steady toast and one haptic for each distinct code. */
export function useMismatchFeedback() {
  const store = useStore();
  const { haptics } = useServices();
  const [isShown, setIsShown] = useState(false);
  const lastSeenByTextRef = useRef(new Map());
  const showTimeoutRef = useRef(undefined);
  const hideTimeoutRef = useRef(undefined);

  const cancelTimers = useCallback(() => {
    clearTimeout(showTimeoutRef.current);
    clearTimeout(hideTimeoutRef.current);
    lastSeenByTextRef.current.clear();
  }, []);

  useEffect(() => cancelTimers, [cancelTimers]);

  const clearMismatch = useCallback(() => {
    cancelTimers();
    setIsShown(false);
    hideToast();
  }, [cancelTimers]);

  function showMismatch(text) {
    const message = describeCodeOwners(selectItems(store.getState()), text);
    showToast({ tone: 'error', title: MISMATCH_MESSAGE, message, isPersistent: true });
    haptics.playError();
    setIsShown(true);
  }

  function reportMismatch(text) {
    const now = Date.now();
    const isInView = now - lastSeenByTextRef.current.get(text) < HIDE_DELAY_MS;
    lastSeenByTextRef.current.set(text, now);
    if (!isInView) {
      clearTimeout(showTimeoutRef.current);
      showTimeoutRef.current = setTimeout(() => showMismatch(text), SHOW_DELAY_MS);
    }
    clearTimeout(hideTimeoutRef.current);
    hideTimeoutRef.current = setTimeout(clearMismatch, HIDE_DELAY_MS);
  }

  return { isShown, reportMismatch, clearMismatch };
}
