import { buildLocation, buildQrItem, buildStaff } from '../../test-utils/factories';
import { callService, emitCode } from '../support/app';
import { test } from '../support/screenshotTest';
import { getItemRow, openSettings, pressButton } from '../support/userActions';
import { LONGEST_LOCATION, LONGEST_TITLE } from './longestText';

const TITLE = 'Walk-in fridge is at 5 °C or below';

function buildRecords({
  title = TITLE,
  locationName = 'Kitchen',
  otherTitle = 'Turn off the gas valve',
} = {}) {
  const location = buildLocation({ name: locationName });
  return [
    location,
    buildStaff(),
    buildQrItem({ title, locationId: location.id }),
    buildQrItem({ title: otherTitle, qrValue: 'KIT-02', order: 1 }),
  ];
}

const openScanner = (page) =>
  page
    .getByRole('checkbox', { name: /Unconfirmed/ })
    .first()
    .click();

test('scanning', async ({ page, open, capture }) => {
  await open({ records: buildRecords() });
  await getItemRow(page, TITLE).click();
  await capture('scanner');
  await page.getByRole('switch', { name: 'Torch' }).click();
  await emitCode(page, 'KIT-02');
  await capture('scanner-mismatch');
  await emitCode(page, 'KIT-01');
  await capture('scanner-match');
});

test('typing', async ({ page, open, capture }) => {
  await open({ records: buildRecords() });
  await openScanner(page);
  await pressButton(page, 'Type the code instead');
  await page.getByLabel('Type the code').fill('KIT-02');
  await pressButton(page, 'Check code');
  await capture('scanner-typed-mismatch');
  await pressButton(page, 'Label missing?');
  await capture('scanner-label-missing');
});

test('reading a label into the item editor', async ({ page, open, capture }) => {
  await open({ records: buildRecords() });
  await openSettings(page, 'Items');
  await page.getByText(TITLE).filter({ visible: true }).click();
  await pressButton(page, 'Read from a label');
  await capture('scanner-read-label');
  await callService(page, 'camera', 'emitError');
  await capture('scanner-read-label-failed');
});

test('longest text', async ({ page, open, capture }) => {
  const texts = { title: LONGEST_TITLE, otherTitle: LONGEST_TITLE, locationName: LONGEST_LOCATION };
  await open({ records: buildRecords(texts) });
  await openScanner(page);
  await emitCode(page, 'KIT-02');
  await capture('scanner-longest');
});

for (const [name, control, value] of [
  ['askable', 'setPermission', 'denied'],
  ['blocked', 'setPermission', 'blocked'],
  ['starting', 'setStartMode', 'manual'],
  ['failed', 'setStartMode', 'error'],
]) {
  test(`camera ${name}`, async ({ page, open, capture }) => {
    await open({ records: buildRecords() });
    await callService(page, 'camera', control, value);
    await openScanner(page);
    await capture(`scanner-${name}`);
  });
}

for (const [name, control] of [
  ['checking', 'setPermission'],
  ['asking', 'setPromptAnswer'],
]) {
  test(`camera ${name}`, async ({ page, open, capture }) => {
    await open({ records: buildRecords() });
    await page.evaluate((controlName) => {
      const { camera } = window.flipsignDev.services;
      camera.setPermission('undetermined');
      camera[controlName](new Promise(() => {}));
    }, control);
    await openScanner(page);
    await capture(`scanner-${name}`);
  });
}
