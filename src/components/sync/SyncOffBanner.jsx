import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CORNER, SIZE, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { selectConnection } from '../../redux/selectors/syncSelectors';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const BANNER_HEIGHT = 32;

const APPEARANCES_BY_CONNECTION = {
  off: { tone: 'neutral', detail: 'Saved on this device' },
  refused: { tone: 'warning', detail: 'Needs reconnecting' },
};

export function SyncOffBanner() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const appearance = APPEARANCES_BY_CONNECTION[useSelector(selectConnection)];
  if (!appearance) return null;

  const { tone, detail } = appearance;
  return (
    <Touchable
      aria-label={`Sync off, ${detail}`}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}
    >
      <View style={[styles.banner, { backgroundColor: colors[tone].fill }]}>
        <Icon name="cloud-offline-outline" tone={tone} size={SIZE.iconSmall} />
        <AppText variant="captionLabel" tone={tone} isCompact>
          Sync off
        </AppText>
        <AppText variant="caption" tone={tone} isCompact numberOfLines={1} style={styles.detail}>
          {detail}
        </AppText>
        <Icon name="chevron-forward" tone={tone} size={SIZE.iconSmall} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the gaps above and below the banner.
  target: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    marginVertical: (BANNER_HEIGHT - SIZE.touchTarget) / 2,
  },
  banner: {
    minHeight: BANNER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.tile,
  },
  detail: { flex: 1 },
});
