// Local notifications only. Asking for a push token would contact Expo, Google or Apple.
import type { Notice, NoticeTarget } from "@haulpost/client";
import { text } from "@haulpost/core";
import * as Notifications from "expo-notifications";
import { newLocalId } from "./local-id";

const CHANNEL_ID = "notices";

/** Android shows no prompt and no banner until a channel exists. On iOS this does nothing. */
const ensureChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: text.device.noticeChannel,
    // eslint-disable-next-line import/namespace -- the rule cannot parse the file that exports it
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

export function notify({ title, body, target }: Notice): void {
  ensureChannel()
    .then(() =>
      Notifications.scheduleNotificationAsync({
        identifier: newLocalId(),
        content: { title, body, sound: true, data: target ?? {} },
        trigger: { channelId: CHANNEL_ID },
      }),
    )
    // Notifications may be switched off, and the lists show the same news.
    .catch(() => undefined);
}

function targetOf({ notification }: Notifications.NotificationResponse): NoticeTarget {
  const { taskId, channelId } = notification.request.content.data ?? {};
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
