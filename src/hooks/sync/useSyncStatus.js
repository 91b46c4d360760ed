import { useDispatch, useSelector } from 'react-redux';
import { selectLastReceivedAt } from '../../redux/slices/syncCheckpointSlice';
import { selectSyncFailure } from '../../redux/slices/syncStatusSlice';
import { runSyncCycle } from '../../redux/sync/cycleThunks';
import { useExclusiveAction } from '../useExclusiveAction';
import { useTimeFormat } from '../useTimeFormat';
import { useSyncSummary } from './useSyncSummary';

const PROBLEMS_BY_FAILURE = {
  server: {
    tone: 'neutral',
    title: 'Cannot reach the server',
    message: 'Changes are saved on this device and upload by themselves once it is back.',
  },
  storage: {
    tone: 'error',
    title: 'Cannot save what was received',
    message: 'This device may be out of storage. Free some space and sync carries on.',
  },
};

export function useSyncStatus() {
  const dispatch = useDispatch();
  const { formatRelativeTime } = useTimeFormat();
  const summary = useSyncSummary();
  const lastReceivedAt = useSelector(selectLastReceivedAt);
  const failure = useSelector(selectSyncFailure);
  const [syncNow, isSyncing] = useExclusiveAction(() => dispatch(runSyncCycle()));
  return {
    summary,
    lastSyncText: lastReceivedAt
      ? `Last sync: ${formatRelativeTime(lastReceivedAt)}`
      : 'Not synced yet',
    problem: PROBLEMS_BY_FAILURE[failure],
    isSyncing,
    syncNow,
  };
}
