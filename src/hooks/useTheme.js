import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../constants/colors';
import { SHADOW } from '../constants/layout';

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS, cardShadow: SHADOW.card };
const DARK_THEME = { isDark: true, colors: DARK_COLORS, cardShadow: undefined };

export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
