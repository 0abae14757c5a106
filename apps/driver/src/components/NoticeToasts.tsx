import { text } from "@haulpost/core";
import MessageSquare from "lucide-react-native/icons/message-square";
import Truck from "lucide-react-native/icons/truck";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { client } from "../client";
import { openNotice } from "../navigation/navigator";
import { inAppNotice } from "../platform/in-app-notices";
import { corner, elevation, gap, size, themedStyles } from "../theme";
import { AppText, Avatar, blockSecondTap, RoundButton } from "../ui";

function dismiss(): void {
  blockSecondTap();
  inAppNotice.setState(null);
}

/** The browser's stand-in for a notification: the latest one, over the top of the page. */
export function NoticeToasts(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // Sign in says for itself that a session has ended.
  const isSignedIn = useStore(client.session.store, (session) => session.user !== null);
  const notice = useStore(inAppNotice);

  return (
    <View role="status" style={[styles.layer, { marginTop: top }]}>
      {isSignedIn && notice && (
        <View style={styles.toast} testID="notice">
          <Pressable
            role="button"
            onPress={() => {
              dismiss();
              openNotice(notice.target);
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
          <RoundButton icon={X} label={text.common.dismissNotice} onPress={dismiss} testID="dismiss-notice" />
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
