import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function PinKeypad({ isDisabled, onDigit, onDelete }) {
  const { colors, cardShadow } = useTheme();
  const { isShort } = useWindowLayout();
  const keySize = { width: 72, height: isShort ? 48 : 72 };
  const rowGap = isShort ? SPACE.sm : SPACE.md;

  const renderDigit = (digit) => (
    <Touchable
      key={digit}
      aria-label={digit}
      isDisabled={isDisabled}
      onPress={() => onDigit(digit)}
      pressedStyle={{ backgroundColor: colors.accent.fill, borderColor: colors.accent.border }}
      style={[
        styles.key,
        styles.digitKey,
        keySize,
        { backgroundColor: colors.card, borderColor: colors.border, boxShadow: cardShadow },
      ]}
    >
      <AppText isCompact style={styles.digit}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <View style={[{ gap: rowGap }, isDisabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={keySize} />
        {renderDigit('0')}
        <Touchable
          aria-label="Delete last digit"
          isDisabled={isDisabled}
          onPress={onDelete}
          style={[styles.key, keySize]}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xl },
  key: { alignItems: 'center', justifyContent: 'center' },
  digitKey: { borderRadius: CORNER.round, borderWidth: 1 },
  digit: { fontSize: 28, lineHeight: 34 },
  disabled: { opacity: 0.4 },
});
