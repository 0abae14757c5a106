import { DISPATCHER_ID, driverNumber, excerptOf, text, type Channel } from "@haulpost/core";
import { useNavigation } from "@react-navigation/native";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import ImageIcon from "lucide-react-native/icons/image";
import MessageSquare from "lucide-react-native/icons/message-square";
import Phone from "lucide-react-native/icons/phone";
import Reply from "lucide-react-native/icons/reply";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useChat, useDriver } from "../../use-client";
import type { StackNavigation } from "../../navigation/routes";
import type { Attempt } from "../use-attempt";
import { blockOption } from "./ConversationMenu";
import { openLink, useTextPieces } from "./LinkedText";
import type { ShownMessage } from "./message-rows";
import { OptionSheet, type Option } from "./OptionSheet";

interface Props {
  message: ShownMessage;
  /** Absent for a failed message whose channel is gone. */
  channel: Channel | undefined;
  attempt: Attempt;
  onClose: () => void;
}

const { actions, questions } = text.chat;
const MOST_LINKS = 3;

/** What can be done with one message, or about its sender. */
export function MessageOptions({ message, channel, attempt, onClose }: Props): ReactElement {
  const { chat } = useDriver();
  const navigation = useNavigation<StackNavigation>();
  const { id, sender, photo, delivery } = message;
  const sent = useChat(
    ({ conversations }) => channel && conversations[channel.id]?.messages.find((held) => held.id === id),
  );
  const driver = channel?.kind === "group" && sender?.id !== DISPATCHER_ID ? sender : null;

  // A link inside a line of text is too small for a glove, and out of a screen reader's reach.
  const links = useTextPieces(message.text).flatMap(({ words, href }): Option[] => {
    if (href === null) return [];
    const run = (): void => openLink(href);
    return href.startsWith("tel:")
      ? [{ label: actions.call, hint: words, icon: Phone, run }]
      : [{ label: actions.openLink, hint: href, icon: ExternalLink, run }];
  });
  const resendTo = async ({ id: channelId, joined }: Channel): Promise<void> => {
    if (!joined) await chat.setJoined(channelId, true);
    chat.retry(id);
  };
  const writeTo = async (userId: string): Promise<void> =>
    navigation.push("Conversation", { channelId: await chat.openThread(userId) });

  return (
    <OptionSheet
      title={driver ? `${driver.name} ${driverNumber(driver.id)}` : (sender?.name ?? actions.yourMessage)}
      onClose={onClose}
      options={[
        sent && {
          label: actions.reply,
          icon: Reply,
          run: () => chat.attach(sent.channelId, () => ({ replyTo: excerptOf(sent) })),
        },
        driver && {
          label: actions.writeTo(driver.name),
          icon: MessageSquare,
          run: () => attempt.run(() => writeTo(driver.id)),
        },
        delivery === "failed" &&
          channel && {
            label: channel.joined ? actions.resend : actions.joinAndResend,
            icon: RotateCw,
            run: () => attempt.run(() => resendTo(channel)),
          },
        message.text !== "" && {
          label: actions.copy,
          icon: Copy,
          run: () => void setStringAsync(message.text),
        },
        photo && {
          label: actions.viewPhoto,
          icon: ImageIcon,
          run: () => navigation.navigate("PhotoViewer", { photoId: photo.id }),
        },
        ...links.slice(0, MOST_LINKS),
        delivery === "failed" && {
          label: actions.discard,
          icon: Trash,
          question: questions.discard,
          run: () => chat.discard(id),
        },
        (delivery === "sent" || delivery === "read") && {
          label: actions.remove,
          icon: Trash,
          question: questions.remove,
          run: () => attempt.run(() => chat.remove(id)),
        },
        driver && blockOption(chat, driver, attempt),
      ]}
    />
  );
}
