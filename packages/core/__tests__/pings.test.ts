import { isFreshFix, isPingDue, knownSpeed, retryDelayMs } from "../src";

const START = Date.UTC(2027, 0, 6);
const METRES_PER_DEGREE = 111_195;
const fix = ({ seconds = 0, metres = 0, ...rest }) => ({
  lat: 53 + metres / METRES_PER_DEGREE,
  lng: 9,
  accuracyM: 5,
  speedKmh: 0,
  at: START + seconds * 1000,
  ...rest,
});

test.each([
  ["59 s and 199 m on", { seconds: 59, metres: 199 }, false],
  ["60 s on", { seconds: 60 }, true],
  ["201 m on", { seconds: 5, metres: 201 }, true],
  ["a coarse hop", { seconds: 5, metres: 1000, accuracyM: 1500 }, false],
  ["a coarse fix after 60 s", { seconds: 60, accuracyM: 1500 }, true],
  ["a fix older than the last ping", { seconds: -5, metres: 500 }, false],
  ["0,0", { seconds: 90, lat: 0, lng: 0 }, false],
  ["a negative accuracy", { seconds: 90, accuracyM: -1 }, false],
])("is a ping due for %s", (_, next, due) => {
  expect(isPingDue(fix({}), fix(next), START + 100_000)).toBe(due);
});

test("a clock set back does not silence tracking", () => {
  expect(isPingDue(fix({ seconds: 3600 }), fix({}), START)).toBe(true);
});

test("a clock behind the fixes does not make each of them a ping", () => {
  expect(isPingDue(fix({ seconds: 120 }), fix({ seconds: 125 }), START)).toBe(false);
});

test("a fix stands for a report's place for two minutes", () => {
  expect([120, 121].map((seconds) => isFreshFix(fix({}), START + seconds * 1000))).toEqual([true, false]);
});

test("a negative speed is unknown", () => {
  expect([-1, 0, 80].map(knownSpeed)).toEqual([null, 0, 80]);
});

test("retries wait 5 s, 30 s, 2 min, then 5 min each", () => {
  expect([1, 2, 3, 4, 50].map(retryDelayMs)).toEqual([5000, 30_000, 120_000, 300_000, 300_000]);
});
