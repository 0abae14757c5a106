import {
  currentPoints,
  metresAwayFrom,
  pointProgress,
  setPhoneTimeZone,
  stepsOf,
  stopFlag,
  text,
} from "../src";

const NOW = Date.parse("2027-01-06T05:00:00Z");
const WINDOW = { from: "2027-01-06T06:00:00Z", to: "2027-01-06T08:00:00Z" };

beforeAll(() => setPhoneTimeZone("Europe/Warsaw"));

test.each([
  [WINDOW, "Europe/Vilnius", "08:00 – 10:00 Vilnius time"],
  [WINDOW, "Europe/Berlin", "07:00 – 09:00"],
  [{ from: null, to: "2027-01-06T22:30:00Z" }, "Europe/Vilnius", "By Tomorrow 00:30 Vilnius time"],
  [{ ...WINDOW, to: null }, null, "From 07:00"],
  [{ from: null, to: null }, "Europe/Vilnius", null],
])("on a phone in Warsaw, %j in %s reads %s", (window, zone, words) => {
  expect(text.tasks.window.describe(window, NOW, zone)).toBe(words);
});

const LOADED = { status: "loaded", address: "Gate 2", was: { weightKg: 2000, waybillNo: "A-1" } };

test.each([
  [{ kind: "vehicle", was: "WX 1", now: "GD 9" }, "Truck: GD 9", "WX 1"],
  [{ kind: "stop", was: null, now: "Dock 5" }, "Stop added: Dock 5", undefined],
  [{ kind: "stop", was: "Gate 2", now: "Dock 5" }, "Stop changed to Dock 5", "Gate 2"],
  [
    {
      kind: "window",
      address: "Gate 2",
      timeZone: "Europe/Vilnius",
      was: WINDOW,
      now: { from: null, to: null },
    },
    "Time window at Gate 2: none",
    "08:00 – 10:00 Vilnius time",
  ],
  [
    { ...LOADED, kind: "corrected", now: { ...LOADED.was, weightKg: 20_000 } },
    "“Loaded” at Gate 2 corrected to 20,000 kg",
    "2,000 kg",
  ],
  [{ ...LOADED, kind: "undone", now: null }, "“Loaded” at Gate 2 was undone", "2,000 kg · Waybill A-1"],
])("an edit is told with its old value (%#)", (edit, what, was) => {
  expect(text.changes.describe({ address: null, ...edit }, NOW)).toEqual({ what, was });
});

describe("with two return points", () => {
  const points = ["load", "unload", "return", "return"].map((kind, seq) => ({
    id: `p${seq}`,
    seq,
    kind,
    arriveTo: "2027-01-06T04:00:00Z",
  }));
  const returning = stepsOf(points).slice(0, -1);

  test("both are ahead on the way back, and only the last can be late", () => {
    expect(currentPoints(points, returning)).toEqual(points.slice(2));
    expect(points.map((point) => stopFlag(points, point, returning, NOW)?.state)).toEqual([
      undefined,
      undefined,
      undefined,
      "missed",
    ]);
  });

  test("a Completed made before they were added closes neither", () => {
    expect(pointProgress(points[2], [...returning.slice(0, -1), { status: "completed" }])).toBe("ahead");
  });
});

test.each([
  [52.017, 10, null],
  [52.03, 10, 3336],
  [52.03, 3000, null],
])("a fix at latitude %d, good to %d m, is %s m from a stop at 52", (lat, accuracyM, metres) => {
  const away = metresAwayFrom({ lat: 52, lng: 21 }, { lat, lng: 21, accuracyM });
  expect(away && Math.round(away)).toBe(metres);
});
