import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';

const LABEL = 'Preparing the file';

export function ExportProgress({ fraction, onCancel }) {
  return (
    <View style={styles.progress}>
      <View style={styles.header}>
        <AppText aria-hidden variant="smallLabel" style={styles.label}>
          {`${LABEL} · ${Math.round(fraction * 100)}%`}
        </AppText>
        <Button label="Cancel" variant="text" onPress={onCancel} style={styles.cancelButton} />
      </View>
      <ProgressBar label={LABEL} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: -SPACE.sm, paddingBottom: SPACE.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  cancelButton: { paddingRight: 0 },
});
