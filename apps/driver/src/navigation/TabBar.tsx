import { text } from "@haulpost/core";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Fuel from "lucide-react-native/icons/fuel";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Truck from "lucide-react-native/icons/truck";
import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { corner, gap, size, themedStyles } from "../theme";
import { AppText, CountBadge, Glyph } from "../ui";
import { useChat } from "../use-client";
import { IncidentButton } from "./IncidentButton";
import type { TabRoutes } from "./routes";

const TABS = {
  Tasks: { icon: Truck, testID: "tab-tasks" },
  Chat: { icon: MessagesSquare, testID: "tab-chat" },
  RoadServices: { icon: Fuel, testID: "tab-road-services" },
  Profile: { icon: User, testID: "tab-profile" },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const totalUnread = useChat((chat) => chat.totalUnread);
  const failedCount = useChat(
    ({ unsent }) => unsent.filter(({ deliveryState }) => deliveryState === "failed").length,
  );

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + gap.xs }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isCurrent = index === state.index;
          const ink = isCurrent ? "brandText" : "quiet";
          const label = text.common.tabs[name];
          const unread = name === "Chat" ? totalUnread : 0;
          const failed = name === "Chat" ? failedCount : 0;
          const spoken = [
            label,
            unread > 0 && text.chat.unread(unread),
            failed > 0 && text.chat.unsent.count(failed),
          ];
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isCurrent}
              aria-label={spoken.filter(Boolean).join(", ")}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
              testID={TABS[name].testID}
            >
              <Glyph icon={TABS[name].icon} ink={ink} />
              <AppText variant="small" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {label}
              </AppText>
              {failed > 0 && (
                <View style={styles.failed} testID="chat-failed">
                  <Glyph icon={CircleAlert} ink="brandText" />
                </View>
              )}
              {unread > 0 && (
                <View style={styles.badge}>
                  <CountBadge count={unread} label={text.chat.unread(unread)} testID="chat-badge" />
                </View>
              )}
            </Pressable>
          );
        })}
      </View>
      <IncidentButton />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    padding: gap.xs,
    borderTopWidth: size.line,
    borderTopColor: palette.line,
    backgroundColor: palette.page,
  },
  tabs: { flex: 1, flexDirection: "row" },
  // A tab starts from its label's width, so that the longest fits on the narrowest phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.target,
    minHeight: size.field,
    alignItems: "center",
    justifyContent: "center",
    gap: gap.xs,
    borderRadius: corner.panel,
  },
  pressed: { backgroundColor: palette.softPressed },
  failed: {
    position: "absolute",
    top: -gap.hair,
    right: "50%",
    marginRight: gap.sm,
    borderRadius: corner.pill,
    backgroundColor: palette.page,
  },
  badge: { position: "absolute", top: -gap.hair, left: "50%", marginLeft: gap.xs },
}));
