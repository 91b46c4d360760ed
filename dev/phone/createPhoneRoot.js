import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { createDeviceServices } from '../../src/services/device/createDeviceServices';
import { createLauncher } from '../createLauncher';
import { getDevApiUrl } from '../getDevApiUrl';
import { SAMPLE_PIN } from '../sampleData/createSampleCafe';

/** Runs the app on the real adapters, and adds the data controls to the Expo dev menu. */
export function createPhoneRoot() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const launcher = createLauncher({
    services: createDeviceServices(getDevApiUrl(hostname)),
    clearKeyValueStore: () => AsyncStorage.clear(),
  });

  registerDevMenuItems([
    { name: 'Empty install', callback: launcher.reset, shouldCollapse: true },
    {
      name: `Sample café (PIN ${SAMPLE_PIN})`,
      callback: launcher.loadSampleCafe,
      shouldCollapse: true,
    },
  ]);
  launcher.start();
  return launcher.LaunchedApp;
}
