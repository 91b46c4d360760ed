import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { CORNER, DURATION_MS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ label, fraction, fillColor, trackColor }) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: DURATION_MS.slow }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor ?? colors.inset }]}
    >
      <Animated.View
        style={[styles.bar, { backgroundColor: fillColor ?? colors.accent.text }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: CORNER.round },
});
