import { screen } from '@testing-library/react-native';
import { buildQrItem } from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { scanCodes, waitForCamera } from '../../test-utils/scannerActions';
import {
  getListedTitles,
  openItemEditor,
  openNewItemEditor,
} from '../../test-utils/settingsActions';
import { press, pressButton, typeText } from '../../test-utils/userActions';

const STOP_MATCHING_WARNING = 'Labels already printed will stop matching';

async function startQrItem(records = []) {
  const services = await renderApp({ records });
  await openNewItemEditor();
  await typeText('Title', 'Check the freezer');
  await press('radio', 'QR code');
  return services;
}

async function editFridgeItem() {
  const services = await renderApp({ records: [buildQrItem({ title: 'Fridge' })] });
  await openItemEditor('Fridge');
  return services;
}

async function readLabel(services, event) {
  await pressButton('Read from a label');
  await waitForCamera();
  await scanCodes(services, event);
}

test.each([
  { qrValue: ' ', expectedMessage: 'Type a string, generate one or read it from a label.' },
  { qrValue: '🍳'.repeat(201), expectedMessage: 'Use 200 characters or fewer. This has 201.' },
])('refuses a string with "$expectedMessage"', async ({ qrValue, expectedMessage }) => {
  await startQrItem();

  await typeText('QR string', qrValue);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('QR string')).toHaveProp('value', qrValue);
});

test('ignores an invalid string once the item is a tap item', async () => {
  await startQrItem();
  await typeText('QR string', 'x'.repeat(201));

  await press('radio', 'Tap');
  await pressButton('Save');

  expect(getListedTitles()).toEqual(['Check the freezer']);
});

test('generates a short string without look-alike characters', async () => {
  await startQrItem();

  await pressButton('Generate');

  expect(screen.getByLabelText('QR string')).toHaveDisplayValue(
    /^[ACEFHKMNPRTX3479]{3}-[ACEFHKMNPRTX3479]{3}$/,
  );
});

test('never generates the string of another item', async () => {
  const { crypto } = await startQrItem([buildQrItem({ qrValue: 'AAA-AAA' })]);
  jest
    .spyOn(crypto, 'getRandomBytes')
    .mockReturnValueOnce(new Uint8Array(6).fill(0))
    .mockReturnValueOnce(new Uint8Array(6).fill(1));

  await pressButton('Generate');

  expect(screen.getByLabelText('QR string')).toHaveDisplayValue('CCC-CCC');
});

test('reads the exact payload of a label and keeps the other fields', async () => {
  const services = await startQrItem();

  await readLabel(services, { data: 'Cafe secret', raw: 'WIFI:S:Cafe;P:secret;;' });

  expect(screen.getByLabelText('QR string')).toHaveDisplayValue('WIFI:S:Cafe;P:secret;;');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Check the freezer');
});

test('reads the same label again after the string was edited', async () => {
  const services = await startQrItem();
  await readLabel(services, 'FRZ-01');
  await typeText('QR string', 'FRZ');

  await readLabel(services, 'FRZ-01');

  expect(screen.getByLabelText('QR string')).toHaveDisplayValue('FRZ-01');
});

test('says at once that a label holds too long a string', async () => {
  const services = await startQrItem();

  await readLabel(services, 'x'.repeat(300));

  expect(screen.getByText('Use 200 characters or fewer. This has 300.')).toBeOnTheScreen();
});

test('names the other items that use the string', async () => {
  await startQrItem([buildQrItem({ title: 'Shut the fridge', folder: 'closing' })]);

  await typeText('QR string', ' KIT-01 ');

  expect(screen.getByText('Shut the fridge (Closing)')).toBeOnTheScreen();
});

test('does not name the edited item as sharing its own string', async () => {
  await editFridgeItem();

  expect(screen.queryByText(/^Shares a label/)).not.toBeOnTheScreen();
});

test('warns that printed labels stop matching when the string changes', async () => {
  await editFridgeItem();

  await typeText('QR string', 'kit-01');

  expect(screen.getByText(STOP_MATCHING_WARNING)).toBeOnTheScreen();
});

test('does not warn when only surrounding spaces change', async () => {
  await editFridgeItem();

  await typeText('QR string', 'KIT-01 ');

  expect(screen.queryByText(STOP_MATCHING_WARNING)).not.toBeOnTheScreen();
});

test('saves an edited string before it shows the label', async () => {
  await editFridgeItem();
  await typeText('QR string', 'KIT-09');

  await pressButton('Save and show QR');

  expect(screen.getByRole('img', { name: 'QR label, KIT-09, Fridge' })).toBeOnTheScreen();
});

test('shows no label for an invalid form', async () => {
  await startQrItem();

  await pressButton('Save and show QR');

  expect(screen.queryByRole('img', { name: /^QR label/ })).not.toBeOnTheScreen();
});

test('edits the new item, without adding another, after its label was shown', async () => {
  await startQrItem();
  await pressButton('Generate');
  await pressButton('Save and show QR');
  await pressButton('Back');

  await typeText('Title', 'Check both freezers');
  await pressButton('Save');

  expect(getListedTitles()).toEqual(['Check both freezers']);
});
