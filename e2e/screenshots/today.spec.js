import {
  buildClosedDate,
  buildInstant,
  buildItems,
  buildLocation,
  buildNote,
  buildSession,
  buildStaff,
  YESTERDAY,
} from '../../test-utils/factories';
import { callService } from '../support/app';
import { test } from '../support/screenshotTest';
import { getItemRow, pressButton, scrollBy } from '../support/userActions';
import {
  LONGEST_COMMENT,
  LONGEST_LOCATION,
  LONGEST_NAME,
  LONGEST_NOTE,
  LONGEST_TITLE,
} from './longestText';

const STAFF = ['A. Staff', 'M. Okafor', 'Y. Tanaka'].map((name) => buildStaff({ name }));

function buildCompleteList(overrides) {
  const items = buildItems(4, overrides);
  return [...items, buildSession({ folder: items[0].folder, doneItems: items })];
}

test('sample café', async ({ page, open, capture }) => {
  await open({ data: 'cafe' });
  await capture('today-hint');
  await pressButton(page, 'Got it');
  await capture('today');
  await pressButton(page, 'Next unfinished');
  await pressButton(page, 'Next unfinished');
  await capture('today-next-unfinished');
  await scrollBy(page, 5000);
  await capture('today-foot');
  await pressButton(page, 'Add note');
  await capture('note-editor');
  await page.getByLabel('Note', { exact: true }).fill(`${LONGEST_NOTE}!`);
  await pressButton(page, 'Save note');
  await capture('note-editor-errors');
  await pressButton(page, 'Back');
  await capture('note-editor-discard');
});

test('no items and no staff', async ({ page, open, capture }) => {
  await open({ records: [] });
  await capture('today-empty');
  await pressButton(page, 'Add note');
  await capture('note-editor-no-staff');
});

test('closed day without staff', async ({ page, open, capture }) => {
  await open({ records: [...buildCompleteList(), buildClosedDate({ label: 'Stock-taking' })] });
  await capture('today-closed-no-staff');
  await pressButton(page, 'Register completion');
  await capture('register-no-staff');
});

test('registration', async ({ page, open, capture }) => {
  await open({ records: [...buildCompleteList({ folder: 'closing' }), ...STAFF, buildNote()] });
  await pressButton(page, 'Got it');
  await capture('today-ready');
  await page.getByRole('checkbox', { name: 'Unfinished only' }).click();
  await capture('today-filters-empty');
  await pressButton(page, 'Register completion');
  await pressButton(page, 'Confirm');
  await capture('register-staff-missing');
  await page.getByRole('radio', { name: 'A. Staff' }).click();
  await capture('register');
  await pressButton(page, 'Confirm');
  await capture('today-registered');
});

test('longest text and 200 items', async ({ page, open, capture }) => {
  const location = buildLocation({ name: LONGEST_LOCATION });
  const items = buildItems(200, {
    title: LONGEST_TITLE,
    locationId: location.id,
    kind: 'qr',
    qrValue: 'K',
  });
  const session = buildSession({
    attentionItems: [items[0]],
    doneItems: [items[1]],
    comment: LONGEST_COMMENT,
  });
  const note = buildNote({ staffName: LONGEST_NAME, text: LONGEST_NOTE });
  await open({ records: [location, ...items, session, note, ...STAFF] });
  await pressButton(page, 'Got it');
  await capture('today-longest');
  await getItemRow(page, LONGEST_TITLE).first().click({ delay: 700 });
  await capture('today-item-menu');
  await pressButton(page, 'Close');
  await getItemRow(page, LONGEST_TITLE).nth(1).click();
  await capture('today-clear-scan');
});

test('full disk', async ({ page, open, capture }) => {
  await open({ records: [...buildItems(4), ...STAFF] });
  await pressButton(page, 'Got it');
  await callService(page, 'disk', 'failWrites');
  await getItemRow(page, 'Item 1').click();
  await capture('today-unsaved');
});

test.describe('after midnight', () => {
  test.use({ now: new Date(buildInstant('00:20')) });

  test('carry-over', async ({ page, open, capture }) => {
    const items = buildItems(5, { folder: 'closing' });
    const session = buildSession({
      date: YESTERDAY,
      folder: 'closing',
      doneItems: items.slice(0, 3),
    });
    await open({ records: [...items, session, ...STAFF] });
    await pressButton(page, 'Got it');
    await capture('today-carry-over');
    await pressButton(page, 'Start today’s list');
    await capture('today-carry-over-end');
  });

  test('carry-over ends during registration', async ({ page, open, capture }) => {
    const items = buildItems(2, { folder: 'closing' });
    const session = buildSession({ date: YESTERDAY, folder: 'closing', doneItems: items });
    await open({ records: [...items, session, ...STAFF] });
    await pressButton(page, 'Register completion');
    await page.clock.fastForward('05:00:00');
    await capture('register-list-changed');
  });
});
