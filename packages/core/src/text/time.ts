// Times as a driver reads them. Each takes an IANA zone, which is the phone's present one if left out.
import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

type Instant = string | number;
type Zone = string | null;

const DAY_MS = 86_400_000;
// Clocks change only on a quarter of an hour, and asking Intl is slow on a phone.
const OFFSET_SPAN_MS = 15 * 60_000;
const MOST_KEPT_OFFSETS = 2000;

let phoneZone: Zone = null;
const formats = new Map<string, Intl.DateTimeFormat | null>();
const offsets = new Map<string, number>();

/** Hermes keeps the zone it started in, so the app says which one the phone is in now. */
export function setPhoneTimeZone(zone: Zone): void {
  phoneZone = zone;
}

/** Null for a name that this phone is too old to know, such as Europe/Kyiv. */
function createFormat(timeZone: string): Intl.DateTimeFormat | null {
  const numeric = "numeric";
  const fields = { year: numeric, month: numeric, day: numeric, hour: numeric, minute: numeric } as const;
  try {
    return new Intl.DateTimeFormat("en-US", { ...fields, hourCycle: "h23", timeZone });
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

function offsetIn(zone: Zone | undefined, ms: number): number | null {
  if (!zone) return null;
  if (!formats.has(zone)) formats.set(zone, createFormat(zone));
  const format = formats.get(zone);
  if (!format) return null;
  const from = Math.floor(ms / OFFSET_SPAN_MS) * OFFSET_SPAN_MS;
  const key = `${zone} ${from}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    const [month = 1, day, year = 0, hour = 0, minute] = format.format(from).split(/\D+/).map(Number);
    offset = Date.UTC(year, month - 1, day, hour % 24, minute) - from;
    if (offsets.size >= MOST_KEPT_OFFSETS) offsets.clear();
    offsets.set(key, offset);
  }
  return offset;
}

/** What a clock in that zone shows, held as UTC so that no arithmetic touches the runtime's own zone. */
function clockIn(at: Instant, zone?: Zone): Dayjs {
  const date = new Date(at);
  const ms = date.getTime();
  return dayjs.utc(
    ms + (offsetIn(zone, ms) ?? offsetIn(phoneZone, ms) ?? -date.getTimezoneOffset() * 60_000),
  );
}

/** Counts calendar days, so two moments are on one day when their numbers are equal. */
export const dayNumber = (at: Instant, zone?: Zone): number =>
  Math.floor(clockIn(at, zone).valueOf() / DAY_MS);

export const formatTime = (at: Instant, zone?: Zone): string => clockIn(at, zone).format("HH:mm");

/** As short as it can be while still unambiguous. */
export function formatDay(at: Instant, now: number, zone?: Zone): string {
  const daysAhead = dayNumber(at, zone) - dayNumber(now, zone);
  if (daysAhead === 0) return "Today";
  if (daysAhead === 1) return "Tomorrow";
  if (daysAhead === -1) return "Yesterday";
  const day = clockIn(at, zone);
  return day.format(day.year() === clockIn(now, zone).year() ? "ddd D MMM" : "D MMM YYYY");
}

export const formatDayAndTime = (at: Instant, now: number, zone?: Zone): string =>
  `${formatDay(at, now, zone)} ${formatTime(at, zone)}`;

/** "14:00" today, and with its day otherwise. */
export const formatMoment = (at: Instant, now: number, zone?: Zone): string =>
  dayNumber(at, zone) === dayNumber(now, zone) ? formatTime(at, zone) : formatDayAndTime(at, now, zone);

/** For a list of past things: "11:58" today, "Mon" within the week, and the date before that. */
export function formatShortMoment(at: Instant, now: number): string {
  const daysAgo = dayNumber(now) - dayNumber(at);
  if (daysAgo === 0) return formatTime(at);
  const moment = clockIn(at);
  if (daysAgo < 7) return moment.format("ddd");
  return moment.format(moment.year() === clockIn(now).year() ? "D MMM" : "MMM YYYY");
}

/** "Vilnius time", or null when a time shown for that zone is what the phone's own clock would show. */
export function formatZone(at: Instant, zone?: Zone): string | null {
  if (!zone || clockIn(at, zone).valueOf() === clockIn(at).valueOf()) return null;
  // At sea a zone is named by its offset, with the sign reversed.
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/.exec(zone) ?? [];
  if (hours) return `UTC${sign === "+" ? "−" : "+"}${hours}`;
  return `${zone.slice(zone.lastIndexOf("/") + 1).replaceAll("_", " ")} time`;
}
