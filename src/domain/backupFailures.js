import { formatFileSize, MAX_BACKUP_BYTE_COUNT } from './backupFiles';

const MAX_SIZE_TEXT = formatFileSize(MAX_BACKUP_BYTE_COUNT);
const CHOOSE_BACKUP_TEXT = 'Choose a file that ends in .flipsign.';

/** What the user is told for each `BackupError` code. */
const FAILURES = {
  fileUnreadable: {
    title: 'Could not open that file',
    message: 'Download it to this device, then choose it again.',
  },
  fileEmpty: {
    title: 'That file is empty',
    message: 'It may not have finished downloading. Download it again, or choose another backup.',
  },
  fileTooLarge: {
    title: 'That file is too large',
    message: `A backup is never larger than ${MAX_SIZE_TEXT}. ${CHOOSE_BACKUP_TEXT}`,
  },
  csvFile: {
    title: 'That is a CSV file, not a backup',
    message: `A CSV file is only for viewing. ${CHOOSE_BACKUP_TEXT}`,
  },
  unknownFormat: {
    title: 'That is not a Flipsign backup',
    message: `${CHOOSE_BACKUP_TEXT} If it is in a zip file, unzip it first.`,
  },
  newerVersion: {
    title: 'That backup needs a newer Flipsign',
    message: 'Update the app on this device, then choose the file again.',
  },
  fileDamaged: {
    title: 'That backup is damaged',
    message: 'It was cut short or changed after it was made. Choose another copy.',
  },
  authenticationFailed: {
    title: 'Wrong passphrase, or a damaged file',
    message:
      'Check capitals and spaces. If the passphrase is right, the file was cut short or changed: choose another copy.',
  },
  invalidContent: {
    title: 'This backup has a record that cannot be read',
    message: 'Nothing was restored. Update Flipsign, or choose another backup.',
  },
  restoreInterrupted: {
    title: 'The restore did not finish',
    message:
      'This device may be out of storage. Free some space and restore again to add the rest.',
  },
  foreignBackup: {
    title: 'This backup cannot reset the PIN',
    message: 'It was not made in Settings on this device. Choose one that was.',
  },
  backupTooLarge: {
    title: 'Too many records for one backup',
    message: `A backup holds up to ${MAX_SIZE_TEXT}, so none was made. Export CSV still saves a copy of your history to view.`,
  },
  backupNotWritten: {
    title: 'Could not make the backup',
    message: 'This device may be out of storage. Free some space and try again.',
  },
  sharingFailed: {
    title: 'Could not share the backup',
    message: 'It has not been saved anywhere yet. Try again.',
  },
};

/** A failure with a known cause. `code` is a key of `FAILURES`. */
export class BackupError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}

/** Returns `{ title, message }`. `defaultCode` describes any error that is not a `BackupError`. */
export function describeBackupFailure(error, defaultCode) {
  return FAILURES[error instanceof BackupError ? error.code : defaultCode];
}
