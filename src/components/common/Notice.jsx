import { StyleSheet, View } from 'react-native';
import { CORNER, SIZE, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'close-circle',
};

/** A tinted message. `action` is an optional `{ label, onPress }`. */
export function Notice({
  tone = 'accent',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  style,
}) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[tone].fill, borderColor: colors[tone].border },
        style,
      ]}
    >
      <Icon name={icon} tone={tone} style={styles.icon} />
      <View style={styles.text}>
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="smallBody" tone={tone}>
            {message}
          </AppText>
        ) : null}
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="smallLabel" tone={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.control,
    borderWidth: 1,
  },
  icon: { marginTop: 1 },
  text: { flex: 1, gap: 2 },
  action: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingVertical: SPACE.md,
    marginTop: -SPACE.sm,
    marginBottom: -SPACE.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
