import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { Pill } from '../common/Pill';

export function SyncBadge() {
  const { isOn, ...summary } = useSyncSummary();
  return isOn ? <Pill {...summary} /> : null;
}
