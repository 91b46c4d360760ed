import Ionicons from '@expo/vector-icons/Ionicons';
import { SIZE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { getToneColor } from './AppText';

/** A decorative Ionicons glyph. `color` overrides `tone` on a surface that ignores the theme. */
export function Icon({ name, size = SIZE.icon, tone = 'primary', color, style }) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getToneColor(colors, tone)}
      style={style}
    />
  );
}
