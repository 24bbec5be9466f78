import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device without a vibration motor rejects; feedback is optional, so the rejection is dropped.
function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => undefined);
}

export function playSuccessHaptic(): void {
  ignoreRejection(notificationAsync(NotificationFeedbackType.Success));
}

export function playErrorHaptic(): void {
  ignoreRejection(notificationAsync(NotificationFeedbackType.Error));
}

export function playSelectionHaptic(): void {
  ignoreRejection(selectionAsync());
}
