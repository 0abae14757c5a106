import type { Coordinates } from "@haulpost/core";
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { type LatLng, Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import type { MapPin, MapScene } from "../components/map-scene";
import { PinDisc } from "../components/PinDisc";
import { gap, size, usePalette } from "../theme";
import { useHasLasted } from "../ui";

const EDGE_PADDING = { top: size.target, right: gap.xxl, bottom: gap.xxl, left: gap.xxl };
// A lone pin would otherwise be framed at the closest zoom.
const CLOSEST_ZOOM = 17;
const CENTRE = { x: 0.5, y: 0.5 };
const PIN_DRAWN_MS = 1000;

const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });

interface DiscMarkerProps {
  pin: MapPin;
  isMapReady: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** Google's own pins have no number, and on Android no colour but a hue, so black would show as red. */
function DiscMarker({ pin, isMapReady, isSelected, onPress }: DiscMarkerProps): ReactElement {
  // The map copies a tracked view on every frame, so tracking ends once the disc is drawn.
  const isDrawn = useHasLasted(isMapReady, PIN_DRAWN_MS);
  return (
    <Marker
      coordinate={toLatLng(pin)}
      anchor={CENTRE}
      title={pin.title}
      zIndex={isSelected ? 1 : 0}
      tracksViewChanges={!isDrawn}
      onPress={onPress}
    >
      <PinDisc fill={pin.fill} mark={pin.mark} isDone={pin.isDone} />
    </Marker>
  );
}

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
        <DiscMarker
          // A disc that looks different is a new marker, to be drawn afresh.
          key={[pin.id, pin.fill, pin.mark, pin.isDone].join()}
          pin={pin}
          isMapReady={isReady}
          isSelected={pin.id === selectedPinId}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
