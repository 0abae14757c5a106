import { DISPATCHER_ID, text, type Channel } from "@haulpost/core";
import { useNavigation } from "@react-navigation/native";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import ImageIcon from "lucide-react-native/icons/image";
import MessageSquare from "lucide-react-native/icons/message-square";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useDriver } from "../../use-client";
import type { StackNavigation } from "../../navigation/routes";
import type { Attempt } from "../use-attempt";
import { blockOption } from "./ConversationMenu";
import { openLink } from "./LinkedText";
import { splitAtLinks } from "./links";
import type { ShownMessage } from "./message-rows";
import { OptionSheet, type Option } from "./OptionSheet";

interface Props {
  message: ShownMessage;
  channel: Channel;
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
  const driver = channel.kind === "group" && sender?.id !== DISPATCHER_ID ? sender : null;

  // A link inside a line of text is too small for a glove, and out of a screen reader's reach.
  const links = splitAtLinks(message.text).flatMap(({ href }): Option[] =>
    href === null
      ? []
      : [{ label: actions.openLink, hint: href, icon: ExternalLink, run: () => openLink(href) }],
  );
  const writeTo = async (userId: string): Promise<void> =>
    navigation.push("Conversation", { channelId: await chat.openThread(userId) });

  return (
    <OptionSheet
      title={sender?.name ?? actions.yourMessage}
      onClose={onClose}
      options={[
        driver && {
          label: actions.writeTo(driver.name),
          icon: MessageSquare,
          run: () => attempt.run(() => writeTo(driver.id)),
        },
        delivery === "failed" && { label: actions.resend, icon: RotateCw, run: () => chat.retry(id) },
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
