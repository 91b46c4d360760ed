import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../domain/text';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';

/** A note from an earlier day shows its date, unless `isDateShown` is false. */
export function NoteCard({ note, isDateShown = true }) {
  const { formatTime, formatRelativeTime } = useTimeFormat();
  const time = isDateShown ? formatRelativeTime(note.createdAt) : formatTime(note.createdAt);
  return (
    <Card style={styles.card}>
      <Avatar name={note.staffName} />
      <View accessible style={styles.text}>
        <AppText variant="caption" tone="tertiary">
          {joinDetails(note.staffName, time)}
        </AppText>
        <AppText>{note.text}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1 },
});
