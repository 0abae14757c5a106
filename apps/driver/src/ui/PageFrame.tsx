import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { View, type ScrollViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { gap, size, themedStyles } from "../theme";
import { TitleBar, type TitleBarProps } from "./TitleBar";

interface Props extends TitleBarProps {
  children?: ReactNode;
  /** Pinned under the title, outside the scrolling part. */
  banner?: ReactNode;
  /** Fixed at the bottom, above the keyboard: the main button, or a composer. */
  footer?: ReactNode;
  /** False when the children bring their own list. They then fill the page with no gutter. */
  scroll?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  refreshControl?: ScrollViewProps["refreshControl"];
  testID?: string;
}

// Keeps the hint or error under a focused field in view.
const ROOM_UNDER_FIELD = 64;

/** The frame of every screen: its title, a body that scrolls, and a footer, all clear of the safe areas. */
export function PageFrame(props: Props): ReactElement {
  const { children, banner, footer, scroll = true, scrollRef, refreshControl, testID, ...titleBar } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;

  const footerBar = footer ? (
    <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
      {footer}
    </View>
  ) : null;

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: bottomInset }]} testID={testID}>
      {titleBar.title !== undefined && <TitleBar {...titleBar} />}
      {banner ? <View style={styles.banner}>{banner}</View> : null}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            tabIndex={0}
            style={styles.fill}
            contentContainerStyle={styles.body}
            bottomOffset={footerHeight + ROOM_UNDER_FIELD}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  banner: { gap: gap.sm, paddingHorizontal: gap.gutter, paddingBottom: gap.sm },
  body: {
    flexGrow: 1,
    gap: gap.md,
    paddingHorizontal: gap.gutter,
    paddingTop: gap.xs,
    paddingBottom: gap.xl,
  },
  footer: {
    gap: gap.sm,
    paddingHorizontal: gap.gutter,
    paddingVertical: gap.md,
    borderTopWidth: size.line,
    borderTopColor: palette.line,
    backgroundColor: palette.page,
  },
}));
