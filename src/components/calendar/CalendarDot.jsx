import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

const DIAMETER = 10;

/** A full, half or empty circle. With a `dotState` of `null` it only reserves its space. */
export function CalendarDot({ dotState }) {
  const { success, warning, text } = useTheme().colors;
  const surface = {
    registered: { borderColor: success.text, backgroundColor: success.text },
    partial: { borderColor: warning.text },
    none: { borderColor: text.tertiary },
  }[dotState];
  return (
    <View style={[styles.dot, surface]}>
      {dotState === 'partial' && <View style={[styles.half, { backgroundColor: warning.text }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: CORNER.round,
    borderWidth: 1.5,
    borderColor: 'transparent',
    overflow: 'hidden',
  },
  half: { width: '50%', height: '100%' },
});
