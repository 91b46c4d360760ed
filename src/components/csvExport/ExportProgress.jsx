import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

const LABEL = 'Preparing the file';

export function ExportProgress({ fraction }) {
  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.labels}>
        <AppText variant="smallLabel">{LABEL}</AppText>
        <AppText variant="smallLabel" tone="accent">{`${Math.round(fraction * 100)}%`}</AppText>
      </View>
      <ProgressBar label={LABEL} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
