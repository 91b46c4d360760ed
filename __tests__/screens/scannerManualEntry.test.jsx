import { fireEvent, screen } from '@testing-library/react-native';
import {
  renderScanner,
  waitForCamera,
  waitForReturnToToday,
} from '../../test-utils/scannerActions';
import { getItemRow, pressButton, pressSheetButton, typeText } from '../../test-utils/userActions';

const LABEL = 'Type the code';

async function renderManualEntry(options) {
  const services = await renderScanner(options);
  await pressButton('Type the code instead');
  return services;
}

test('confirms a typed code on the return key, and the row says Typed', async () => {
  await renderManualEntry();

  await typeText(LABEL, ' KIT-01 ');
  await fireEvent(screen.getByLabelText(LABEL), 'submitEditing');
  await waitForReturnToToday();

  expect(getItemRow('Fridge')).toHaveAccessibleName('Fridge, Done, Kitchen · Typed 08:42');
});

test('keeps a mismatched code for correction', async () => {
  await renderManualEntry();

  await typeText(LABEL, 'kit-01');
  await pressButton('Check code');

  expect(screen.getByText('Code does not match this item')).toBeOnTheScreen();
  expect(screen.getByLabelText(LABEL)).toHaveDisplayValue('kit-01');
});

test('names the item that a typed code belongs to', async () => {
  await renderManualEntry();

  await typeText(LABEL, 'KIT-02');
  await pressButton('Check code');

  expect(screen.getByText('This one is for “Gas valve”.')).toBeOnTheScreen();
});

test('asks for the code when the field is blank', async () => {
  await renderManualEntry();

  await pressButton('Check code');

  expect(screen.getByText('Type the code printed on the label.')).toBeOnTheScreen();
});

test('turns off every automatic change to the text', async () => {
  await renderManualEntry();

  expect(screen.getByLabelText(LABEL).props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
    spellCheck: false,
    keyboardType: expect.stringMatching(/^(ascii-capable|visible-password)$/),
  });
});

test('offers a keyboard for any script when the code is not ASCII', async () => {
  await renderManualEntry({ qrValue: '厨房-01' });

  expect(screen.getByLabelText(LABEL).props.keyboardType).toMatch(/^(email-address|default)$/);
});

test('stops the camera while typing and starts it again on Scan instead', async () => {
  const { camera } = await renderManualEntry();
  expect(camera.isMounted()).toBe(false);

  await pressButton('Scan instead');
  await waitForCamera();
  expect(camera.isMounted()).toBe(true);
});

test('is offered inline when the camera is denied', async () => {
  await renderScanner({ configureCamera: (camera) => camera.setPermission('blocked') });

  await typeText('Or type the code', 'KIT-01');
  await pressButton('Check code');
  await waitForReturnToToday();

  expect(getItemRow('Fridge')).toBeChecked();
});

test('marks the item Needs attention when its label is missing', async () => {
  await renderScanner();

  await pressButton('Label missing?');
  expect(screen.getByText(/An administrator can print the label again/)).toBeOnTheScreen();

  await pressSheetButton('Mark as Needs attention');
  expect(getItemRow('Fridge')).toHaveAccessibleName(/Needs attention.*Label missing$/);
});
