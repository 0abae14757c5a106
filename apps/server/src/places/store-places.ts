import type { Place } from "@haulpost/core";
import type { Db } from "../db/store";

// Each batch commits by itself, so a large import never keeps a driver's report waiting.
const BATCH_SIZE = 1000;

async function storeBatch(db: Db, places: readonly Place[]): Promise<void> {
  await db
    .insertInto("places")
    .values(
      places.map((place) => ({
        ...place,
        openNow: place.openNow === undefined ? null : Number(place.openNow),
      })),
    )
    .onConflict((conflict) =>
      conflict.column("placeId").doUpdateSet(({ ref }) => ({
        name: ref("excluded.name"),
        category: ref("excluded.category"),
        lat: ref("excluded.lat"),
        lng: ref("excluded.lng"),
        openNow: ref("excluded.openNow"),
      })),
    )
    .execute();
}

/** Adds places, or updates those whose `placeId` is stored. Running servers find them at their next query. */
export async function storePlaces(db: Db, places: readonly Place[]): Promise<void> {
  // In the order of the key, two imports at once cannot deadlock, and each batch touches few pages.
  const ordered = places.toSorted((a, b) => (a.placeId < b.placeId ? -1 : 1));
  for (let start = 0; start < ordered.length; start += BATCH_SIZE) {
    await storeBatch(db, ordered.slice(start, start + BATCH_SIZE));
  }
  await db
    .updateTable("placesRevision")
    .set((row) => ({ revision: row("revision", "+", 1) }))
    .execute();
}
