import { StyleSheet } from 'react-native';
import { CORNER, SIZE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. `label` is read by screen readers. */
export function IconButton({ icon, label, iconColor, isDisabled, style, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[
        styles.button,
        { backgroundColor: colors.card, borderColor: colors.buttonBorder },
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: 1,
  },
  disabled: { opacity: 0.4 },
});
