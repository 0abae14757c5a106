// Finds a driver by name and opens the thread with them. Blocked drivers are unblocked here too.
import { driverNumber, text, type DriverName } from "@haulpost/core";
import CloudOff from "lucide-react-native/icons/cloud-off";
import SearchX from "lucide-react-native/icons/search-x";
import UserSearch from "lucide-react-native/icons/user-search";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ChatBanners } from "../components/chat/ChatBanners";
import { distinctName, useNamesakes } from "../components/chat/SenderName";
import { useDriverSearch } from "../components/chat/use-driver-search";
import { useAttempt } from "../components/use-attempt";
import type { StackProps } from "../navigation/routes";
import { Avatar, EmptyHint, ListRow, Loading, PageFrame, PillButton, SearchField, SectionLabel } from "../ui";
import { useChat, useDriver, useOwnId } from "../use-client";

const words = text.chat.newThread;
const LONGEST_NAME = 100;

export function NewThread({ navigation }: StackProps<"NewThread">): ReactElement {
  const { chat } = useDriver();
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  const { answer, retry } = useDriverSearch(query);
  const blocked = useChat((state) => state.blocked);
  const attempt = useAttempt();
  const ownNumber = driverNumber(useOwnId());
  const found = answer && "drivers" in answer ? answer.drivers : [];
  const namesakes = useNamesakes(found.map(({ id, fullName }) => ({ id, name: fullName })));
  const nameOf = ({ id, fullName }: DriverName): string => distinctName({ id, name: fullName }, namesakes);

  const open = async (driver: DriverName): Promise<void> => {
    const channelId = await chat.openThread(driver.id);
    if (navigation.isFocused()) navigation.replace("Conversation", { channelId });
  };

  const results = (): ReactElement => {
    if (query === "")
      return <EmptyHint icon={UserSearch} title={words.prompt} hint={words.promptHint(ownNumber)} />;
    if (answer === null) return <Loading />;
    if ("problem" in answer) {
      const action = { label: text.common.retry, onPress: retry };
      return <EmptyHint icon={CloudOff} title={words.failed} hint={answer.problem} action={action} />;
    }
    if (answer.drivers.length === 0)
      return <EmptyHint icon={SearchX} title={words.noMatch} hint={words.noMatchHint} />;
    return (
      <View>
        {answer.drivers.map((driver) => (
          <ListRow
            key={driver.id}
            title={nameOf(driver)}
            leading={<Avatar name={driver.fullName} />}
            chevron
            onPress={() => attempt.run(() => open(driver))}
            testID="found-driver"
          />
        ))}
      </View>
    );
  };

  return (
    <PageFrame
      title={words.title}
      onBack={navigation.goBack}
      testID="new-thread-screen"
      banner={
        <>
          <ChatBanners attempt={attempt} />
          <SearchField
            label={words.search}
            value={typed}
            onChangeText={setTyped}
            maxLength={LONGEST_NAME}
            autoFocus
            testID="driver-search"
          />
        </>
      }
    >
      {results()}
      {query === "" && blocked.length > 0 && (
        <View testID="blocked-drivers">
          <SectionLabel>{words.blocked}</SectionLabel>
          {blocked.map(({ id, fullName }) => (
            <ListRow
              key={id}
              title={nameOf({ id, fullName })}
              leading={<Avatar name={fullName} />}
              trailing={
                <PillButton
                  look="plain"
                  compact
                  label={text.chat.actions.unblock}
                  onPress={() => attempt.run(() => chat.setBlocked(id, false))}
                />
              }
            />
          ))}
        </View>
      )}
    </PageFrame>
  );
}
