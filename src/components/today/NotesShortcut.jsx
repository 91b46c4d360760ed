import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SIZE } from '../../constants/layout';
import { formatCount } from '../../domain/text';
import { selectHandoverNotes } from '../../redux/selectors/checklistSelectors';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';

/** The count of handover notes. Renders nothing when there are none. */
export function NotesShortcut({ onPress }) {
  const noteCount = useSelector(selectHandoverNotes).length;
  if (noteCount === 0) return null;
  return (
    <Touchable
      aria-label={`Show ${formatCount(noteCount, 'handover note')}`}
      onPress={onPress}
      style={styles.target}
    >
      <Pill label={String(noteCount)} icon="chatbubble-ellipses-outline" tone="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
