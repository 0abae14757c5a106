// expo-notifications. An identifier replaces its like, and a scheduled one is kept apart from a shown one.
import { Platform } from "react-native";
import type { Phone } from "../phone";
import { subscribe, untilKilled } from "./system";

export function notificationModules(phone: Phone, killed: AbortSignal) {
  const whileAlive = untilKilled(killed);
  const channels = new Set<string>();
  const permission = () => ({ granted: phone.notificationsGrant === "granted", canAskAgain: true });

  function schedule({ identifier, content, trigger }) {
    if (trigger !== null && !trigger.type && !trigger.channelId)
      throw new TypeError("The trigger is invalid");
    if (Platform.OS === "android" && !channels.has(trigger?.channelId))
      throw new Error("Android would put this in its fallback channel");
    const notification = { ...content, identifier };
    if (trigger?.type !== "timeInterval") return phone.showNotification(notification);
    if (!(trigger.seconds > 0)) throw new Error("time interval must be greater than 0");
    phone.scheduled.set(identifier, { notification, dueAt: Date.now() + trigger.seconds * 1000 });
  }

  return {
    "expo-notifications": {
      AndroidImportance: { HIGH: 6 },
      SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
      setNotificationChannelAsync: async (id) => void channels.add(id),
      getPermissionsAsync: async () => permission(),
      async requestPermissionsAsync() {
        phone.notificationsGrant = "granted";
        return permission();
      },
      scheduleNotificationAsync: whileAlive(schedule),
      cancelScheduledNotificationAsync: whileAlive((id) => void phone.scheduled.delete(id)),
      dismissNotificationAsync: whileAlive((id) => void phone.shown.delete(id)),
      dismissAllNotificationsAsync: whileAlive(() => phone.shown.clear()),
      getLastNotificationResponse: () => phone.lastTap,
      clearLastNotificationResponse: () => (phone.lastTap = null),
      addNotificationResponseReceivedListener: (listener) => subscribe(phone, "tap", listener),
    },
  };
}
