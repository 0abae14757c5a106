import { text } from "@haulpost/core";
import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { corner, font, gap, size, usePalette, type Tone } from "../theme";
import { AppText } from "./AppText";
import { Glyph } from "./Glyph";
import { RoundButton } from "./RoundButton";
import { blockSecondTap } from "./SecondTapBlocker";
import { useAnnouncement } from "./use-announcement";

interface Props {
  tone: Tone;
  icon: LucideIcon;
  /** Bold words that open the message, such as "Offline." */
  title?: string;
  message: string;
  /** Underlined after the message. The whole banner is then its button. */
  action?: { label: string; onPress: () => void };
  /** Adds a close button. */
  onDismiss?: () => void;
  testID?: string;
}

/** A tinted note about the state of things. A `danger` one is announced. */
export function Banner({ tone, icon, title, message, action, onDismiss, testID }: Props): ReactElement {
  const look = [
    styles.banner,
    onDismiss && styles.dismissible,
    { backgroundColor: usePalette().tone[tone].fill },
  ];
  useAnnouncement(tone === "danger" ? message : null);

  const content = (
    <>
      <Glyph icon={icon} ink={tone} />
      <View style={styles.words}>
        <AppText variant="detail" ink={tone}>
          {!!title && (
            <AppText variant="label" ink={tone}>
              {title}{" "}
            </AppText>
          )}
          {message}
        </AppText>
        {action && (
          <AppText variant="detail" ink={tone} style={styles.action}>
            {action.label}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View role={tone === "danger" ? "alert" : "status"} testID={testID}>
      {action ? (
        <Pressable
          role="button"
          onPress={() => {
            blockSecondTap();
            action.onPress();
          }}
          testID={testID && `${testID}-action`}
          style={({ pressed }) => [look, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={look}>{content}</View>
      )}
      {onDismiss && (
        <View style={styles.dismiss}>
          <RoundButton
            look="plain"
            icon={X}
            label={text.common.dismissNotice}
            onPress={() => {
              blockSecondTap();
              onDismiss();
            }}
            testID={testID && `${testID}-dismiss`}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: gap.md,
    padding: gap.md,
    borderRadius: corner.panel,
  },
  dismissible: { paddingRight: size.target },
  dismiss: { position: "absolute", top: 0, right: 0 },
  pressed: { opacity: 0.7 },
  words: { flex: 1, gap: gap.xs },
  action: { fontFamily: font.bold, textDecorationLine: "underline" },
});
