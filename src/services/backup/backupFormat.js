// The byte layout and the key derivation of docs/backup-format.md.
import { BackupError } from '../../domain/backupFailures';
import { normalizePassphrase } from '../../domain/passphrase';

const MAGIC_BYTES = Array.from('FLIPSIGN', (character) => character.charCodeAt(0));
const FORMAT_VERSION = 1;
const SALT_BYTE_COUNT = 16;
const IV_BYTE_COUNT = 12;
const KEY_BYTE_COUNT = 32;
const PBKDF2_ITERATION_COUNT = 100_000;

const VERSION_OFFSET = MAGIC_BYTES.length;
const SALT_OFFSET = VERSION_OFFSET + 1;
const IV_OFFSET = SALT_OFFSET + SALT_BYTE_COUNT;

export const CIPHER_ALGORITHM = 'aes-256-gcm';
export const HEADER_BYTE_COUNT = IV_OFFSET + IV_BYTE_COUNT;
export const TAG_BYTE_COUNT = 16;

export function createHeader(crypto) {
  const salt = crypto.getRandomBytes(SALT_BYTE_COUNT);
  const iv = crypto.getRandomBytes(IV_BYTE_COUNT);
  return { salt, iv, header: Uint8Array.of(...MAGIC_BYTES, FORMAT_VERSION, ...salt, ...iv) };
}

export function hasMagicBytes(bytes) {
  return MAGIC_BYTES.every((byte, index) => bytes[index] === byte);
}

/** Returns views of the parts of a file that starts with the magic bytes. Throws a `BackupError`. */
export function splitBackupFile(bytes) {
  const version = bytes[VERSION_OFFSET];
  if (version > FORMAT_VERSION) {
    throw new BackupError('newerVersion', `version ${version} is newer than ${FORMAT_VERSION}`);
  }
  const tagOffset = bytes.length - TAG_BYTE_COUNT;
  if (version !== FORMAT_VERSION || tagOffset <= HEADER_BYTE_COUNT) {
    throw new BackupError('fileDamaged', `Invalid version ${version} or length ${bytes.length}`);
  }
  return {
    header: bytes.subarray(0, HEADER_BYTE_COUNT),
    salt: bytes.subarray(SALT_OFFSET, IV_OFFSET),
    iv: bytes.subarray(IV_OFFSET, HEADER_BYTE_COUNT),
    ciphertext: bytes.subarray(HEADER_BYTE_COUNT, tagOffset),
    tag: bytes.subarray(tagOffset),
  };
}

export function deriveKey(cipher, passphrase, salt) {
  const password = new TextEncoder().encode(normalizePassphrase(passphrase));
  return new Promise((resolve, reject) => {
    cipher.pbkdf2(password, salt, PBKDF2_ITERATION_COUNT, KEY_BYTE_COUNT, 'sha256', (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}
