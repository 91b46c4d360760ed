// Changes of role, key and workspace. Each rejects with an `ApiError` or a storage error.
// docs/sync.md lists the state that a kill between any two writes leaves.
import { toInstant } from '../../domain/dates';
import { PIN_ID } from '../../domain/records';
import { selectMembership } from '../selectors/syncSelectors';
import { roleChanged, selectDeviceId, selectRole } from '../slices/installationSlice';
import { pinLockCleared } from '../slices/pinLockSlice';
import { checkpointChanged, checkpointCleared } from '../slices/syncCheckpointSlice';
import { firstDownloadDismissed, firstDownloadStarted, syncEnded } from '../slices/syncStatusSlice';
import { revokeRecoveryBackups } from '../thunks/backupThunks';
import { saveDeviceRecord, saveRole } from '../thunks/installationThunks';
import { eraseRecords } from '../thunks/recordThunks';
import { saveSecrets } from '../thunks/secretThunks';
import { createAccess } from './access';
import { exchangeRecords, removeOtherDevices } from './cycleThunks';
import { runWithSyncLock } from './syncLock';
import { pushRecords } from './transferThunks';

/** Wraps a thunk so that it never overlaps a cycle or another change. */
const createExclusiveThunk = (thunk) => (dispatch) =>
  dispatch(runWithSyncLock(() => dispatch(thunk)));

const forgetWorkspace = () => async (dispatch) => {
  // The checkpoint goes first. Otherwise a later join with the same key could resume its cursor.
  dispatch(checkpointCleared());
  await dispatch(saveSecrets({ syncKey: null, parentToken: null }));
  dispatch(syncEnded(null));
  dispatch(removeOtherDevices());
};

const discardCopy = () => async (dispatch) => {
  await dispatch(forgetWorkspace());
  await dispatch(eraseRecords());
  await dispatch(revokeRecoveryBackups());
};

const createWorkspace =
  () =>
  async (dispatch, _getState, { api }) => {
    const { syncKey, parentToken } = await api.createWorkspace();
    dispatch(checkpointCleared());
    await dispatch(saveSecrets({ syncKey, parentToken }));
  };

const deleteWorkspace =
  () =>
  async (dispatch, getState, { api }) => {
    const access = createAccess(getState());
    try {
      // Another parent's records may exist only on the server.
      await dispatch(exchangeRecords(access));
      await api.deleteWorkspace(access);
    } catch (error) {
      if (error.kind !== 'unauthorized') throw error;
    }
    await dispatch(forgetWorkspace());
  };

/** Creates a workspace. The next cycle uploads every record. */
export const turnOnSync = () => createExclusiveThunk(createWorkspace());

/** Erases the server's copy. The device keeps every record. */
export const turnOffSync = () => createExclusiveThunk(deleteWorkspace());

export const replaceSyncKey = () =>
  createExclusiveThunk(async (dispatch) => {
    await dispatch(deleteWorkspace());
    await dispatch(createWorkspace());
  });

/** Resolves if the server knows `syncKey`. Nothing is stored. */
export const verifySyncKey =
  (syncKey) =>
  async (_dispatch, _getState, { api }) => {
    await api.pullRecords({ syncKey }, null);
  };

/** Resolves to whether the workspace has a parent other than this device. Nothing is stored. */
export const findOtherParent =
  (syncKey) =>
  async (_dispatch, getState, { api }) => {
    const isOtherParent = ({ type, id, role }) =>
      type === 'device' && role === 'parent' && id !== selectDeviceId(getState());
    let page = { cursor: null, hasMore: true };
    while (page.hasMore) {
      page = await api.pullRecords({ syncKey }, page.cursor);
      if (page.records.some(isOtherParent)) return true;
    }
    return false;
  };

/**
 * Returns whether joining the workspace of `syncKey` as `role` discards the device's records.
 * A parent that stays one adds them to that workspace; a child may keep them only in its own.
 */
export function selectIsCopyDiscarded(state, { role, syncKey }) {
  const current = selectMembership(state);
  if (current.role === 'parent') return role !== 'parent';
  return current.role === null || current.syncKey !== syncKey;
}

/** The role is written first: a parent without a PIN would let anyone choose a new one. */
const saveChildRole = (syncKey) => async (dispatch) => {
  dispatch(roleChanged('child'));
  await dispatch(saveSecrets({ syncKey, parentToken: null, pinEntry: null }));
};

export const joinAsChild = (syncKey) =>
  createExclusiveThunk(async (dispatch, getState) => {
    if (selectIsCopyDiscarded(getState(), { role: 'child', syncKey })) {
      await dispatch(discardCopy());
    }
    dispatch(checkpointChanged({ refusal: null }));
    // Started first, to cover the Board while it has no key.
    dispatch(firstDownloadStarted());
    await dispatch(saveChildRole(syncKey)).catch((error) => {
      dispatch(firstDownloadDismissed());
      throw error;
    });
  });

/** The oldest possible `updatedAt` lets the workspace's own `pin` record replace this one. */
async function createProvisionalPinEntry(crypto, pin) {
  const pinSalt = crypto.createUuid();
  const pinHash = await crypto.hashSha256(pinSalt + pin);
  const record = { type: 'pin', id: PIN_ID, updatedAt: toInstant(0), pinHash, pinSalt };
  return { record, syncStatus: 'synced' };
}

/** Exchanges the workspace's `pin` for a token. That PIN replaces the device's own. */
export const joinAsParent = ({ syncKey, pin }) =>
  createExclusiveThunk(async (dispatch, getState, { api, crypto }) => {
    const { parentToken } = await api.createParentToken({ syncKey }, { pin });
    const pinEntry = await createProvisionalPinEntry(crypto, pin);
    if (selectIsCopyDiscarded(getState(), { role: 'parent', syncKey })) {
      await dispatch(discardCopy());
    }
    // Whoever made this device's earlier backups may never have known the workspace's PIN.
    await dispatch(revokeRecoveryBackups());
    dispatch(checkpointCleared());
    await dispatch(saveSecrets({ syncKey, parentToken, pinEntry }));
    dispatch(pinLockCleared());
    dispatch(firstDownloadStarted());
    if (selectRole(getState()) !== 'parent') await dispatch(saveRole('parent'));
  });

/** Makes a parent a child of its own workspace, after pushing everything that is queued. */
export const becomeChild = () =>
  createExclusiveThunk(async (dispatch, getState) => {
    const access = createAccess(getState());
    await dispatch(exchangeRecords(access));
    await dispatch(saveDeviceRecord('child'));
    await dispatch(pushRecords(access));
    await dispatch(saveChildRole(access.syncKey));
  });

/** Discards a child's copy and returns to the first launch. */
export const leaveWorkspace = () =>
  createExclusiveThunk(async (dispatch) => {
    await dispatch(discardCopy());
    await dispatch(saveRole(null));
  });
