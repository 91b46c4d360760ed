import { Avatar } from '../common/Avatar';
import { FieldError } from '../common/FieldError';
import { RadioRow } from '../common/RadioRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

export function StaffPicker({ title, staff, selectedId, error, onSelect }) {
  return (
    <Section title={title}>
      <FieldError message={error} />
      <RowGroup role="radiogroup" aria-label={title}>
        {staff.map(({ id, name }) => (
          <RadioRow
            key={id}
            title={name}
            leading={<Avatar name={name} />}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
