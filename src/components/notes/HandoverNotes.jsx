import { useSelector } from 'react-redux';
import { selectHandoverNotes } from '../../redux/selectors/checklistSelectors';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { NoteCard } from './NoteCard';

/** The notes of today and back to the previous open day. */
export function HandoverNotes({ action, emptyMessage }) {
  const notes = useSelector(selectHandoverNotes);
  return (
    <Section title="Handover notes" action={action}>
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
      {notes.length === 0 && (
        <RowGroup>
          <ListRow
            icon="chatbubbles-outline"
            tone="neutral"
            title="No notes yet"
            subtitle={emptyMessage}
          />
        </RowGroup>
      )}
    </Section>
  );
}
