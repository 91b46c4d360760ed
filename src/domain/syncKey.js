import { string } from 'yup';

const SYNC_KEY_LENGTH = 20;
const NON_BASE32_CHARACTER = /[^0-9A-HJKMNP-TV-Z]/u;
// Whitespace, the zero-width and direction marks that pasting adds, and every kind of dash.
const SEPARATORS = /[\s\u200B-\u200F\u2010-\u2015\u2212\u30FC-]/g;

/** Returns `text` as the server expects it. Crockford base32 reads O as 0, and I and L as 1. */
export function normalizeSyncKey(text) {
  return text
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns the key in groups of four: "7GQ2-M9XD-…". */
export function formatSyncKey(syncKey) {
  return syncKey.match(/.{4}/g).join('-');
}

/** Validates a typed or scanned key, and casts it to its normalised form. */
export const syncKeySchema = string()
  .transform(normalizeSyncKey)
  .required('Enter the sync key.')
  .test('format', (syncKey, context) => {
    if (!syncKey) return true;
    const [character] = syncKey.match(NON_BASE32_CHARACTER) ?? [];
    if (character) {
      return context.createError({ message: `A sync key never contains “${character}”.` });
    }
    const message = `A sync key has ${SYNC_KEY_LENGTH} letters and digits. This has ${syncKey.length}.`;
    return syncKey.length === SYNC_KEY_LENGTH || context.createError({ message });
  });
