import { text } from "@haulpost/core";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { EmptyHint, Loading } from "../../ui";
import { useChat, useDriver } from "../../use-client";

/** What a chat screen shows on a phone that has not had a channel list yet. */
export function ListPending(): ReactElement {
  const driver = useDriver();
  const isOffline = useChat((chat) => chat.connection === "offline");
  if (!isOffline) return <Loading />;
  const action = { label: text.common.retry, onPress: () => void driver.chat.refresh() };
  return (
    <EmptyHint
      icon={CloudOff}
      title={text.common.offline}
      hint={text.chat.list.offlineHint}
      action={action}
    />
  );
}
