import { Text } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

const LARGE_VARIANTS = new Set(['display', 'title', 'heading']);

/**
 * `variant` names one of `TEXT_STYLES`. `tone` is 'primary', 'secondary', 'tertiary', 'inverse' or a
 * tone of the theme. `isCompact` limits text scaling inside a control of fixed size.
 */
export function AppText({
  variant = 'body',
  tone = 'primary',
  isCentered = false,
  isCompact = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const maxScale = LARGE_VARIANTS.has(variant) ? MAX_FONT_SCALE.large : MAX_FONT_SCALE.default;
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE.compact : maxScale}
      style={[
        TEXT_STYLES[variant],
        { color: getToneColor(colors, tone) },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}

export function getToneColor(colors, tone) {
  return colors.text[tone] ?? colors[tone].text;
}
