import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, memo } from "react";
import { View } from "react-native";
import { size, usePalette } from "../theme";
import { inkColor, type Ink } from "./AppText";

interface Props {
  /** Import it singly: `import Truck from "lucide-react-native/icons/truck"`. */
  icon: LucideIcon;
  ink?: Ink;
  scale?: "icon" | "smallIcon" | "largeIcon";
}

/** An icon. It is decoration, so the words beside it or the control around it must carry its meaning. */
export const Glyph = memo(function Glyph({ icon: Icon, ink = "text", scale = "icon" }: Props): ReactElement {
  const color = inkColor(usePalette(), ink);
  return (
    <View aria-hidden>
      <Icon color={color} size={size[scale]} />
    </View>
  );
});
