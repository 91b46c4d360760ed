import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import { formatFileSize } from '../../domain/backupFiles';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

export function BackupFileRow({ file: { name, byteCount } }) {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.row, { backgroundColor: colors.page }]}>
      <IconTile icon="document-lock-outline" />
      <View style={styles.text}>
        <AppText variant="smallLabel" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" tone="tertiary">
          Encrypted · {formatFileSize(byteCount)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: CORNER.control,
  },
  text: { flex: 1 },
});
