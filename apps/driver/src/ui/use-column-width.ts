import { useWindowDimensions } from "react-native";
import { size } from "../theme";

/** How wide the app is drawn. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, size.column);
}
