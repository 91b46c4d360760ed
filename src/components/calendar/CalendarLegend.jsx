import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { DOT_LABELS } from '../../domain/calendar';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { CalendarDot } from './CalendarDot';

/** Hidden from screen readers, because each day's label states its dots in words. */
export function CalendarLegend() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.legend, { borderColor: colors.border }]}>
      <View style={styles.entries}>
        {Object.entries(DOT_LABELS).map(([dotState, label]) => (
          <LegendEntry key={dotState} label={label}>
            <CalendarDot dotState={dotState} />
          </LegendEntry>
        ))}
        <LegendEntry label="Closed">
          <View style={[styles.swatch, { backgroundColor: colors.inset }]} />
        </LegendEntry>
      </View>
      <AppText variant="caption" tone="tertiary" isCentered>
        Left dot: opening. Right dot: closing.
      </AppText>
    </View>
  );
}

function LegendEntry({ label, children }) {
  return (
    <View style={styles.entry}>
      {children}
      <AppText variant="caption" tone="tertiary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACE.xs, paddingTop: SPACE.md, borderTopWidth: 1 },
  entries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: 14, height: 14, borderRadius: SPACE.xs },
});
