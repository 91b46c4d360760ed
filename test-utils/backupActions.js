import { screen, waitFor } from '@testing-library/react-native';
import { TEST_PASSPHRASE } from './backupFiles';
import { pressButton, typeText } from './userActions';

// PBKDF2 runs in real time on another thread, while `waitFor` counts fake time.
const TASK_TIMEOUT_MS = 10_000_000;

async function waitForTask() {
  await waitFor(() => expect(screen.queryByText(/^Keep Flipsign open/)).not.toBeOnTheScreen(), {
    timeout: TASK_TIMEOUT_MS,
    interval: 1,
  });
}

export async function submitNewPassphrase(passphrase = TEST_PASSPHRASE, repeated = passphrase) {
  await typeText('Passphrase', passphrase);
  await typeText('Repeat passphrase', repeated);
  await pressButton('Make backup');
  await waitForTask();
}

/** Makes a backup on the open Backup screen, leaves it, and returns the shared file. */
export async function makeBackup(services, passphrase) {
  await submitNewPassphrase(passphrase);
  await pressButton('Done');
  return services.sharing.sharedFiles.at(-1);
}

export function chooseFile(services, file) {
  services.files.setNextPickedFile(file);
  return pressButton(/^Choose (backup|another) file$/);
}

export async function submitPassphrase(passphrase = TEST_PASSPHRASE) {
  await typeText('Passphrase', passphrase);
  await pressButton(/^(Restore backup|Continue)$/);
  await waitForTask();
}

/** Picks `file` and submits `passphrase`, on the open Restore or "Forgot PIN?" screen. */
export async function openBackupFile(services, file, passphrase) {
  await chooseFile(services, file);
  await submitPassphrase(passphrase);
}
