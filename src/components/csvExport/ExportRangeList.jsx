import { formatCount, joinDetails } from '../../domain/text';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { RadioRow } from '../common/RadioRow';
import { RowGroup } from '../common/RowGroup';

/** In the order of `getExportRanges`. */
const RANGE_ICONS = ['today-outline', 'calendar-outline', 'albums-outline'];

export function ExportRangeList({ ranges, selectedRange, isDisabled, onSelectIndex }) {
  const { isNarrow, hasLargeText } = useWindowLayout();
  return (
    <RowGroup role="radiogroup" aria-label="Period">
      {ranges.map((range, index) => {
        const { title, periodLabel, registrationCount } = range;
        const isSelected = range === selectedRange;
        return (
          <RadioRow
            key={title}
            isSelected={isSelected}
            isDisabled={isDisabled}
            icon={isNarrow || hasLargeText ? undefined : RANGE_ICONS[index]}
            tone={isSelected ? 'accent' : 'neutral'}
            title={title}
            subtitle={joinDetails(periodLabel, formatCount(registrationCount, 'registration'))}
            onPress={() => onSelectIndex(index)}
          />
        );
      })}
    </RowGroup>
  );
}
