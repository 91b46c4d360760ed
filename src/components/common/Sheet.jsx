import { useContext, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, DURATION_MS, SPACE } from '../../constants/layout';
import { IsCoveredByGateContext } from '../../hooks/useAdminAccess';
import { useTheme } from '../../hooks/useTheme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SLIDE_DISTANCE = 96;
const MAX_WIDTH = 520;

/**
 * A bottom sheet, centred on a tablet. `sheet` is the result of `useSheet`. `onDismiss` runs on the
 * close button, the scrim and Android's back button.
 */
export function Sheet({ sheet, onDismiss = sheet.close, ...contentProps }) {
  const isCoveredByGate = useContext(IsCoveredByGateContext);
  if (sheet.phase === 'closed' || isCoveredByGate) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <SheetContent isOpen={sheet.phase === 'open'} onDismiss={onDismiss} {...contentProps} />
    </Modal>
  );
}

function SheetContent({ isOpen, onDismiss, title, message, children }) {
  const { colors } = useTheme();
  const { isWide } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, { duration: DURATION_MS.sheet }));
  }, [isOpen, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.root,
        isWide && styles.wideRoot,
        { paddingTop: insets.top + SPACE.md, pointerEvents: isOpen ? 'auto' : 'none' },
      ]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable aria-hidden focusable={false} onPress={() => onDismiss()} style={styles.scrim} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onDismiss}
        style={[
          styles.panel,
          isWide && styles.widePanel,
          { backgroundColor: colors.card, borderColor: colors.border },
          panelStyle,
        ]}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !isWide && { paddingBottom: insets.bottom + SPACE.lg },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={() => onDismiss()} />
          </View>
          {message ? (
            <AppText tone="secondary" style={styles.message}>
              {message}
            </AppText>
          ) : null}
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideRoot: { justifyContent: 'center' },
  scrim: { flex: 1 },
  panel: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  widePanel: { borderRadius: CORNER.sheet, borderWidth: 1, marginBottom: SPACE.md },
  content: { gap: SPACE.md, padding: 20 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  title: { flex: 1, paddingTop: SPACE.sm },
  message: { marginTop: -SPACE.xs, marginBottom: SPACE.xs },
});
