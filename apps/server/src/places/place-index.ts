// Neither database has a nearest-first index that the other shares, so positions are indexed in memory.
import { setImmediate as letOthersRun } from "node:timers/promises";
import { type Coordinates, type PlaceCategory, placeCategorySchema } from "@haulpost/core";
// Pinned: geoflatbush reads a private field that later versions of flatbush have dropped.
import Flatbush from "flatbush";
import { around } from "geoflatbush";
import type { PlaceRow } from "../db/schema/places";
import type { Db } from "../db/store";

type Point = Pick<PlaceRow, "placeId" | "category" | "lat" | "lng">;

interface Tree {
  positions: Flatbush;
  placeIds: string[];
}

/** An R-tree per category, so that a rare one is found as fast as a common one, and one tree of all. */
export type PlaceIndex = ReadonlyMap<PlaceCategory | undefined, Tree>;

const PAGE_SIZE = 5000;

async function readPoints(db: Db): Promise<Point[]> {
  const points: Point[] = [];
  for (;;) {
    const page = await db
      .selectFrom("places")
      .select(["placeId", "category", "lat", "lng"])
      .where("placeId", ">", points.at(-1)?.placeId ?? "")
      .orderBy("placeId")
      .limit(PAGE_SIZE)
      .execute();
    points.push(...page);
    if (page.length < PAGE_SIZE) return points;
    await letOthersRun();
  }
}

function treeOf(points: readonly Point[]): Tree {
  const positions = new Flatbush(points.length);
  for (const { lat, lng } of points) positions.add(lng, lat);
  positions.finish();
  return { positions, placeIds: points.map(({ placeId }) => placeId) };
}

export async function buildPlaceIndex(db: Db): Promise<PlaceIndex> {
  const points = await readPoints(db);
  const index = new Map<PlaceCategory | undefined, Tree>();
  for (const category of [undefined, ...placeCategorySchema.options]) {
    const members = category ? points.filter((point) => point.category === category) : points;
    if (members.length > 0) index.set(category, treeOf(members));
    await letOthersRun();
  }
  return index;
}

/** By great-circle distance, so also across the antimeridian and the poles. */
export function nearestIds(
  index: PlaceIndex,
  from: Coordinates & { category?: PlaceCategory },
  count: number,
): string[] {
  const tree = index.get(from.category);
  return tree
    ? around(tree.positions, from.lng, from.lat, count).flatMap((item) => tree.placeIds[item] ?? [])
    : [];
}
