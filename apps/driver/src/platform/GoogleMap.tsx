import type { Coordinates } from "@haulpost/core";
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { type LatLng, Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import type { MapScene } from "../components/map-scene";
import { gap, size, usePalette } from "../theme";

const EDGE_PADDING = { top: size.target, right: gap.xxl, bottom: gap.xxl, left: gap.xxl };
// A lone pin would otherwise be framed at the closest zoom.
const CLOSEST_ZOOM = 17;

const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });

/** Uses Google's plain pins, since custom marker views redraw on every frame. */
export function GoogleMap({
  label,
  pins,
  line,
  ownPosition,
  selectedPinId,
  onPinPress,
}: MapScene): ReactElement {
  const palette = usePalette();
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const path = useMemo(() => (line ?? []).map(toLatLng), [line]);

  const frameScene = useEffectEvent(() => {
    const places = [...pins, ...(ownPosition ? [ownPosition] : [])].map(toLatLng).concat(path);
    if (places.length > 0)
      map.current?.fitToCoordinates(places, { edgePadding: EDGE_PADDING, animated: false });
  });

  // Frames anew for other pins, but not for each move, which would undo the driver's own zoom.
  const pinPlaces = pins.map(({ lat, lng }) => `${lat},${lng}`).join(" ");
  const isLocated = Boolean(ownPosition);
  useEffect(() => {
    // Android throws when asked to frame a map that has no size yet.
    if (isReady && hasSize) frameScene();
  }, [isReady, hasSize, pinPlaces, isLocated]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      accessibilityLabel={label}
      maxZoomLevel={CLOSEST_ZOOM}
      toolbarEnabled={false}
      showsUserLocation={isLocated}
      showsMyLocationButton={false}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}
    >
      {path.length > 1 && <Polyline coordinates={path} strokeColor={palette.brand} strokeWidth={gap.xs} />}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={toLatLng(pin)}
          title={pin.title}
          pinColor={pin.fill}
          zIndex={pin.id === selectedPinId ? 1 : 0}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
