import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * A row of a `RowGroup`. It starts with `leading` or an `icon` tile, and ends with `trailing` or,
 * when it has `onPress`, a chevron. Pass `trailing={null}` for neither.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading = icon && <IconTile icon={icon} tone={tone} />,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" tone="tertiary" size={18} />,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="label" tone={tone === 'error' ? 'error' : 'primary'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="tertiary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={[rowStyles.row, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={[rowStyles.row, style]}
      pressedStyle={{ backgroundColor: colors.inset }}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});

const styles = StyleSheet.create({
  text: { flex: 1 },
});
