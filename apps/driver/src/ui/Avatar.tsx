import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { corner, size, themedStyles } from "../theme";
import { AppText, type Ink } from "./AppText";
import { Glyph } from "./Glyph";

type Props = { icon: LucideIcon; ink?: Ink } | { name: string };

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([letter]) => letter?.toUpperCase()).join("");
}

/** A grey disc with an icon, or with a person's initials. */
export function Avatar(props: Props): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.disc}>
      {"icon" in props ? (
        <Glyph icon={props.icon} ink={props.ink} />
      ) : (
        <AppText variant="label" allowFontScaling={false}>
          {initialsOf(props.name)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    backgroundColor: palette.bubble,
  },
}));
