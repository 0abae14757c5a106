// The Chat tab: the dispatcher thread, the channels the driver is in, and direct threads.
import { text, type Channel } from "@haulpost/core";
import Plus from "lucide-react-native/icons/plus";
import SquarePen from "lucide-react-native/icons/square-pen";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChannelRow } from "../components/chat/ChannelRow";
import { ChatBanners } from "../components/chat/ChatBanners";
import { FailedMessages } from "../components/chat/FailedMessages";
import { ListPending } from "../components/chat/ListPending";
import { useNamesakes } from "../components/chat/SenderName";
import { useAttempt } from "../components/use-attempt";
import type { TabProps } from "../navigation/routes";
import { gap } from "../theme";
import { AppText, Avatar, ListRow, PageFrame, RoundButton, SectionLabel, useNow } from "../ui";
import { useChat, useIsApproved } from "../use-client";

const { list, find, newThread } = text.chat;

export function Chat({ navigation }: TabProps<"Chat">): ReactElement {
  const isApproved = useIsApproved();
  const hasChannelList = useChat((chat) => chat.hasChannelList);
  const channels = useChat((chat) => chat.channels);
  const now = useNow(60_000);
  const namesakes = useNamesakes();
  const attempt = useAttempt();

  const rowsOf = (...scopes: Channel["scope"][]): ReactElement[] =>
    channels
      .filter(({ scope, joined }) => joined && scopes.includes(scope))
      .map((channel) => <ChannelRow key={channel.id} channel={channel} now={now} namesakes={namesakes} />);
  const threads = rowsOf(null);

  if (!hasChannelList) {
    return (
      <PageFrame title={text.chat.title} testID="chat-screen">
        <ListPending />
      </PageFrame>
    );
  }
  return (
    <PageFrame
      title={text.chat.title}
      banner={<ChatBanners attempt={attempt} />}
      testID="chat-screen"
      actions={
        isApproved && (
          <RoundButton
            icon={SquarePen}
            label={newThread.open}
            onPress={() => navigation.navigate("NewThread")}
            testID="new-thread"
          />
        )
      }
    >
      <FailedMessages attempt={attempt} />
      {rowsOf("support")}
      {isApproved ? (
        <>
          <View>
            <SectionLabel>{list.channels}</SectionLabel>
            {rowsOf("general", "regional")}
            <ListRow
              title={find.open}
              titleInk="brandText"
              leading={<Avatar icon={Plus} ink="brandText" />}
              onPress={() => navigation.navigate("FindChannel")}
              testID="find-channel"
            />
          </View>
          <View>
            <SectionLabel>{list.direct}</SectionLabel>
            {threads}
            {threads.length === 0 && (
              <AppText ink="quiet" style={styles.hint} testID="no-threads">
                {list.noThreads}
              </AppText>
            )}
          </View>
        </>
      ) : (
        <AppText ink="quiet">{list.awaitingApproval}</AppText>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: gap.sm } });
