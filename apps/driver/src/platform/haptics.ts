import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { log } from "./log";

function buzz(type: NotificationFeedbackType): void {
  void log.attempt("vibrate", notificationAsync(type));
}

export const haptics = {
  success: (): void => buzz(NotificationFeedbackType.Success),
  error: (): void => buzz(NotificationFeedbackType.Error),
};
