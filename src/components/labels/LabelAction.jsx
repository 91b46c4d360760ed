import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER, SIZE, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** A tile button with its icon above its label. */
export function LabelAction({ icon, label, isBusy, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.text.primary} style={styles.icon} />
      ) : (
        <Icon name={icon} size={SIZE.iconLarge} style={styles.icon} />
      )}
      <AppText variant="smallLabel" isCentered isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.control,
    borderWidth: 1,
  },
  icon: { minHeight: 28 },
});
