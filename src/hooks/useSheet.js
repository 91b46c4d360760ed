import { useCallback, useState } from 'react';
import { DURATION_MS } from '../constants/layout';

// iOS drops a presentation (another sheet, the share sheet) requested while one is being dismissed.
const NATIVE_DISMISSAL_MS = 60;

const CLOSED = { phase: 'closed', value: undefined };

function waitFor(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Holds the state of one `Sheet`. `open(value)` keeps `value` until the sheet has left the screen.
 * Await `close()` before navigating or presenting anything else.
 */
export function useSheet() {
  const [state, setState] = useState(CLOSED);

  const open = useCallback((value) => setState({ phase: 'open', value }), []);

  const close = useCallback(async () => {
    setState((current) => (current.phase === 'open' ? { ...current, phase: 'closing' } : current));
    await waitFor(DURATION_MS.sheet);
    setState((current) => (current.phase === 'closing' ? CLOSED : current));
    await waitFor(NATIVE_DISMISSAL_MS);
  }, []);

  return { ...state, open, close };
}
