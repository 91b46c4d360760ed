// A cycle repairs an interrupted change of role or key, pulls, and then pushes.
import { ApiError } from '../../services/api/ApiError';
import { selectDevices } from '../selectors/recordSelectors';
import { selectMembership, selectOwnDeviceEntry } from '../selectors/syncSelectors';
import { selectDeviceId, selectRole } from '../slices/installationSlice';
import { recordsRemoved } from '../slices/recordSlices';
import { checkpointChanged, selectCheckpoint } from '../slices/syncCheckpointSlice';
import { syncEnded } from '../slices/syncStatusSlice';
import { saveDeviceRecord, saveRole } from '../thunks/installationThunks';
import { assertAccessCurrent, createAccess, isAccessCurrent } from './access';
import { requeueEntries } from './queueThunks';
import { runWithSyncLock } from './syncLock';
import { detectRestore, pullRecords, pushRecords } from './transferThunks';

const REFUSALS_BY_ERROR_KIND = { unauthorized: 'key', forbidden: 'token' };

/** Removes the `device` records of other devices, which belong to one workspace only. */
export const removeOtherDevices = () => (dispatch, getState) => {
  const deviceId = selectDeviceId(getState());
  dispatch(recordsRemoved(selectDevices(getState()).filter((device) => device.id !== deviceId)));
};

/** Queues everything, and only then saves the checkpoint that says this was done. */
const restartFromBeginning = (access, credentialsHash) => async (dispatch, getState) => {
  await dispatch(requeueEntries(['synced', 'failed']));
  assertAccessCurrent(getState(), access);
  dispatch(checkpointChanged({ credentialsHash, cursor: null, lastAcknowledgedAt: null }));
};

const prepareCheckpoint =
  (access) =>
  async (dispatch, getState, { crypto }) => {
    const credentialsHash = await crypto.hashSha256(`${access.syncKey}:${access.parentToken}`);
    if (selectCheckpoint(getState()).credentialsHash === credentialsHash) return;
    dispatch(checkpointChanged({ refusal: null }));
    dispatch(removeOtherDevices());
    await dispatch(restartFromBeginning(access, credentialsHash));
  };

const updateOwnDeviceRecord = () => async (dispatch, getState) => {
  const role = selectRole(getState());
  if (selectOwnDeviceEntry(getState())?.record.role !== role) {
    await dispatch(saveDeviceRecord(role));
  }
};

const pullAndPush = (access, shouldDetectRestore) => async (dispatch) => {
  // This precedes the pull, which marks as synced the records of a push whose response was lost.
  // The acknowledgement then covers those records, so a later restore that drops them is detected.
  if (shouldDetectRestore && access.role === 'parent') {
    await dispatch(detectRestore(access));
  }
  await dispatch(pullRecords(access));
  await dispatch(updateOwnDeviceRecord());
  await dispatch(pushRecords(access));
};

/** The requests of one cycle. The caller holds the sync lock. Rejects on the first failure. */
export const exchangeRecords =
  (access, shouldDetectRestore = true) =>
  async (dispatch, getState) => {
    await dispatch(prepareCheckpoint(access));
    try {
      await dispatch(pullAndPush(access, shouldDetectRestore));
    } catch (error) {
      if (error.kind !== 'conflict') throw error;
      await dispatch(restartFromBeginning(access, selectCheckpoint(getState()).credentialsHash));
      await dispatch(pullAndPush(access, true));
    }
  };

/** Stores the outcome of a cycle. `error` is `null` after a success. */
const endCycle = (error) => (dispatch) => {
  const refusal = REFUSALS_BY_ERROR_KIND[error?.kind] ?? null;
  if (error === null || refusal !== null) {
    dispatch(checkpointChanged({ refusal }));
    dispatch(syncEnded(null));
  } else {
    dispatch(syncEnded(error instanceof ApiError ? 'server' : 'storage'));
  }
};

/**
 * Runs one cycle if the device has a key. Never rejects: resolves to the error that ended the
 * cycle, or to `null`. Routine polls set `shouldDetectRestore: false`, which saves a request.
 */
export const runSyncCycle =
  ({ shouldDetectRestore } = {}) =>
  (dispatch, getState) =>
    dispatch(
      runWithSyncLock(async (signal) => {
        // Storing or erasing the token is the write that commits a change of role.
        const { role, parentToken } = selectMembership(getState());
        if (parentToken !== null && role !== 'parent') await dispatch(saveRole('parent'));

        const access = createAccess(getState(), signal);
        if (access.role === null || access.syncKey === null) return null;
        const error = await dispatch(exchangeRecords(access, shouldDetectRestore)).then(
          () => null,
          (cycleError) => cycleError,
        );
        if (!isAccessCurrent(getState(), access)) return null;
        dispatch(endCycle(error));
        return error;
      }),
    );

/** Queues the failed changes again and runs a cycle. Rejects if the queue cannot be written. */
export const retryFailedChanges = () => async (dispatch) => {
  await dispatch(requeueEntries(['failed']));
  return dispatch(runSyncCycle());
};
