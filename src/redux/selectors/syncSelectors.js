import { createSelector } from '@reduxjs/toolkit';
import { selectDeviceId, selectRole } from '../slices/installationSlice';
import { SLICE_NAMES_BY_TYPE } from '../slices/recordSlices';
import { selectSecrets } from '../slices/secretsSlice';
import { selectRefusal } from '../slices/syncCheckpointSlice';
import { selectHistoryCounts, selectSyncFailure } from '../slices/syncStatusSlice';
import { selectDevices, selectEntry, selectStateEntries } from './recordSelectors';

export const selectSyncKey = (state) => selectSecrets(state).syncKey;

/** Returns the entries outside SQLite in push order: the PIN, then the record slices. */
export function selectLoadedEntries(state) {
  const { pinEntry } = selectSecrets(state);
  return [...(pinEntry ? [pinEntry] : []), ...selectStateEntries(state)];
}

export function selectOwnDeviceEntry(state) {
  return selectEntry(state, { type: 'device', id: selectDeviceId(state) });
}

/** Returns the devices in the order in which they were set up. */
export const selectSortedDevices = createSelector([selectDevices], (devices) =>
  [...devices].sort((first, second) => first.createdAt.localeCompare(second.createdAt)),
);

/** Returns 'off' (no key), 'refused', 'offline' or 'online'. */
export function selectConnection(state) {
  if (selectSyncKey(state) === null) return 'off';
  if (selectRefusal(state) !== null) return 'refused';
  return selectSyncFailure(state) === null ? 'online' : 'offline';
}

/** True while the device has credentials that the server has not refused. */
export function selectIsSyncOn(state) {
  return selectSyncKey(state) !== null && selectRefusal(state) === null;
}

export function selectMembership(state) {
  const { syncKey, parentToken } = selectSecrets(state);
  return { role: selectRole(state), syncKey, parentToken };
}

// One selector a slice, so that a tap counts the sessions again and nothing else.
function createStatusCountSelector(syncStatus, historyCountName) {
  const sliceCountSelectors = Object.values(SLICE_NAMES_BY_TYPE).map((sliceName) =>
    createSelector(
      [(state) => state[sliceName].entriesById],
      (entriesById) =>
        Object.values(entriesById).filter((entry) => entry.syncStatus === syncStatus).length,
    ),
  );
  return (state) =>
    sliceCountSelectors.reduce((total, selectCount) => total + selectCount(state), 0) +
    Number(selectSecrets(state).pinEntry?.syncStatus === syncStatus) +
    selectHistoryCounts(state)[historyCountName];
}

export const selectPendingCount = createStatusCountSelector('pending', 'pendingCount');
export const selectFailedCount = createStatusCountSelector('failed', 'failedCount');
