// An implementation of docs/backup-format.md on node:crypto alone, independent of the app's code.
import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes, randomUUID } from 'node:crypto';

export const TEST_PASSPHRASE = 'correct horse battery';

function deriveKey(passphrase, header) {
  return pbkdf2Sync(passphrase.normalize('NFC'), header.subarray(9, 25), 100_000, 32, 'sha256');
}

export function encryptPlaintext(
  plaintext,
  {
    passphrase = TEST_PASSPHRASE,
    header = Buffer.concat([Buffer.from('FLIPSIGN\x01'), randomBytes(28)]),
  } = {},
) {
  const cipher = createCipheriv('aes-256-gcm', deriveKey(passphrase, header), header.subarray(25));
  cipher.setAAD(header);
  return Buffer.concat([header, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

/** Returns the `{ name, bytes }` of a backup that holds `records`. */
export function buildBackupFile(records, { deviceId = randomUUID(), ...options } = {}) {
  const plaintext = JSON.stringify({ createdAt: '2027-01-10T09:00:00.000Z', deviceId, records });
  return { name: 'flipsign-2027-01-10.flipsign', bytes: encryptPlaintext(plaintext, options) };
}

/** Returns the `{ createdAt, deviceId, records }` of a backup file. */
export function decryptBackupFile({ bytes }, passphrase = TEST_PASSPHRASE) {
  const header = bytes.subarray(0, 37);
  const key = deriveKey(passphrase, header);
  const decipher = createDecipheriv('aes-256-gcm', key, header.subarray(25));
  decipher.setAAD(header).setAuthTag(bytes.subarray(-16));
  const plaintext = Buffer.concat([decipher.update(bytes.subarray(37, -16)), decipher.final()]);
  return JSON.parse(plaintext.toString());
}
