import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TEST_PIN } from './factories';
import { advanceTime } from './renderApp';

const SHEET_CLOSE_MS = 300;

export async function press(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return press('button', name);
}

/** Presses a button that closes a sheet, and waits until the sheet has closed. */
export async function pressSheetButton(name) {
  await pressButton(name);
  await advanceTime(SHEET_CLOSE_MS);
}

export function openTab(name) {
  return press(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function enterPin(pin) {
  for (const digit of pin) await pressButton(digit);
}

/** Unlocks Settings and, given `rowTitle`, opens that row. */
export async function openSettings(rowTitle) {
  await openTab('Settings');
  await enterPin(TEST_PIN);
  await screen.findByRole('heading', { name: 'Settings' });
  if (rowTitle) await pressButton(new RegExp(`^${rowTitle},`));
}

/** Returns the row of Today whose item has `title`. */
export function getItemRow(title) {
  return screen.getByRole('checkbox', { name: new RegExp(`^${title},`) });
}

export function tapItem(title) {
  return press('checkbox', new RegExp(`^${title},`));
}
