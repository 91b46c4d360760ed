/** Returns the sync server's address for an app served from `hostname`, or null if none is set. */
export function getDevApiUrl(hostname) {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT;
  return process.env.EXPO_PUBLIC_API_URL || (port ? `http://${hostname}:${port}` : null);
}
