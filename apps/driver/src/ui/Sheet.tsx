import { text } from "@haulpost/core";
import X from "lucide-react-native/icons/x";
import { createContext, type ReactElement, type ReactNode, use } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { corner, gap, size, themedStyles } from "../theme";
import { AppText } from "./AppText";
import { RoundButton } from "./RoundButton";
import { SecondTapBlocker, useSecondTapBlock } from "./SecondTapBlocker";

interface Props {
  visible: boolean;
  title: string;
  /** Called for the close button, a tap outside, Android's back button and the Escape key. */
  onClose: () => void;
  children: ReactNode;
  testID?: string;
}

/** True while the screen slides in. iOS may drop a modal presented then, and never tries it again. */
export const IsScreenArriving = createContext(false);

/** A panel over the bottom of the page, within reach of a thumb. It is not for typing into. */
export function Sheet({ visible, ...sheet }: Props): ReactElement | null {
  return !use(IsScreenArriving) && visible ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({ title, onClose, children, testID }: Omit<Props, "visible">): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useSecondTapBlock(title);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <SecondTapBlocker style={[styles.scrim, { paddingTop: insets.top + gap.xxl }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]} testID={testID}>
          <View style={styles.top}>
            <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <RoundButton icon={X} label={text.common.close} onPress={onClose} testID="close-sheet" />
          </View>
          <ScrollView bounces={false} contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        </View>
      </SecondTapBlocker>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, alignItems: "center", justifyContent: "flex-end", backgroundColor: palette.scrim },
  sheet: {
    width: "100%",
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: corner.large,
    borderTopRightRadius: corner.large,
    backgroundColor: palette.raised,
  },
  top: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.md,
    padding: gap.gutter,
    paddingBottom: gap.sm,
  },
  title: { flex: 1 },
  body: { gap: gap.md, paddingHorizontal: gap.gutter, paddingBottom: gap.lg },
}));
