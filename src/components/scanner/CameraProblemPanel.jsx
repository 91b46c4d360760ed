import { Button } from '../common/Button';
import { MessagePanel } from '../common/MessagePanel';

const PROBLEMS = {
  askable: {
    title: 'Allow the camera',
    message: 'Flipsign uses the camera only to read QR codes. It keeps no pictures.',
    button: { label: 'Allow camera', icon: 'camera-outline' },
    actionName: 'requestPermission',
  },
  blocked: {
    title: 'Camera is turned off',
    message: 'To scan, open this device’s settings and allow Flipsign to use the camera.',
    button: { label: 'Open device settings', icon: 'open-outline' },
    actionName: 'openDeviceSettings',
  },
  failed: {
    title: 'The camera did not start',
    message: 'Another app may be using it. Close that app, then try again.',
    button: { label: 'Try again', icon: 'refresh' },
    actionName: 'restartCamera',
  },
};

/** Explains why `camera`, the result of `useCamera`, cannot run, and offers the remedy. */
export function CameraProblemPanel({ camera }) {
  const { title, message, button, actionName } = PROBLEMS[camera.state];
  return (
    <MessagePanel
      icon="camera-outline"
      tone={camera.state === 'failed' ? 'warning' : 'neutral'}
      title={title}
      message={message}
    >
      <Button {...button} variant="secondary" onPress={camera[actionName]} />
    </MessagePanel>
  );
}
