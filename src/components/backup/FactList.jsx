import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

/** A titled, read-only list. Each of `facts` is `{ icon, title, subtitle }`. */
export function FactList({ title, facts }) {
  return (
    <Section title={title}>
      <RowGroup>
        {facts.map((fact) => (
          <ListRow key={fact.title} tone="neutral" {...fact} />
        ))}
      </RowGroup>
    </Section>
  );
}
