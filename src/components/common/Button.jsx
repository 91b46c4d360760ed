import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER, SIZE, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText, getToneColor } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function getAppearance(colors, variant) {
  const { text, card, border, buttonBorder, inset, error } = colors;
  return {
    primary: { tone: 'inverse', backgroundColor: text.primary, borderColor: text.primary },
    secondary: { tone: 'primary', backgroundColor: card, borderColor: buttonBorder },
    destructive: { tone: 'error', backgroundColor: error.fill, borderColor: error.border },
    disabled: { tone: 'tertiary', backgroundColor: inset, borderColor: border },
    text: { tone: 'accent', borderColor: 'transparent', minHeight: SIZE.touchTarget },
  }[variant];
}

/** `variant` is 'primary' (one a screen), 'secondary', 'destructive' or 'text'. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  isCompact = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { tone, ...surface } = getAppearance(colors, isDisabled ? 'disabled' : variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, surface, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={getToneColor(colors, tone)} />}
      {!isBusy && icon && <Icon name={icon} tone={tone} />}
      <AppText
        variant={variant === 'text' || isCompact ? 'label' : 'subheading'}
        tone={tone}
        isCentered
        isCompact={isCompact}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
