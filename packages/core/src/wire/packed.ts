// Pings and routes as short text. Each number is written as its difference from the one a row above,
// five bits to a character, so that a ping takes about 13 bytes and needs no compression.
import type { Fix } from "../rules/fixes";
import { knownSpeed } from "../rules/pings";
import type { Coordinates } from "./values";

const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_";
/** A character from the alphabet's second half says that the number goes on. */
const BASE = 32;
/** Above every storable time in milliseconds, and small enough that a doubled difference stays exact. */
const LARGEST = 2 ** 50;

function packRows(rows: readonly (readonly number[])[]): string {
  const above: number[] = [];
  let packed = "";
  for (const row of rows) {
    row.forEach((value, column) => {
      const whole = Math.max(-LARGEST, Math.min(LARGEST, Math.round(value)));
      const step = whole - (above[column] ?? 0);
      above[column] = whole;
      let rest = step < 0 ? -2 * step - 1 : 2 * step;
      for (; rest >= BASE; rest = Math.floor(rest / BASE)) packed += ALPHABET.charAt(BASE + (rest % BASE));
      packed += ALPHABET.charAt(rest);
    });
  }
  return packed;
}

/** Null unless the text is whole rows. It reads at most one row past `maxRows`. */
function unpackRows<Row extends number[]>(
  packed: string,
  width: Row["length"],
  maxRows: number,
): Row[] | null {
  const rows: Row[] = [];
  let row: number[] = [];
  let folded = 0;
  let weight = 1;
  for (let index = 0; index < packed.length && rows.length <= maxRows; index++) {
    const digit = ALPHABET.indexOf(packed.charAt(index));
    folded += (digit % BASE) * weight;
    if (digit === -1 || !Number.isSafeInteger(folded)) return null;
    weight *= BASE;
    if (digit >= BASE) continue;
    row.push((rows.at(-1)?.[row.length] ?? 0) + (folded % 2 === 0 ? folded / 2 : -(folded + 1) / 2));
    folded = 0;
    weight = 1;
    if (row.length < width) continue;
    rows.push(row as Row);
    row = [];
  }
  return row.length === 0 && weight === 1 ? rows : null;
}

type PingRow = [at: number, lat: number, lng: number, accuracy: number, speed: number];
const UNKNOWN_SPEED = -0.1;

/** Keeps whole milliseconds, six decimals of a degree, and one decimal of accuracy and speed. */
export const packPings = (pings: readonly Fix[]): string =>
  packRows(
    pings.map(({ at, lat, lng, accuracyM, speedKmh }): PingRow => {
      return [at, lat * 1e6, lng * 1e6, accuracyM * 10, (knownSpeed(speedKmh) ?? UNKNOWN_SPEED) * 10];
    }),
  );

/** Null for text that `packPings` did not write. Of more than `max` pings it gives `max + 1`. */
export const unpackPings = (packed: string, max = Infinity): Fix[] | null =>
  unpackRows<PingRow>(packed, 5, max)?.map(([at, lat, lng, accuracy, speed]) => ({
    at,
    lat: lat / 1e6,
    lng: lng / 1e6,
    accuracyM: accuracy / 10,
    speedKmh: knownSpeed(speed / 10),
  })) ?? null;

/** Keeps five decimals of a degree, which is about a metre. */
export const packLine = (line: readonly Coordinates[]): string =>
  packRows(line.map(({ lat, lng }) => [lat * 1e5, lng * 1e5]));

export const unpackLine = (packed: string): Coordinates[] | null =>
  unpackRows<[number, number]>(packed, 2, Infinity)?.map(([lat, lng]) => ({
    lat: lat / 1e5,
    lng: lng / 1e5,
  })) ?? null;
