import fc from "fast-check";
import { packLine, packPings, unpackLine, unpackPings } from "../src";

const scaled = (min, max, by) => fc.integer({ min: min * by, max: max * by }).map((value) => value / by);
const ping = fc.record({
  at: fc.maxSafeNat().map((value) => value % Date.UTC(10_000, 0)),
  lat: scaled(-90, 90, 1e6),
  lng: scaled(-180, 180, 1e6),
  accuracyM: scaled(0, 100_000, 10),
  speedKmh: fc.option(scaled(0, 1000, 10)),
});

test("pings come back exactly as the phone stores them, in any order", () => {
  fc.assert(
    fc.property(fc.array(ping), (pings) => void expect(unpackPings(packPings(pings))).toEqual(pings)),
    { seed: 12 },
  );
});

test("a line comes back to five decimals", () => {
  const line = [
    { lat: 52.229676, lng: 179.999994 },
    { lat: -33.8688, lng: -180 },
  ];
  expect(unpackLine(packLine(line))).toEqual([{ lat: 52.22968, lng: 179.99999 }, line[1]]);
});

const motorway = Array.from({ length: 3200 }, (_, index) => ({
  at: Date.UTC(2027, 0, 6) + index * 8000 + ((index * 37) % 900),
  lat: 52 + index * 0.0013,
  lng: 21 - index * 0.0021,
  accuracyM: 3 + ((index * 7) % 120) / 10,
  speedKmh: 80 + ((index * 13) % 100) / 10,
}));

test("a motorway ping takes under 14 bytes of JSON", () => {
  expect(JSON.stringify(packPings(motorway)).length / motorway.length).toBeLessThan(14);
});

test("reading stops one ping past the most that is wanted", () => {
  expect(unpackPings(packPings(motorway), 1000)).toHaveLength(1001);
});

test.each([
  ["a stray character", "AA AAA"],
  ["half a row", "AAA"],
  ["half a number", "AAAAAg"],
  ["a number without end", `${"_".repeat(40)}AAAAA`],
])("%s is not read as pings", (_name, packed) => {
  expect(unpackPings(packed)).toBeNull();
});
