// Local notifications only. Asking for a push token would contact Expo, Google or Apple.
/* eslint-disable import/namespace -- the rule cannot parse the files that export the enums */
import { type Notice, type Notices, type NoticeTarget, createSerial, noticeKey } from "@haulpost/client";
import { text } from "@haulpost/core";
import * as Notifications from "expo-notifications";
import { log } from "./log";

const CHANNEL_ID = "notices";

/** Android shows no prompt and no banner until a channel exists. On iOS this does nothing. */
const ensureChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: text.device.noticeChannel,
    importance: Notifications.AndroidImportance.HIGH,
  });

export async function askNotifications(): Promise<boolean> {
  await ensureChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Whether asking would show a prompt. The status cannot tell: Android says "denied" before the first one. */
export async function canAskNotifications(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return !granted && canAskAgain;
}

// In turn, or taking a notice back could overtake showing it.
const serially = createSerial();
const change = (action: string, work: () => Promise<unknown>): void =>
  void log.attempt(action, serially(work));

function schedule({ title, body, target }: Notice, trigger: Notifications.NotificationTriggerInput): void {
  change("show a notification", async () => {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: noticeKey(target),
      content: { title, body, sound: true, data: target ?? {} },
      trigger,
    });
  });
}

export const notices: Notices = {
  show: (notice) => schedule(notice, { channelId: CHANNEL_ID }),
  showLater: (notice, delayMs) =>
    schedule(notice, {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: Math.ceil(delayMs / 1000),
      channelId: CHANNEL_ID,
    }),
  clear: (target) =>
    change("clear a notification", async () => {
      await Notifications.cancelScheduledNotificationAsync(noticeKey(target));
      await Notifications.dismissNotificationAsync(noticeKey(target));
    }),
  clearAll: () => change("clear the notifications", () => Notifications.dismissAllNotificationsAsync()),
};

function targetOf({ notification }: Notifications.NotificationResponse): NoticeTarget {
  const { taskId, channelId, topic } = notification.request.content.data ?? {};
  if (topic === "unsent") return { topic };
  if (typeof taskId === "string") return { taskId };
  return typeof channelId === "string" ? { channelId } : null;
}

/** Hears each tap once, starting with the one that launched the app. Subscribe when ready to navigate. */
export function onNoticeTap(open: (target: NoticeTarget) => void): () => void {
  const handle = (response: Notifications.NotificationResponse): void => {
    Notifications.clearLastNotificationResponse();
    open(targetOf(response));
  };
  const launchTap = Notifications.getLastNotificationResponse();
  if (launchTap) handle(launchTap);
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
