import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../dev/fakes/createFakeServer';
import { advanceTime, startApp } from './renderApp';
import { createLocalParent, createServicesFor, createWorkspace } from './syncDevices';
import { openSettings, pressButton, pressSheetButton, typeText } from './userActions';

const SYNC_KEY_PATTERN = /^(\w{4}-){4}\w{4}$/;

/** Starts the app as the parent of a new workspace, and returns `{ server, syncKey, services }`. */
export async function startSyncedParent(records = []) {
  const { server, syncKey, parent } = await createWorkspace(records);
  await startApp(parent.services);
  return { server, syncKey, services: parent.services };
}

/** Starts the app as a parent with sync off, and returns `{ server, services }`. */
export async function startLocalParent(records, server = createFakeServer()) {
  const { services } = await createLocalParent(server, records);
  await startApp(services);
  return { server, services };
}

export async function startFreshInstall(server) {
  const services = await createServicesFor(server);
  await startApp(services);
  return services;
}

export const openSyncSettings = () => openSettings('Sync');

export async function submitKey(keyText) {
  await typeText('Sync key', keyText);
  await pressButton('Continue');
}

/** Presses a button that opens a confirmation, and then confirms. */
export async function confirmAction(buttonName, confirmLabel) {
  await pressButton(buttonName);
  await pressSheetButton(confirmLabel);
  await advanceTime(0);
}

export async function chooseFromChildMenu(rowTitle) {
  await pressButton('Device menu');
  await pressSheetButton(new RegExp(`^${rowTitle},`));
}

export function getShownSyncKey() {
  return screen.getByText(SYNC_KEY_PATTERN).props.children.replaceAll('-', '');
}
