import { StyleSheet, View } from 'react-native';
import { CORNER, SIZE, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const CELL_PADDING = 2;

/** `weekdays` is a list of `{ weekday, name, isClosed }`. It takes two rows where seven do not fit. */
export function WeekdayToggles({ weekdays, onToggle }) {
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useWindowLayout();
  const cellStyle = { width: isNarrow || hasLargeText ? '25%' : '14.28%', padding: CELL_PADDING };
  const closedSurface = { backgroundColor: colors.text.primary, borderColor: colors.text.primary };
  const openSurface = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View style={styles.grid}>
      {weekdays.map(({ weekday, name, isClosed }) => (
        <Touchable
          key={weekday}
          role="checkbox"
          aria-label={name}
          aria-checked={isClosed}
          onPress={() => onToggle(weekday)}
          style={cellStyle}
        >
          <View style={[styles.tile, isClosed ? closedSurface : openSurface]}>
            <AppText variant="smallLabel" tone={isClosed ? 'inverse' : 'primary'} isCompact>
              {name.slice(0, 3)}
            </AppText>
            <Icon
              name={isClosed ? 'bed' : 'storefront-outline'}
              tone={isClosed ? 'inverse' : 'tertiary'}
              size={SIZE.iconSmall}
            />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  tile: {
    minHeight: SIZE.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: CORNER.tile,
    borderWidth: 1,
  },
});
