import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

/**
 * A padded surface. It has no shadow, because a shadow on the container of a focused `TextInput`
 * can blur the input on iOS and Android.
 */
export function Card({ tone, style, ...viewProps }) {
  const { colors } = useTheme();
  const surface = tone
    ? { backgroundColor: colors[tone].fill, borderColor: colors[tone].border }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return <View style={[styles.card, surface, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: CORNER.card, borderWidth: 1 },
});
