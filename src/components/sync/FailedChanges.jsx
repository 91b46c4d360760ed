import { getRecordKey } from '../../domain/records';
import { describeRecord } from '../../domain/syncMessages';
import { formatCount } from '../../domain/text';
import { useFailedChanges } from '../../hooks/sync/useFailedChanges';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

export function FailedChanges() {
  const { failedCount, entries, isRetrying, retryChanges } = useFailedChanges();
  if (failedCount === 0) return null;

  const unlistedCount = failedCount - entries.length;
  return (
    <Section title={formatCount(failedCount, 'failed change')}>
      <AppText variant="smallBody" tone="secondary">
        Refused by the server, and still saved on this device.
      </AppText>
      <RowGroup>
        {entries.map(({ record, syncError }) => (
          <ListRow
            key={getRecordKey(record)}
            icon="alert-circle-outline"
            tone="warning"
            title={describeRecord(record)}
            subtitle={syncError}
          />
        ))}
        {unlistedCount > 0 && entries.length > 0 && <ListRow title={`And ${unlistedCount} more`} />}
      </RowGroup>
      <Button label="Try again" icon="refresh" isBusy={isRetrying} onPress={retryChanges} />
    </Section>
  );
}
