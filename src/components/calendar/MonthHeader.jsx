import { formatMonth } from '../../domain/months';
import { useTheme } from '../../hooks/useTheme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { IconButton } from '../common/IconButton';
import { TabHeader } from '../common/TabHeader';

/** `calendar` is the result of `useCalendar`. */
export function MonthHeader({ calendar }) {
  const { accent } = useTheme().colors;
  const { isNarrow, hasLargeText } = useWindowLayout();
  const { month, isCurrentMonth } = calendar;
  // A long name beside three buttons would wrap the header and move the buttons while paging.
  const isNameAbbreviated = !isCurrentMonth && (isNarrow || hasLargeText);

  return (
    <TabHeader
      caption={formatMonth(month, 'yyyy')}
      title={formatMonth(month, isNameAbbreviated ? 'MMM' : 'MMMM')}
    >
      {!isCurrentMonth && (
        <IconButton
          icon="today-outline"
          label="Go to this month"
          iconColor={accent.text}
          style={{ backgroundColor: accent.fill, borderColor: accent.border }}
          onPress={calendar.showCurrentMonth}
        />
      )}
      <IconButton icon="chevron-back" label="Previous month" onPress={calendar.showPreviousMonth} />
      <IconButton icon="chevron-forward" label="Next month" onPress={calendar.showNextMonth} />
    </TabHeader>
  );
}
