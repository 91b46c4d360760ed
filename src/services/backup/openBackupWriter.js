import { BackupError } from '../../domain/backupFailures';
import { MAX_BACKUP_BYTE_COUNT } from '../../domain/backupFiles';
import {
  CIPHER_ALGORITHM,
  createHeader,
  deriveKey,
  HEADER_BYTE_COUNT,
  TAG_BYTE_COUNT,
} from './backupFormat';

/**
 * Starts a backup in the empty `file`. Records are encrypted as they are appended, so plaintext
 * never reaches the disk and memory holds one page at a time.
 */
export async function openBackupWriter({ cipher, crypto }, { file, passphrase, metadata }) {
  const { header, salt, iv } = createHeader(crypto);
  const key = await deriveKey(cipher, passphrase, salt);
  const encryptor = cipher.createCipheriv(CIPHER_ALGORITHM, key, iv);
  encryptor.setAAD(header);

  let byteCount = HEADER_BYTE_COUNT + TAG_BYTE_COUNT;
  let recordCount = 0;

  // `final` returns no bytes in GCM mode.
  async function appendBytes(bytes) {
    if (bytes.length > 0) await file.append(bytes);
  }

  async function appendText(text) {
    const plaintext = new TextEncoder().encode(text);
    byteCount += plaintext.length;
    if (byteCount > MAX_BACKUP_BYTE_COUNT) {
      throw new BackupError('backupTooLarge', `Backup exceeds ${MAX_BACKUP_BYTE_COUNT} bytes`);
    }
    await appendBytes(encryptor.update(plaintext));
  }

  const { createdAt, deviceId } = metadata;
  await appendBytes(header);
  await appendText(`{"createdAt":"${createdAt}","deviceId":"${deviceId}","records":[`);

  return {
    /** `jsonTexts` holds one serialised record in each element. */
    async appendRecords(jsonTexts) {
      if (jsonTexts.length === 0) return;
      await appendText((recordCount > 0 ? ',' : '') + jsonTexts.join(','));
      recordCount += jsonTexts.length;
    },

    async finish() {
      await appendText(']}');
      await appendBytes(encryptor.final());
      await appendBytes(encryptor.getAuthTag());
      return { key, byteCount };
    },
  };
}
