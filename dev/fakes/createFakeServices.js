import { createFakeClipboard } from './createFakeClipboard';
import { createFakeDatabase } from './createFakeDatabase';
import { createFakeDatePicker } from './createFakeDatePicker';
import { createFakeDeviceSettings } from './createFakeDeviceSettings';
import { createFakeDisk } from './createFakeDisk';
import { createFakeFiles } from './createFakeFiles';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeKeepAwake } from './createFakeKeepAwake';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeLocale } from './createFakeLocale';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakePhotoLibrary } from './createFakePhotoLibrary';
import { createFakePrinting } from './createFakePrinting';
import { createFakeSharing } from './createFakeSharing';
import { createFakeSplashScreen } from './createFakeSplashScreen';

/**
 * The fakes that Jest and the browser share: every service except `camera`, `crypto` and `cipher`,
 * plus `disk`, which controls the three stores. It imports nothing from React Native.
 */
export function createFakeServices({ sqlDatabase, onDatabaseWrite, createEntries }) {
  const disk = createFakeDisk();
  const files = createFakeFiles();
  const database = createFakeDatabase({ disk, sqlDatabase, onWrite: onDatabaseWrite });
  const createStore = (storeName) =>
    createFakeKeyValueStore({ disk, storeName, entries: createEntries?.(storeName) });

  return {
    api: null,
    clipboard: createFakeClipboard(),
    datePicker: createFakeDatePicker(),
    deviceSettings: createFakeDeviceSettings(),
    disk,
    files,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    keyValueStore: createStore('keyValueStore'),
    locale: createFakeLocale(),
    network: createFakeNetwork(),
    openDatabase: async () => database,
    photoLibrary: createFakePhotoLibrary(files),
    printing: createFakePrinting(),
    secureStore: createStore('secureStore'),
    sharing: createFakeSharing(files),
    splashScreen: createFakeSplashScreen(),
  };
}
