import { ListRow } from '../common/ListRow';

export function SyncSettingsRow() {
  return <ListRow icon="cloud-outline" title="Sync" subtitle="Off" />;
}
