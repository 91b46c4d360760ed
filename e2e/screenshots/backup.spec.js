import { readFile } from 'node:fs/promises';
import { buildBackupFile, TEST_PASSPHRASE } from '../../test-utils/backupFiles';
import { buildItems, buildNote } from '../../test-utils/factories';
import { callService } from '../support/app';
import { expect, test } from '../support/screenshotTest';
import { openSettings, openTab, pressButton } from '../support/userActions';

const LONG_FILE_NAME =
  'Copy of flipsign-2027-01-10 (from the old tablet by the register) 2.flipsign';

function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).fill(text);
}

async function submitNewPassphrase(page) {
  await fillField(page, 'Passphrase', TEST_PASSPHRASE);
  await fillField(page, 'Repeat passphrase', TEST_PASSPHRASE);
  await pressButton(page, 'Make backup');
}

async function chooseFile(page, { name, bytes }) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (backup|another) file$/);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: bytes });
}

async function submitPassphrase(page, passphrase) {
  await fillField(page, 'Passphrase', passphrase);
  await pressButton(page, /^(Restore backup|Continue)$/);
}

/** Holds the task at its first read of history, until the returned function is called. */
async function blockHistoryReads(page) {
  const handle = await page.evaluateHandle(() =>
    window.flipsignDev.services.disk.blockReads('database'),
  );
  return () => handle.evaluate((unblockReads) => unblockReads());
}

function waitForText(page, text) {
  return expect(page.getByText(text, { exact: true })).toBeVisible();
}

function waitForProgress(page, name, percent) {
  const progressBar = page.getByRole('progressbar', { name });
  return expect(progressBar).toHaveAttribute('aria-valuenow', String(percent));
}

test('backup, then the PIN reset', async ({ page, open, capture }) => {
  await open({ data: 'cafe' });
  await openSettings(page, 'Backup');
  await capture('backup-form');

  await fillField(page, 'Passphrase', 'short ');
  await pressButton(page, 'Show passphrase');
  await pressButton(page, 'Make backup');
  await capture('backup-invalid');

  await callService(page, 'files', 'setFailingWrites', true);
  await submitNewPassphrase(page);
  await waitForText(page, 'Could not make the backup');
  await capture('backup-failed');

  await callService(page, 'files', 'setFailingWrites', false);
  const unblockReads = await blockHistoryReads(page);
  await submitNewPassphrase(page);
  await waitForProgress(page, 'Making the backup', 50);
  await capture('backup-progress');

  const downloadEvent = page.waitForEvent('download');
  await unblockReads();
  const download = await downloadEvent;
  const file = { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  await capture('backup-made');

  await pressButton(page, 'Done');
  await pressButton(page, /^Backup,/);
  await capture('backup-form-again');

  await pressButton(page, 'Back');
  await pressButton(page, 'Lock Settings');
  await pressButton(page, 'Forgot PIN?');
  await capture('forgot-pin');

  await chooseFile(page, buildBackupFile([]));
  await submitPassphrase(page, TEST_PASSPHRASE);
  await waitForText(page, 'This backup cannot reset the PIN');
  await capture('forgot-pin-refused');

  await chooseFile(page, file);
  await submitPassphrase(page, TEST_PASSPHRASE);
  await waitForText(page, 'Set a new PIN');
  await capture('forgot-pin-accepted');
});

test('"Forgot PIN?" without a backup', async ({ page, open, capture }) => {
  await open({ records: [] });
  await openTab(page, 'Settings');
  await pressButton(page, 'Forgot PIN?');
  await capture('forgot-pin-no-backup');
});

test('restore', async ({ page, open, capture }) => {
  const items = buildItems(24);
  const notes = Array.from({ length: 1200 }, () => buildNote({ date: '2026-06-01' }));
  await open({ records: items });
  await openSettings(page);
  await page.getByText('Export CSV').scrollIntoViewIfNeeded();
  await capture('backup-reminder');
  await pressButton(page, /^Restore,/);
  await capture('restore');

  await chooseFile(page, { name: 'history.csv', bytes: Buffer.from('date,folder') });
  await capture('restore-csv');

  await chooseFile(page, { ...buildBackupFile([...items, ...notes]), name: LONG_FILE_NAME });
  await capture('restore-passphrase');

  await submitPassphrase(page, 'wrong passphrase');
  await waitForText(page, 'Wrong passphrase, or a damaged file');
  await capture('restore-wrong-passphrase');

  const unblockReads = await blockHistoryReads(page);
  await submitPassphrase(page, TEST_PASSPHRASE);
  await waitForProgress(page, 'Restoring', 75);
  await capture('restore-progress');

  await unblockReads();
  await waitForText(page, 'Backup restored');
  await capture('restore-finished');
});
