import { useSyncSummary } from '../../hooks/useSyncSummary';
import { Pill } from '../common/Pill';

export function SyncBadge() {
  const { isOn, ...summary } = useSyncSummary();
  return isOn ? <Pill {...summary} /> : null;
}
