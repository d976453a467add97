import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

// A phone without a vibration motor rejects; the action itself has succeeded.
const ignoreFailure = (): void => undefined;

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreFailure);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
}
