import Check from "lucide-react-native/icons/check";
import { type ReactElement, memo } from "react";
import { View } from "react-native";
import { corner, size, themedStyles } from "../theme";
import { AppText, Glyph } from "../ui";
import type { MapPin } from "./map-scene";

export type PinLook = Pick<MapPin, "fill" | "mark" | "isDone">;

export const PIN_DIAMETER = 32;

/** A place's disc, the same on the map and in the list beside it. */
export const PinDisc = memo(function PinDisc({ fill, mark, isDone }: PinLook): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: fill }]}>
      {isDone ? (
        <Glyph icon={Check} ink="onBrand" scale="smallIcon" />
      ) : (
        <AppText variant="small" ink="onBrand" allowFontScaling={false}>
          {mark}
        </AppText>
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  disc: {
    width: PIN_DIAMETER,
    height: PIN_DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: size.outline,
    borderColor: palette.page,
    borderRadius: corner.pill,
  },
}));
