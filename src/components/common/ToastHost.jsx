import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SHADOW, SIZE, SPACE } from '../../constants/layout';
import { Notice } from './Notice';

const NO_ANIMATION = { type: 'timing', duration: 0 };

const TOAST_CONFIG = {
  notice: ({ isVisible, text1, text2, props }) => (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Notice tone={props.tone} title={text1} message={text2} style={styles.notice} />
    </View>
  ),
};

/**
 * Draws the toasts of `showToast` below the status bar, or at `topOffset` in its parent.
 * The last host mounted gets them.
 */
export function ToastHost({ topOffset }) {
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      type="notice"
      config={TOAST_CONFIG}
      topOffset={topOffset ?? top + SPACE.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: SIZE.columnMaxWidth,
    paddingHorizontal: SPACE.lg,
    pointerEvents: 'none',
  },
  notice: { boxShadow: SHADOW.floating },
});
