import type { Conversation } from "@haulpost/client";
import { text, type Channel } from "@haulpost/core";
import { useNavigation } from "@react-navigation/native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";
import type { StackNavigation } from "../../navigation/routes";
import { useColumnWidth } from "../../theme";
import { EmptyHint, Loading } from "../../ui";
import { useChat, useDriver, useOwnId } from "../../use-client";
import type { Attempt } from "../use-attempt";
import { messageRows } from "./message-rows";
import { MessageList } from "./MessageList";
import { MessageOptions } from "./MessageOptions";

interface Props {
  channel: Channel;
  conversation: Conversation;
  attempt: Attempt;
}

const words = text.chat.conversation;

/** The messages of a conversation, or the reason why there are none to show. */
export function ConversationBody({ channel, conversation, attempt }: Props): ReactElement {
  const driver = useDriver();
  const navigation = useNavigation<StackNavigation>();
  const ownId = useOwnId();
  const width = useColumnWidth();
  const unsent = useChat(
    useShallow((chat) => chat.unsent.filter(({ channelId }) => channelId === channel.id)),
  );
  const [chosenId, setChosenId] = useState<string | null>(null);
  const showPhoto = useCallback(
    (photoId: string) => navigation.navigate("PhotoViewer", { photoId }),
    [navigation],
  );
  const { messages, hasOlder, loading } = conversation;

  // The unread line is placed once. Coming back from a photo enters the conversation again, and must not move it.
  const [opened, setOpened] = useState<Conversation | null>(null);
  if (opened === null && loading !== "opening") setOpened(conversation);
  const firstUnread = opened?.firstUnread ?? null;

  const rows = useMemo(
    () => messageRows({ messages, hasOlder, firstUnread }, unsent, ownId, channel.peerReadSeq),
    [messages, hasOlder, firstUnread, unsent, ownId, channel.peerReadSeq],
  );

  if (rows.length === 0 && loading === "opening") return <Loading />;
  if (rows.length === 0 && loading === "failed") {
    const action = { label: text.common.retry, onPress: () => void driver.chat.loadOlder(channel.id) };
    return <EmptyHint icon={CloudOff} title={words.notLoaded} hint={words.notLoadedHint} action={action} />;
  }
  if (rows.length === 0) {
    const hint = channel.scope === "support" ? words.emptyDispatcherHint : words.emptyHint;
    return <EmptyHint icon={MessagesSquare} title={words.empty} hint={hint} testID="conversation-empty" />;
  }

  // The list starts again at the unread line once that is known, since on a slow network the phone's own
  // history shows first. Also at a new width, where FlashList would lose its place and skip unread messages.
  const listKey = `${firstUnread?.seq}-${width}`;
  const chosen = chosenId === null ? undefined : rows.find(({ message }) => message.id === chosenId);
  return (
    <>
      <MessageList
        key={listKey}
        channel={channel}
        rows={rows}
        conversation={conversation}
        onOptions={setChosenId}
        onPhoto={showPhoto}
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
