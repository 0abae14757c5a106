import type { Coordinates, Place } from "@haulpost/core";
import { type MigrationDb, primaryKey, required } from "../columns";

export interface PlaceRow extends Omit<Place, "openNow"> {
  /** Null when it is not known. */
  openNow: number | null;
  cell: number;
}

/** How often the Earth is halved each way to make a cell, which is then under a metre wide. */
export const CELL_LEVELS = 26;

/** A position's Z-order number: a digit in base 4 for each halving, of 2 for north plus 1 for east. */
export function cellOf({ lat, lng }: Coordinates): number {
  const step = (share: number): number =>
    Math.min(Math.floor(share * 2 ** CELL_LEVELS), 2 ** CELL_LEVELS - 1);
  const [north, east] = [step((lat + 90) / 180), step((lng + 180) / 360)];
  let cell = 0;
  for (let bit = CELL_LEVELS - 1; bit >= 0; bit--)
    cell = cell * 4 + ((north >> bit) & 1) * 2 + ((east >> bit) & 1);
  return cell;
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
    .withTables<{ placesRevision: { revision: number } }>()
    .insertInto("placesRevision")
    .values({ revision: 0 })
    .execute();
}

export async function indexPlacesByCell(db: MigrationDb): Promise<void> {
  await db.schema.dropTable("placesRevision").execute();
  await db.schema
    .alterTable("places")
    .addColumn("cell", "bigint", (column) => required(column).defaultTo(0))
    .execute();
  const tables = db.withTables<{ places: PlaceRow }>();
  const pages = tables.selectFrom("places").selectAll().orderBy("placeId").limit(1000);
  let page = await pages.execute();
  for (let last = page.at(-1); last; last = page.at(-1)) {
    // An upsert, because the engines share no other way to give each of many rows its own value.
    await tables
      .insertInto("places")
      .values(page.map((row) => ({ ...row, cell: cellOf(row) })))
      .onConflict((conflict) =>
        conflict.column("placeId").doUpdateSet(({ ref }) => ({ cell: ref("excluded.cell") })),
      )
      .execute();
    page = await pages.where("placeId", ">", last.placeId).execute();
  }
  await db.schema.createIndex("placesByCell").on("places").column("cell").execute();
  await db.schema.createIndex("placesByCategory").on("places").columns(["category", "cell"]).execute();
}
