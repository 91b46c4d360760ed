import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectToday } from '../../redux/slices/clockSlice';
import { exportCsv, readExportRanges } from '../../redux/thunks/csvThunks';
import { showToast } from '../../services/toast';
import { useExclusiveAction } from '../useExclusiveAction';
import { useHistoryQuery } from '../useHistoryQuery';

export function useCsvExport() {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const { data: ranges, hasFailed, retryQuery } = useHistoryQuery(readExportRanges, today);
  const [rangeIndex, setRangeIndex] = useState(0);
  const [progressFraction, setProgressFraction] = useState(0);
  const abortControllerRef = useRef(null);
  const range = ranges?.[rangeIndex];

  // Leaving the screen cancels the export, so the share sheet never opens over another screen.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const [startExport, isExporting] = useExclusiveAction(async () => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgressFraction(0);
    try {
      await dispatch(exportCsv({ range, signal, onProgress: setProgressFraction }));
    } catch {
      showToast({
        tone: 'error',
        title: 'Could not export',
        message: 'Check that this device has free space, then try again.',
      });
    }
  });

  return {
    ranges,
    range,
    hasFailed,
    retryQuery,
    isExporting,
    progressFraction,
    selectRangeIndex: setRangeIndex,
    startExport,
    cancelExport: () => abortControllerRef.current.abort(),
  };
}
