import { randomUUID } from "node:crypto";
import { createPingTable, storePingsByArrival } from "../../src/db/schema/pings";
import { type Json, POSTGRES_URL, iso, pingBody } from "../support";
import { DAY_MS, MINUTE_MS, serverForSuite } from "../support/suite";
import { ago, followPings, positionsOn, send, underWay } from "./support";

const suite = serverForSuite();

test("version 0.1's pings are all followed, and those it folded into one instant regain their spacing", async () => {
  const { dispatch, driver, id } = await underWay(suite.server);
  const [db, engine] = [suite.server.app.services.db as Json, POSTGRES_URL ? "postgres" : "sqlite"] as const;
  for (const table of ["pings", "pingsByTask", "pingIndexMark", "fastClocks"])
    await db.schema.dropTable(table).execute();
  await createPingTable(db, engine);
  const [rightAt, foldedAt] = [ago(60), ago(10)];
  const dates = [
    { datedAt: rightAt, redatedAt: null },
    ...[0, 1, 2].map((minutes) => ({
      datedAt: foldedAt + DAY_MS + minutes * MINUTE_MS,
      redatedAt: foldedAt,
    })),
    { datedAt: foldedAt + 3650 * DAY_MS, redatedAt: foldedAt + MINUTE_MS },
  ];
  const rows = dates.map((date, lat) => ({
    ...date,
    taskId: id,
    driverId: driver.id,
    lat,
    lng: 21,
    accuracyM: 8,
  }));
  await db
    .insertInto("pings")
    .values([...rows, { ...rows[0], taskId: randomUUID() }])
    .execute();

  await storePingsByArrival(db, engine);
  const served = [rightAt, ...[-2, -1, 0, 1].map((minutes) => foldedAt + minutes * MINUTE_MS)];
  expect(await dispatch.track(id)).toMatchObject(served.map((at, lat) => ({ lat, at: iso(at) })));
  expect(await positionsOn(suite.server, id)).toMatchObject([{ lat: 4 }]);
  const repeats = dates.map(({ datedAt }) => pingBody(id, datedAt));
  expect(await send(driver, [...repeats, pingBody(id, ago(0))])).toEqual({ stored: 1, skipped: 5 });
  expect((await followPings(suite.server)).pings).toHaveLength(7);
});
