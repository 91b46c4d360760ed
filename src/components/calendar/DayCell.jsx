import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import { describeCalendarDay } from '../../domain/calendar';
import { FOLDERS } from '../../domain/sessions';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { CalendarDot } from './CalendarDot';

function getNumberTone({ isToday, isFuture, closedDay }) {
  if (isToday) return 'accent';
  return isFuture || closedDay ? 'tertiary' : 'primary';
}

/** `day` is the result of `createCalendarDay`. */
export function DayCell({ day, isSelected, isOutlined, isLoading, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={describeCalendarDay(day)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          day.isToday && { backgroundColor: colors.accent.fill, borderColor: colors.accent.border },
          day.closedDay && { backgroundColor: colors.inset },
          isOutlined && { borderColor: colors.accent.text },
        ]}
        testID={`day-${day.date}`}
      >
        <AppText variant="label" tone={getNumberTone(day)} isCompact>
          {day.dayOfMonth}
        </AppText>
        <View
          style={[styles.dots, isLoading && !day.isFuture && { backgroundColor: colors.inset }]}
        >
          {FOLDERS.map((folder) => (
            <CalendarDot key={folder} dotState={day.dotStates[folder]} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    margin: 1.5,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  dots: { flexDirection: 'row', gap: SPACE.xs, borderRadius: CORNER.round },
});
