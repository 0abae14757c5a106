import { fireEvent, render, screen } from "@testing-library/react-native";
import Svg, { Circle, Polyline } from "react-native-svg";
import { MapSketch } from "../src/components/MapSketch";

const here = { lat: 52.2, lng: 21 };
const there = { lat: 54.7, lng: 25.3 };
const pinAt = (place, id = "1") => ({ ...place, id, title: "Stop", fill: "red" });

test.each([
  ["a line of no points", <Polyline key="line" points={[]} />, 'the path "M"'],
  ["a line through no number", <Polyline key="line" points={[1, NaN]} />, 'the path "M1 NaN"'],
  ["a circle at no number", <Circle key="circle" cx={NaN} r={1} />, "cx=NaN"],
])("the native side refuses %s", (_name, shape, reason) => {
  expect(() => render(<Svg>{shape}</Svg>)).toThrow(reason);
});

test.each([
  ["pins with no line", { pins: [pinAt(here), pinAt(there, "2")], ownPosition: here }],
  ["an empty line", { pins: [pinAt(here)], line: [] }],
  ["a line of one point", { pins: [pinAt(here)], line: [here], ownPosition: there }],
  ["a route", { pins: [pinAt(here)], line: [here, there], ownPosition: here }],
  ["a pole", { pins: [pinAt({ lat: 90, lng: 180 })] }],
])("the sketch draws %s, before and after it has a size", (_name, scene) => {
  render(<MapSketch label="Map" {...scene} />);
  fireEvent(screen.getByTestId("map-sketch"), "layout", {
    nativeEvent: { layout: { width: 358, height: 236 } },
  });

  expect(screen.getAllByTestId("map-pin")).toHaveLength(scene.pins.length);
});

test("five stops along a route are all drawn, though closer than a finger's width", () => {
  const line = [0, 1, 2, 3, 4].map((n) => ({ lat: 52 + n / 10, lng: 21 + n / 10 }));
  const pins = line.map((stop, n) => pinAt(stop, String(n)));
  const stillAheadFirst = [...pins.slice(1), ...pins.slice(0, 1)];
  render(
    <MapSketch label="Map" pins={stillAheadFirst} line={line} ownPosition={{ lat: 52.04, lng: 21.02 }} />,
  );
  fireEvent(screen.getByTestId("map-sketch"), "layout", {
    nativeEvent: { layout: { width: 356, height: 176 } },
  });

  expect(screen.getAllByTestId("map-pin")).toHaveLength(5);
});
