import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';
import { useCameraPermission } from './useCameraPermission';

// Starting the camera during the screen transition drops frames.
const TRANSITION_MS = 250;
const START_TIMEOUT_MS = 10_000;

const PROBLEM_STATES = new Set(['askable', 'blocked', 'failed']);
const INITIAL_PREVIEW = { phase: 'waiting', isTorchOn: false };

/**
 * Runs the camera while `isEnabled`, the screen is focused and the app is in the foreground.
 * `state` is 'checking', 'asking', 'askable', 'blocked', 'starting', 'running' or 'failed'.
 */
export function useCamera({ isEnabled = true } = {}) {
  const { deviceSettings } = useServices();
  const { permissionState, requestPermission, checkPermission } = useCameraPermission();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [{ phase, isTorchOn }, setPreview] = useState(INITIAL_PREVIEW);
  const shouldRun = isEnabled && isFocused && isForeground && permissionState === 'granted';

  // The torch goes out with the preview, and a failed camera gets another attempt on return.
  if (!shouldRun && phase !== 'waiting') setPreview(INITIAL_PREVIEW);

  useEffect(() => {
    if (!shouldRun || (phase !== 'waiting' && phase !== 'starting')) return undefined;
    const [nextPhase, delayMs] =
      phase === 'waiting' ? ['starting', TRANSITION_MS] : ['failed', START_TIMEOUT_MS];
    const timeoutId = setTimeout(() => setPreview({ phase: nextPhase, isTorchOn: false }), delayMs);
    return () => clearTimeout(timeoutId);
  }, [shouldRun, phase]);

  const previewState = phase === 'waiting' ? 'starting' : phase;
  const state = permissionState === 'granted' ? previewState : permissionState;

  return {
    state,
    hasProblem: PROBLEM_STATES.has(state),
    isPreviewMounted: shouldRun && (phase === 'starting' || phase === 'running'),
    isTorchOn,
    toggleTorch: () => setPreview({ phase, isTorchOn: !isTorchOn }),
    markRunning: () => setPreview((preview) => ({ ...preview, phase: 'running' })),
    markFailed: () => setPreview({ phase: 'failed', isTorchOn: false }),
    requestPermission,
    openDeviceSettings: () => deviceSettings.open(),
    restartCamera() {
      setPreview(INITIAL_PREVIEW);
      checkPermission();
    },
  };
}
