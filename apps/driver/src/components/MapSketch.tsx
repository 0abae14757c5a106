// The map where there is none: the line, the pins and the driver's position, drawn to scale.
import { type Coordinates, formatDistance, metresBetween } from "@haulpost/core";
import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path, Polyline } from "react-native-svg";
import { corner, gap, size, themedStyles, usePalette } from "../theme";
import { AppText } from "../ui";
import { type Spot, fitPlaces, roundDistance } from "./map-projection";
import type { MapScene } from "./map-scene";
import { PIN_DIAMETER, PinDisc } from "./PinDisc";
import { spreadPins } from "./spread-pins";

interface Frame {
  width: number;
  height: number;
}

const MARGIN = 36;
const WIDEST_GRID_SQUARE = 80;
const OWN_RADIUS = 8;
const OWN_HALO_RADIUS = 18;
const OWN_CLEARANCE = 26;
const SCALE_CLEARANCE = 44;
const FARTHEST_FRAMED = 4;

/** A driver far from the route would shrink it to a dot, and is shown at the edge instead. */
function placesToFrame({ pins, line = [], ownPosition }: MapScene): Coordinates[] {
  const places = [...pins, ...line];
  if (!ownPosition) return places;
  const [first = ownPosition] = places;
  const extent = places.reduce((widest, place) => Math.max(widest, metresBetween(first, place)), 0);
  const isFar = line.length > 0 && metresBetween(first, ownPosition) > FARTHEST_FRAMED * extent;
  return isFar ? places : [...places, ownPosition];
}

function gridPath({ width, height }: Frame, square: number): string {
  const linesIn = (side: number): number[] =>
    Array.from({ length: Math.ceil(side / square) }, (_, index) => gap.md + index * square);
  const upright = linesIn(width).map((x) => `M${x} 0V${height}`);
  const level = linesIn(height).map((y) => `M0 ${height - y}H${width}`);
  return [...upright, ...level].join("");
}

type OwnSpot = Spot & { isOffMap: boolean };

function keptInFrame(spot: Spot, { width, height }: Frame): OwnSpot {
  const within = (value: number, side: number): number => Math.min(Math.max(value, gap.lg), side - gap.lg);
  const [x, y] = [within(spot.x, width), within(spot.y, height)];
  const isOffMap = x !== spot.x || y !== spot.y;
  return { x, y: isOffMap ? Math.min(y, height - SCALE_CLEARANCE) : y, isOffMap };
}

function OwnPosition({ spot: { x, y, isOffMap }, frame }: { spot: OwnSpot; frame: Frame }): ReactElement {
  const palette = usePalette();
  const centre = { cx: x, cy: y };
  return (
    <Svg {...frame} style={styles.layer} aria-hidden testID="own-position">
      {!isOffMap && <Circle {...centre} r={OWN_HALO_RADIUS} fill={palette.pin.own} opacity={0.2} />}
      <Circle
        {...centre}
        r={OWN_RADIUS}
        fill={isOffMap ? palette.soft : palette.pin.own}
        stroke={isOffMap ? palette.pin.own : palette.onBrand}
        strokeWidth={size.outline}
      />
    </Svg>
  );
}

function Drawing({ scene, frame }: { scene: MapScene; frame: Frame }): ReactElement | null {
  const { pins, line = [], ownPosition, selectedPinId, onPinPress } = scene;
  const palette = usePalette();
  const themed = useStyles();
  const [first, ...others] = placesToFrame(scene);
  if (!first) return null;
  const projection = fitPlaces([first, ...others], { ...frame, margin: MARGIN });
  const squareMetres = roundDistance(WIDEST_GRID_SQUARE * projection.metresPerPoint);
  const square = squareMetres / projection.metresPerPoint;
  const own = ownPosition && keptInFrame(projection.spotOf(ownPosition), frame);
  const obstacles = [
    { x: MARGIN, y: frame.height - gap.xl, clearance: SCALE_CLEARANCE },
    ...(own ? [{ ...own, clearance: OWN_CLEARANCE }] : []),
  ];
  // Stops part only as far as it takes to read them, or they would no longer trace their route.
  const pinWidth = line.length > 1 ? PIN_DIAMETER : size.target;
  const spread = spreadPins(pins.map(projection.spotOf), obstacles, { ...frame, pinWidth });
  const drawn = pins.flatMap((pin, index) => {
    const spot = spread[index];
    return spot ? [{ pin, ...spot, trueSpot: projection.spotOf(pin) }] : [];
  });

  return (
    <>
      <Svg {...frame} style={styles.layer} aria-hidden>
        <Path d={gridPath(frame, square)} stroke={palette.line} strokeWidth={size.line} />
        {/* A phone crashes on a line with no points. */}
        {line.length > 1 && (
          <Polyline
            points={line.map(projection.spotOf).flatMap(({ x, y }) => [x, y])}
            fill="none"
            stroke={palette.brand}
            strokeWidth={gap.xs}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {drawn.map(({ pin, x, y, trueSpot }) => (
          <Line
            key={pin.id}
            x1={trueSpot.x}
            y1={trueSpot.y}
            x2={x}
            y2={y}
            stroke={palette.quiet}
            strokeWidth={size.outline}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <View aria-hidden style={styles.scale}>
        <AppText variant="small" ink="quiet" allowFontScaling={false}>
          {formatDistance(squareMetres)}
        </AppText>
        <View style={[themed.scaleBar, { width: square }]} />
      </View>
      {own && <OwnPosition spot={own} frame={frame} />}
      {drawn.map(({ pin, x, y }) => {
        const isSelected = pin.id === selectedPinId;
        const place = [styles.pin, { left: x, top: y }, isSelected && themed.selected];
        const disc = <PinDisc fill={pin.fill} mark={pin.mark} isDone={pin.isDone} />;
        return onPinPress ? (
          <Pressable
            key={pin.id}
            role="button"
            aria-label={pin.title}
            onPress={() => onPinPress(pin.id)}
            style={({ pressed }) => [place, pressed && themed.selected]}
            testID="map-pin"
          >
            {disc}
          </Pressable>
        ) : (
          <View key={pin.id} style={place} testID="map-pin">
            {disc}
          </View>
        );
      })}
    </>
  );
}

/** Fills its parent. */
export function MapSketch(scene: MapScene): ReactElement {
  const themed = useStyles();
  const [frame, setFrame] = useState<Frame>({ width: 0, height: 0 });
  return (
    <View
      role={scene.onPinPress ? "group" : "img"}
      accessible={!scene.onPinPress}
      aria-label={scene.label}
      style={themed.ground}
      onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
      testID="map-sketch"
    >
      <Drawing scene={scene} frame={frame} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", pointerEvents: "none" },
  scale: { position: "absolute", left: gap.md, bottom: gap.md },
  pin: {
    position: "absolute",
    width: size.target,
    height: size.target,
    margin: -size.target / 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
  },
});

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, overflow: "hidden", backgroundColor: palette.soft },
  scaleBar: { height: size.outline, backgroundColor: palette.quiet },
  selected: { zIndex: 1, borderWidth: size.outline, borderColor: palette.text },
}));
