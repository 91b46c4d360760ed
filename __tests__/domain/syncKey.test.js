import { formatSyncKey, syncKeySchema } from '../../src/domain/syncKey';

const SYNC_KEY = '7GQ2M9XD01ABCDEFHJKZ';

test('formats a key in groups of four', () => {
  expect(formatSyncKey(SYNC_KEY)).toBe('7GQ2-M9XD-01AB-CDEF-HJKZ');
});

test.each([
  ['lower case and spaces', ' 7gq2 m9xd 01ab cdef hjkz\n'],
  ['typographic dashes', '7GQ2–M9XD—01AB−CDEF‑HJKZ'],
  ['O and L for 0 and 1', '7GQ2-M9XD-OlAB-CDEF-HJKZ'],
  ['I for 1', '7GQ2-M9XD-0IAB-CDEF-HJKZ'],
  ['full-width characters', '７ＧＱ２ーＭ９ＸＤ　01AB-CDEF-HJKZ'],
  ['a zero-width space', '\u200B7GQ2-M9XD-01AB-CDEF-HJKZ'],
])('accepts a key with %s', (_description, text) => {
  expect(syncKeySchema.validateSync(text)).toBe(SYNC_KEY);
});

test.each([
  [' - ', 'Enter the sync key.'],
  ['7GQ2-M9XD', 'A sync key has 20 letters and digits. This has 8.'],
  ['7GQ2-M9XD-01AB-CDEF-HJKU', 'A sync key never contains “U”.'],
  ['7GQ2🔑', 'A sync key never contains “🔑”.'],
])('refuses "%s"', (text, expectedMessage) => {
  expect(() => syncKeySchema.validateSync(text)).toThrow(expectedMessage);
});
