import { StyleSheet, View } from 'react-native';
import { CORNER, SHADOW, SIZE, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `options` is a list of `{ value, label, icon }`. `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset, borderColor: colors.border }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.raised, boxShadow: SHADOW.control },
              ]}
            >
              {option.icon && <Icon name={option.icon} tone={tone} size={18} />}
              <AppText variant="label" tone={tone} isCompact isCentered style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: CORNER.control, borderWidth: 1 },
  target: { flex: 1, minHeight: SIZE.touchTarget, padding: 3 },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.tile,
  },
  label: { flexShrink: 1 },
});
