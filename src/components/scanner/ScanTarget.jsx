import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';

/** The item being confirmed. It never shows the expected code. */
export function ScanTarget({ title, locationName, style }) {
  return (
    <View accessible style={[styles.target, style]}>
      <IconTile icon="qr-code-outline" />
      <View style={styles.text}>
        <AppText variant="subheading">{title}</AppText>
        {locationName && (
          <View style={styles.location}>
            <Icon name="location-outline" tone="tertiary" size={14} />
            <AppText variant="caption" tone="tertiary" style={styles.text}>
              {locationName}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
  location: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
