import { useDispatch, useSelector } from 'react-redux';
import { selectConnection } from '../../redux/selectors/syncSelectors';
import { selectLastReceivedAt } from '../../redux/slices/syncCheckpointSlice';
import { runSyncCycle } from '../../redux/sync/cycleThunks';
import { useExclusiveAction } from '../useExclusiveAction';

/**
 * Returns the Board's view of sync. `connection` is 'online', 'offline' or 'refused'.
 * `isRefreshing` is true during `refreshBoard()` only; `useSyncLoop` polls for every screen.
 */
export function useBoardSync() {
  const dispatch = useDispatch();
  const connection = useSelector(selectConnection);
  const lastReceivedAt = useSelector(selectLastReceivedAt);
  const [refreshBoard, isRefreshing] = useExclusiveAction(() => dispatch(runSyncCycle()));
  return {
    connection: connection === 'off' ? 'refused' : connection,
    lastReceivedAt,
    isRefreshing,
    refreshBoard,
  };
}
