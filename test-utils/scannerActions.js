import { act } from '@testing-library/react-native';
import { buildLocation, buildQrItem } from './factories';
import { advanceTime, renderApp } from './renderApp';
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

/** Opens the scanner of "Fridge" (KIT-01, in the Kitchen); "Gas valve" expects KIT-02. */
export async function renderScanner({ qrValue = 'KIT-01', configureCamera } = {}) {
  const location = buildLocation({ name: 'Kitchen' });
  const item = buildQrItem({ title: 'Fridge', qrValue, locationId: location.id });
  const otherItem = buildQrItem({ title: 'Gas valve', qrValue: 'KIT-02', order: 1 });
  const services = await renderApp({ records: [location, item, otherItem] });
  configureCamera?.(services.camera);
  await openScanner('Fridge');
  return services;
}
