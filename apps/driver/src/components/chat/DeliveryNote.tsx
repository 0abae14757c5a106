import { formatTime, text } from "@haulpost/core";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import Clock from "lucide-react-native/icons/clock";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { useChat, useDriver } from "../../use-client";
import { gap, size } from "../../theme";
import { AppText, Glyph } from "../../ui";
import type { ShownMessage } from "./message-rows";

const ICONS = { sending: Clock, sent: Check, read: CheckCheck };

/** One tap retries all that failed in the conversation, so that they keep their order. */
function RetryNote({ problem }: { problem: string | null }): ReactElement {
  const { chat } = useDriver();
  const failedIds = useChat(
    useShallow(({ unsent, onScreenId }) =>
      unsent
        .filter(({ channelId, deliveryState }) => channelId === onScreenId && deliveryState === "failed")
        .map(({ id }) => id),
    ),
  );
  return (
    <View role="alert">
      <Pressable
        role="button"
        onPress={() => chat.retry(...failedIds)}
        testID="retry-message"
        style={({ pressed }) => [styles.retry, pressed && styles.pressed]}
      >
        <View style={styles.line}>
          <Glyph icon={RotateCw} ink="brandText" scale="smallIcon" />
          <AppText variant="label" ink="brandText">
            {text.chat.delivery.failed} · {text.chat.unsent.retry(failedIds.length)}
          </AppText>
        </View>
        {problem !== null && (
          <AppText variant="small" ink="quiet" style={styles.problem}>
            {problem}
          </AppText>
        )}
      </Pressable>
    </View>
  );
}

/** The line under a run of bubbles: its time, and how far an own message has got. */
export function DeliveryNote({
  message: { at, delivery, problem },
}: {
  message: ShownMessage;
}): ReactElement {
  if (delivery === "failed") return <RetryNote problem={problem} />;

  const time = delivery === "sending" ? null : formatTime(at);
  const words = [time, delivery && text.chat.delivery[delivery]].filter(Boolean).join(" · ");
  return (
    <View style={[styles.line, delivery !== null && styles.own]} testID="delivery-note">
      <AppText variant="small" ink="quiet">
        {words}
      </AppText>
      {delivery && (
        <Glyph icon={ICONS[delivery]} ink={delivery === "read" ? "info" : "quiet"} scale="smallIcon" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: gap.xs, marginTop: gap.xs },
  own: { alignSelf: "flex-end" },
  retry: { minHeight: size.target, maxWidth: "75%", alignSelf: "flex-end", alignItems: "flex-end" },
  pressed: { opacity: 0.6 },
  problem: { textAlign: "right" },
});
