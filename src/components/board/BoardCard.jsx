import { StyleSheet, View } from 'react-native';
import { STATUS_TONES } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { STATUS_LABELS } from '../../domain/labels';
import { useItemDetails } from '../../hooks/useItemDetails';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { getItemAccessibilityLabel } from '../checklist/ItemSummary';
import { StatusMark } from '../checklist/StatusMark';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function BoardCard({ snapshotItem }) {
  const { itemId, title, status, comment } = snapshotItem;
  const details = useItemDetails(snapshotItem);
  const { isNarrow, hasLargeText } = useWindowLayout();
  const isStacked = isNarrow || hasLargeText;
  const tone = STATUS_TONES[status];
  return (
    <View
      accessible
      role="summary"
      aria-label={getItemAccessibilityLabel({ title, status, details, comment })}
      style={styles.fill}
    >
      <Card tone={status === 'unconfirmed' ? undefined : tone} style={styles.card}>
        <View style={[styles.status, !isStacked && styles.inlineStatus]}>
          <StatusMark key={itemId} status={status} />
          <AppText variant="captionLabel" tone={tone} isCompact style={styles.statusLabel}>
            {STATUS_LABELS[status]}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          {comment ? <AppText variant="smallBody">{comment}</AppText> : null}
        </View>
        {details ? (
          <AppText variant="caption" tone="secondary">
            {details}
          </AppText>
        ) : null}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { flexGrow: 1, minHeight: 132, gap: SPACE.sm, padding: SPACE.md },
  status: { gap: 6 },
  inlineStatus: { flexDirection: 'row', alignItems: 'center' },
  statusLabel: { flexShrink: 1 },
  text: { flexGrow: 1, gap: SPACE.xs },
});
