import { screen } from '@testing-library/react-native';
import { chooseFile, openBackupFile, submitPassphrase } from '../../test-utils/backupActions';
import { buildBackupFile } from '../../test-utils/backupFiles';
import { buildItem, buildNote, buildStaff } from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { openSettings, pressButton } from '../../test-utils/userActions';

const AUTHENTICATION_FAILURE = 'Wrong passphrase, or a damaged file';
const BACKUP_FILE = buildBackupFile([buildItem(), buildStaff(), buildNote()]);

function replaceByte(index, value) {
  const bytes = Uint8Array.from(BACKUP_FILE.bytes);
  bytes[index] = value;
  return { ...BACKUP_FILE, bytes };
}

function truncateFile(byteCount) {
  return { ...BACKUP_FILE, bytes: BACKUP_FILE.bytes.subarray(0, byteCount) };
}

async function openRestore() {
  const services = await renderApp();
  await openSettings('Restore');
  services.disk.resetCounters();
  return services;
}

test('shows the counts in a toast, and the restored records in Settings', async () => {
  const services = await openRestore();

  await openBackupFile(services, BACKUP_FILE);
  expect(screen.getByText('3 added, 0 skipped')).toBeOnTheScreen();
  await pressButton('Done');

  expect(screen.getByText('1 opening · 0 closing')).toBeOnTheScreen();
});

test('adds nothing in a second run', async () => {
  const services = await openRestore();
  await openBackupFile(services, BACKUP_FILE);
  await pressButton('Done');
  await pressButton(/^Restore,/);

  await openBackupFile(services, BACKUP_FILE);

  expect(screen.getByText('0 added, 3 skipped')).toBeOnTheScreen();
  expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
});

test('restores a renamed file', async () => {
  const services = await openRestore();

  await openBackupFile(services, { ...BACKUP_FILE, name: 'copy (2).csv' });

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});

test('keeps the chosen file when the picker is cancelled', async () => {
  const services = await openRestore();
  await chooseFile(services, BACKUP_FILE);

  await pressButton('Choose another file');
  await submitPassphrase();

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});

test.each([
  ['That file is empty', truncateFile(0)],
  ['That backup is damaged', truncateFile(40)],
  ['That backup needs a newer Flipsign', replaceByte(8, 2)],
  ['That file is too large', { ...BACKUP_FILE, size: 100_000_001 }],
  ['That is a CSV file, not a backup', { name: 'History.CSV', bytes: Buffer.from('date,folder') }],
  ['That is not a Flipsign backup', { name: 'backup.zip', bytes: Buffer.from('PK\x03\x04') }],
])('says "%s" before asking for a passphrase', async (expectedTitle, file) => {
  const services = await openRestore();

  await chooseFile(services, file);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Passphrase')).not.toBeOnTheScreen();
  expect(services.files.listUris()).toEqual([]);
});

test('reports a file that the picker cannot copy', async () => {
  const services = await openRestore();
  jest.spyOn(services.files, 'pickFile').mockRejectedValue(new Error('Provider is offline'));

  await pressButton('Choose backup file');

  expect(screen.getByText('Could not open that file')).toBeOnTheScreen();
});

test.each([
  { fault: 'a wrong passphrase', file: BACKUP_FILE, passphrase: 'wrong passphrase' },
  { fault: 'a changed byte', file: replaceByte(60, BACKUP_FILE.bytes[60] ^ 1) },
  { fault: 'a truncated file', file: truncateFile(200) },
])('changes nothing for $fault', async ({ file, passphrase }) => {
  const services = await openRestore();

  await openBackupFile(services, file, passphrase);

  expect(screen.getByText(AUTHENTICATION_FAILURE)).toBeOnTheScreen();
  expect(services.disk.getCounters().writeCount).toBe(0);
});

test('changes nothing when the last of many records is invalid', async () => {
  const services = await openRestore();
  const validNotes = Array.from({ length: 120 }, () => buildNote());

  await openBackupFile(services, buildBackupFile([...validNotes, buildStaff({ name: '' })]));

  expect(screen.getByText('This backup has a record that cannot be read')).toBeOnTheScreen();
  expect(services.disk.getCounters().writeCount).toBe(0);
});

test('accepts the right passphrase after a wrong one, without a second pick', async () => {
  const services = await openRestore();
  await openBackupFile(services, BACKUP_FILE, 'wrong passphrase');

  await submitPassphrase();

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(screen.queryByText(AUTHENTICATION_FAILURE)).not.toBeOnTheScreen();
});

test('asks for the passphrase when it is empty', async () => {
  const services = await openRestore();

  await openBackupFile(services, BACKUP_FILE, '');

  expect(screen.getByText('Enter the passphrase of this backup.')).toBeOnTheScreen();
});

test('says that a restore on a full disk did not finish', async () => {
  const services = await openRestore();
  services.disk.failWrites();

  await openBackupFile(services, BACKUP_FILE);

  expect(screen.getByText('The restore did not finish')).toBeOnTheScreen();
});
