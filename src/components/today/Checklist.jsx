import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { CORNER, SHADOW, SIZE, SPACE } from '../../constants/layout';
import { Button } from '../common/Button';
import { ChecklistRow } from './ChecklistRow';
import { EmptyChecklist } from './EmptyChecklist';

const getItemKey = (item) => item.id;

// Rows leave and enter by filter, where the list must not scroll to follow them.
const POSITION_MAINTENANCE = { disabled: true };

/** The scrolling list of Today, with the floating "Next unfinished". `today` is from `useToday`. */
export function Checklist({ today, header, footer }) {
  const { listRef, folder, hasItems, filters, nextUnfinished, itemActions } = today;

  const renderItem = ({ item, index }) => (
    <ChecklistRow
      item={item}
      isFirst={index === 0}
      isLast={index === filters.visibleItems.length - 1}
      isHighlighted={item.id === nextUnfinished.highlightedItemId}
      onPress={itemActions.pressItem}
      onOpenMenu={itemActions.openItemMenu}
    />
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={filters.visibleItems}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          <EmptyChecklist folder={folder} hasItems={hasItems} filters={filters} />
        }
        ListFooterComponent={
          <View style={[styles.footer, nextUnfinished.isAvailable && styles.footerAboveButton]}>
            {footer}
          </View>
        }
      />
      {nextUnfinished.isAvailable && (
        <Button
          label="Next unfinished"
          icon="arrow-down"
          isCompact
          style={styles.nextButton}
          onPress={nextUnfinished.highlightNext}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACE.lg },
  header: { gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  footer: { gap: SPACE.sm, paddingVertical: SPACE.lg },
  footerAboveButton: { paddingBottom: SIZE.button + SPACE.xl },
  nextButton: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.md,
    minHeight: 48,
    borderRadius: CORNER.round,
    boxShadow: SHADOW.floating,
  },
});
