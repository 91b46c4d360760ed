import { useSelector } from 'react-redux';
import {
  selectConnection,
  selectFailedCount,
  selectPendingCount,
} from '../../redux/selectors/syncSelectors';

/** Returns the `{ label, icon, tone }` of the sync state, and whether sync is on. */
export function useSyncSummary() {
  const connection = useSelector(selectConnection);
  const isOn = connection === 'online' || connection === 'offline';
  const pendingCount = useSelector((state) => (isOn ? selectPendingCount(state) : 0));
  const failedCount = useSelector((state) => (isOn ? selectFailedCount(state) : 0));

  if (!isOn) return { isOn, label: 'Sync off', icon: 'cloud-offline-outline', tone: 'neutral' };
  if (pendingCount + failedCount > 0) {
    const label = `Pending ${pendingCount + failedCount}`;
    return failedCount > 0
      ? { isOn, label, icon: 'alert-circle-outline', tone: 'warning' }
      : { isOn, label, icon: 'cloud-upload-outline', tone: 'neutral' };
  }
  return connection === 'offline'
    ? { isOn, label: 'Offline', icon: 'cloud-offline-outline', tone: 'neutral' }
    : { isOn, label: 'Synced', icon: 'cloud-done-outline', tone: 'success' };
}
