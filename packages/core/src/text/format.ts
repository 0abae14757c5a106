import dayjs from "dayjs";

const grouped = new Intl.NumberFormat("en-US", { maximumFractionDigits: 1 });

export const formatNumber = (value: number): string => grouped.format(value);
export const formatKg = (kg: number): string => `${formatNumber(kg)} kg`;
export const formatKm = (km: number): string => `${formatNumber(km)} km`;

export const formatDistance = (metres: number): string =>
  metres < 995
    ? `${Math.round(metres / 10) * 10} m`
    : formatKm(metres < 100_000 ? metres / 1000 : Math.round(metres / 1000));

/** "1 report", "2 reports". Hermes has no Intl.PluralRules. */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export const formatTime = (at: string | number): string => dayjs(at).format("HH:mm");

/** A day in the phone's own time zone, as short as it can be while still unambiguous. */
export function formatDay(at: string | number, now: number): string {
  const day = dayjs(at).startOf("day");
  // Rounded, because a day that changes the clocks is 23 or 25 hours long.
  const daysAhead = Math.round(day.diff(dayjs(now).startOf("day"), "hour") / 24);
  if (daysAhead === 0) return "Today";
  if (daysAhead === 1) return "Tomorrow";
  if (daysAhead === -1) return "Yesterday";
  return day.format(day.isSame(now, "year") ? "ddd D MMM" : "D MMM YYYY");
}

export const formatDayAndTime = (at: string | number, now: number): string =>
  `${formatDay(at, now)} ${formatTime(at)}`;

/** "14:00" today, and with its day otherwise. */
export const formatMoment = (at: string | number, now: number): string =>
  dayjs(at).isSame(now, "day") ? formatTime(at) : formatDayAndTime(at, now);

export function formatMinutes(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  if (minutes >= 48 * 60) return countOf(Math.floor(minutes / (24 * 60)), "day");
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}
