import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MessagePanel } from '../common/MessagePanel';

export function RestoreResult({ counts: { addedCount, skippedCount } }) {
  const hasAdded = addedCount > 0;
  return (
    <MessagePanel
      icon="checkmark"
      tone="success"
      title={hasAdded ? 'Backup restored' : 'Nothing to add'}
      message={
        hasAdded
          ? 'Skipped records were already here and have not changed.'
          : 'Everything in this backup is already on this device.'
      }
    >
      <View style={styles.counts}>
        <CountTile label="Added" count={addedCount} tone={hasAdded ? 'success' : 'neutral'} />
        <CountTile label="Skipped" count={skippedCount} tone="neutral" />
      </View>
    </MessagePanel>
  );
}

function CountTile({ label, count, tone }) {
  return (
    <Card accessible tone={tone} style={styles.tile}>
      <AppText variant="title" tone={tone}>
        {count}
      </AppText>
      <AppText variant="smallLabel" tone={tone}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: SPACE.md },
  tile: { flex: 1, alignItems: 'center', gap: 0, padding: SPACE.md, borderRadius: CORNER.control },
});
