import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useDayDetail } from '../../hooks/history/useDayDetail';
import { ClosedDayNotice } from '../checklist/ClosedDayNotice';
import { Skeleton } from '../common/Skeleton';
import { DayRow } from './DayRow';
import { EmptyDayPanel } from './EmptyDayPanel';
import { HistoryFailurePanel } from './HistoryFailurePanel';

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

// Otherwise a registration that arrives while the day is open is inserted above the viewport.
const SCROLL_ANCHORING = { disabled: true };

/** The registrations, unregistered progress and notes of `date`, as a list that scrolls itself. */
export function DayDetail({ date, bottomInset = 0 }) {
  const { rows, today, closedDay, isLoading, hasFailed, retryQuery, expandChecklist } =
    useDayDetail(date);

  function renderPlaceholder() {
    if (isLoading) return <Skeleton rowCount={4} />;
    if (hasFailed) return <HistoryFailurePanel onRetry={retryQuery} />;
    return <EmptyDayPanel date={date} today={today} closedDay={closedDay} />;
  }

  const closedDayNotice = (
    <View style={styles.notice}>
      <ClosedDayNotice date={date} />
    </View>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={({ item }) => <DayRow row={item} onExpand={expandChecklist} />}
      ListHeaderComponent={closedDay && rows.length > 0 ? closedDayNotice : null}
      ListEmptyComponent={renderPlaceholder()}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ ...styles.content, paddingBottom: SPACE.lg + bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  notice: { paddingBottom: SPACE.lg },
});
