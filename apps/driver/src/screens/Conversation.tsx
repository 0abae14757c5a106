// One channel or thread: its messages, and the composer under them.
import { driverNumber, text, type Channel } from "@haulpost/core";
import { useIsFocused } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import MessageSquareOff from "lucide-react-native/icons/message-square-off";
import { useEffect, type ReactElement } from "react";
import { ChatBanners } from "../components/chat/ChatBanners";
import { ConversationBody } from "../components/chat/ConversationBody";
import { ConversationMenu } from "../components/chat/ConversationMenu";
import { ListPending } from "../components/chat/ListPending";
import { MessageComposer } from "../components/chat/MessageComposer";
import { DISPATCHER_THREAD } from "../components/chat/use-write-to-dispatcher";
import { useAttempt } from "../components/use-attempt";
import type { StackProps } from "../navigation/routes";
import { Banner, EmptyHint, Loading, PageFrame } from "../ui";
import { useChat, useDriver } from "../use-client";

const words = text.chat.conversation;

export function Conversation({ navigation, route }: StackProps<"Conversation">): ReactElement {
  const driver = useDriver();
  const { channelId, draft } = route.params;
  const hasChannelList = useChat((chat) => chat.hasChannelList);
  const channel = useChat(({ channels, dispatcherThreadId }) => {
    const wantedId = channelId === DISPATCHER_THREAD ? dispatcherThreadId : channelId;
    return channels.find(({ id, joined }) => id === wantedId && joined);
  });

  // The prefilled words go after whatever the driver had already typed here, and only once.
  const id = channel?.id;
  useEffect(() => {
    if (!id || !draft) return;
    const typed = driver.chat.store.getState().drafts[id]?.trim();
    if (!typed?.includes(draft.trim())) driver.chat.setDraft(id, typed ? `${typed}\n${draft}` : draft);
    navigation.setParams({ draft: undefined });
  }, [driver, id, draft, navigation]);

  if (channel) return <OpenConversation key={channel.id} channel={channel} onBack={navigation.goBack} />;
  return (
    <PageFrame title={text.chat.title} onBack={navigation.goBack}>
      {hasChannelList ? (
        <EmptyHint icon={MessageSquareOff} title={words.gone} hint={words.goneHint} />
      ) : (
        <ListPending />
      )}
    </PageFrame>
  );
}

function subtitleOf({ scope, memberCount, peerId, muted }: Channel): string {
  if (scope === "support") return words.support;
  const members = memberCount !== undefined && text.chat.members(memberCount);
  return [members, peerId && text.chat.driverNumber(driverNumber(peerId)), muted && text.chat.muted]
    .filter(Boolean)
    .join(" · ");
}

function OpenConversation({ channel, onBack }: { channel: Channel; onBack: () => void }): ReactElement {
  const driver = useDriver();
  const { id, title } = channel;
  const attempt = useAttempt();
  const conversation = useChat((chat) => chat.conversations[id]);
  const blockedPeer = useChat((chat) => chat.blocked.find((peer) => peer.id === channel.peerId));

  const isFocused = useIsFocused();
  const isEntered = useChat((chat) => chat.onScreenId === id && id in chat.conversations);
  useEffect(() => {
    if (isFocused && !isEntered) driver.chat.enter(id);
  }, [driver, id, isFocused, isEntered]);
  useEffect(() => (isFocused ? () => driver.chat.cover(id) : undefined), [driver, id, isFocused]);
  useEffect(() => () => driver.chat.leave(id), [driver, id]);

  const footer = blockedPeer ? (
    <Banner
      tone="neutral"
      icon={Ban}
      message={words.youBlocked(title)}
      action={{
        label: text.chat.actions.unblock,
        onPress: () => attempt.run(() => driver.chat.setBlocked(blockedPeer.id, false)),
      }}
      testID="blocked-note"
    />
  ) : (
    <MessageComposer channelId={id} />
  );

  return (
    <PageFrame
      title={title}
      subtitle={subtitleOf(channel)}
      onBack={onBack}
      actions={<ConversationMenu channel={channel} isBlocked={blockedPeer !== undefined} attempt={attempt} />}
      banner={<ChatBanners attempt={attempt} />}
      footer={footer}
      scroll={false}
      testID="conversation-screen"
    >
      {conversation ? (
        <ConversationBody channel={channel} conversation={conversation} attempt={attempt} />
      ) : (
        <Loading />
      )}
    </PageFrame>
  );
}
