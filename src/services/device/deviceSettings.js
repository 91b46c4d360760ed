import { Linking } from 'react-native';

export const deviceSettings = {
  open: () => Linking.openSettings(),
};
