import { StyleSheet, View } from 'react-native';
import { STATUS_TONES } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { STATUS_LABELS } from '../../domain/labels';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** The text of a checklist row: title, status word with `details`, and `comment`. */
export function ItemSummary({ title, status, details, comment }) {
  const isDone = status === 'done';
  return (
    <View style={styles.summary}>
      <AppText variant={isDone ? 'body' : 'label'} tone={isDone ? 'secondary' : 'primary'}>
        {title}
      </AppText>
      <AppText variant="caption" tone="tertiary">
        {status === 'unconfirmed' ? (
          STATUS_LABELS[status]
        ) : (
          <AppText variant="captionLabel" tone={STATUS_TONES[status]}>
            {STATUS_LABELS[status]}
          </AppText>
        )}
        {details && ` · ${details}`}
      </AppText>
      {comment ? (
        <View style={styles.comment}>
          <Icon name="chatbubble-outline" tone="secondary" size={13} style={styles.commentIcon} />
          <AppText variant="caption" tone="secondary" style={styles.summary}>
            {comment}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

/** Returns what a screen reader says for a row with these `ItemSummary` props. */
export function getItemAccessibilityLabel({ title, status, details, comment }) {
  return [title, STATUS_LABELS[status], details, comment].filter(Boolean).join(', ');
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  comment: { flexDirection: 'row', gap: SPACE.xs, marginTop: 2 },
  commentIcon: { marginTop: 2 },
});
