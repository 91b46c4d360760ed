import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/layout';
import { getInitials } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

export function Avatar({ name, tone = 'accent' }) {
  const { fill, border } = useTheme().colors[tone];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: fill, borderColor: border }]}>
      <AppText variant="smallLabel" tone={tone} allowFontScaling={false} numberOfLines={1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: 1,
  },
});
