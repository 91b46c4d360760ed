import { screen } from '@testing-library/react-native';
import { Platform, TurboModuleRegistry } from 'react-native';
import { buildLocation, buildQrItem } from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { openItemEditor } from '../../test-utils/settingsActions';
import { pressButton } from '../../test-utils/userActions';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
// A native encoder can break base64 into lines.
const PNG_SIGNATURE_BASE64 = 'iVBORw\n0KGgo=';

const kitchen = buildLocation({ name: 'Kitchen' });
const fridgeItem = buildQrItem({ title: 'Check the fridge', locationId: kitchen.id });

const { toDataURL } = TurboModuleRegistry.get('RNSVGSvgViewModule');

beforeEach(() => {
  toDataURL.mockImplementation((_viewTag, _size, callback) => callback(PNG_SIGNATURE_BASE64));
});

async function openLabel(otherRecords = []) {
  const services = await renderApp({ records: [kitchen, fridgeItem, ...otherRecords] });
  await openItemEditor('Check the fridge');
  await pressButton('Show QR');
  return services;
}

test('shows the string with the title and location of each item that uses it', async () => {
  await openLabel([buildQrItem({ title: 'Close the fridge', folder: 'closing' })]);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'QR label, KIT-01, Check the fridge, Kitchen, Close the fridge',
  );
});

test('saves the image to the photo library', async () => {
  const { photoLibrary } = await openLabel();

  await pressButton('Save image');

  expect(photoLibrary.savedImages).toEqual([
    { name: 'label-Check-the-fridge.png', bytes: PNG_SIGNATURE },
  ]);
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
});

test('exports an image 1200 pixels wide', async () => {
  await openLabel();

  await pressButton('Save image');

  const [, size] = toDataURL.mock.lastCall;
  // iOS multiplies the size by the screen scale, which is 2 in these tests.
  expect(size.width).toBe(Platform.select({ ios: 600, android: 1200 }));
});

test('offers the device settings when photo access is denied', async () => {
  const { deviceSettings, photoLibrary } = await openLabel();
  photoLibrary.setPermission('blocked');

  await pressButton('Save image');
  await pressButton('Open device settings');

  expect(photoLibrary.savedImages).toEqual([]);
  expect(deviceSettings.getOpenCount()).toBe(1);
});

test('removes the denied notice once an image is saved', async () => {
  const { photoLibrary } = await openLabel();
  photoLibrary.setPermission('blocked');
  await pressButton('Save image');

  photoLibrary.setPermission('granted');
  await pressButton('Save image');

  expect(screen.queryByText(/not allowed to add photos/)).not.toBeOnTheScreen();
});

test('reports an image that cannot be written', async () => {
  const { files } = await openLabel();
  files.setFailingWrites(true);

  await pressButton('Save image');

  expect(screen.getByText('Could not save the image')).toBeOnTheScreen();
});

test('shares the image as a PNG file', async () => {
  const { sharing } = await openLabel();

  await pressButton('Share');

  expect(sharing.sharedFiles).toMatchObject([{ mimeType: 'image/png', bytes: PNG_SIGNATURE }]);
});

test('shares nothing when the view returns no image', async () => {
  const { sharing } = await openLabel();
  toDataURL.mockImplementation((_viewTag, _size, callback) => callback());

  await pressButton('Share');

  expect(sharing.sharedFiles).toEqual([]);
  expect(screen.getByText('Could not share the image')).toBeOnTheScreen();
});

test('prints only this label', async () => {
  const { printing } = await openLabel([buildQrItem({ title: 'Lock up', qrValue: 'ENT-01' })]);

  await pressButton('Print');

  expect(printing.printedDocuments).toEqual([expect.stringContaining('KIT-01')]);
  expect(printing.printedDocuments[0]).not.toContain('ENT-01');
});

test('reports a print dialog that fails', async () => {
  const { printing } = await openLabel();
  jest.spyOn(printing, 'printHtml').mockRejectedValue(new Error('No print service'));

  await pressButton('Print');

  expect(screen.getByText('Could not print')).toBeOnTheScreen();
});
