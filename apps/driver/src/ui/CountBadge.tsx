import type { ReactElement } from "react";
import { View } from "react-native";
import { corner, gap, themedStyles } from "../theme";
import { AppText } from "./AppText";

interface Props {
  count: number;
  /** What a screen reader says: "3 unread". */
  label: string;
  quiet?: boolean;
  testID?: string;
}

const MOST_SHOWN = 99;
const DIAMETER = 22;

export function CountBadge({ count, label, quiet, testID }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="img" aria-label={label} style={[styles.badge, quiet && styles.quiet]} testID={testID}>
      <AppText variant="small" ink={quiet ? "neutral" : "onBrand"} maxFontSizeMultiplier={1.3}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    minWidth: DIAMETER,
    minHeight: DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: gap.xs + gap.hair,
    borderRadius: corner.pill,
    backgroundColor: palette.brand,
  },
  quiet: { backgroundColor: palette.softPressed },
}));
