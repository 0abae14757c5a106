import { openPostgres } from "../src/db/postgres";
import { createPlaceTables, indexPlacesByCell } from "../src/db/schema/places";
import { openSqlite } from "../src/db/sqlite";
import { EventBus } from "../src/events/event-bus";
import { findNearest } from "../src/places/nearest";
import { createDatabase } from "./support/database";

test("places stored before they had cells are all found afterwards", async () => {
  const { url, drop } = await createDatabase();
  const { db, close } = url ? await openPostgres(url, new EventBus(console.error)) : openSqlite(":memory:");
  const rows = Array.from({ length: 2100 }, (_, n) => ({
    placeId: `p${n}`,
    name: `Place ${n}`,
    category: "fuel",
    lat: 40 + n / 100,
    lng: 9,
    source: "csv",
  }));
  try {
    await createPlaceTables(db as never);
    await db
      .insertInto("places")
      .values(rows as never)
      .execute();
    await indexPlacesByCell(db as never);
    for (let first = 0; first < rows.length; first += 21) {
      const found = (await findNearest(db, { lat: 40 + (first + 10) / 100, lng: 9 })).slice(0, 21);
      expect(found.map(({ row }) => row).sort((a, b) => a.lat - b.lat)).toMatchObject(
        rows.slice(first, first + 21),
      );
    }
  } finally {
    await close();
    await drop();
  }
});
