import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { FIXED_COLORS, LIGHT_COLORS } from '../../constants/colors';
import { CORNER, DURATION_MS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** The ✓, ○ or ! of `status`. It pulses when `status` changes. */
export function StatusMark({ status }) {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const previousStatusRef = useRef(status);

  useEffect(() => {
    if (previousStatusRef.current === status) return;
    previousStatusRef.current = status;
    const timing = { duration: DURATION_MS.fast };
    scale.set(withSequence(withTiming(1.2, timing), withTiming(1, timing)));
  }, [status, scale]);

  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const surface = {
    done: { backgroundColor: colors.success.text },
    attention: { backgroundColor: FIXED_COLORS.attention },
    unconfirmed: { borderWidth: 2, borderColor: colors.text.tertiary },
  }[status];

  return (
    <Animated.View aria-hidden style={[styles.mark, surface, scaleStyle]}>
      {status === 'done' && <Icon name="checkmark" tone="inverse" />}
      {status === 'attention' && (
        <AppText variant="heading" allowFontScaling={false} style={styles.exclamation}>
          !
        </AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
  exclamation: { fontSize: 18, color: LIGHT_COLORS.text.primary },
});
