const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

/** The limit for writing and for reading a backup file. */
export const MAX_BACKUP_BYTE_COUNT = 100 * MEGABYTE;

export function getBackupFileName(date) {
  return `flipsign-${date}.flipsign`;
}

/** Returns "12 KB" or "40.3 MB", in the decimal units that phones' file managers use. */
export function formatFileSize(byteCount) {
  const kilobyteCount = Math.ceil(byteCount / KILOBYTE);
  if (kilobyteCount < MEGABYTE / KILOBYTE) return `${kilobyteCount} KB`;
  return `${Number((byteCount / MEGABYTE).toFixed(1))} MB`;
}
