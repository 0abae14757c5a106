import type { Chat } from "@haulpost/client";
import { type Channel, text } from "@haulpost/core";
import { useNavigation } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import LogOut from "lucide-react-native/icons/log-out";
import { useState, type ReactElement } from "react";
import { useDriver } from "../../use-client";
import { RoundButton } from "../../ui";
import type { Attempt } from "../use-attempt";
import { type Option, OptionSheet } from "./OptionSheet";

export const blockOption = (chat: Chat, driver: { id: string; name: string }, attempt: Attempt): Option => ({
  label: text.chat.actions.block(driver.name),
  icon: Ban,
  question: text.chat.questions.block(driver.name),
  run: () => attempt.run(() => chat.setBlocked(driver.id, true)),
});

interface Props {
  channel: Channel;
  isBlocked: boolean;
  attempt: Attempt;
}

const { actions } = text.chat;

/** The button in a conversation's title bar: mute, and leave or block where those apply. The dispatcher cannot be muted. */
export function ConversationMenu({ channel, isBlocked, attempt }: Props): ReactElement | null {
  const driver = useDriver();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const { id, title, scope, muted, peerId } = channel;

  const muteLabel = muted ? actions.unmute : actions.mute;
  const toggleMute = (): void => attempt.run(() => driver.chat.setMuted(id, !muted));
  const leave = async (): Promise<void> => {
    await driver.chat.setJoined(id, false);
    if (navigation.isFocused()) navigation.goBack();
  };

  if (scope === "support") return null;
  if (scope === "general") {
    return (
      <RoundButton
        icon={muted ? BellOff : Bell}
        label={muteLabel}
        onPress={toggleMute}
        testID="toggle-mute"
      />
    );
  }
  return (
    <>
      <RoundButton
        icon={Ellipsis}
        label={text.chat.conversation.options}
        onPress={() => setOpen(true)}
        testID="conversation-options"
      />
      {isOpen && (
        <OptionSheet
          title={title}
          onClose={() => setOpen(false)}
          options={[
            {
              label: muteLabel,
              hint: muted ? undefined : actions.muteHint,
              icon: muted ? Bell : BellOff,
              run: toggleMute,
            },
            scope === "regional" && { label: actions.leave, icon: LogOut, run: () => attempt.run(leave) },
            peerId !== null && !isBlocked && blockOption(driver.chat, { id: peerId, name: title }, attempt),
          ]}
        />
      )}
    </>
  );
}
