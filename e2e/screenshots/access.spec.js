import { restartApp } from '../support/app';
import { test } from '../support/screenshotTest';
import { enterPin, openSettings, openTab, pressButton } from '../support/userActions';

test('first launch', async ({ page, open, capture }) => {
  // The address is never requested: it only makes the Child role available.
  await open({ api: 'http://localhost' });
  await capture('welcome');
  await pressButton(page, /^Parent/);
  await enterPin(page, '12');
  await capture('pin-setup');
  await enterPin(page, '341235');
  await capture('pin-setup-mismatch');
});

test('first launch without a server', async ({ open, capture }) => {
  await open();
  await capture('welcome-no-server');
});

test('PIN gate', async ({ page, open, capture }) => {
  await open({ records: [] });
  await openTab(page, 'Settings');
  await enterPin(page, '00');
  await capture('pin-gate');
  await enterPin(page, '00');
  await capture('pin-gate-wrong');
  await enterPin(page, '0000'.repeat(4));
  await capture('pin-gate-locked');
});

test('Settings', async ({ page, open, capture }) => {
  await open({ data: 'cafe' });
  await openSettings(page);
  await capture('settings');
});

test('secure storage came back empty', async ({ page, open, capture }) => {
  await open({ records: [] });
  await page.evaluate(() => window.flipsignDev.services.secureStore.removeItem('secrets'));
  await restartApp(page);
  await capture('pin-missing');
});

test('unreadable data', async ({ page, open, capture }) => {
  await open({ records: [] });
  await page.evaluate(() =>
    window.flipsignDev.services.keyValueStore.setItem('persist:items', '{'),
  );
  await restartApp(page);
  await capture('start-failure');
});
