import { useSyncLoop } from '../../hooks/sync/useSyncLoop';
import { FirstDownloadOverlay } from './FirstDownloadOverlay';

/** Mounted once, above the navigator, so that it outlives a change of role. */
export function SyncRunner() {
  useSyncLoop();
  return <FirstDownloadOverlay />;
}
