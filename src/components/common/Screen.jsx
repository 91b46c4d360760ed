import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { ScreenHeader } from './ScreenHeader';

/** The page colour, clear of the status bar, side notches and the keyboard. Tabs use it directly. */
export function Page({ children }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/**
 * A pushed screen: header, one column of content and a pinned `footer`.
 * Set `isScrollable={false}` when `children` is a list that scrolls itself.
 */
export function Screen({
  title,
  headerAction,
  onBack,
  footer,
  isScrollable = true,
  maxWidth = SIZE.columnMaxWidth,
  scrollRef,
  children,
}) {
  const { colors } = useTheme();
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, SPACE.lg);
  return (
    <Page>
      <ScreenHeader title={title} action={headerAction} onBack={onBack} />
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            { maxWidth, paddingBottom: footer ? SPACE.lg : bottomPadding },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill, { maxWidth }]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { backgroundColor: colors.card, borderColor: colors.border }]}>
          <View style={[styles.column, styles.footerContent, { paddingBottom: bottomPadding }]}>
            {footer}
          </View>
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  footer: { borderTopWidth: 1 },
  footerContent: {
    maxWidth: SIZE.columnMaxWidth,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
  },
});
