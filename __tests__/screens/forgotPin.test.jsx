import { screen } from '@testing-library/react-native';
import { makeBackup, openBackupFile } from '../../test-utils/backupActions';
import { buildBackupFile, decryptBackupFile } from '../../test-utils/backupFiles';
import { buildNote, TEST_PIN } from '../../test-utils/factories';
import { advanceTime, renderApp, restartApp } from '../../test-utils/renderApp';
import { enterPin, openSettings, openTab, pressButton } from '../../test-utils/userActions';

const NEW_PIN = '9876';
const NEW_PIN_TITLE = 'Set a new PIN';
const REFUSAL_TITLE = 'This backup cannot reset the PIN';

async function openForgotPinWithBackup(records) {
  const services = await renderApp({ records });
  await openSettings('Backup');
  const file = await makeBackup(services);
  await restartApp(services);
  await openTab('Settings');
  await pressButton('Forgot PIN?');
  return { services, file };
}

test('replaces the PIN, given a backup of this device and its passphrase', async () => {
  const { services, file } = await openForgotPinWithBackup();

  await openBackupFile(services, file);
  await enterPin(NEW_PIN + NEW_PIN);
  await pressButton('Lock Settings');

  await enterPin(TEST_PIN);
  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  await enterPin(NEW_PIN);
  expect(screen.getByText('Change PIN')).toBeOnTheScreen();
});

test('restores nothing', async () => {
  const { services, file } = await openForgotPinWithBackup([buildNote()]);
  services.disk.resetCounters();

  await openBackupFile(services, file);

  expect(screen.getByText(NEW_PIN_TITLE)).toBeOnTheScreen();
  expect(services.disk.getCounters().writeCount).toBe(0);
});

test('keeps Settings locked after a wrong passphrase', async () => {
  const { services, file } = await openForgotPinWithBackup();

  await openBackupFile(services, file, 'wrong passphrase');
  expect(screen.getByText('Wrong passphrase, or a damaged file')).toBeOnTheScreen();
  await pressButton('Back');

  expect(screen.getByText('Enter administrator PIN')).toBeOnTheScreen();
});

test('refuses a backup from another device', async () => {
  const { services } = await openForgotPinWithBackup();

  await openBackupFile(services, buildBackupFile([]));

  expect(screen.getByText(REFUSAL_TITLE)).toBeOnTheScreen();
});

test("refuses a file written elsewhere with this device's id and a real header", async () => {
  const { services, file } = await openForgotPinWithBackup();
  const passphrase = 'another passphrase';
  const { deviceId } = decryptBackupFile(file);
  const header = file.bytes.subarray(0, 37);

  await openBackupFile(services, buildBackupFile([], { deviceId, header, passphrase }), passphrase);

  expect(screen.getByText(REFUSAL_TITLE)).toBeOnTheScreen();
});

test('asks for the file and the passphrase again after two idle minutes', async () => {
  const { services, file } = await openForgotPinWithBackup();
  await openBackupFile(services, file);

  await advanceTime(2 * 60_000);

  expect(screen.queryByText(NEW_PIN_TITLE)).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose backup file' })).toBeOnTheScreen();
});

test('lists the choices when no backup was made', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton('Forgot PIN?');

  expect(screen.getByText('No backup on record')).toBeOnTheScreen();
  expect(screen.getByText('Reinstall and start again')).toBeOnTheScreen();
});
