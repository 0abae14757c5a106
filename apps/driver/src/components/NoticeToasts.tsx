import { text } from "@haulpost/core";
import MessageSquare from "lucide-react-native/icons/message-square";
import Truck from "lucide-react-native/icons/truck";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";
import { inAppNotices } from "../platform/in-app-notices";
import { corner, elevation, gap, size, themedStyles } from "../theme";
import { AppText, Avatar, RoundButton } from "../ui";

/** The browser's stand-in for a notification: the latest one, over the top of the page. */
export function NoticeToasts(): ReactElement {
  const styles = useStyles();
  const notices = useStore(inAppNotices, (state) => state.notices);
  const notice = notices.at(-1);
  const dismissAll = (): void => notices.forEach(({ dismiss }) => dismiss());

  return (
    <View role="status" style={styles.layer}>
      {notice && (
        <View style={styles.toast} testID="notice">
          <Pressable
            role="button"
            onPress={() => {
              dismissAll();
              notice.open();
            }}
            style={({ pressed }) => [styles.open, pressed && styles.pressed]}
            testID="open-notice"
          >
            <Avatar
              icon={notice.target && "channelId" in notice.target ? MessageSquare : Truck}
              ink="brandText"
            />
            <View style={styles.words}>
              <AppText variant="label" numberOfLines={1}>
                {notice.title}
              </AppText>
              <AppText variant="detail" ink="quiet" numberOfLines={2}>
                {notice.body}
              </AppText>
            </View>
          </Pressable>
          <RoundButton
            icon={X}
            label={text.common.dismissNotice}
            onPress={dismissAll}
            testID="dismiss-notice"
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { position: "absolute", top: gap.sm, left: gap.sm, right: gap.sm },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.sm,
    padding: gap.sm,
    borderWidth: size.line,
    borderColor: palette.line,
    borderRadius: corner.large,
    backgroundColor: palette.raised,
    boxShadow: elevation.floating,
  },
  open: { flex: 1, flexDirection: "row", alignItems: "center", gap: gap.md },
  pressed: { opacity: 0.7 },
  words: { flex: 1 },
}));
