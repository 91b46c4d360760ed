import { expect, test } from '@playwright/test';

import {
  buildInstant,
  buildItems,
  buildNote,
  buildQrItem,
  buildSession,
} from '../test-utils/factories';
import { emitCode, openApp } from './support/app';
import { getItemRow, pressButton } from './support/userActions';

const QR_TITLE = 'Check the fridge';

/** Opens 200 items, of which only a QR item near the end is unfinished. */
async function openLongList(page) {
  await page.clock.install({ time: buildInstant('08:42') });
  const doneItems = buildItems(199);
  const qrItem = buildQrItem({ title: QR_TITLE, order: 150 });
  const records = [...doneItems, qrItem, buildSession({ doneItems }), buildNote()];
  await openApp(page, { records });
}

/** Resolves to the top edge of `locator` once scrolling has stopped. */
async function getSettledTop(locator) {
  await locator.click({ trial: true });
  return (await locator.boundingBox()).y;
}

test('Next unfinished scrolls to a row that is not rendered yet', async ({ page }) => {
  await openLongList(page);
  await expect(getItemRow(page, 'Item 1')).toBeVisible();
  await expect(getItemRow(page, QR_TITLE)).toHaveCount(0);

  await pressButton(page, 'Next unfinished');

  await expect(getItemRow(page, QR_TITLE)).toBeInViewport({ ratio: 1 });
});

test('a scan returns to Today at the same scroll position', async ({ page }) => {
  await openLongList(page);
  await pressButton(page, 'Next unfinished');
  const row = getItemRow(page, QR_TITLE);
  await expect(row).toBeInViewport({ ratio: 1 });
  const topBeforeScan = await getSettledTop(row);

  await row.click();
  await emitCode(page, 'KIT-01');

  await expect(row).toBeChecked();
  expect(await getSettledTop(row)).toBe(topBeforeScan);
});

test('the note count in the header jumps to the notes', async ({ page }) => {
  await openLongList(page);

  await pressButton(page, 'Show 1 handover note');

  await expect(page.getByText('Milk comes at 07:30.')).toBeInViewport();
});
