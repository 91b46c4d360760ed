import { BackupError } from '../../domain/backupFailures';
import { MAX_BACKUP_BYTE_COUNT } from '../../domain/backupFiles';
import { hasMagicBytes, splitBackupFile } from './backupFormat';

async function readBackupFile({ name, size, readBytes }) {
  if (size > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError('fileTooLarge', `size ${size} exceeds ${MAX_BACKUP_BYTE_COUNT} bytes`);
  }
  const bytes = await readBytes();
  if (bytes.length === 0) throw new BackupError('fileEmpty', `"${name}" has 0 bytes`);
  if (!hasMagicBytes(bytes)) {
    const code = /\.csv$/i.test(name) ? 'csvFile' : 'unknownFormat';
    throw new BackupError(code, `"${name}" does not start with the magic bytes`);
  }
  return { name, byteCount: bytes.length, parts: splitBackupFile(bytes) };
}

/**
 * Resolves to `{ name, byteCount, parts }`, or to `null` when the picker is cancelled. Rejects with
 * a `BackupError` for every fault that shows without the passphrase.
 */
export async function pickBackupFile(files) {
  const pickedFile = await files.pickFile();
  if (!pickedFile) return null;
  try {
    return await readBackupFile(pickedFile);
  } finally {
    await pickedFile.delete();
  }
}
