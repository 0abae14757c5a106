import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { corner, gap, size, themedStyles } from "../theme";
import { AppText } from "./AppText";
import { Glyph } from "./Glyph";
import { PillButton } from "./PillButton";

interface Props {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  hint: string;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

/** Fills a page that has nothing to show, whether it is empty, offline or has failed. */
export function EmptyHint({ icon, title, hint, action, testID }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.hint} testID={testID}>
      <View style={styles.ring}>
        <Glyph icon={icon} ink="quiet" scale="largeIcon" />
      </View>
      <AppText role="heading" aria-level={2} variant="title" centered>
        {title}
      </AppText>
      <AppText ink="quiet" centered>
        {hint}
      </AppText>
      {action && (
        <View style={styles.action}>
          <PillButton look="outlined" compact {...action} testID={testID && `${testID}-action`} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  hint: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: gap.sm, padding: gap.xl },
  ring: {
    width: size.ring,
    height: size.ring,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: gap.sm,
    borderWidth: size.line,
    borderColor: palette.line,
    borderRadius: corner.pill,
    backgroundColor: palette.soft,
  },
  action: { maxWidth: "100%", marginTop: gap.md },
}));
