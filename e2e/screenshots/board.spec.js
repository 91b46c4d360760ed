import { createSampleCafe } from '../../dev/sampleData/createSampleCafe';
import {
  buildClosedDate,
  buildCompletionRecord,
  buildInstant,
  buildItems,
  buildLocation,
  buildSession,
  buildSnapshotItem,
} from '../../test-utils/factories';
import { callService } from '../support/app';
import { DEFAULT_TIME, test as screenshotTest } from '../support/screenshotTest';
import { submitKey, syncServerFixtures, turnOnSync } from '../support/syncServer';
import { openSettings, pressButton, scrollBy } from '../support/userActions';
import { LONGEST_COMMENT, LONGEST_LOCATION, LONGEST_NAME, LONGEST_TITLE } from './longestText';

const test = screenshotTest.extend(syncServerFixtures).extend({
  /** `await openBoard(records)` uploads `records` from a parent, then joins as its child. */
  openBoard: ({ page, open, apiUrl }, use) =>
    use(async (records) => {
      await open({ api: apiUrl, records });
      await openSettings(page, 'Sync');
      const syncKey = await turnOnSync(page);
      await open({ api: apiUrl, device: 'child' });
      await pressButton(page, /^Child \(view\),/);
      await submitKey(page, syncKey);
      await page.getByText(/^Received/).waitFor();
    }),
});

test('sample café', async ({ page, openBoard, capture }) => {
  await openBoard(createSampleCafe({ now: DEFAULT_TIME }));
  await capture('board');
  await callService(page, 'network', 'setOnline', false);
  await capture('board-offline');
  await scrollBy(page, 5000);
  await capture('board-foot');
});

test('registered on a closed day', async ({ openBoard, capture }) => {
  const items = buildItems(5);
  const snapshotItems = items.map(({ title }) => buildSnapshotItem({ title }));
  const registration = buildCompletionRecord({
    staffName: LONGEST_NAME,
    items: snapshotItems,
    updatedAt: buildInstant('08:10'),
  });
  await openBoard([...items, registration, buildClosedDate({ label: 'Stock-taking' })]);
  await capture('board-registered');
});

test('longest text and 200 items', async ({ openBoard, capture }) => {
  const location = buildLocation({ name: LONGEST_LOCATION });
  const items = buildItems(200, { title: LONGEST_TITLE, locationId: location.id });
  const session = buildSession({ attentionItems: [items[1]], comment: LONGEST_COMMENT });
  await openBoard([location, ...items, session]);
  await capture('board-longest');
});

test('no items', async ({ openBoard, capture }) => {
  await openBoard([]);
  await capture('board-empty');
});

test('nothing received and no working key', async ({ open, capture }) => {
  await open({ role: 'child', records: [] });
  await capture('board-refused');
});
