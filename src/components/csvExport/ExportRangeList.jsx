import { SIZE } from '../../constants/layout';
import { formatCount, joinDetails } from '../../domain/text';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function ExportRangeList({ ranges, selectedRange, isDisabled, onSelectIndex }) {
  return (
    <RowGroup role="radiogroup" aria-label="Period">
      {ranges.map((range, index) => {
        const { title, periodLabel, registrationCount } = range;
        const isSelected = range === selectedRange;
        return (
          <ListRow
            key={title}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isDisabled}
            title={title}
            subtitle={joinDetails(periodLabel, formatCount(registrationCount, 'registration'))}
            onPress={() => onSelectIndex(index)}
            trailing={
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isSelected ? 'accent' : 'tertiary'}
                size={SIZE.iconLarge}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
