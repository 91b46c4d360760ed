import { StyleSheet, View } from 'react-native';
import { CORNER, SIZE, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A small read-only status label. */
export function Pill({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: colors[tone].fill, borderColor: colors[tone].border },
      ]}
    >
      {icon && <Icon name={icon} tone={tone} size={SIZE.iconSmall} />}
      <AppText variant="captionLabel" tone={tone} isCompact>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    borderRadius: CORNER.round,
    borderWidth: 1,
  },
});
