import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { corner, gap, themedStyles } from "../theme";
import { AppText } from "./AppText";

interface Props {
  /** The driver's own bubbles are red and on the right. */
  own: boolean;
  /** Drawn above the text, almost to the bubble's edge: a photo. */
  media?: ReactNode;
  /** The text, which may hold nested `Text`. */
  children?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  testID?: string;
}

export function Bubble({ own, media, children, onPress, onLongPress, testID }: Props): ReactElement {
  const styles = useStyles();
  const look = [styles.bubble, own ? styles.own : styles.other];
  const content = (
    <>
      {media ? <View style={styles.media}>{media}</View> : null}
      {children ? (
        <AppText ink={own ? "onBrand" : "text"} style={styles.words}>
          {children}
        </AppText>
      ) : null}
    </>
  );
  // It has no button role, because a button may not hold links.
  return onPress ? (
    <Pressable
      onPress={onPress}
      onLongPress={onLongPress}
      hitSlop={gap.xs}
      testID={testID}
      style={({ pressed }) => [look, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View style={look} testID={testID}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: { maxWidth: "75%", borderRadius: corner.bubble },
  own: { alignSelf: "flex-end", backgroundColor: palette.brand },
  other: { alignSelf: "flex-start", backgroundColor: palette.bubble },
  pressed: { opacity: 0.8 },
  media: { padding: gap.xs },
  words: { paddingHorizontal: gap.md, paddingVertical: gap.sm },
}));
