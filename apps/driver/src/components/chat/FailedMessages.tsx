import type { UnsentMessage } from "@haulpost/client";
import { type Channel, text } from "@haulpost/core";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactElement, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { Avatar, Banner, ListRow } from "../../ui";
import { useChat, useDriver } from "../../use-client";
import type { Attempt } from "../use-attempt";
import { unsentPreview } from "./channel-preview";
import { fromUnsent } from "./message-rows";
import { MessageOptions } from "./MessageOptions";

const words = text.chat.unsent;

/** Heads the list of channels: one tap to retry all, and a row for each message whose conversation cannot be opened. */
export function FailedMessages({ attempt }: { attempt: Attempt }): ReactElement {
  const { chat } = useDriver();
  const channels = useChat((state) => state.channels);
  const failed = useChat(
    useShallow(({ unsent }) => unsent.filter(({ deliveryState }) => deliveryState === "failed")),
  );
  const [chosenId, setChosenId] = useState<string | null>(null);

  const channelOf = ({ channelId }: UnsentMessage): Channel | undefined =>
    channels.find(({ id }) => id === channelId);
  const stranded = failed.filter((message) => !channelOf(message)?.joined);
  const retryIds = failed.filter((message) => !stranded.includes(message)).map(({ id }) => id);
  const chosen = stranded.find(({ id }) => id === chosenId);
  return (
    <>
      {retryIds.length > 0 && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={`${words.count(retryIds.length)}.`}
          action={{ label: words.retry(retryIds.length), onPress: () => chat.retry(...retryIds) }}
          testID="failed-messages"
        />
      )}
      {stranded.map((message) => (
        <ListRow
          key={message.id}
          title={
            message.channelId === null ? text.chat.list.notSent : words.stranded(channelOf(message)?.title)
          }
          subtitle={message.channelId === null ? (message.problem ?? "") : unsentPreview(message)}
          leading={<Avatar icon={CircleAlert} ink="brandText" />}
          chevron
          onPress={() => setChosenId(message.id)}
          testID="stranded-message"
        />
      ))}
      {chosen && (
        <MessageOptions
          message={fromUnsent(chosen)}
          channel={channelOf(chosen)}
          attempt={attempt}
          onClose={() => setChosenId(null)}
        />
      )}
    </>
  );
}
