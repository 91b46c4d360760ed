import { useCallback, useEffect, useRef, useState } from 'react';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';

function getPermissionState({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

/**
 * `permissionState` is 'checking', 'asking', 'granted', 'askable', 'blocked' or 'failed'.
 * The system prompt opens unasked only if it has never been answered. Returning to the foreground
 * only reads the permission: Android's prompt itself backgrounds the app, so asking would loop.
 */
export function useCameraPermission() {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [permissionState, setPermissionState] = useState('checking');
  const promptRef = useRef('unopened');

  const requestPermission = useCallback(async () => {
    promptRef.current = 'open';
    setPermissionState('asking');
    setPermissionState(await camera.requestPermission().then(getPermissionState, () => 'failed'));
    promptRef.current = 'closed';
  }, [camera]);

  const checkPermission = useCallback(() => {
    camera.getPermission().then(
      (permission) => {
        if (promptRef.current === 'open') return;
        const shouldAsk = permission.status === 'undetermined' && promptRef.current === 'unopened';
        if (shouldAsk) requestPermission();
        else setPermissionState(getPermissionState(permission));
      },
      () => setPermissionState('failed'),
    );
  }, [camera, requestPermission]);

  useEffect(() => {
    if (isForeground) checkPermission();
  }, [isForeground, checkPermission]);

  return { permissionState, requestPermission, checkPermission };
}
