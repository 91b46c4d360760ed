import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useSelector } from 'react-redux';
import { SIZE, SPACE } from '../../constants/layout';
import { joinDetails } from '../../domain/text';
import { selectLocationName } from '../../redux/selectors/recordSelectors';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { RowFrame } from '../common/RowGroup';
import { Toggle } from '../common/Toggle';
import { Touchable } from '../common/Touchable';

const MOVE_OFFSETS = { moveUp: -1, moveDown: 1 };

/** A row of the Items screen. `actions` comes from `useItemList`. */
export const EditableItemRow = memo(function EditableItemRow({ item, isFirst, isLast, actions }) {
  const location = useSelector((state) => selectLocationName(state, item.locationId));
  const details = joinDetails(location, item.active ? 'In use' : 'On hold');
  const isQr = item.kind === 'qr';
  const editItem = () => actions.editItem(item);
  const moveActions = [
    !isFirst && { name: 'moveUp', label: 'Move up' },
    !isLast && { name: 'moveDown', label: 'Move down' },
  ].filter(Boolean);

  return (
    <RowFrame isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <Sortable.Handle>
          <View
            accessible
            role="button"
            aria-label={`Reorder ${item.title}`}
            accessibilityActions={moveActions}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.shiftItem(item, MOVE_OFFSETS[nativeEvent.actionName])
            }
            style={styles.iconTarget}
          >
            <Icon name="reorder-two-outline" tone="tertiary" size={22} />
          </View>
        </Sortable.Handle>
        <Touchable
          aria-label={`Edit ${item.title}, ${joinDetails(isQr && 'QR code', details)}`}
          onPress={editItem}
          style={styles.summary}
        >
          <AppText variant="label" tone={item.active ? 'primary' : 'tertiary'}>
            {item.title}
          </AppText>
          <View style={styles.details}>
            {isQr && <Icon name="qr-code-outline" tone="tertiary" size={13} style={styles.mark} />}
            <AppText variant="caption" tone="tertiary" style={styles.detailText}>
              {details}
            </AppText>
          </View>
        </Touchable>
        <Toggle
          label={`${item.title} in use`}
          isOn={item.active}
          onChange={(isOn) => actions.setItemActive(item, isOn)}
        />
        <Touchable aria-hidden focusable={false} onPress={editItem} style={styles.iconTarget}>
          <Icon name="chevron-forward" tone="tertiary" size={18} />
        </Touchable>
      </View>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: SIZE.row, flexDirection: 'row', alignItems: 'center' },
  iconTarget: {
    width: SIZE.touchTarget,
    height: SIZE.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flex: 1, paddingVertical: SPACE.md, paddingRight: SPACE.sm },
  details: { flexDirection: 'row', gap: SPACE.xs },
  mark: { marginTop: 2 },
  detailText: { flexShrink: 1 },
});
