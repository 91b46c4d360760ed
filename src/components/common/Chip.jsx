import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A selectable option. `role` is 'radio' for one of a set and 'checkbox' for a toggle. */
export function Chip({ label, icon, isSelected, role = 'radio', ...touchableProps }) {
  const { colors } = useTheme();
  const tone = isSelected ? 'inverse' : 'secondary';
  const surface = isSelected
    ? { backgroundColor: colors.text.primary, borderColor: colors.text.primary }
    : { backgroundColor: colors.card, borderColor: colors.buttonBorder };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, surface]}>
        {icon && <Icon name={icon} tone={tone} size={SIZE.iconSmall} />}
        <AppText variant="smallLabel" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, maxWidth: '100%', paddingVertical: SPACE.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: 18,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
