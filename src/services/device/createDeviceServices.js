import { createApiClient } from '../api/createApiClient';
import { camera } from './camera';
import { cipher } from './cipher';
import { clipboard } from './clipboard';
import { crypto } from './crypto';
import { datePicker } from './datePicker';
import { deviceSettings } from './deviceSettings';
import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { keyValueStore } from './keyValueStore';
import { locale } from './locale';
import { network } from './network';
import { openDatabase } from './openDatabase';
import { photoLibrary } from './photoLibrary';
import { printing } from './printing';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { splashScreen } from './splashScreen';

/** Composes the real adapters. Without an `apiUrl`, `api` is null and the app works locally. */
export function createDeviceServices(apiUrl = process.env.EXPO_PUBLIC_API_URL) {
  return {
    api: apiUrl ? createApiClient(apiUrl) : null,
    camera,
    cipher,
    clipboard,
    crypto,
    datePicker,
    deviceSettings,
    files,
    haptics,
    keepAwake,
    keyValueStore,
    locale,
    network,
    openDatabase,
    photoLibrary,
    printing,
    secureStore,
    sharing,
    splashScreen,
  };
}
