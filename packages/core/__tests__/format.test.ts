import { directionsLink, formatDay, formatDistance, formatMinutes, formatMoment } from "../src";

const NOW = new Date(2027, 0, 6, 0, 30).getTime();

test.each([
  [new Date(2027, 0, 6, 23, 59), "Today"],
  [new Date(2027, 0, 5, 23, 59), "Yesterday"],
  [new Date(2027, 0, 7, 0, 0), "Tomorrow"],
  [new Date(2027, 0, 14), "Thu 14 Jan"],
  [new Date(2026, 11, 30), "30 Dec 2026"],
])("%s is “%s”", (day, words) => {
  expect(formatDay(day.getTime(), NOW)).toBe(words);
});

test("a moment names its day unless it is today", () => {
  expect([6, 7].map((day) => formatMoment(new Date(2027, 0, day, 9, 5).getTime(), NOW))).toEqual([
    "09:05",
    "Tomorrow 09:05",
  ]);
});

test("distances and durations lose precision as they grow", () => {
  expect([44, 996, 12_340, 1_234_567].map(formatDistance)).toEqual(["40 m", "1 km", "12.3 km", "1,235 km"]);
  expect([25, 60, 135, 4400].map(formatMinutes)).toEqual(["25 min", "1 h", "2 h 15 min", "3 days"]);
});

test.each([
  ["android", "geo:53.080000,-8.800000?q=53.080000,-8.800000"],
  ["ios", "https://maps.apple.com/?daddr=53.080000,-8.800000&dirflg=d"],
  ["web", "https://www.google.com/maps/dir/?api=1&destination=53.080000%2C-8.800000&travelmode=driving"],
])("the directions link on %s", (os, link) => {
  expect(directionsLink({ lat: 53.08, lng: -8.8 }, os)).toBe(link);
});
