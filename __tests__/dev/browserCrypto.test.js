import nodeCrypto from 'node:crypto';
import { promisify } from 'node:util';

import { browserCipher } from '../../dev/browser/browserCrypto';

const KEY = new Uint8Array(32).fill(7);
const IV = new Uint8Array(12).fill(9);
const HEADER = new TextEncoder().encode('header');
const PLAINTEXT = new TextEncoder().encode('Café records');

function encrypt(implementation) {
  const cipher = implementation.createCipheriv('aes-256-gcm', KEY, IV);
  cipher.setAAD(HEADER);
  const ciphertext = Buffer.concat([cipher.update(PLAINTEXT), cipher.final()]);
  return { ciphertext, tag: Buffer.from(cipher.getAuthTag()) };
}

function decryptInBrowser({ ciphertext, tag }) {
  const decipher = browserCipher.createDecipheriv('aes-256-gcm', KEY, IV);
  decipher.setAAD(HEADER);
  decipher.setAuthTag(tag);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}

describe('browserCipher', () => {
  it('derives the same key as node:crypto', async () => {
    const parameters = [PLAINTEXT, IV, 100, 32, 'sha256'];

    const key = await promisify(browserCipher.pbkdf2)(...parameters);

    expect(Buffer.from(key)).toEqual(nodeCrypto.pbkdf2Sync(...parameters));
  });

  it('produces the same ciphertext and tag as node:crypto', () => {
    expect(encrypt(browserCipher)).toEqual(encrypt(nodeCrypto));
  });

  it('decrypts the output of node:crypto', () => {
    expect(decryptInBrowser(encrypt(nodeCrypto))).toBe('Café records');
  });

  it('throws when the tag does not match', () => {
    const sealed = { ...encrypt(nodeCrypto), tag: new Uint8Array(16) };

    expect(() => decryptInBrowser(sealed)).toThrow('tag');
  });
});
