import * as Haptics from 'expo-haptics';

/** Haptic feedback is optional, so a device that cannot play it is not an error. */
function ignoreFailure(playback) {
  playback.catch(() => {});
}

export const haptics = {
  playSuccess: () =>
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  playError: () => ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
  playSelection: () => ignoreFailure(Haptics.selectionAsync()),
  playImpact: () => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
};
