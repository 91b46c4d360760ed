import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CORNER, SIZE, SPACE } from '../../constants/layout';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/typography';
import { countCodePoints } from '../../domain/text';
import { useAdminAccess } from '../../hooks/useAdminAccess';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

/**
 * A labelled input. `lengthLimit` shows a counter of code points; the input never cuts text off, so
 * the form's schema must enforce the limit. `trailing` is drawn inside the box.
 */
export function TextField({
  label,
  hint,
  error,
  lengthLimit,
  trailing,
  textVariant = 'body',
  value,
  onChangeText,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const { recordActivity } = useAdminAccess();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TEXT_STYLES[textVariant];
  const length = countCodePoints(value.trim());
  const restingBorderColor = isFocused ? colors.accent.text : colors.control;

  function changeText(text) {
    recordActivity();
    onChangeText(text);
  }

  return (
    <View style={styles.field}>
      <View>
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {lengthLimit && (
            <AppText variant="caption" tone={length > lengthLimit ? 'error' : 'tertiary'}>
              {length} / {lengthLimit}
            </AppText>
          )}
        </View>
        {hint && (
          <AppText variant="caption" tone="tertiary">
            {hint}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card },
          { borderColor: error ? colors.error.text : restingBorderColor },
        ]}
      >
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.text.tertiary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.default}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { fontFamily, fontSize, color: colors.text.primary },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  label: { flex: 1 },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: CORNER.control, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, maxHeight: 200, paddingTop: 14, textAlignVertical: 'top' },
});
