import { type Channel, driverNumber, formatShortMoment, isSilenced, text } from "@haulpost/core";
import { useNavigation } from "@react-navigation/native";
import BellOff from "lucide-react-native/icons/bell-off";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Hash from "lucide-react-native/icons/hash";
import Headset from "lucide-react-native/icons/headset";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import type { StackNavigation } from "../../navigation/routes";
import { gap, textStyles } from "../../theme";
import { AppText, Avatar, CountBadge, Glyph, ListRow } from "../../ui";
import { useChat, useOwnId } from "../../use-client";
import { previewOf } from "./channel-preview";

interface Props {
  channel: Channel;
  now: number;
  namesakes: ReadonlySet<string>;
}

function ChannelAvatar({ channel }: { channel: Channel }): ReactElement {
  if (channel.scope === null) return <Avatar name={channel.title} />;
  return <Avatar icon={channel.scope === "support" ? Headset : Hash} />;
}

export function ChannelRow({ channel, now, namesakes }: Props): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { id, title, peerId, lastMessage, unread } = channel;
  const muted = isSilenced(channel);
  const ownId = useOwnId();
  const draft = useChat((chat) => chat.drafts[id] ?? "");
  const attached = useChat((chat) => chat.attachments[id]);
  const unsent = useChat(useShallow((chat) => chat.unsent.filter(({ channelId }) => channelId === id)));
  const preview = previewOf(channel, { ownId, draft, attached, unsent });

  return (
    <ListRow
      title={title}
      titleNote={peerId !== null && namesakes.has(peerId) ? driverNumber(peerId) : undefined}
      subtitle={preview.words}
      subtitleIcon={preview.isDispatchers ? Headset : undefined}
      lines={1}
      leading={<ChannelAvatar channel={channel} />}
      onPress={() => navigation.navigate("Conversation", { channelId: id })}
      testID={`channel-${channel.scope ?? "direct"}`}
      trailing={
        <View style={styles.side}>
          {lastMessage && (
            <AppText variant="small" ink="quiet" maxFontSizeMultiplier={1.3}>
              {formatShortMoment(lastMessage.sentAt, now)}
            </AppText>
          )}
          <View style={styles.marks}>
            {unsent.some(({ deliveryState }) => deliveryState === "failed") && (
              <Glyph icon={CircleAlert} ink="brandText" />
            )}
            {muted && (
              <View role="img" aria-label={text.chat.muted}>
                <Glyph icon={BellOff} ink="quiet" scale="smallIcon" />
              </View>
            )}
            {unread > 0 && (
              <CountBadge
                count={unread}
                label={text.chat.unread(unread)}
                quiet={muted}
                testID="unread-count"
              />
            )}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  side: { alignItems: "flex-end", gap: gap.hair },
  marks: { minHeight: textStyles.body.lineHeight, flexDirection: "row", alignItems: "center", gap: gap.xs },
});
