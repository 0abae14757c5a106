import type { Conversation } from "@haulpost/client";
import { text, type Channel } from "@haulpost/core";
import { useNavigation } from "@react-navigation/native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useMemo, useState, type ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";
import { client } from "../../client";
import type { StackNavigation } from "../../navigation/routes";
import { EmptyHint, Loading } from "../../ui";
import type { Attempt } from "../use-attempt";
import { messageRows } from "./message-rows";
import { MessageList } from "./MessageList";
import { MessageOptions } from "./MessageOptions";
import { useChat, useOwnId } from "./use-chat";

interface Props {
  channel: Channel;
  conversation: Conversation;
  attempt: Attempt;
}

const words = text.chat.conversation;

/** The messages of a conversation, or the reason why there are none to show. */
export function ConversationBody({ channel, conversation, attempt }: Props): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const ownId = useOwnId();
  const unsent = useChat(
    useShallow((chat) => chat.unsent.filter(({ channelId }) => channelId === channel.id)),
  );
  const [chosenId, setChosenId] = useState<string | null>(null);
  const { messages, hasOlder, firstUnread, loading } = conversation;
  const rows = useMemo(
    () => messageRows({ messages, hasOlder, firstUnread }, unsent, ownId, channel.peerReadSeq),
    [messages, hasOlder, firstUnread, unsent, ownId, channel.peerReadSeq],
  );

  // The list is placed once. Coming back from a photo opens the conversation again, and must not move it.
  const [isPlaced, setPlaced] = useState(false);
  if (!isPlaced && loading !== "opening") setPlaced(true);
  if (!isPlaced) return <Loading />;

  if (rows.length === 0 && loading === "failed") {
    const action = { label: text.common.retry, onPress: () => void client.chat.loadOlder(channel.id) };
    return <EmptyHint icon={CloudOff} title={words.notLoaded} hint={words.notLoadedHint} action={action} />;
  }
  if (rows.length === 0) {
    const hint = channel.scope === "support" ? words.emptyDispatcherHint : words.emptyHint;
    return <EmptyHint icon={MessagesSquare} title={words.empty} hint={hint} testID="conversation-empty" />;
  }

  const chosen = chosenId === null ? undefined : rows.find(({ message }) => message.id === chosenId);
  return (
    <>
      <MessageList
        channel={channel}
        rows={rows}
        conversation={conversation}
        onOptions={(message) => setChosenId(message.id)}
        onPhoto={(photoId) => navigation.navigate("PhotoViewer", { photoId })}
      />
      {chosen && (
        <MessageOptions
          message={chosen.message}
          channel={channel}
          attempt={attempt}
          onClose={() => setChosenId(null)}
        />
      )}
    </>
  );
}
