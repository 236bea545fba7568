import {
  ImpactFeedbackStyle,
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

// A device without a vibrator rejects, which must not fail the action that it accompanies.
function ignoreFailure(promise) {
  promise.catch(() => {});
}

export function createHapticsAdapter() {
  return {
    playSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
    playRefusal: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
    playLift: () => ignoreFailure(impactAsync(ImpactFeedbackStyle.Medium)),
  };
}
