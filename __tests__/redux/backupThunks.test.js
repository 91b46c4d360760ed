import { getRecordKey } from '../../src/domain/records';
import { entriesStored } from '../../src/redux/slices/recordSlices';
import { verifyRecoveryBackup } from '../../src/redux/thunks/backupThunks';
import { setUpParent } from '../../src/redux/thunks/installationThunks';
import { saveSecrets } from '../../src/redux/thunks/secretThunks';
import { openDevice, reopenDevice } from '../../test-utils/backupDevice';
import { buildBackupFile, decryptBackupFile } from '../../test-utils/backupFiles';
import {
  buildClosedDate,
  buildCompletionRecord,
  buildDevice,
  buildItem,
  buildLocation,
  buildNote,
  buildSession,
  buildSettings,
  buildStaff,
  TEST_PIN,
} from '../../test-utils/factories';

const PAST_DATE = '2020-03-02';
const FUTURE_INSTANT = '2099-01-01T00:00:00.000Z';

const item = buildItem();
const RECORDS = [
  item,
  buildSettings({ weeklyClosed: [0] }),
  buildLocation(),
  buildStaff({ archived: true }),
  buildClosedDate(),
  buildSession({ date: PAST_DATE, doneItems: [item] }),
  buildCompletionRecord(),
  ...Array.from({ length: 110 }, () => buildNote()),
];

const indexRecords = (records) =>
  Object.fromEntries(records.map((record) => [getRecordKey(record), record]));

async function readRecords(device) {
  return (await device.readEntries()).map((entry) => entry.record);
}

describe('createBackup', () => {
  test('writes every record once', async () => {
    const device = await openDevice({ records: RECORDS });

    const { records } = decryptBackupFile(await device.createBackupFile());

    const sharedRecords = records.filter((record) => record.type !== 'device');
    expect(sharedRecords).toHaveLength(RECORDS.length);
    expect(indexRecords(sharedRecords)).toEqual(indexRecords(RECORDS));
  });

  test('leaves out the PIN, the sync key and the parent token', async () => {
    const device = await openDevice();
    await device.store.dispatch(saveSecrets({ syncKey: 'SYNCKEY', parentToken: 'PARENTTOKEN' }));

    const content = decryptBackupFile(await device.createBackupFile());

    expect(JSON.stringify(content)).not.toMatch(/pinHash|SYNCKEY|PARENTTOKEN/);
  });

  test("takes Redux's copy of a session that is in both stores", async () => {
    const device = await openDevice({ records: [buildSession({ date: PAST_DATE })] });
    const session = buildSession({ date: PAST_DATE, doneItems: [item] });
    device.store.dispatch(entriesStored([{ record: session, syncStatus: 'pending' }]));

    const { records } = decryptBackupFile(await device.createBackupFile());

    expect(records.filter((record) => record.type === 'session')).toEqual([session]);
  });

  test('deletes the partial file when history cannot be read', async () => {
    const device = await openDevice({ records: RECORDS });
    device.services.disk.failReads('database');

    await expect(device.createBackupFile()).rejects.toThrow('read failure');

    expect(device.services.files.listUris()).toEqual([]);
  });

  test("makes a child's backup without writing to its stores", async () => {
    const child = await openDevice({ role: 'child', records: RECORDS });
    child.services.disk.failWrites();

    const { records } = decryptBackupFile(await child.createBackupFile());

    expect(indexRecords(records)).toMatchObject(indexRecords(RECORDS));
  });
});

describe('restoreBackup', () => {
  test('adds an absent record as pending, with its own updatedAt', async () => {
    const device = await openDevice();

    await device.restoreFile(buildBackupFile([item]));

    expect(await device.readEntries()).toEqual([{ record: item, syncStatus: 'pending' }]);
  });

  test("leaves an existing record unchanged, even when the backup's is newer", async () => {
    const note = buildNote();
    const device = await openDevice({ records: [item, note] });
    const file = buildBackupFile([
      { ...item, title: 'Newer', updatedAt: FUTURE_INSTANT },
      { ...note, text: 'Newer', updatedAt: FUTURE_INSTANT },
    ]);

    const counts = await device.restoreFile(file);

    expect(counts).toEqual({ addedCount: 0, skippedCount: 2 });
    expect(await readRecords(device)).toEqual([item, note]);
  });

  test('gives a record that was deleted an updatedAt later than its tombstone', async () => {
    const tombstone = { ...item, deleted: true, updatedAt: FUTURE_INSTANT };
    const device = await openDevice({ records: [tombstone] });

    await device.restoreFile(buildBackupFile([item]));

    expect(await readRecords(device)).toEqual([{ ...item, updatedAt: '2099-01-01T00:00:00.001Z' }]);
  });

  test('neither restores nor counts devices, the PIN and tombstones', async () => {
    const device = await openDevice({ records: [item] });
    const { devices, secrets } = device.store.getState();
    const pin = { ...secrets.pinEntry.record, pinSalt: 'other', updatedAt: FUTURE_INSTANT };
    const tombstones = [{ ...item, deleted: true }, buildLocation({ deleted: true })];

    const counts = await device.restoreFile(buildBackupFile([buildDevice(), pin, ...tombstones]));

    expect(counts).toEqual({ addedCount: 0, skippedCount: 0 });
    expect(device.store.getState()).toMatchObject({ devices, secrets });
    expect(await readRecords(device)).toEqual([item]);
  });

  test('counts a record that is in the file twice once', async () => {
    const device = await openDevice();

    const counts = await device.restoreFile(buildBackupFile([item, item]));

    expect(counts).toEqual({ addedCount: 1, skippedCount: 0 });
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'completes a run that was killed after %i writes',
    async (writeCount) => {
      const file = buildBackupFile(RECORDS);
      const { services, restoreFile } = await openDevice();
      services.disk.failWritesAfter(writeCount);
      await expect(restoreFile(file)).rejects.toThrow('write failure');
      services.disk.clearFaults();

      await (await reopenDevice(services)).restoreFile(file);

      const records = await readRecords(await reopenDevice(services));
      expect(indexRecords(records)).toEqual(indexRecords(RECORDS));
    },
  );
});

describe('verifyRecoveryBackup', () => {
  test('accepts an earlier backup after a later one was made', async () => {
    const device = await openDevice();
    const earlierFile = await device.createBackupFile();
    await device.createBackupFile('another passphrase');

    const verification = device.dispatchWithFile(verifyRecoveryBackup, earlierFile);

    await expect(verification).resolves.toBeUndefined();
  });

  test('refuses a backup that this device made as a child, without a PIN', async () => {
    const device = await openDevice({ role: 'child' });
    const file = await device.createBackupFile();
    await device.store.dispatch(setUpParent(TEST_PIN));

    const verification = device.dispatchWithFile(verifyRecoveryBackup, file);

    await expect(verification).rejects.toHaveProperty('code', 'foreignBackup');
  });
});
