// Each `onProgress` takes `(stageName, fraction)`, and `parts` comes from `pickBackupFile`.
import { BackupError } from '../../domain/backupFailures';
import { getBackupFileName } from '../../domain/backupFiles';
import { toInstant, toLocalDate } from '../../domain/dates';
import { getRecordKey } from '../../domain/records';
import { getRestorableRecords, resolveRestoredEntry } from '../../domain/restore';
import { openBackupWriter } from '../../services/backup/openBackupWriter';
import {
  authenticateBackup,
  decryptRecords,
  validateRecords,
} from '../../services/backup/readBackup';
import {
  addRecoveryKey,
  clearRecoveryKeys,
  isRecoveryKey,
} from '../../services/backup/recoveryKeys';
import { forEachPage, RECORDS_PER_PAGE } from '../../services/forEachPage';
import { selectStateEntries } from '../selectors/recordSelectors';
import { selectDeviceId, selectRole } from '../slices/installationSlice';
import { backupCreated, backupsRevoked } from '../slices/preferencesSlice';
import { persistState, updateEntries } from './recordThunks';

/** A child makes backups without a PIN, so they must not reset one if it becomes a parent later. */
const selectIsBehindGate = (state) => selectRole(state) === 'parent';

/** Holds the mutex throughout, so no session moves between the two stores while they are read. */
const appendAllRecords =
  (writer, onProgress) =>
  (_dispatch, getState, { history, storageMutex }) =>
    storageMutex.runExclusive(async () => {
      const stateRecords = selectStateEntries(getState()).map((entry) => entry.record);
      await writer.appendRecords(stateRecords.map((record) => JSON.stringify(record)));

      // After an interrupted move a session is in both stores, and the copy in Redux counts.
      const stateKeys = new Set(stateRecords.map(getRecordKey));
      const length = await history.countAllEntries();
      let previousRowId = 0;
      await forEachPage({ length, pageSize: RECORDS_PER_PAGE, onProgress }, async () => {
        const rows = await history.readRecordJsonPage(previousRowId, RECORDS_PER_PAGE);
        previousRowId = rows[rows.length - 1].rowId;
        await writer.appendRecords(
          rows.filter((row) => !stateKeys.has(row.key)).map((row) => row.json),
        );
      });
    });

/** Writes a backup to a temporary file, and resolves to `{ uri, name, byteCount, createdAt }`. */
export const createBackup =
  ({ passphrase, onProgress }) =>
  async (dispatch, getState, services) => {
    const createdAt = toInstant(Date.now());
    const name = getBackupFileName(toLocalDate(createdAt));
    const metadata = { createdAt, deviceId: selectDeviceId(getState()) };
    const file = await services.files.createTemporaryFile(name);
    try {
      const writer = await openBackupWriter(services, { file, passphrase, metadata });
      onProgress('encrypt', 0);
      await dispatch(appendAllRecords(writer, (fraction) => onProgress('encrypt', fraction)));
      const { key, byteCount } = await writer.finish();
      if (selectIsBehindGate(getState())) await addRecoveryKey(services, key);
      return { uri: file.uri, name, byteCount, createdAt };
    } catch (error) {
      await file.delete();
      throw error;
    }
  };

/** Opens the share sheet with the result of `createBackup`, then records when it was made. */
export const shareBackup =
  ({ uri, createdAt }) =>
  async (dispatch, getState, { sharing }) => {
    await sharing.shareFile(uri, { mimeType: 'application/octet-stream', title: 'Save backup' });
    if (!selectIsBehindGate(getState())) return;
    dispatch(backupCreated(createdAt));
    await dispatch(persistState());
  };

const addAbsentRecords = (records, onProgress) => async (dispatch) => {
  let addedCount = 0;
  const paging = { length: records.length, pageSize: RECORDS_PER_PAGE, onProgress };
  await forEachPage(paging, async (startIndex, endIndex) => {
    const addedEntries = await dispatch(
      updateEntries(records.slice(startIndex, endIndex), (record, currentEntry) =>
        resolveRestoredEntry(record, currentEntry, Date.now()),
      ),
    );
    addedCount += addedEntries.length;
  });
  return { addedCount, skippedCount: records.length - addedCount };
};

/**
 * Validates the whole backup, then adds its absent records. Resolves to
 * `{ addedCount, skippedCount }`. After a failed write, a second run adds the remainder.
 */
export const restoreBackup =
  ({ parts, passphrase, onProgress }) =>
  async (dispatch, _getState, { cipher }) => {
    const trackStage = (stageName) => (fraction) => onProgress(stageName, fraction);
    const key = await authenticateBackup(cipher, {
      parts,
      passphrase,
      onProgress: trackStage('authenticate'),
    });
    const records = await decryptRecords(cipher, { parts, key, onProgress: trackStage('decrypt') });
    await validateRecords(records, trackStage('validate'));
    return dispatch(addAbsentRecords(getRestorableRecords(records), trackStage('add')));
  };

/** Stops earlier backups from resetting the PIN. They still restore. */
export const revokeRecoveryBackups = () => (dispatch, _getState, services) => {
  dispatch(backupsRevoked());
  return clearRecoveryKeys(services);
};

/** Rejects unless `passphrase` opens a backup that was made behind this device's PIN gate. */
export const verifyRecoveryBackup =
  ({ parts, passphrase, onProgress }) =>
  async (_dispatch, _getState, services) => {
    const key = await authenticateBackup(services.cipher, {
      parts,
      passphrase,
      onProgress: (fraction) => onProgress('authenticate', fraction),
    });
    if (!(await isRecoveryKey(services, key))) {
      throw new BackupError('foreignBackup', 'The key of this backup is not a recovery key');
    }
  };
