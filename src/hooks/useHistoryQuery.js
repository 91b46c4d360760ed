import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { selectHistoryRevision } from '../redux/slices/storageSlice';
import { useFocusedSelector } from './useFocusedSelector';

/**
 * Dispatches the thunk `readHistory(key)`, and again after each write to SQLite. `data` is
 * `undefined` until the first result for `key`, and keeps its value while a reload is pending.
 */
export function useHistoryQuery(readHistory, key) {
  const dispatch = useDispatch();
  const historyRevision = useFocusedSelector(selectHistoryRevision);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isStale = false;
    dispatch(readHistory(key))
      .then((data) => ({ data, hasFailed: false }))
      .catch(() => ({ hasFailed: true }))
      .then((outcome) => {
        if (!isStale) setResult({ key, ...outcome });
      });
    return () => {
      isStale = true;
    };
  }, [dispatch, readHistory, key, historyRevision, retryCount]);

  function retryQuery() {
    setResult(null);
    setRetryCount(retryCount + 1);
  }

  const { data, hasFailed = false } = result?.key === key ? result : {};
  return { data, hasFailed, retryQuery };
}
