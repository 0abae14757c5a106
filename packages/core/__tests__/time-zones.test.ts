import { formatDayAndTime, formatShortMoment, formatTime, formatZone, setPhoneTimeZone } from "../src";

const NOW = Date.parse("2027-01-06T22:30:00Z");

beforeEach(() => setPhoneTimeZone("Europe/Warsaw"));

test.each([
  [undefined, "Tomorrow 07:00", null],
  ["Europe/Berlin", "Tomorrow 07:00", null],
  ["Europe/Vilnius", "Today 08:00", "Vilnius time"],
  ["Asia/Kathmandu", "Today 11:45", "Kathmandu time"],
  ["America/Argentina/Buenos_Aires", "Tomorrow 03:00", "Buenos Aires time"],
  ["Etc/GMT-3", "Today 09:00", "UTC+3"],
  ["Europe/Newer_Than_The_Phone", "Tomorrow 07:00", null],
])("on a phone in Warsaw, 06:00 UTC in %s is %s, named %s", (zone, words, name) => {
  const at = "2027-01-07T06:00:00Z";
  expect([formatDayAndTime(at, NOW, zone), formatZone(at, zone)]).toEqual([words, name]);
});

test("times follow the phone over a border", () => {
  expect(formatTime(NOW)).toBe("23:30");
  setPhoneTimeZone("Europe/Vilnius");
  expect(formatTime(NOW)).toBe("00:30");
});

test("the clocks change at the right minute", () => {
  expect(["00:59", "01:00"].map((time) => formatTime(`2027-03-28T${time}:00Z`))).toEqual(["01:59", "03:00"]);
});

test("a past moment shortens with its age", () => {
  const ago = (days) => formatShortMoment(NOW + (10 - days) * 86_400_000, NOW + 10 * 86_400_000);
  expect([0, 6, 7, 30].map(ago)).toEqual(["23:30", "Sun", "9 Jan", "Dec 2026"]);
});
