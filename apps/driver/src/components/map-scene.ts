// What a map shows. The phone's real map and the drawn sketch both take these props.
import type { Coordinates } from "@haulpost/core";

export interface MapPin extends Coordinates {
  id: string;
  /** What a screen reader calls it, and the callout on a real map. */
  title: string;
  /** A colour from the theme. */
  fill: string;
  /** A few characters drawn inside the pin, such as its number. */
  mark?: string;
  /** Draws a tick in place of the mark. */
  isDone?: boolean;
}

export interface MapScene {
  /** Describes the whole map to a screen reader. */
  label: string;
  pins: readonly MapPin[];
  line?: readonly Coordinates[];
  ownPosition?: Coordinates | null;
  selectedPinId?: string | null;
  /** Makes the pins tappable. */
  onPinPress?: (pinId: string) => void;
}
