import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SPACE } from '../../constants/layout';
import { formatWeekday } from '../../domain/calendar';
import { toMonth } from '../../domain/months';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CalendarLegend } from './CalendarLegend';
import { DayCell } from './DayCell';

const SWIPE_ACTIVATION_DISTANCE = 20;
const SWIPE_PAGING_DISTANCE = 48;

function createSwipeGesture({ showPreviousMonth, showNextMonth }) {
  const activationRange = [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE];
  return Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX(activationRange)
    .failOffsetY(activationRange)
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < SWIPE_PAGING_DISTANCE) return;
      if (translationX > 0) showPreviousMonth();
      else showNextMonth();
    });
}

/** `calendar` is the result of `useCalendar`. */
export function MonthGrid({ calendar }) {
  const { today, month, weeks, selectedDate, isLoading, openDay } = calendar;
  const { isNarrow } = useWindowLayout();

  const renderDay = (day) =>
    toMonth(day.date) === month ? (
      <DayCell
        key={day.date}
        day={day}
        isSelected={day.date === selectedDate}
        isOutlined={day.date === (selectedDate ?? today)}
        isLoading={isLoading}
        onPress={() => openDay(day.date)}
      />
    ) : (
      <View key={day.date} style={styles.column} />
    );

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(({ date }) => (
          <AppText
            key={date}
            variant="caption"
            tone="tertiary"
            isCentered
            isCompact
            style={styles.column}
          >
            {formatWeekday(date)}
          </AppText>
        ))}
      </View>
      <GestureDetector gesture={createSwipeGesture(calendar)} touchAction="pan-y">
        <View collapsable={false} aria-busy={isLoading}>
          {weeks.map((days) => (
            <View key={days[0].date} style={styles.week}>
              {days.map(renderDay)}
            </View>
          ))}
        </View>
      </GestureDetector>
      <CalendarLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.md },
  // Seven 44 pt targets fit a 320 pt window only if the card extends into the page margin.
  narrowCard: { marginHorizontal: -SPACE.md, paddingHorizontal: 1 },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
