import { useColumnsMaxWidth } from '../components/common/Columns';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { MessagePanel } from '../components/common/MessagePanel';
import { Screen } from '../components/common/Screen';
import { BusyPanel } from '../components/sync/BusyPanel';
import { SyncOverview } from '../components/sync/SyncOverview';
import { SyncSetup } from '../components/sync/SyncSetup';
import { useSyncSettings } from '../hooks/sync/useSyncSettings';

export function SyncScreen() {
  const sync = useSyncSettings();
  const columnsMaxWidth = useColumnsMaxWidth();
  const hasColumns = sync.isOn && !sync.isChanging;
  return (
    <Screen title="Sync" maxWidth={hasColumns ? columnsMaxWidth : undefined}>
      <SyncContent sync={sync} />
      <ConfirmSheet confirmation={sync.confirmation} />
    </Screen>
  );
}

function SyncContent({ sync }) {
  if (sync.serverUrl === null) {
    return (
      <MessagePanel
        icon="cloud-offline-outline"
        tone="neutral"
        title="Sync is unavailable"
        message="This version of Flipsign was built without a sync server, so sync and the Child role cannot be used. Everything is saved on this device."
      />
    );
  }
  if (sync.isChanging) return <BusyPanel />;
  return sync.isOn ? <SyncOverview sync={sync} /> : <SyncSetup sync={sync} />;
}
