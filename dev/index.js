import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each branch loads modules that fail at import on the other platform.
const createRoot =
  Platform.OS === 'web'
    ? require('./browser/createBrowserRoot').createBrowserRoot
    : require('./phone/createPhoneRoot').createPhoneRoot;

registerRootComponent(createRoot());
