/** `notifications` lists each call as `{ deviceId, message }`. */
export function createFakeNotifier() {
  const notifications = [];

  return {
    notifications,
    notify(deviceId, message) {
      notifications.push({ deviceId, message });
    },
  };
}
