import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getRecordKey } from '../../../src/domain/records';
import { openBackupWriter } from '../../../src/services/backup/openBackupWriter';
import { openDevice } from '../../../test-utils/backupDevice';
import {
  buildBackupFile,
  decryptBackupFile,
  encryptPlaintext,
  TEST_PASSPHRASE,
} from '../../../test-utils/backupFiles';
import { createNodeServices } from '../../../test-utils/createNodeServices';
import { buildNote, buildStaff } from '../../../test-utils/factories';

const FORMAT_DOCUMENT_PATH = path.join(__dirname, '../../../docs/backup-format.md');
const VERSION_1_PATH = path.join(__dirname, 'version1.flipsign');
const VERSION_1_PASSPHRASE = 'Café “Flipsign” -- 鍵';
const COMPOSED_PASSPHRASE = 'caf\u00e9 au lait';
const DECOMPOSED_PASSPHRASE = 'cafe\u0301 au lait';

function runDocumentedScript(bytes, passphrase) {
  const [, script] = readFileSync(FORMAT_DOCUMENT_PATH, 'utf8').match(/```js\n(.*?)```/s);
  const cwd = mkdtempSync(path.join(tmpdir(), 'flipsign-'));
  try {
    writeFileSync(path.join(cwd, 'decrypt.mjs'), script);
    writeFileSync(path.join(cwd, 'backup.flipsign'), bytes);
    const options = { cwd, input: `${passphrase}\n`, encoding: 'utf8' };
    return execFileSync(process.execPath, ['decrypt.mjs', 'backup.flipsign'], options);
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

test('the script in the documentation decrypts a backup with node:crypto alone', async () => {
  const note = buildNote({ text: '牛乳 “07:30” 🥛' });
  const device = await openDevice({ records: [note] });
  const { bytes } = await device.createBackupFile(DECOMPOSED_PASSPHRASE);

  const output = runDocumentedScript(bytes, COMPOSED_PASSPHRASE);

  expect(JSON.parse(output)).toEqual({
    createdAt: expect.stringMatching(/Z$/),
    deviceId: device.store.getState().installation.deviceId,
    records: expect.arrayContaining([note]),
  });
});

test('restores the committed version 1 file', async () => {
  const file = { name: 'version1.flipsign', bytes: readFileSync(VERSION_1_PATH) };
  const { records } = decryptBackupFile(file, VERSION_1_PASSPHRASE);
  const device = await openDevice();

  const counts = await device.restoreFile(file, VERSION_1_PASSPHRASE);

  expect(counts).toEqual({ addedCount: 9, skippedCount: 0 });
  const storedRecords = (await device.readEntries()).map((entry) => entry.record);
  expect(storedRecords).toEqual(
    expect.arrayContaining(records.filter(({ type, deleted }) => type !== 'device' && !deleted)),
  );
});

test('uses a new salt and a new IV for each file', async () => {
  const device = await openDevice();

  const { bytes: first } = await device.createBackupFile();
  const { bytes: second } = await device.createBackupFile();

  expect(second.subarray(9, 25)).not.toEqual(first.subarray(9, 25));
  expect(second.subarray(25, 37)).not.toEqual(first.subarray(25, 37));
});

test('opens a file with the decomposed form of its passphrase', async () => {
  const file = buildBackupFile([buildStaff()], { passphrase: COMPOSED_PASSPHRASE });
  const device = await openDevice();

  const counts = await device.restoreFile(file, DECOMPOSED_PASSPHRASE);

  expect(counts.addedCount).toBe(1);
});

test('keeps multi-byte characters that span two decrypted pages', async () => {
  const notes = Array.from({ length: 600 }, () => buildNote({ text: '🥛'.repeat(500) }));
  const device = await openDevice();

  await device.restoreFile(buildBackupFile(notes));

  const entries = await device.readEntries();
  const recordsByKey = new Map(entries.map(({ record }) => [getRecordKey(record), record]));
  expect(notes.map((note) => recordsByKey.get(getRecordKey(note)))).toEqual(notes);
});

test.each([
  ['salt', 9],
  ['IV', 25],
  ['ciphertext', 37],
  ['tag', -1],
])('refuses a file with a changed %s', async (_partName, index) => {
  const file = buildBackupFile([buildStaff()]);
  file.bytes.subarray(index)[0] ^= 1;
  const device = await openDevice();

  await expect(device.restoreFile(file)).rejects.toHaveProperty('code', 'authenticationFailed');
});

test.each([
  ['text that is not JSON', 'date,folder'],
  ['null', 'null'],
  ['an object without records', '{"records":{}}'],
  ['a null record', '{"records":[null]}'],
  ['invalid UTF-8', Buffer.from('{"records":[],"x":"\xff"}', 'latin1')],
])('refuses %s as the plaintext', async (_description, plaintext) => {
  const file = { name: 'backup.flipsign', bytes: encryptPlaintext(plaintext) };
  const device = await openDevice();

  await expect(device.restoreFile(file)).rejects.toHaveProperty('code', 'invalidContent');
});

test('refuses to write a file that would be too large to restore', async () => {
  const writer = await openBackupWriter(await createNodeServices(), {
    file: { append: async () => {} },
    passphrase: TEST_PASSPHRASE,
    metadata: { createdAt: '2027-01-12T13:42:00.000Z', deviceId: buildStaff().id },
  });
  const halfOfLimit = ['x'.repeat(50_000_000)];
  await writer.appendRecords(halfOfLimit);

  await expect(writer.appendRecords(halfOfLimit)).rejects.toHaveProperty('code', 'backupTooLarge');
});
