import { act, screen } from '@testing-library/react-native';
import { advanceTime, setAppState } from '../../test-utils/renderApp';
import { renderScanner, waitForCamera } from '../../test-utils/scannerActions';
import { press, pressButton } from '../../test-utils/userActions';

const NEVER = new Promise(() => {});

function renderWithPermission(permission, promptAnswer = 'granted') {
  return renderScanner({
    configureCamera(camera) {
      camera.setPermission(permission);
      camera.setPromptAnswer(promptAnswer);
    },
  });
}

function renderWithStartMode(startMode) {
  return renderScanner({ configureCamera: (camera) => camera.setStartMode(startMode) });
}

async function leaveAppAndReturn() {
  await setAppState('background');
  await setAppState('active');
  await waitForCamera();
}

describe('permission', () => {
  test('says that access is being checked', async () => {
    await renderWithPermission(NEVER);

    expect(screen.getByText('Checking camera access…')).toBeOnTheScreen();
  });

  test('explains the system prompt while it is open', async () => {
    await renderWithPermission('undetermined', NEVER);

    expect(screen.getByText(/^Allow Flipsign to use the camera/)).toBeOnTheScreen();
  });

  test('starts the camera when the first prompt is accepted', async () => {
    const { camera } = await renderWithPermission('undetermined');

    expect(camera.isMounted()).toBe(true);
  });

  test('asks again only when the user presses Allow camera', async () => {
    const { camera } = await renderWithPermission('denied');
    expect(camera.getPromptCount()).toBe(0);

    await pressButton('Allow camera');
    await waitForCamera();
    expect(camera.isMounted()).toBe(true);
  });

  test.each(['denied', 'undetermined'])(
    'does not prompt again on return to the app after the answer "%s"',
    async (promptAnswer) => {
      const { camera } = await renderWithPermission('undetermined', promptAnswer);

      await leaveAppAndReturn();

      expect(camera.getPromptCount()).toBe(1);
    },
  );

  test('opens the device settings when access is denied for good', async () => {
    const { deviceSettings } = await renderWithPermission('blocked');

    await pressButton('Open device settings');

    expect(deviceSettings.getOpenCount()).toBe(1);
  });

  test('starts the camera without a prompt after access is granted in the device settings', async () => {
    const { camera } = await renderWithPermission('blocked');

    camera.setPermission('granted');
    await leaveAppAndReturn();

    expect(camera.isMounted()).toBe(true);
    expect(camera.getPromptCount()).toBe(0);
  });
});

describe('preview', () => {
  test('says that the camera is starting until it is ready', async () => {
    const { camera } = await renderWithStartMode('manual');
    expect(screen.getByText('Starting the camera…')).toBeOnTheScreen();

    await act(async () => camera.emitReady());
    expect(screen.getByText('Point the camera at this item’s QR code.')).toBeOnTheScreen();
  });

  test('reports a camera that never becomes ready', async () => {
    await renderWithStartMode('manual');

    await advanceTime(10_000);

    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  });

  test('offers typing when the camera fails', async () => {
    await renderWithStartMode('error');

    expect(screen.getByLabelText('Or type the code')).toBeOnTheScreen();
  });

  test('starts a failed camera on Try again', async () => {
    const { camera } = await renderWithStartMode('error');

    camera.setStartMode('ready');
    await pressButton('Try again');
    await waitForCamera();

    expect(camera.isMounted()).toBe(true);
  });

  test('switches the torch on', async () => {
    const { camera } = await renderScanner();

    await press('switch', 'Torch');

    expect(camera.isTorchOn()).toBe(true);
  });

  test('stops in the background', async () => {
    const { camera } = await renderScanner();

    await setAppState('background');

    expect(camera.isMounted()).toBe(false);
  });

  test('returns from the background with the torch off', async () => {
    const { camera } = await renderScanner();
    await press('switch', 'Torch');

    await leaveAppAndReturn();

    expect(camera.isMounted()).toBe(true);
    expect(camera.isTorchOn()).toBe(false);
  });

  test('stops on leaving the scanner', async () => {
    const { camera } = await renderScanner();

    await pressButton('Back');

    expect(camera.isMounted()).toBe(false);
  });
});
