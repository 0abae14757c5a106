import type { Conversation } from "@haulpost/client";
import { text, type Channel } from "@haulpost/core";
import { useNavigation } from "@react-navigation/native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useEffect, useMemo, useState, type ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";
import type { StackNavigation } from "../../navigation/routes";
import { useColumnWidth } from "../../theme";
import { EmptyHint, Loading } from "../../ui";
import { useChat, useDriver, useOwnId } from "../../use-client";
import type { Attempt } from "../use-attempt";
import { messageRows } from "./message-rows";
import type { MessageActions } from "./MessageItem";
import { MessageList } from "./MessageList";
import { MessageOptions } from "./MessageOptions";
import { Namesakes, useNamesakes } from "./SenderName";

interface Props {
  channel: Channel;
  conversation: Conversation;
  attempt: Attempt;
}

const words = text.chat.conversation;
const HIGHLIGHT_MS = 2000;

/** The messages of a conversation, or the reason why there are none to show. */
export function ConversationBody({ channel, conversation, attempt }: Props): ReactElement {
  const { id, scope, peerReadSeq } = channel;
  const { hasOlder, hasNewer, hasFailed, jumps, messages } = conversation;
  const { run } = attempt;
  const { chat } = useDriver();
  const navigation = useNavigation<StackNavigation>();
  const ownId = useOwnId();
  const width = useColumnWidth();
  const unsent = useChat(useShallow((state) => state.unsent.filter(({ channelId }) => channelId === id)));
  const rows = useMemo(
    () => messageRows(conversation, unsent, ownId, peerReadSeq),
    [conversation, unsent, ownId, peerReadSeq],
  );
  const namesakes = useNamesakes(rows.flatMap(({ message }) => message.sender ?? []));
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [highlightedId, setHighlightedId] = useState<string | null>(null);

  useEffect(() => {
    if (highlightedId === null) return;
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  const actions = useMemo<MessageActions>(
    () => ({
      showOptions: setChosenId,
      showPhoto: (photoId) => navigation.navigate("PhotoViewer", { photoId }),
      showQuoted: (quote) => run(() => chat.jumpTo(id, quote.seq).then(() => setHighlightedId(quote.id))),
      run,
    }),
    [navigation, run, chat, id],
  );

  if (messages.length === 0 && (hasOlder || hasNewer) && !hasFailed) return <Loading />;
  if (rows.length === 0 && hasFailed) {
    const action = { label: text.common.retry, onPress: () => void chat.refresh() };
    return <EmptyHint icon={CloudOff} title={words.notLoaded} hint={words.notLoadedHint} action={action} />;
  }
  if (rows.length === 0) {
    const hint = scope === "support" ? words.emptyDispatcherHint : words.emptyHint;
    return <EmptyHint icon={MessagesSquare} title={words.empty} hint={hint} testID="conversation-empty" />;
  }

  const chosen = rows.find(({ message }) => message.id === chosenId && !message.removed);
  return (
    <Namesakes value={namesakes}>
      {/* The list also starts again at a new width, where FlashList would lose its place. */}
      <MessageList
        key={`${jumps}-${width}`}
        channel={channel}
        rows={rows}
        conversation={conversation}
        highlightedId={highlightedId}
        actions={actions}
      />
      {chosen && (
        <MessageOptions
          message={chosen.message}
          channel={channel}
          attempt={attempt}
          onClose={() => setChosenId(null)}
        />
      )}
    </Namesakes>
  );
}
