// The two databases share no spatial index, so the search walks a quadtree laid over the index on `cell`.
import { type Coordinates, type PlacesQuery, metresBetween } from "@haulpost/core";
import { CELL_LEVELS, type PlaceRow } from "../db/schema/places";
import type { Db } from "../db/store";

/** The Earth, halved `level` times each way. Its cells are one run of numbers. */
interface Quadrant {
  level: number;
  firstCell: number;
  south: number;
  west: number;
}

interface Found {
  row: PlaceRow;
  metres: number;
}

const RADIANS = Math.PI / 180;

const cellsIn = (level: number): number => 4 ** (CELL_LEVELS - level);

const quartersOf = ({ level, firstCell, south, west }: Quadrant): Quadrant[] =>
  [0, 1, 2, 3].map((quarter) => ({
    level: level + 1,
    firstCell: firstCell + quarter * cellsIn(level + 1),
    south: south + (Math.floor(quarter / 2) * 90) / 2 ** level,
    west: west + ((quarter % 2) * 180) / 2 ** level,
  }));

/** By great circle, so also across the antimeridian and the poles. */
function metresTo({ level, south, west }: Quadrant, from: Coordinates): number {
  const north = south + 180 / 2 ** level;
  const eastward = (from.lng - west + 360) % 360;
  const gap = Math.max(0, Math.min(eastward - 360 / 2 ** level, 360 - eastward));
  const closestOnMeridian = Math.atan2(Math.tan(from.lat * RADIANS), Math.cos(gap * RADIANS)) / RADIANS;
  const lats = [south, north, Math.min(Math.max(closestOnMeridian, south), north)];
  return Math.min(...lats.map((lat) => metresBetween(from, { lat, lng: from.lng + gap })));
}

/** Nearest first. The work grows with `count`, and only with the logarithm of the number of places. */
export async function findNearest(db: Db, from: PlacesQuery, count: number): Promise<Found[]> {
  const all = db.selectFrom("places").orderBy("cell");
  const wanted = from.category ? all.where("category", "=", from.category) : all;
  const unsearched = [{ level: 0, firstCell: 0, south: -90, west: -180, metres: 0 }];
  let found: Found[] = [];

  for (;;) {
    const quadrant = unsearched.pop();
    if (!quadrant || quadrant.metres > (found[count - 1]?.metres ?? Infinity)) return found;
    const { level, firstCell } = quadrant;
    const inside = wanted.where("cell", ">=", firstCell).where("cell", "<", firstCell + cellsIn(level));
    const isCrowded =
      level < CELL_LEVELS && (await inside.select("cell").limit(1).offset(count).executeTakeFirst());
    if (isCrowded) {
      for (const quarter of quartersOf(quadrant))
        unsearched.push({ ...quarter, metres: metresTo(quarter, from) });
      unsearched.sort((a, b) => b.metres - a.metres);
    } else {
      const rows = await inside.selectAll().limit(count).execute();
      found.push(...rows.map((row) => ({ row, metres: metresBetween(from, row) })));
      found = found.sort((a, b) => a.metres - b.metres).slice(0, count);
    }
  }
}
