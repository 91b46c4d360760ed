import { screen } from '@testing-library/react-native';
import { makeBackup, submitNewPassphrase } from '../../test-utils/backupActions';
import { decryptBackupFile, TEST_PASSPHRASE } from '../../test-utils/backupFiles';
import { buildItem } from '../../test-utils/factories';
import { renderApp, restartApp } from '../../test-utils/renderApp';
import {
  openSettings,
  pressButton,
  pressSheetButton,
  typeText,
} from '../../test-utils/userActions';

const REMINDER_TEXT = /the only way to reset a forgotten PIN/;

async function openBackup(records) {
  const services = await renderApp({ records });
  await openSettings('Backup');
  return services;
}

test('shares an encrypted file named after the date', async () => {
  const item = buildItem();
  const services = await openBackup([item]);

  const file = await makeBackup(services);

  expect(file.name).toBe('flipsign-2027-01-12.flipsign');
  expect(decryptBackupFile(file).records).toContainEqual(item);
});

test.each([
  ['seven77', 'seven77', 'Use at least 8 characters.'],
  ['🔑🔑🔑🔑', '🔑🔑🔑🔑', 'Use at least 8 characters.'],
  ['eight888', '', 'Enter the passphrase again.'],
  ['eight888', 'Eight888', 'The two passphrases are different.'],
  ['eight888', 'eight888 ', 'The two passphrases are different.'],
])('refuses "%s" repeated as "%s"', async (passphrase, repeated, expectedMessage) => {
  const services = await openBackup();

  await submitNewPassphrase(passphrase, repeated);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('keeps the spaces around a passphrase', async () => {
  const services = await openBackup();

  const file = await makeBackup(services, ' two words ');

  expect(decryptBackupFile(file, ' two words ')).toHaveProperty('records');
});

test('points out a space at the end of a passphrase', async () => {
  await openBackup();

  await typeText('Passphrase', 'two words ');

  expect(screen.getByText('The space at the start or end counts too')).toBeOnTheScreen();
});

test('shows both passphrases with autocorrection still off', async () => {
  await openBackup();
  expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', true);

  await pressButton('Show passphrase');

  const expectedProps = { secureTextEntry: false, autoCorrect: false, autoCapitalize: 'none' };
  expect(screen.getByLabelText('Passphrase').props).toMatchObject(expectedProps);
  expect(screen.getByLabelText('Repeat passphrase').props).toMatchObject(expectedProps);
});

test('opens Backup from the reminder in Settings', async () => {
  await renderApp();
  await openSettings();
  expect(screen.getByText(REMINDER_TEXT)).toBeOnTheScreen();

  await pressButton('Make a backup');

  expect(screen.getByLabelText('Repeat passphrase')).toBeOnTheScreen();
});

test('replaces the reminder with the time of the last backup, also after a restart', async () => {
  const services = await openBackup();
  await makeBackup(services);

  await restartApp(services);
  await openSettings();

  expect(screen.queryByText(REMINDER_TEXT)).not.toBeOnTheScreen();
  expect(screen.getByText(/^Last made: 08:4/)).toBeOnTheScreen();
});

test('shares the same file again', async () => {
  const services = await openBackup();
  await submitNewPassphrase();

  await pressButton('Save or share');

  const [firstFile, secondFile] = services.sharing.sharedFiles;
  expect(secondFile).toEqual(firstFile);
});

test('reports a full disk, and keeps the passphrase but no partial file', async () => {
  const services = await openBackup();
  services.files.setFailingWrites(true);

  await submitNewPassphrase();

  expect(screen.getByText('Could not make the backup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(TEST_PASSPHRASE);
  expect(services.files.listUris()).toEqual([]);
});

test('keeps the reminder when the share sheet fails to open', async () => {
  const services = await openBackup();
  jest.spyOn(services.sharing, 'shareFile').mockRejectedValue(new Error('No activity found'));

  await submitNewPassphrase();
  expect(screen.getByText('Could not share the backup')).toBeOnTheScreen();
  await pressButton('Done');

  expect(screen.getByText(REMINDER_TEXT)).toBeOnTheScreen();
});

test('removes the shared file at the next start', async () => {
  const services = await openBackup();
  await makeBackup(services);

  await restartApp(services);

  expect(services.files.listUris()).toEqual([]);
});

test('stays on the progress when Back is pressed', async () => {
  const services = await openBackup();
  services.disk.blockReads('database');
  await typeText('Passphrase', TEST_PASSPHRASE);
  await typeText('Repeat passphrase', TEST_PASSPHRASE);
  await pressButton('Make backup');

  await pressButton('Back');

  expect(screen.getByRole('progressbar', { name: 'Making the backup' })).toBeOnTheScreen();
});

test('lets a child make a backup before it leaves', async () => {
  const item = buildItem();
  const services = await renderApp({ role: 'child', records: [item] });
  await pressButton('Device menu');
  await pressSheetButton(/^Leave this workplace/);
  await pressSheetButton('Make a backup first');

  const file = await makeBackup(services);

  expect(decryptBackupFile(file).records).toContainEqual(item);
});
