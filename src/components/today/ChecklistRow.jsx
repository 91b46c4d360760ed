import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SIZE } from '../../constants/layout';
import { useItemDetails } from '../../hooks/useItemDetails';
import { useTheme } from '../../hooks/useTheme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectItemState } from '../../redux/selectors/checklistSelectors';
import { selectLocationName } from '../../redux/selectors/recordSelectors';
import { getItemAccessibilityLabel, ItemSummary } from '../checklist/ItemSummary';
import { StatusMark } from '../checklist/StatusMark';
import { Icon } from '../common/Icon';
import { rowStyles } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { RowFrame } from '../common/RowGroup';
import { Touchable } from '../common/Touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Needs attention or comment' }];

/** Subscribes to its own item's state, so a check renders this row alone. */
export const ChecklistRow = memo(function ChecklistRow({
  item,
  isFirst,
  isLast,
  isHighlighted,
  onPress,
  onOpenMenu,
}) {
  const { colors } = useTheme();
  const itemState = useSelector((state) => selectItemState(state, item));
  const location = useSelector((state) => selectLocationName(state, item.locationId));
  const { status, comment } = itemState;
  const details = useItemDetails({ ...itemState, location });
  const summary = { title: item.title, status, comment, details };
  const needsScan = item.kind === 'qr' && status !== 'done';
  const isSelected = isHighlighted && status !== 'done';

  return (
    <RowFrame isFirst={isFirst} isLast={isLast}>
      <Touchable
        role="checkbox"
        aria-label={getItemAccessibilityLabel(summary)}
        aria-checked={status === 'done'}
        aria-selected={isSelected}
        accessibilityHint={needsScan ? 'Opens the scanner' : undefined}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onOpenMenu(item)}
        onPress={() => onPress(item)}
        onLongPress={() => onOpenMenu(item)}
        pressedStyle={{ backgroundColor: colors.inset }}
        style={[
          rowStyles.row,
          isSelected && { backgroundColor: colors.accent.fill },
          status === 'attention' && { backgroundColor: colors.warning.fill },
        ]}
      >
        {isSelected && <View style={[styles.highlight, { backgroundColor: colors.accent.text }]} />}
        {/* The key stops a recycled row from animating between two items' statuses. */}
        <StatusMark key={item.id} status={status} />
        <ItemSummary {...summary} />
        {needsScan && <ScanCue />}
      </Touchable>
    </RowFrame>
  );
});

function ScanCue() {
  const { isNarrow, hasLargeText } = useWindowLayout();
  if (isNarrow || hasLargeText)
    return <Icon name="scan-outline" tone="accent" size={SIZE.iconLarge} />;
  return <Pill label="Scan" icon="scan-outline" tone="accent" />;
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
