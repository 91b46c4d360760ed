import { ActivityIndicator, StyleSheet } from 'react-native';
import { SIZE } from '../../constants/layout';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

export function SyncStatusCard() {
  const { colors } = useTheme();
  const { summary, lastSyncText, problem, isSyncing, syncNow } = useSyncStatus();
  return (
    <Section title="Status">
      <RowGroup>
        <ListRow
          icon={summary.icon}
          tone={summary.tone}
          title={summary.label}
          subtitle={lastSyncText}
          trailing={
            isSyncing ? (
              <ActivityIndicator
                aria-label="Syncing"
                color={colors.accent.text}
                style={styles.spinner}
              />
            ) : (
              <IconButton icon="refresh" label="Sync now" onPress={syncNow} />
            )
          }
        />
      </RowGroup>
      {problem && <Notice {...problem} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  spinner: { width: SIZE.touchTarget, height: SIZE.touchTarget },
});
