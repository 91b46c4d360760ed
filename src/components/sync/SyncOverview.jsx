import { AppText } from '../common/AppText';
import { Columns } from '../common/Columns';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { DeviceList } from './DeviceList';
import { FailedChanges } from './FailedChanges';
import { SyncKeyCard } from './SyncKeyCard';
import { SyncStatusCard } from './SyncStatusCard';

/** The Sync screen with a working key. `sync` is the result of `useSyncSettings`. */
export function SyncOverview({ sync: { syncKey, serverUrl, actions } }) {
  return (
    <Columns>
      <>
        <SyncStatusCard />
        <FailedChanges />
        <SyncKeyCard syncKey={syncKey} />
      </>
      <>
        <DeviceList />
        <Section title="Manage">
          <RowGroup>
            <ListRow
              icon="key-outline"
              title="Replace the key"
              subtitle="If a device is lost or someone leaves"
              onPress={actions.replaceKey}
            />
            <ListRow
              icon="swap-horizontal-outline"
              title="Change to child"
              subtitle="Only view from this device"
              onPress={actions.becomeChild}
            />
            <ListRow
              icon="trash-outline"
              tone="error"
              title="Turn off sync"
              subtitle="Erases the server’s copy"
              onPress={actions.turnOff}
            />
          </RowGroup>
        </Section>
        <AppText variant="caption" tone="tertiary" isCentered selectable>
          Server: {serverUrl}
        </AppText>
      </>
    </Columns>
  );
}
