import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { gap, size, themedStyles } from "../theme";
import { AppText, type Ink } from "./AppText";
import { Glyph } from "./Glyph";

interface Props {
  title: string;
  /** A few quiet characters after the title, which are never cut. */
  titleNote?: string;
  subtitle?: string;
  subtitleIcon?: LucideIcon;
  titleInk?: Ink;
  /** Cuts the title and subtitle to this many lines each. They wrap by default. */
  lines?: number;
  /** Usually an `Avatar`. */
  leading?: ReactNode;
  /** In a row with `onPress`, this must not be a control. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** Leaves out the line under the row. */
  last?: boolean;
  onPress?: () => void;
  testID?: string;
}

/** One line of a list. It sits inside a gutter, and its pressed fill reaches out over that gutter. */
export function ListRow(props: Props): ReactElement {
  const { title, subtitle, titleInk, lines, leading, trailing, chevron, last, onPress, testID } = props;
  const styles = useStyles();
  const content = (
    <View style={[styles.row, !last && styles.divided]}>
      {leading}
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText variant="strong" ink={titleInk} numberOfLines={lines} style={styles.shrinks}>
            {title}
          </AppText>
          {!!props.titleNote && (
            <AppText variant="small" ink="quiet">
              {props.titleNote}
            </AppText>
          )}
        </View>
        {!!subtitle && (
          <View style={styles.line}>
            {props.subtitleIcon && <Glyph icon={props.subtitleIcon} ink="info" scale="smallIcon" />}
            <AppText variant="detail" ink="quiet" numberOfLines={lines} style={styles.shrinks}>
              {subtitle}
            </AppText>
          </View>
        )}
      </View>
      {trailing}
      {chevron && <Glyph icon={ChevronRight} ink="quiet" />}
    </View>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [styles.bleed, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View testID={testID}>{content}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  bleed: { marginHorizontal: -gap.gutter, paddingHorizontal: gap.gutter },
  pressed: { backgroundColor: palette.softPressed },
  row: {
    minHeight: size.field,
    flexDirection: "row",
    alignItems: "center",
    gap: gap.md,
    paddingVertical: gap.md,
  },
  divided: { borderBottomWidth: size.line, borderBottomColor: palette.line },
  words: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: gap.xs },
  shrinks: { flexShrink: 1 },
}));
