import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

function buzz(type: NotificationFeedbackType): void {
  // A phone with no vibrator has nothing to report.
  notificationAsync(type).catch(() => undefined);
}

export const haptics = {
  success: (): void => buzz(NotificationFeedbackType.Success),
  error: (): void => buzz(NotificationFeedbackType.Error),
};
