// Neither database has a nearest-first index that the other shares, so positions are indexed in memory.
import { setImmediate as letOthersRun } from "node:timers/promises";
import { type Coordinates, type PlaceCategory, placeCategorySchema } from "@haulpost/core";
import { around } from "geokdbush";
import KDBush from "kdbush";
import type { Db } from "../db/store";
import type { PlaceRow } from "./tables";

type Point = Pick<PlaceRow, "placeId" | "category" | "lat" | "lng">;

interface Tree {
  positions: KDBush;
  placeIds: string[];
}

/** A tree per category, so that a rare one is found as fast as a common one, and one tree of all. */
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
  const positions = new KDBush(points.length);
  for (const { lat, lng } of points) positions.add(lng, lat);
  return { positions: positions.finish(), placeIds: points.map(({ placeId }) => placeId) };
}

export async function buildPlaceIndex(db: Db): Promise<PlaceIndex> {
  const points = await readPoints(db);
  const index = new Map<PlaceCategory | undefined, Tree>([[undefined, treeOf(points)]]);
  for (const category of placeCategorySchema.options) {
    await letOthersRun();
    index.set(category, treeOf(points.filter((point) => point.category === category)));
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
