import { useTheme } from '../../hooks/useTheme';
import { Avatar } from '../common/Avatar';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

export function StaffPicker({ title, staff, selectedId, error, onSelect }) {
  const { colors } = useTheme();
  return (
    <Section title={title}>
      <FieldError message={error} />
      <RowGroup role="radiogroup" aria-label={title}>
        {staff.map(({ id, name }) => {
          const isSelected = id === selectedId;
          return (
            <ListRow
              key={id}
              role="radio"
              aria-checked={isSelected}
              title={name}
              leading={<Avatar name={name} />}
              trailing={
                <Icon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  tone={isSelected ? 'accent' : 'tertiary'}
                  size={24}
                />
              }
              style={isSelected && { backgroundColor: colors.accent.fill }}
              onPress={() => onSelect(id)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
