import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { corner, gap, themedStyles } from "../theme";
import { AppText } from "./AppText";

interface Props {
  /** The driver's own bubbles are red and on the right. */
  own: boolean;
  /** Drawn above the text, almost to the bubble's edge: a photo. */
  media?: ReactNode;
  /** The text, which may hold nested `Text`. */
  children?: ReactNode;
  pressed?: boolean;
  testID?: string;
}

export function Bubble({ own, media, children, pressed, testID }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, own ? styles.own : styles.other, pressed && styles.pressed]} testID={testID}>
      {media ? <View style={styles.media}>{media}</View> : null}
      {children ? (
        <AppText ink={own ? "onBrand" : "text"} style={styles.words}>
          {children}
        </AppText>
      ) : null}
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
