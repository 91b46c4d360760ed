import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { FOLDER_ICONS, SPACE } from '../../constants/layout';
import { useItemList } from '../../hooks/items/useItemList';
import { AppText } from '../common/AppText';
import { MessagePanel } from '../common/MessagePanel';
import { EditableItemRow } from './EditableItemRow';

// The grid is not virtualised and mounts new rows synchronously, so it gets one batch per frame.
const ROWS_PER_BATCH = 10;

const EMPTY_MESSAGES = {
  opening: 'Add what gets checked before the doors open.',
  closing: 'Add what gets checked before the last person leaves.',
};

/** The reorderable items of one folder. */
export function ItemList({ folder }) {
  const { items, actions } = useItemList(folder);
  const scrollRef = useAnimatedRef();
  const [rowCount, setRowCount] = useState(ROWS_PER_BATCH);
  const lastIndex = items.length - 1;

  useEffect(() => {
    if (rowCount >= items.length) return undefined;
    const frameId = requestAnimationFrame(() => setRowCount(rowCount + ROWS_PER_BATCH));
    return () => cancelAnimationFrame(frameId);
  }, [rowCount, items.length]);

  const renderItem = useCallback(
    ({ item, index }) => (
      <EditableItemRow
        item={item}
        isFirst={index === 0}
        isLast={index === lastIndex}
        actions={actions}
      />
    ),
    [actions, lastIndex],
  );

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {items.length === 0 ? (
        <MessagePanel
          icon={FOLDER_ICONS[folder]}
          title={`No ${folder} items yet`}
          message={EMPTY_MESSAGES[folder]}
        />
      ) : (
        <>
          <AppText variant="caption" tone="tertiary">
            Hold a handle to reorder. Switch off to put on hold.
          </AppText>
          <Sortable.Grid
            data={items.slice(0, rowCount)}
            renderItem={renderItem}
            scrollableRef={scrollRef}
            customHandle
            overDrag="vertical"
            activeItemScale={1.03}
            inactiveItemOpacity={0.6}
            enableActiveItemSnap={false}
            itemEntering={null}
            itemExiting={null}
            itemsLayoutTransitionMode="reorder"
            onDragStart={actions.beginDrag}
            onOrderChange={actions.passRow}
            onDragEnd={actions.dropItem}
          />
        </>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
