import { text } from "@haulpost/core";
import Bell from "lucide-react-native/icons/bell";
import { type ReactElement, useEffect, useState } from "react";
import { askNotifications, canAskNotifications } from "../platform/permissions";
import { Banner } from "../ui";

/** Explains the OS's notification prompt before opening it, for as long as the OS would still ask. */
export function NotificationsBanner(): ReactElement | null {
  const [canAsk, setCanAsk] = useState(false);
  useEffect(() => {
    void canAskNotifications().then(setCanAsk);
  }, []);
  if (!canAsk) return null;

  const { title, message, action } = text.tasks.notifications;
  return (
    <Banner
      tone="info"
      icon={Bell}
      title={title}
      message={message}
      action={{ label: action, onPress: () => void askNotifications().then(() => setCanAsk(false)) }}
      testID="notifications-banner"
    />
  );
}
