import {
  buildClosedDate,
  buildItems,
  buildLocation,
  buildQrItem,
  buildSession,
  buildSettings,
  buildStaff,
} from '../../test-utils/factories';
import { callService } from '../support/app';
import { openFirstLabel } from '../support/labels';
import { test } from '../support/screenshotTest';
import { openSettings, pressButton, scrollBy } from '../support/userActions';
import { LONGEST_LOCATION, LONGEST_NAME, LONGEST_TITLE } from './longestText';

const LONGEST_QR_VALUE = 'https://example.com/厨房/🍳?label='.repeat(7).slice(0, 200);

const fillField = (page, label, text) => page.getByLabel(label, { exact: true }).fill(text);

async function openOtherRow(page, rowTitle) {
  await pressButton(page, 'Back');
  await pressButton(page, new RegExp(`^${rowTitle},`));
}

test('empty lists', async ({ page, open, capture }) => {
  await open({ records: [] });
  await openSettings(page, 'Items');
  await capture('settings-items-empty');
  await openOtherRow(page, 'Staff');
  await capture('settings-staff-empty');
  await openOtherRow(page, 'Locations');
  await capture('settings-locations-empty');
  await openOtherRow(page, 'Closed days');
  await capture('settings-closed-days-empty');
  await openOtherRow(page, 'Change PIN');
  await capture('settings-change-pin');
  await openOtherRow(page, 'Items');
  await pressButton(page, 'Print all labels');
  await capture('settings-items-no-labels');
});

test('items and a label', async ({ page, open, capture }) => {
  await open({ data: 'cafe' });
  await openSettings(page, 'Items');
  await capture('settings-items');
  await page.getByRole('button', { name: 'Reorder Restock' }).hover();
  await page.mouse.down();
  await capture('settings-items-dragging');
  await page.mouse.up();
  await pressButton(page, /^Edit Walk-in fridge/);
  await capture('settings-editor');
  await pressButton(page, 'Show QR');
  await capture('settings-label');
  await callService(page, 'photoLibrary', 'setPermission', 'blocked');
  await pressButton(page, 'Save image');
  await scrollBy(page, 600);
  await capture('settings-label-denied');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete item');
  await capture('settings-editor-delete');
});

test('a new item', async ({ page, open, capture }) => {
  await open({ data: 'cafe' });
  await openSettings(page, 'Items');
  await page.getByRole('button', { name: 'Add item' }).first().click();
  await capture('settings-editor-new');
  await page.getByRole('radio', { name: 'QR code' }).click();
  await capture('settings-editor-new-qr');
  await pressButton(page, 'Save');
  await capture('settings-editor-errors');
  await pressButton(page, 'New location');
  await capture('settings-editor-new-location');
});

test('the longest item text', async ({ page, open, capture }) => {
  const location = buildLocation({ name: LONGEST_LOCATION });
  const item = buildQrItem({
    title: LONGEST_TITLE,
    qrValue: LONGEST_QR_VALUE,
    locationId: location.id,
    order: -2,
  });
  const otherItem = buildQrItem({ title: LONGEST_TITLE, active: false, order: -1 });
  const session = buildSession({ doneItems: [item] });
  await open({ records: [location, item, otherItem, session, ...buildItems(198)] });
  await openFirstLabel(page);
  await capture('settings-label-longest');
  await pressButton(page, 'Back');
  await fillField(page, 'QR string', otherItem.qrValue);
  await scrollBy(page, 1000);
  await capture('settings-editor-notices');
  await pressButton(page, 'Back');
  await capture('settings-editor-discard');
  await pressButton(page, 'Discard');
  await page.getByRole('heading', { name: 'Items', exact: true }).waitFor();
  await capture('settings-items-longest');
});

test('staff', async ({ page, open, capture }) => {
  const names = ['A. Staff', 'M. Okafor', LONGEST_NAME];
  const archivedMember = buildStaff({ name: 'Y. Tanaka', archived: true });
  await open({ records: [...names.map((name) => buildStaff({ name })), archivedMember] });
  await openSettings(page, 'Staff');
  await capture('settings-staff');
  await pressButton(page, 'M. Okafor');
  await fillField(page, 'New name', 'Y. Tanaka');
  await pressButton(page, 'Rename');
  await capture('settings-staff-duplicate');
  await pressButton(page, 'Close');
  await capture('settings-staff-discard');
});

test('locations', async ({ page, open, capture }) => {
  await open({ data: 'cafe' });
  await openSettings(page, 'Locations');
  await capture('settings-locations');
  await pressButton(page, /^Kitchen,/);
  await capture('settings-locations-edit');
  await pressButton(page, 'Delete location');
  await page.getByRole('heading', { name: /^Delete/ }).waitFor();
  await capture('settings-locations-delete');
});

test('closed days', async ({ page, open, capture }) => {
  await open({
    records: [
      buildSettings({ weeklyClosed: [0, 1] }),
      buildClosedDate({ date: '2027-01-01', label: 'New Year’s Day' }),
      buildClosedDate({ date: '2027-03-26' }),
      buildClosedDate({ date: '2027-09-29', label: 'Deep clean and the yearly gas inspection' }),
    ],
  });
  await openSettings(page, 'Closed days');
  await capture('settings-closed-days');
  await pressButton(page, 'Add date');
  await capture('settings-closed-days-add');
});
