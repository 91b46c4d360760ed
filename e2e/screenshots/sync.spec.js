import { POLL_INTERVAL_MS } from '../../src/domain/syncRules';
import {
  buildDevice,
  buildInstant,
  buildItems,
  buildQrItem,
  TEST_PIN,
} from '../../test-utils/factories';
import { callService } from '../support/app';
import { test as screenshotTest } from '../support/screenshotTest';
import { submitKey, syncServerFixtures, turnOnSync } from '../support/syncServer';
import {
  enterPin,
  getItemRow,
  openSettings,
  openTab,
  pressButton,
  scrollBy,
} from '../support/userActions';
import { LONGEST_TITLE } from './longestText';

const test = screenshotTest.extend(syncServerFixtures);

const TOAST_DURATION_MS = 5000;

const dismissToast = (page) => page.clock.fastForward(TOAST_DURATION_MS);

function refuseRequests(page, urlPattern, status) {
  const json = { message: 'records: not accepted by this version of the server.', fieldErrors: {} };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route(urlPattern, (route) => route.fulfill({ status, json, headers }));
}

async function openSyncedParent(page, open, options) {
  await open(options);
  await openSettings(page, 'Sync');
  const syncKey = await turnOnSync(page);
  await dismissToast(page);
  return syncKey;
}

test('without a server', async ({ page, open, capture }) => {
  await open({ records: [] });
  await openSettings(page, 'Sync');
  await capture('sync-unavailable');
});

test('turning on', async ({ page, open, capture, apiUrl }) => {
  await open({ api: apiUrl, data: 'cafe' });
  await capture('sync-today-off');
  await openSettings(page, 'Sync');
  await capture('sync-off');
  await pressButton(page, 'Turn on sync');
  await capture('sync-turn-on');
  await pressButton(page, 'Cancel');
  await turnOnSync(page);
  await dismissToast(page);
  await capture('sync-on');
  await scrollBy(page, 5000);
  await capture('sync-on-foot');
  await pressButton(page, /^Turn off sync,/);
  await capture('sync-turn-off');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await capture('sync-today-synced');
});

test('problems', async ({ page, open, capture, apiUrl }) => {
  await open({
    api: apiUrl,
    records: [...buildItems(200, { title: LONGEST_TITLE }), buildDevice()],
  });
  await refuseRequests(page, '**/sync/push', 400);
  await openSettings(page, 'Sync');
  await pressButton(page, 'Turn on sync');
  await pressButton(page, 'Turn on and upload');
  await page.getByText('202 failed changes').waitFor();
  await dismissToast(page);
  await capture('sync-failed');
  await callService(page, 'network', 'setOnline', false);
  await capture('sync-offline');
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await capture('sync-today-pending');
  await refuseRequests(page, '**/sync/*', 401);
  await callService(page, 'network', 'setOnline', true);
  await capture('sync-today-refused');
  await openSettings(page, 'Sync');
  await capture('sync-refused');
});

test('an item is put on hold while its scanner is open', async ({
  page,
  open,
  capture,
  apiUrl,
}) => {
  const item = buildQrItem();
  await openSyncedParent(page, open, { api: apiUrl, records: [item] });
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await getItemRow(page, item.title).click();
  const records = [{ ...item, active: false, updatedAt: buildInstant('09:00') }];
  await page.route('**/sync/pull*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), records } });
  });
  await page.clock.fastForward(POLL_INTERVAL_MS);
  await page.getByText('This item has changed').waitFor();
  await capture('scanner-item-changed');
});

test('joining as a child', async ({ page, open, capture, apiUrl }) => {
  const syncKey = await openSyncedParent(page, open, { api: apiUrl, data: 'cafe' });
  await open({ api: apiUrl, device: 'child' });
  await pressButton(page, /^Child \(view\),/);
  await capture('sync-join');
  await submitKey(page, 'WWWW-WWWW-WWWW-WWWW-WWWW');
  await capture('sync-join-wrong-key');
  await page.route(/since=/, () => {});
  await submitKey(page, syncKey);
  await page.getByText(/received so far/).waitFor();
  await capture('sync-download');
  await pressButton(page, 'Continue while it downloads');
  await pressButton(page, 'Device menu');
  await capture('sync-child-menu');
  await callService(page, 'network', 'setOnline', false);
  await pressButton(page, /^Change to parent,/);
  await page.getByText('Could not connect').waitFor();
  await capture('sync-join-unreachable');
});

test('joining from Settings', async ({ page, open, capture, apiUrl }) => {
  const syncKey = await openSyncedParent(page, open, { api: apiUrl, records: buildItems(3) });
  await open({ api: apiUrl, device: 'second', data: 'cafe' });
  await openSettings(page, 'Sync');
  await pressButton(page, /^Change to child,/);
  await submitKey(page, syncKey);
  await page.getByText('Make a backup first').waitFor();
  await capture('sync-discard');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, /^Connect as parent,/);
  await submitKey(page, syncKey);
  await capture('sync-join-review');
  await pressButton(page, 'Continue as parent');
  await capture('sync-join-pin');
  await enterPin(page, TEST_PIN);
  await page.getByText('More than one parent').scrollIntoViewIfNeeded();
  await capture('sync-two-parents');
});
