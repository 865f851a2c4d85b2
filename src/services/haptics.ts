import * as Haptics from 'expo-haptics';

// Feedback is optional: a device without a haptic engine rejects, and the action still succeeds.
function ignoreRejection(): void {}

export function playStepHaptic(): void {
  Haptics.selectionAsync().catch(ignoreRejection);
}

export function playSaveHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreRejection);
}

export function playWarningHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignoreRejection);
}
