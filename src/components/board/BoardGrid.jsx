import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { BoardCard } from './BoardCard';

const MIN_CARD_WIDTH = 180;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;
const CELL_PADDING = SPACE.md / 2;

function getColumnCount(width) {
  const fittingCount = Math.floor((width - 2 * SPACE.lg) / MIN_CARD_WIDTH);
  return Math.min(Math.max(fittingCount, MIN_COLUMN_COUNT), MAX_COLUMN_COUNT);
}

const renderCard = ({ item }) => (
  <View style={styles.cell}>
    <BoardCard snapshotItem={item} />
  </View>
);

/** The cards in two to four columns, as fit `width`, with pull to refresh. */
export function BoardGrid({ items, width, sync, header, footer }) {
  return (
    <View style={styles.container}>
      <FlashList
        data={items}
        numColumns={getColumnCount(width)}
        keyExtractor={(item) => item.itemId}
        renderItem={renderCard}
        refreshing={sync.isRefreshing}
        onRefresh={sync.refreshBoard}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={[styles.section, styles.header]}>
            {header}
            {/* Adds the gap above the cards only when the header has content. */}
            <View />
          </View>
        }
        ListFooterComponent={<View style={[styles.section, styles.footer]}>{footer}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACE.lg - CELL_PADDING },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: SPACE.md },
  section: { gap: SPACE.md, paddingHorizontal: CELL_PADDING },
  header: { paddingTop: SPACE.xs },
  footer: { paddingBottom: SPACE.lg },
});
