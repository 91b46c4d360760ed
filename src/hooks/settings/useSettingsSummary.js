import { useSelector } from 'react-redux';
import { formatCount, joinDetails } from '../../domain/text';
import { selectActiveItems } from '../../redux/selectors/checklistSelectors';
import {
  selectActiveStaff,
  selectClosedDays,
  selectLocations,
} from '../../redux/selectors/recordSelectors';
import { selectLastBackupAt } from '../../redux/slices/preferencesSlice';
import { useTimeFormat } from '../useTimeFormat';

/** Returns the subtitle of each row of Settings that has a current value. */
export function useSettingsSummary() {
  const { formatRelativeTime } = useTimeFormat();
  const openingCount = useSelector((state) => selectActiveItems(state, 'opening').length);
  const closingCount = useSelector((state) => selectActiveItems(state, 'closing').length);
  const staffCount = useSelector(selectActiveStaff).length;
  const locationCount = useSelector(selectLocations).length;
  const { weeklyClosed, closedDates } = useSelector(selectClosedDays);
  const lastBackupAt = useSelector(selectLastBackupAt);

  return {
    items:
      openingCount + closingCount > 0
        ? joinDetails(`${openingCount} opening`, `${closingCount} closing`)
        : 'Add what gets checked each day',
    staff: staffCount > 0 ? formatCount(staffCount, 'person', 'people') : 'Add who signs off',
    locations: locationCount > 0 ? formatCount(locationCount, 'location') : 'Group items by area',
    closedDays:
      joinDetails(
        weeklyClosed.length > 0 && `${formatCount(weeklyClosed.length, 'day')} a week`,
        closedDates.length > 0 && formatCount(closedDates.length, 'date'),
      ) || 'Open every day',
    backup: lastBackupAt ? `Last made: ${formatRelativeTime(lastBackupAt)}` : 'None made yet',
  };
}
