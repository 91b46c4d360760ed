import { useDispatch, useSelector } from 'react-redux';
import { selectFailedCount } from '../../redux/selectors/syncSelectors';
import { retryFailedChanges } from '../../redux/sync/cycleThunks';
import { readFailedEntries } from '../../redux/sync/queueThunks';
import { showWriteFailureToast } from '../../services/toast';
import { useExclusiveAction } from '../useExclusiveAction';
import { useHistoryQuery } from '../useHistoryQuery';

const MAX_LISTED_COUNT = 3;

export function useFailedChanges() {
  const dispatch = useDispatch();
  const failedCount = useSelector(selectFailedCount);
  const listedCount = Math.min(failedCount, MAX_LISTED_COUNT);
  const { data: entries = [] } = useHistoryQuery(readFailedEntries, listedCount);
  const [retryChanges, isRetrying] = useExclusiveAction(() =>
    dispatch(retryFailedChanges()).catch(showWriteFailureToast),
  );
  return { failedCount, entries, isRetrying, retryChanges };
}
