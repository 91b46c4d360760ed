import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MessagePanel } from '../common/MessagePanel';
import { ProgressBar } from '../common/ProgressBar';

const STAGE_LABELS = {
  deriveKey: 'Preparing the passphrase',
  encrypt: 'Encrypting your records',
  authenticate: 'Checking the passphrase',
  decrypt: 'Opening the backup',
  validate: 'Checking every record',
  add: 'Adding what is missing',
};

/** Shows the `progress` of `useBackupTask` as a bar and a list of stages. */
export function TaskProgress({ icon, title, progress: { stageNames, stageName, fraction } }) {
  const currentIndex = stageNames.indexOf(stageName);
  return (
    <MessagePanel icon={icon} title={title} message="Keep Flipsign open.">
      <ProgressBar label={title} fraction={(currentIndex + fraction) / stageNames.length} />
      <View style={styles.stages}>
        {stageNames.map((name, index) => (
          <Stage
            key={name}
            label={STAGE_LABELS[name]}
            isCurrent={index === currentIndex}
            isFinished={index < currentIndex}
          />
        ))}
      </View>
    </MessagePanel>
  );
}

function Stage({ label, isCurrent, isFinished }) {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy={isCurrent} style={styles.stage}>
      <View style={styles.mark}>
        {isCurrent ? (
          <ActivityIndicator aria-hidden color={colors.accent.text} />
        ) : (
          <Icon
            name={isFinished ? 'checkmark-circle' : 'ellipse-outline'}
            tone={isFinished ? 'success' : 'tertiary'}
            size={SIZE.iconLarge}
          />
        )}
      </View>
      <AppText
        variant={isCurrent ? 'label' : 'body'}
        tone={isCurrent ? 'primary' : 'tertiary'}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stages: { gap: SPACE.md, paddingVertical: SPACE.sm },
  stage: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  mark: {
    width: SIZE.iconLarge,
    height: SIZE.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flex: 1 },
});
