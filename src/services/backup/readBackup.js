// `parts` is the result of `splitBackupFile`, and `onProgress` takes a fraction from 0 to 1.
import { BackupError } from '../../domain/backupFailures';
import { findInvalidField } from '../../domain/recordSchemas';
import { forEachPage, RECORDS_PER_PAGE } from '../forEachPage';
import { CIPHER_ALGORITHM, deriveKey } from './backupFormat';

const BYTES_PER_PAGE = 256 * 1024;

async function decryptPages(cipher, { parts, key, onProgress }, onPlaintext) {
  const { header, iv, ciphertext, tag } = parts;
  const decryptor = cipher.createDecipheriv(CIPHER_ALGORITHM, key, iv);
  decryptor.setAAD(header);
  decryptor.setAuthTag(tag);

  await forEachPage(
    { length: ciphertext.length, pageSize: BYTES_PER_PAGE, onProgress },
    (startIndex, endIndex) =>
      onPlaintext(decryptor.update(ciphertext.subarray(startIndex, endIndex))),
  );
  let lastPlaintext;
  try {
    lastPlaintext = decryptor.final();
  } catch (error) {
    throw new BackupError('authenticationFailed', `GCM tag mismatch: ${error.message}`);
  }
  onPlaintext(lastPlaintext);
}

/**
 * Resolves to the key if `passphrase` is right and the file is intact. This pass discards the
 * plaintext: decryption is native and fast, while Expo's `TextDecoder` runs in JavaScript.
 */
export async function authenticateBackup(cipher, { parts, passphrase, onProgress }) {
  const key = await deriveKey(cipher, passphrase, parts.salt);
  await decryptPages(cipher, { parts, key, onProgress }, () => {});
  return key;
}

async function decryptText(cipher, options) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const texts = [];
  await decryptPages(cipher, options, (bytes) =>
    texts.push(decoder.decode(new Uint8Array(bytes), { stream: true })),
  );
  texts.push(decoder.decode());
  return texts.join('');
}

/** Resolves to the unvalidated records of a file that `authenticateBackup` has accepted. */
export async function decryptRecords(cipher, { parts, key, onProgress }) {
  let content;
  try {
    content = JSON.parse(await decryptText(cipher, { parts, key, onProgress }));
  } catch (error) {
    throw new BackupError('invalidContent', `Plaintext is not UTF-8 JSON: ${error.message}`);
  }
  if (!Array.isArray(content?.records)) {
    throw new BackupError('invalidContent', '"records" is not an array');
  }
  return content.records;
}

/** Rejects with a `BackupError` at the first invalid record. */
export function validateRecords(records, onProgress) {
  const paging = { length: records.length, pageSize: RECORDS_PER_PAGE, onProgress };
  return forEachPage(paging, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const fieldName = findInvalidField(records[index]);
      if (fieldName !== undefined) {
        throw new BackupError('invalidContent', `records[${index}].${fieldName} is invalid`);
      }
    }
  });
}
