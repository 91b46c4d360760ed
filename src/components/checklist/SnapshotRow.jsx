import { memo } from 'react';
import { View } from 'react-native';
import { useItemDetails } from '../../hooks/useItemDetails';
import { rowStyles } from '../common/ListRow';
import { getItemAccessibilityLabel, ItemSummary } from './ItemSummary';
import { StatusMark } from './StatusMark';

/** A read-only row for one element of a completion record's `items`. */
export const SnapshotRow = memo(function SnapshotRow({ snapshotItem }) {
  const { title, status, comment } = snapshotItem;
  const summary = { title, status, comment, details: useItemDetails(snapshotItem) };
  return (
    <View accessible aria-label={getItemAccessibilityLabel(summary)} style={rowStyles.row}>
      <StatusMark key={snapshotItem.itemId} status={status} />
      <ItemSummary {...summary} />
    </View>
  );
});
