import { ScrollView, StyleSheet, View } from 'react-native';
import { MonthGrid } from '../components/calendar/MonthGrid';
import { MonthHeader } from '../components/calendar/MonthHeader';
import { TodaySummary } from '../components/calendar/TodaySummary';
import { Notice } from '../components/common/Notice';
import { Page } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { DayDetail } from '../components/dayDetail/DayDetail';
import { SPACE } from '../constants/layout';
import { formatLongDate } from '../domain/dates';
import { formatMonth, toMonth } from '../domain/months';
import { useCalendar } from '../hooks/history/useCalendar';

export function CalendarScreen() {
  const calendar = useCalendar();
  const { today, selectedDate } = calendar;

  return (
    <Page>
      <View style={styles.columns}>
        <View style={styles.column}>
          <ScrollView contentContainerStyle={styles.monthContent}>
            <MonthHeader calendar={calendar} />
            {calendar.hasFailed && (
              <Notice
                tone="error"
                title="Could not read this month"
                message="Nothing was changed or deleted."
                action={{ label: 'Try again', onPress: calendar.retryQuery }}
              />
            )}
            <MonthGrid calendar={calendar} />
            <TodaySummary onPress={() => calendar.openDay(today)} />
          </ScrollView>
        </View>
        {selectedDate && (
          <View style={styles.column}>
            <View style={styles.dayHeader}>
              <TabHeader
                caption={
                  selectedDate === today ? 'Today' : formatMonth(toMonth(selectedDate), 'yyyy')
                }
                title={formatLongDate(selectedDate)}
              />
            </View>
            <DayDetail key={selectedDate} date={selectedDate} />
          </View>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  monthContent: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
  dayHeader: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
