import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createCalendarDay, mergeMonthActivity } from '../../domain/calendar';
import { formatMonth, getMonthWeeks, shiftMonth, toMonth } from '../../domain/months';
import { selectCurrentChecklists } from '../../redux/selectors/calendarSelectors';
import { selectClosedDays } from '../../redux/selectors/recordSelectors';
import { selectToday } from '../../redux/slices/clockSlice';
import { readMonth } from '../../redux/thunks/calendarThunks';
import { useFocusedSelector } from '../useFocusedSelector';
import { useHistoryQuery } from '../useHistoryQuery';
import { useServices } from '../useServices';
import { useWindowLayout } from '../useWindowLayout';

export function useCalendar() {
  const navigation = useNavigation();
  const { locale } = useServices();
  const { isWide } = useWindowLayout();
  const today = useFocusedSelector(selectToday);
  const closedDays = useFocusedSelector(selectClosedDays);
  const currentChecklists = useFocusedSelector(selectCurrentChecklists);

  // `null` stands for the current month or date, so that both advance at midnight.
  const [chosenMonth, setChosenMonth] = useState(null);
  const [chosenDate, setChosenDate] = useState(null);
  const currentMonth = toMonth(today);
  const month = chosenMonth ?? currentMonth;

  const { data: storedMonth, hasFailed, retryQuery } = useHistoryQuery(readMonth, month);
  const activity = storedMonth && mergeMonthActivity(storedMonth, currentChecklists, today);
  const weeks = getMonthWeeks(month, locale.getFirstWeekday()).map((dates) =>
    dates.map((date) => createCalendarDay(date, { activity, closedDays, today })),
  );

  function showMonth(nextMonth) {
    setChosenMonth(nextMonth === currentMonth ? null : nextMonth);
    AccessibilityInfo.announceForAccessibility(formatMonth(nextMonth, 'MMMM yyyy'));
  }

  return {
    today,
    month,
    weeks,
    hasFailed,
    retryQuery,
    isLoading: !storedMonth && !hasFailed,
    isCurrentMonth: month === currentMonth,
    /** The date beside the grid, or `null` in a window that has no room for it. */
    selectedDate: isWide ? (chosenDate ?? today) : null,
    showPreviousMonth: () => showMonth(shiftMonth(month, -1)),
    showNextMonth: () => showMonth(shiftMonth(month, 1)),
    showCurrentMonth() {
      showMonth(currentMonth);
      setChosenDate(null);
    },
    openDay(date) {
      if (isWide) setChosenDate(date === today ? null : date);
      else navigation.navigate('DayDetail', { date });
    },
  };
}
