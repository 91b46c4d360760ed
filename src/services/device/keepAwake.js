import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// On Android both calls reject once the activity is destroyed, when no screen is left to control.
export const keepAwake = {
  activate: () => void activateKeepAwakeAsync().catch(() => {}),
  deactivate: () => void deactivateKeepAwake().catch(() => {}),
};
