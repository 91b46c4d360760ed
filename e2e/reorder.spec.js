import { expect, test } from '@playwright/test';
import { buildItems, TEST_PIN } from '../test-utils/factories';
import { openApp, restartApp } from './support/app';
import { enterPin, openSettings } from './support/userActions';

const getTitles = (page) => page.getByText(/^Item \d+$/).filter({ visible: true });

const countDragStarts = (page) =>
  page.evaluate(
    () => window.flipsignDev.services.haptics.played.filter((type) => type === 'impact').length,
  );

const getHandle = (page, title) =>
  page.getByRole('button', { name: `Reorder ${title}`, exact: true });

/** Holds the handle of `title` until the haptic that signals the start of the drag. */
async function pickUpRow(page, title) {
  // The list ignores a press until it has measured its rows, just after they appear.
  await expect(async () => {
    await page.mouse.up();
    await getHandle(page, title).hover();
    await page.mouse.down();
    await expect.poll(() => countDragStarts(page), { timeout: 2000 }).toBe(1);
  }).toPass();
}

async function dragRow(page, title, targetTitle) {
  const { x, y, width, height } = await getHandle(page, targetTitle).boundingBox();
  await pickUpRow(page, title);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await expect.poll(async () => (await getHandle(page, targetTitle).boundingBox()).y).not.toBe(y);
  await page.mouse.up();
}

test('a dragged row keeps its position on Today after a restart', async ({ page }) => {
  await openApp(page, { records: buildItems(4) });
  await openSettings(page, 'Items');
  const expectedTitles = ['Item 2', 'Item 3', 'Item 1', 'Item 4'];

  await dragRow(page, 'Item 1', 'Item 3');
  await expect(getTitles(page)).toHaveText(expectedTitles);
  await restartApp(page);

  await expect(getTitles(page)).toHaveText(expectedTitles);
});

test('a row can be dragged after the idle lock hid the list', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { records: buildItems(3) });
  await openSettings(page, 'Items');
  await page.clock.fastForward('02:01');
  await enterPin(page, TEST_PIN);

  await dragRow(page, 'Item 3', 'Item 1');

  await expect(getTitles(page)).toHaveText(['Item 3', 'Item 1', 'Item 2']);
});

test('a list of 200 scrolls while a row is held at its edge', async ({ page }) => {
  await openApp(page, { records: buildItems(200) });
  await openSettings(page, 'Items');
  await expect(getTitles(page)).toHaveCount(200);

  await pickUpRow(page, 'Item 1');
  await page.mouse.move(40, page.viewportSize().height - 90, { steps: 20 });
  await expect(getHandle(page, 'Item 25')).toBeInViewport();
  await page.mouse.up();

  await expect
    .poll(async () => (await getTitles(page).allTextContents()).indexOf('Item 1'))
    .toBeGreaterThan(20);
});
