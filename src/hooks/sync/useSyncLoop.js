import { useEffect } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { selectMembership, selectPendingCount } from '../../redux/selectors/syncSelectors';
import { selectEditRevision, selectHistoryRevision } from '../../redux/slices/storageSlice';
import { selectSyncFailure } from '../../redux/slices/syncStatusSlice';
import { createSyncScheduler } from '../../redux/sync/createSyncScheduler';
import { runSyncCycle } from '../../redux/sync/cycleThunks';
import { countUnsyncedHistory } from '../../redux/sync/queueThunks';
import { showWriteFailureToast } from '../../services/toast';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';

/** Runs cycles now, after edits, on changes of network and at the poll interval, until stopped. */
function startSyncLoop(store, network) {
  const scheduler = createSyncScheduler((options) => store.dispatch(runSyncCycle(options)));
  scheduler.runNow();

  let editRevision = selectEditRevision(store.getState());
  const unsubscribeFromStore = store.subscribe(() => {
    const previousRevision = editRevision;
    editRevision = selectEditRevision(store.getState());
    if (editRevision !== previousRevision) scheduler.runAfterEdit();
  });

  // Losing the network also starts a cycle, whose failure is what shows "Offline".
  let wasOnline = true;
  const unsubscribeFromNetwork = network.subscribe((isOnline) => {
    if (isOnline !== wasOnline) scheduler.runNow();
    wasOnline = isOnline;
  });

  return () => {
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    scheduler.stop();
  };
}

/** Keeps the device in sync while it has a key and the app is in the foreground. */
export function useSyncLoop() {
  const store = useStore();
  const { api, network } = useServices();
  const isForeground = useIsForeground();
  const membership = useSelector(selectMembership, shallowEqual);
  const historyRevision = useSelector(selectHistoryRevision);
  const hasStorageFailure = useSelector(selectSyncFailure) === 'storage';
  const isEnabled = api !== null && membership.syncKey !== null;

  useEffect(() => {
    if (!isEnabled) return undefined;
    if (isForeground) return startSyncLoop(store, network);
    // Staff lock the screen straight after signing off, and timers do not run in the background.
    if (selectPendingCount(store.getState()) > 0) store.dispatch(runSyncCycle());
    return undefined;
  }, [store, network, isEnabled, isForeground, membership]);

  useEffect(() => {
    // A failed read keeps the previous counts, and the next cycle reports the failure.
    if (isEnabled) store.dispatch(countUnsyncedHistory()).catch(() => {});
  }, [store, isEnabled, historyRevision]);

  useEffect(() => {
    if (hasStorageFailure) showWriteFailureToast();
  }, [hasStorageFailure]);
}
