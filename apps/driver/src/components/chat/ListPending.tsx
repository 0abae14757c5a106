import { text } from "@haulpost/core";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { client } from "../../client";
import { EmptyHint, Loading } from "../../ui";
import { useChat } from "../../use-client";

/** What a chat screen shows on a phone that has not had a channel list yet. */
export function ListPending(): ReactElement {
  const isOffline = useChat((chat) => chat.connection === "offline");
  if (!isOffline) return <Loading />;
  const action = { label: text.common.retry, onPress: () => void client.chat.refresh() };
  return (
    <EmptyHint
      icon={CloudOff}
      title={text.common.offline}
      hint={text.chat.list.offlineHint}
      action={action}
    />
  );
}
