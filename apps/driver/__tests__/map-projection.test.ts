import { metresBetween } from "@haulpost/core";
import { fitPlaces, roundDistance } from "../src/components/map-projection";

const FRAME = { width: 360, height: 200, margin: 30 };

test.each([
  ["east to west", { lat: 52.4, lng: 17.1 }, { lat: 52.2, lng: 19.4 }],
  ["far north", { lat: 69.6, lng: 18.9 }, { lat: 68.4, lng: 17.4 }],
  ["across the date line", { lat: -16.8, lng: 179.9 }, { lat: -16.7, lng: -179.8 }],
])("a route %s fills the frame and is drawn to scale", (_name, from, to) => {
  const { spotOf, metresPerPoint } = fitPlaces([from, to], FRAME);
  const across = Math.abs(spotOf(to).x - spotOf(from).x);
  const down = Math.abs(spotOf(to).y - spotOf(from).y);

  expect(Math.max(across / 300, down / 140)).toBeCloseTo(1);
  expect((Math.hypot(across, down) * metresPerPoint) / metresBetween(from, to)).toBeCloseTo(1);
});

test("a lone place is in the middle, with north up and east to the right", () => {
  const { spotOf } = fitPlaces([{ lat: 52, lng: 21 }], FRAME);
  const northEast = spotOf({ lat: 52.001, lng: 21.001 });

  expect(spotOf({ lat: 52, lng: 21 })).toEqual({ x: 180, y: 100 });
  expect(northEast.x).toBeGreaterThan(180);
  expect(northEast.y).toBeLessThan(100);
});

test("the scale bar is a round distance that fits", () => {
  expect([320, 1000, 1999, 74_000].map(roundDistance)).toEqual([200, 1000, 1000, 50_000]);
});
