import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FIXED_COLORS } from '../../constants/colors';
import { CORNER, DURATION_MS, SIZE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

export function Toggle({ label, isOn, onChange }) {
  const { colors, isDark } = useTheme();
  const [lightTrackColor, darkTrackColor] = FIXED_COLORS.folderGradients.opening;
  const onColor = isDark ? darkTrackColor : lightTrackColor;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATION_MS.fast }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: isOn ? onColor : colors.control }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  track: { width: 46, padding: 3, borderRadius: CORNER.round },
  thumb: { width: 22, height: 22, borderRadius: CORNER.round, backgroundColor: FIXED_COLORS.white },
});
