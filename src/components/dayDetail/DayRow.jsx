import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { SnapshotRow } from '../checklist/SnapshotRow';
import { Button } from '../common/Button';
import { RowFrame } from '../common/RowGroup';
import { Section } from '../common/Section';
import { NoteCard } from '../notes/NoteCard';
import { FolderSummaryRow } from './FolderSummaryRow';
import { RegistrationHeader } from './RegistrationHeader';

/** Renders an element of `createDayRows`. `onExpand` receives the id of a checklist. */
export function DayRow({ row, onExpand }) {
  const { type, checklist, isLast } = row;
  if (type === 'registration') {
    return <RegistrationHeader checklist={checklist} />;
  }
  if (type === 'notesHeading') return <Section title="Handover notes" style={styles.noteRow} />;
  if (type === 'note') {
    return (
      <View style={styles.noteRow}>
        <NoteCard note={row.note} isDateShown={false} />
      </View>
    );
  }
  return (
    <View style={isLast && styles.lastChecklistRow}>
      <RowFrame isFirst={type === 'session'} isLast={isLast}>
        {type === 'session' && <FolderSummaryRow checklist={checklist} />}
        {type === 'item' && <SnapshotRow snapshotItem={row.item} />}
        {type === 'expandButton' && (
          <Button
            variant="text"
            icon="chevron-down"
            label={`Show all ${checklist.items.length} items`}
            onPress={() => onExpand(checklist.id)}
          />
        )}
      </RowFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  lastChecklistRow: { paddingBottom: SPACE.lg },
  noteRow: { paddingBottom: SPACE.sm },
});
