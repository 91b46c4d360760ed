/** `getOpenCount` returns how often the app opened the device's settings. */
export function createFakeDeviceSettings() {
  let openCount = 0;

  return {
    async open() {
      openCount += 1;
    },
    getOpenCount: () => openCount,
  };
}
