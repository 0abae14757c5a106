export * from "./time";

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

export function formatMinutes(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  if (minutes >= 48 * 60) return countOf(Math.floor(minutes / (24 * 60)), "day");
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}
