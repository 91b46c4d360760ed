import { act } from '@testing-library/react-native';
import { advanceTime } from './renderApp';
import { tapItem } from './userActions';

const CAMERA_START_MS = 250;
const FEEDBACK_DELAY_MS = 200;
const CONFIRMATION_MS = 700;

export function waitForCamera() {
  return advanceTime(CAMERA_START_MS);
}

export async function openScanner(itemTitle) {
  await tapItem(itemTitle);
  await waitForCamera();
}

/** Delivers `events` within one frame. An event is a string or an expo-camera `{ data, raw }`. */
export function emitCodes({ camera }, events) {
  return act(async () => {
    events.forEach((event) => camera.emitCode(typeof event === 'string' ? { data: event } : event));
  });
}

/** Delivers `events` and waits until the scanner has shown its feedback. */
export async function scanCodes(services, ...events) {
  await emitCodes(services, events);
  await advanceTime(FEEDBACK_DELAY_MS);
}

export function waitForReturnToToday() {
  return advanceTime(CONFIRMATION_MS);
}
