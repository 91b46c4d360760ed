import { gcm } from '@noble/ciphers/aes.js';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { formatUuid } from '../formatUuid';

const TAG_BYTE_COUNT = 16;

/** Web Crypto's digest and UUID functions are missing on a page served over HTTP on a LAN. */
export const browserCrypto = {
  createUuid: () => formatUuid(randomBytes(16)),
  getRandomBytes: (byteCount) => randomBytes(byteCount),
  hashSha256: async (text) => bytesToHex(sha256(utf8ToBytes(text))),
};

/** @noble has no streaming GCM, so `update` buffers its input and `final` returns all output. */
function createBufferedGcm(key, iv, transformBytes) {
  const chunks = [];
  let additionalData;

  return {
    setAAD(bytes) {
      additionalData = bytes;
    },
    update(bytes) {
      chunks.push(Uint8Array.from(bytes));
      return new Uint8Array(0);
    },
    final: () => transformBytes(gcm(key, iv, additionalData), concatBytes(...chunks)),
  };
}

/** The node:crypto signatures, for PBKDF2-SHA256 and AES-256-GCM only. */
export const browserCipher = {
  pbkdf2(password, salt, iterationCount, keyByteCount, _digest, callback) {
    pbkdf2Async(sha256, password, salt, { c: iterationCount, dkLen: keyByteCount }).then(
      (key) => callback(null, key),
      callback,
    );
  },

  createCipheriv(_algorithm, key, iv) {
    let tag;
    const cipher = createBufferedGcm(key, iv, (aes, plaintext) => {
      const sealedBytes = aes.encrypt(plaintext);
      tag = sealedBytes.slice(-TAG_BYTE_COUNT);
      return sealedBytes.subarray(0, -TAG_BYTE_COUNT);
    });
    return { ...cipher, getAuthTag: () => tag };
  },

  createDecipheriv(_algorithm, key, iv) {
    let tag;
    return {
      ...createBufferedGcm(key, iv, (aes, ciphertext) => aes.decrypt(concatBytes(ciphertext, tag))),
      setAuthTag(bytes) {
        tag = bytes;
      },
    };
  },
};
