import { screen } from '@testing-library/react-native';
import { openSettings, openTab, pressButton } from './userActions';

/** Unlocks Settings and opens the editor of the opening item with `title`. */
export async function openItemEditor(title) {
  await openSettings('Items');
  await pressButton(new RegExp(`^Edit ${title},`));
}

export async function openNewItemEditor() {
  await openSettings('Items');
  await pressButton('Add item');
}

/** Goes from a screen that a row of Settings opened to Today. */
export async function returnToToday() {
  await pressButton('Back');
  await openTab('Today');
}

/** Returns the titles on the Items screen, in order. */
export function getListedTitles() {
  return screen
    .queryAllByRole('button', { name: /^Reorder / })
    .map(({ props }) => (props.accessibilityLabel ?? props['aria-label']).replace('Reorder ', ''));
}
