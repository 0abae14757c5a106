import { setTimeout as sleep } from "node:timers/promises";
import type { Place } from "@haulpost/core";
import { prepared } from "../db/prepared";
import { type PlaceRow, cellOf } from "../db/schema/places";
import type { Db } from "../db/store";

const BATCH_SIZE = 1000;
const ID_RANGE_SIZE = 30 * BATCH_SIZE;

/** SQLite has one writer at a time and no queue for it. A rest after each commit lets drivers' reports in. */
async function writeInBatches<Item>(
  items: readonly Item[],
  write: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const began = performance.now();
    await write(items.slice(start, start + BATCH_SIZE));
    await sleep(performance.now() - began);
  }
}

// Spelt out, because V8 sorts rows made with a spread several times slower.
const toRow = ({ placeId, name, category, lat, lng, openNow, source }: Place): PlaceRow => ({
  placeId,
  name,
  category,
  lat,
  lng,
  source,
  openNow: openNow === undefined ? null : Number(openNow),
  cell: cellOf({ lat, lng }),
});

const byId = (a: PlaceRow, b: PlaceRow): number => (a.placeId < b.placeId ? -1 : 1);

/** By cell within ranges of ids, so that a batch touches few pages of any index. */
function inWriteOrder(rows: PlaceRow[]): PlaceRow[] {
  rows.sort(byId);
  return Array.from({ length: Math.ceil(rows.length / ID_RANGE_SIZE) }, (_, range) =>
    rows.slice(range * ID_RANGE_SIZE, (range + 1) * ID_RANGE_SIZE).sort((a, b) => a.cell - b.cell),
  ).flat();
}

const upsert = prepared((db, rows: PlaceRow[]) =>
  db
    .insertInto("places")
    .values(rows)
    .onConflict((conflict) =>
      conflict.column("placeId").doUpdateSet(({ ref }) => ({
        name: ref("excluded.name"),
        category: ref("excluded.category"),
        lat: ref("excluded.lat"),
        lng: ref("excluded.lng"),
        openNow: ref("excluded.openNow"),
        cell: ref("excluded.cell"),
      })),
    ),
);

/** Adds places, or updates those whose `placeId` is stored. Running servers find them at their next query. */
export function storePlaces(db: Db, places: readonly Place[]): Promise<void> {
  // In the order of the key, two imports at once cannot deadlock.
  return writeInBatches(inWriteOrder(places.map(toRow)), (batch) => upsert(db, batch.sort(byId)));
}

/** Gives how many it removed. */
export async function removeOtherPlaces(db: Db, kept: readonly Place[]): Promise<number> {
  const keptIds = new Set(kept.map(({ placeId }) => placeId));
  const stored = await db.selectFrom("places").select("placeId").orderBy("cell").execute();
  const others = stored.map(({ placeId }) => placeId).filter((placeId) => !keptIds.has(placeId));
  await writeInBatches(others, (batch) => db.deleteFrom("places").where("placeId", "in", batch).execute());
  return others.length;
}
