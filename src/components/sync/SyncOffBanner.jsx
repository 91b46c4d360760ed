export function SyncOffBanner() {
  return null;
}
