import { useMemo, useState } from 'react';
import { getDayChecklists } from '../../domain/dayChecklists';
import { createDayRows } from '../../domain/dayRows';
import { selectCurrentChecklists } from '../../redux/selectors/calendarSelectors';
import { selectClosedDay } from '../../redux/selectors/recordSelectors';
import { selectToday } from '../../redux/slices/clockSlice';
import { readDay } from '../../redux/thunks/calendarThunks';
import { useFocusedSelector } from '../useFocusedSelector';
import { useHistoryQuery } from '../useHistoryQuery';

export function useDayDetail(date) {
  const today = useFocusedSelector(selectToday);
  const closedDay = useFocusedSelector((state) => selectClosedDay(state, date));
  const currentChecklists = useFocusedSelector(selectCurrentChecklists);
  const { data: storedDay, hasFailed, retryQuery } = useHistoryQuery(readDay, date);
  const [expandedIds, setExpandedIds] = useState([]);
  const isChecklistExpected = !closedDay && date <= today;

  const rows = useMemo(() => {
    if (!storedDay) return [];
    const checklists = getDayChecklists(date, { ...storedDay, currentChecklists });
    const { notes } = storedDay;
    return createDayRows({ date, checklists, notes, isChecklistExpected, expandedIds });
  }, [date, storedDay, currentChecklists, isChecklistExpected, expandedIds]);

  return {
    rows,
    today,
    closedDay,
    hasFailed,
    retryQuery,
    isLoading: !storedDay && !hasFailed,
    expandChecklist: (id) => setExpandedIds((ids) => [...ids, id]),
  };
}
