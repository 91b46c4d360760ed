import { StyleSheet, View } from 'react-native';
import { CORNER, SIZE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'accent', isLarge = false }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.large,
        { backgroundColor: colors[tone].fill, borderColor: colors[tone].border },
      ]}
    >
      <Icon name={icon} tone={tone} size={isLarge ? 28 : SIZE.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.tile,
    borderWidth: 1,
  },
  large: { width: 56, height: 56, borderRadius: CORNER.control },
});
