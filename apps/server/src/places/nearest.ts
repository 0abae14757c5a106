// The two databases share no spatial index, so the search walks a quadtree laid over the index on `cell`.
import { type Coordinates, type PlaceCategory, type PlacesQuery, metresBetween } from "@haulpost/core";
import { type Compilable, type SelectQueryBuilder, sql } from "kysely";
import { prepared } from "../db/prepared";
import { CELL_LEVELS, type PlaceRow } from "../db/schema/places";
import type { Db } from "../db/store";
import type { Tables } from "../db/tables";

export const NEAREST_COUNT = 50;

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

/** Prepares a query on a quadrant's places twice, since a category has an index of its own. */
function inQuadrant<Row>(
  finish: (places: SelectQueryBuilder<Tables, "places", object>) => Compilable<Row>,
): (db: Db, quadrant: Quadrant, category?: PlaceCategory) => Promise<Row[]> {
  const between = (db: Db, first: number, end: number): Parameters<typeof finish>[0] =>
    db.selectFrom("places").where("cell", ">=", first).where("cell", "<", end).orderBy("cell");
  const ofAll = prepared((db, first: number, end: number) => finish(between(db, first, end)));
  const ofCategory = prepared((db, first: number, end: number, category: PlaceCategory) =>
    finish(between(db, first, end).where("category", "=", category)),
  );
  return (db, { level, firstCell }, category) => {
    const end = firstCell + cellsIn(level);
    return category ? ofCategory(db, firstCell, end, category) : ofAll(db, firstCell, end);
  };
}

const readFirst = inQuadrant((places) => places.selectAll().limit(sql.lit(NEAREST_COUNT)));
const readOneMore = inQuadrant((places) =>
  places.select("cell").limit(sql.lit(1)).offset(sql.lit(NEAREST_COUNT)),
);

/** Nearest first. The work grows only with the logarithm of the number of places. */
export async function findNearest(db: Db, from: PlacesQuery): Promise<Found[]> {
  const unsearched = [{ level: 0, firstCell: 0, south: -90, west: -180, metres: 0 }];
  let found: Found[] = [];

  for (;;) {
    const quadrant = unsearched.pop();
    if (!quadrant || quadrant.metres > (found[NEAREST_COUNT - 1]?.metres ?? Infinity)) return found;
    const isCrowded =
      quadrant.level < CELL_LEVELS && (await readOneMore(db, quadrant, from.category)).length > 0;
    if (isCrowded) {
      for (const quarter of quartersOf(quadrant))
        unsearched.push({ metres: metresTo(quarter, from), ...quarter });
      unsearched.sort((a, b) => b.metres - a.metres);
    } else {
      const rows = await readFirst(db, quadrant, from.category);
      found.push(...rows.map((row) => ({ row, metres: metresBetween(from, row) })));
      found = found.sort((a, b) => a.metres - b.metres).slice(0, NEAREST_COUNT);
    }
  }
}
