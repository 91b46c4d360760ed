import { useEffect } from 'react';
import { View } from 'react-native';

import { createFakePermission } from './createFakePermission';

/**
 * Fake camera, with the permission controls of `createFakePermission`. In Jest, call the `emit*`
 * controls inside `act`. `Scene` is an optional component that is drawn as the camera image.
 */
export function createFakeCamera({ Scene } = {}) {
  let previewProps = null;
  let startMode = 'ready';

  const emitReady = () => previewProps?.onReady?.();
  const emitError = () => previewProps?.onError?.(new Error('Simulated camera failure'));

  function Preview(props) {
    useEffect(() => {
      previewProps = props;
      return () => {
        previewProps = null;
      };
    });

    useEffect(() => {
      if (startMode === 'ready') emitReady();
      if (startMode === 'error') emitError();
    }, []);

    return (
      <View testID="camera-preview" style={props.style}>
        {Scene && <Scene isTorchOn={props.isTorchOn} />}
      </View>
    );
  }

  return {
    ...createFakePermission(),
    Preview,

    /** Delivers `{ data, raw }` to the mounted Preview. Does nothing while none is mounted. */
    emitCode: (event) => previewProps?.onCodeScanned?.(event),

    /** Calls the mounted Preview's `onReady`. */
    emitReady,

    /** Calls the mounted Preview's `onError`. */
    emitError,

    /** Sets what a Preview reports on mount: 'ready' (default), 'error', or nothing ('manual'). */
    setStartMode(nextStartMode) {
      startMode = nextStartMode;
    },

    isMounted: () => previewProps !== null,
    isTorchOn: () => Boolean(previewProps?.isTorchOn),
  };
}
