import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import { PIN_LENGTH } from '../../domain/limits';
import { usePinEntry } from '../../hooks/pin/usePinEntry';
import { useTheme } from '../../hooks/useTheme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { PinKeypad } from './PinKeypad';

/**
 * Collects a PIN and calls `onSubmit(pin)` after the last digit. `error` replaces `message`.
 * `children` is drawn below the keypad.
 */
export function PinPrompt({
  icon = 'lock-closed-outline',
  title,
  message,
  error,
  isDisabled = false,
  onSubmit,
  children,
}) {
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();
  const { digitCount, addDigit, deleteDigit } = usePinEntry(onSubmit);
  const filledDot = { backgroundColor: colors.accent.text, borderColor: colors.accent.text };
  const emptyDot = { borderColor: colors.text.tertiary };

  return (
    <View style={[styles.prompt, { gap: isShort ? SPACE.md : 20 }]}>
      {!isShort && <IconTile icon={icon} tone={isDisabled ? 'error' : 'accent'} isLarge />}
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText tone={error ? 'error' : 'secondary'} isCentered>
          {error ?? message}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digitCount ? filledDot : emptyDot]} />
        ))}
      </View>
      <PinKeypad isDisabled={isDisabled} onDigit={addDigit} onDelete={deleteDigit} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  titles: { gap: SPACE.xs, maxWidth: 360 },
  dots: { flexDirection: 'row', gap: SPACE.lg, paddingBottom: SPACE.xs },
  dot: { width: 16, height: 16, borderRadius: CORNER.round, borderWidth: 2 },
});
