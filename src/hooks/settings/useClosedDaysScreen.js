import { useDispatch, useSelector } from 'react-redux';
import { formatClosedDate, listWeekdays } from '../../domain/closedDayEditing';
import { selectClosedDays } from '../../redux/selectors/recordSelectors';
import { selectToday } from '../../redux/slices/clockSlice';
import { toggleWeeklyClosed, updateRecord } from '../../redux/thunks/workplaceThunks';
import { useConfirmation } from '../useConfirmation';
import { useServices } from '../useServices';
import { useSheet } from '../useSheet';

export function useClosedDaysScreen() {
  const dispatch = useDispatch();
  const { locale } = useServices();
  const today = useSelector(selectToday);
  const { weeklyClosed, closedDates } = useSelector(selectClosedDays);
  const sheet = useSheet();
  const removal = useConfirmation();

  async function removeDate(closedDate) {
    const isConfirmed = await removal.askQuestion({
      title: 'Remove this closed date?',
      message: formatClosedDate(closedDate.date),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(updateRecord(closedDate, { deleted: true }));
  }

  return {
    sheet,
    removal,
    weekdays: listWeekdays(locale.getFirstWeekday()).map((day) => ({
      ...day,
      isClosed: weeklyClosed.includes(day.weekday),
    })),
    upcomingDates: closedDates.filter(({ date }) => date >= today),
    pastDates: closedDates.filter(({ date }) => date < today).reverse(),
    toggleWeekday: (weekday) => dispatch(toggleWeeklyClosed(weekday)),
    removeDate,
  };
}
