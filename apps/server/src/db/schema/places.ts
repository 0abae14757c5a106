import type { Place } from "@haulpost/core";
import { type MigrationDb, primaryKey, required } from "../columns";

export interface PlaceRow extends Omit<Place, "openNow"> {
  /** Null when it is not known. */
  openNow: number | null;
}

/** One row, raised by each import, so that every node knows when its index is out of date. */
export interface PlacesRevisionRow {
  revision: number;
}

export async function createPlaceTables(db: MigrationDb): Promise<void> {
  await db.schema
    .createTable("places")
    .addColumn("placeId", "text", primaryKey)
    .addColumn("name", "text", required)
    .addColumn("category", "text", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("openNow", "integer")
    .addColumn("source", "text", required)
    .execute();
  await db.schema.createTable("placesRevision").addColumn("revision", "integer", required).execute();
  await db
    .withTables<{ placesRevision: PlacesRevisionRow }>()
    .insertInto("placesRevision")
    .values({ revision: 0 })
    .execute();
}
