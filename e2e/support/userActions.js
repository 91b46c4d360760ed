import { TEST_PIN } from '../../test-utils/factories';

/** A string `name` must match exactly. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function enterPin(page, pin) {
  for (const digit of pin) await pressButton(page, digit);
}

/** Unlocks Settings and, given `rowTitle`, opens that row. */
export async function openSettings(page, rowTitle) {
  await openTab(page, 'Settings');
  await enterPin(page, TEST_PIN);
  if (rowTitle) await pressButton(page, new RegExp(`^${rowTitle},`));
}

/** Returns the row of Today whose item has `title`. */
export function getItemRow(page, title) {
  return page.getByRole('checkbox', { name: `${title},` });
}

export async function scrollBy(page, distance) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height * 0.6);
  await page.mouse.wheel(0, distance);
}
