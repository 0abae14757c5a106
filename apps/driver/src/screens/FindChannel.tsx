// The regional channels: search them, and join one to open it.
import { matchesSearch, text, type Channel } from "@haulpost/core";
import Hash from "lucide-react-native/icons/hash";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { ChatBanners } from "../components/chat/ChatBanners";
import { ListPending } from "../components/chat/ListPending";
import { useAttempt } from "../components/use-attempt";
import type { StackProps } from "../navigation/routes";
import { AppText, Avatar, EmptyHint, ListRow, PageFrame, SearchField, StateTag } from "../ui";
import { useChat, useDriver } from "../use-client";

const { find } = text.chat;

export function FindChannel({ navigation }: StackProps<"FindChannel">): ReactElement {
  const driver = useDriver();
  const hasChannelList = useChat((chat) => chat.hasChannelList);
  const channels = useChat((chat) => chat.channels);
  const [query, setQuery] = useState("");
  const attempt = useAttempt();

  // The dispatcher may have opened a channel since the list was fetched.
  useEffect(() => void driver.chat.refresh(), [driver]);

  const regional = channels.filter(({ scope }) => scope === "regional");
  const matches = regional
    .filter(({ title }) => matchesSearch(title, query))
    .sort((one, other) => one.title.localeCompare(other.title));

  const open = async ({ id, joined }: Channel): Promise<void> => {
    if (!joined) await driver.chat.setJoined(id, true);
    if (navigation.isFocused()) navigation.replace("Conversation", { channelId: id });
  };

  return (
    <PageFrame
      title={find.title}
      onBack={navigation.goBack}
      testID="find-channel-screen"
      banner={
        <>
          <ChatBanners attempt={attempt} />
          <SearchField label={find.search} value={query} onChangeText={setQuery} testID="channel-search" />
        </>
      }
    >
      {!hasChannelList && <ListPending />}
      {hasChannelList && regional.length === 0 && (
        <EmptyHint icon={Hash} title={find.none} hint={find.noneHint} />
      )}
      {regional.length > 0 && matches.length === 0 && (
        <EmptyHint icon={SearchX} title={find.noMatch} hint={find.noMatchHint} />
      )}
      <View>
        {matches.map((channel) => (
          <ListRow
            key={channel.id}
            title={channel.title}
            subtitle={text.chat.members(channel.memberCount ?? 0)}
            leading={<Avatar icon={Hash} />}
            onPress={() => attempt.run(() => open(channel))}
            trailing={
              channel.joined ? (
                <StateTag tone="success" label={find.joined} />
              ) : (
                <AppText variant="label" ink="brandText">
                  {find.join}
                </AppText>
              )
            }
          />
        ))}
      </View>
    </PageFrame>
  );
}
