import { useSyncLoop } from '../../hooks/useSyncLoop';

export function SyncRunner() {
  useSyncLoop();
  return null;
}
