// Two browser contexts, the real server and PostgreSQL.
import { test as baseTest, expect } from '@playwright/test';

import { buildItems, TEST_PIN } from '../test-utils/factories';
import { callService, openApp, restartApp } from './support/app';
import { submitKey, syncServerFixtures, turnOnSync } from './support/syncServer';
import { enterPin, getItemRow, openSettings, openTab, pressButton } from './support/userActions';

const POLL_INTERVAL_MS = 30_000;
const LONG_PRESS_MS = 800;
const AMBER = 'rgb(245, 174, 47)';

const test = baseTest.extend({
  ...syncServerFixtures,

  /** Opens `page` as a parent with sync on, and provides its key. */
  syncKey: async ({ page, apiUrl }, use) => {
    await openApp(page, { api: apiUrl, records: buildItems(2) });
    await openSettings(page, 'Sync');
    const syncKey = await turnOnSync(page);
    await pressButton(page, 'Back');
    await openTab(page, 'Today');
    await use(syncKey);
  },

  /** A fresh install in its own context, with a controllable clock. */
  otherPage: async ({ browser, apiUrl }, use) => {
    const otherPage = await browser.newPage();
    await otherPage.clock.install();
    await openApp(otherPage, { api: apiUrl });
    await use(otherPage);
    await otherPage.close();
  },
});

const getCard = (page, title) => page.getByLabel(new RegExp(`^${title},`));
const getBadge = (page, label) => page.getByText(label, { exact: true }).filter({ visible: true });

async function joinAsChild(page, syncKey) {
  await pressButton(page, /^Child \(view\),/);
  await submitKey(page, syncKey);
  await expect(getCard(page, 'Item 1')).toContainText('Unconfirmed');
  await expect(page.getByText('Downloading')).toBeHidden();
}

test('a child shows "Needs attention", amber and "!" within one poll', async ({
  page,
  otherPage,
  syncKey,
}) => {
  await joinAsChild(otherPage, syncKey);

  await getItemRow(page, 'Item 1').click({ delay: LONG_PRESS_MS });
  await pressButton(page, 'Mark as Needs attention');
  await expect(getBadge(page, 'Pending 1')).toBeVisible();
  await expect(getBadge(page, 'Synced')).toBeVisible();
  await otherPage.clock.fastForward(POLL_INTERVAL_MS);

  const card = getCard(otherPage, 'Item 1');
  await expect(card).toContainText('Needs attention');
  await expect(card.getByText('!').locator('..')).toHaveCSS('background-color', AMBER);
});

test('a check made offline reaches the child after a restart', async ({
  page,
  otherPage,
  syncKey,
}) => {
  await joinAsChild(otherPage, syncKey);
  await callService(page, 'network', 'setOnline', false);
  await getItemRow(page, 'Item 2').click();
  await expect(getBadge(page, 'Pending 1')).toBeVisible();

  await restartApp(page);
  await expect(getBadge(page, 'Synced')).toBeVisible();
  await otherPage.clock.fastForward(POLL_INTERVAL_MS);

  await expect(getCard(otherPage, 'Item 2')).toContainText('Done');
});

test('a new device takes over with the key and the PIN', async ({ otherPage, syncKey }) => {
  await pressButton(otherPage, /^Parent \(input\),/);
  await pressButton(otherPage, 'Already have a sync key?');
  await submitKey(otherPage, syncKey);
  await pressButton(otherPage, 'Continue as parent');
  await enterPin(otherPage, TEST_PIN);

  await expect(getItemRow(otherPage, 'Item 2')).toBeVisible();
  await expect(getBadge(otherPage, 'Synced')).toBeVisible();
});
