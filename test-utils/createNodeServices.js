import {
  createCipheriv,
  createDecipheriv,
  createHash,
  pbkdf2,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import initSqlJs from 'sql.js';

import { createFakeServices } from '../dev/fakes/createFakeServices';

/** `createTestServices` without the camera, for code that runs without React Native. */
export async function createNodeServices(overrides) {
  const { Database } = await initSqlJs();

  return {
    ...createFakeServices({ sqlDatabase: new Database() }),
    cipher: { pbkdf2, createCipheriv, createDecipheriv },
    crypto: {
      createUuid: () => randomUUID(),
      getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
      hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    ...overrides,
  };
}
