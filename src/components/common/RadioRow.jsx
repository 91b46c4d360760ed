import { SIZE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A `ListRow` that is one option of a `RowGroup` with the role 'radiogroup'. */
export function RadioRow({ isSelected, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          tone={isSelected ? 'accent' : 'tertiary'}
          size={SIZE.iconLarge}
        />
      }
      style={isSelected && { backgroundColor: colors.accent.fill }}
      {...rowProps}
    />
  );
}
