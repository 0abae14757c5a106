import { type SyncState, text } from "@haulpost/core";
import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { type ReactElement, memo } from "react";
import { StyleSheet, View } from "react-native";
import { gap } from "../theme";
import { AppText, Glyph, type Ink } from "../ui";

const LOOKS: Record<SyncState, { icon: LucideIcon; ink: Ink }> = {
  pending: { icon: Clock, ink: "warning" },
  sent: { icon: Check, ink: "success" },
  failed: { icon: CircleAlert, ink: "brandText" },
};

/** Whether something saved on the phone has reached the dispatcher. */
export const SyncMark = memo(function SyncMark({
  state,
  label = text.queue.marks[state],
}: {
  state: SyncState;
  label?: string;
}): ReactElement {
  const { icon, ink } = LOOKS[state];
  return (
    <View style={styles.mark} testID="sync-mark">
      <Glyph icon={icon} ink={ink} scale="smallIcon" />
      <AppText variant="detail" ink={ink}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({ mark: { flexDirection: "row", alignItems: "center", gap: gap.xs } });
