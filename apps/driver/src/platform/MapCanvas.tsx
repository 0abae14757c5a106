import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import type { MapScene } from "../components/map-scene";
import { MapSketch } from "../components/MapSketch";
import { GoogleMap } from "./GoogleMap";

/** Fills its parent. Android crashes when a map mounts with no key, so such a build draws the sketch. */
export function MapCanvas(scene: MapScene): ReactElement {
  const hasKey = Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
  return hasKey ? <GoogleMap {...scene} /> : <MapSketch {...scene} />;
}
