import { text } from "@haulpost/core";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { Banner } from "../../ui";
import { useChat } from "../../use-client";
import type { Attempt } from "../use-attempt";

/** What every chat screen pins under its title: why its last action failed, or else "Offline". */
export function ChatBanners({ attempt }: { attempt?: Attempt }): ReactElement | null {
  const isOffline = useChat((chat) => chat.connection === "offline");
  if (attempt?.problem) {
    const action = { label: text.common.close, onPress: attempt.dismiss };
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        message={attempt.problem}
        action={action}
        testID="chat-problem"
      />
    );
  }
  return isOffline ? (
    <Banner tone="warning" icon={CloudOff} {...text.chat.offline} testID="chat-offline" />
  ) : null;
}
