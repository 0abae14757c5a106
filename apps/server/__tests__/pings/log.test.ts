// The order of arrival, and the index by task that lags behind it.
import { sql } from "kysely";
import { indexPings } from "../../src/services/ping-log";
import { POSTGRES_URL, type TestServer, pingBody, startServer } from "../support";
import { takeBackup } from "../support/backup";
import { atOnce, outcome } from "../support/suite";
import { ago, followPings, pingsUpTo, positionsOn, send, underWay } from "./support";

let server: TestServer;
beforeEach(async () => void (server = await startServer()));
afterEach(() => server.close());

const keyOf = ({ taskId, at }) => `${taskId} ${at}`;

test("a reader gets every position once, late ones too, in order of arrival", async () => {
  const [one, two] = await atOnce(2, () => underWay(server));
  expect(await followPings(server)).toEqual({ pings: [], next: 0 });
  const [present, other, late] = [
    pingBody(one.id, ago(1)),
    pingBody(two.id, ago(2)),
    pingBody(one.id, ago(90)),
  ];
  await send(one.driver, present);
  await send(two.driver, other);
  const first = await followPings(server, 0, 1);
  expect(first.pings).toEqual([
    { ...present, driverId: one.driver.id },
    { ...other, driverId: two.driver.id },
  ]);

  await send(one.driver, [late, present]);
  const second = await followPings(server, first.next);
  expect(second.pings).toMatchObject([late]);
  expect(await outcome(server.dispatch.get(`/dispatch/pings?after=${second.next + 1}`))).toMatch(
    "422 cursor_ahead",
  );
});

test("a reader that was ahead of a backup misses nothing after its restore", async () => {
  const { driver, id } = await underWay(server);
  const [kept, lost, alsoLost, later] = pingsUpTo(id, ago(1), 4);
  await send(driver, kept);
  const backup = await takeBackup(server);
  await send(driver, [lost, alsoLost]);
  const { next } = await followPings(server);

  await backup.restore();
  expect((await followPings(server, next)).pings).toEqual([]);
  expect(await send(driver, [kept, later])).toEqual({ stored: 1, skipped: 1 });
  expect((await followPings(server, next)).pings).toMatchObject([later]);
  expect(await server.dispatch.track(id)).toMatchObject([kept, later]);
});

test("a long track is whole and in order, and repeats are skipped, across indexing and a restart", async () => {
  const { driver, id } = await underWay(server);
  const pings = pingsUpTo(id, ago(1), 15_000, 1000);
  // Each request spans the whole track, so indexed pings and the rest are mixed throughout.
  const requests = Array.from({ length: 15 }, (_, turn) => pings.filter((_, index) => index % 15 === turn));
  for (const request of requests) expect(await send(driver, request)).toEqual({ stored: 1000, skipped: 0 });
  const { indexedSeq } = await server.app.services.pingLog.unindexed(server.app.services.db);
  expect(indexedSeq > 0 && indexedSeq < 15_000).toBe(true);

  await server.restart();
  expect(await send(driver, pings.slice(0, 1000))).toEqual({ stored: 0, skipped: 1000 });
  const times = pings.map(({ at }) => at).join();
  expect((await server.dispatch.track(id)).map(({ at }) => at).join()).toBe(times);
  const line = (await server.dispatch.get(`/dispatch/tasks/${id}/track?format=geojson`)).body;
  expect([line.geometry.coordinates.length, line.properties.times.join()]).toEqual([15_000, times]);
  expect(await positionsOn(server, id)).toMatchObject([pings[14_999]]);
});

test("a streamed answer that fails before its first piece is an ordinary error", async () => {
  const { id } = await underWay(server);
  await sql`alter table "fastClocks" rename to unreadable`.execute(server.app.services.db);
  for (const path of ["positions", `tasks/${id}/track`, `tasks/${id}/track?format=geojson`])
    expect(await outcome(server.dispatch.get(`/dispatch/${path}`))).toBe("500 server_error");
});

test("a task's new driver does not inherit the old one's position", async () => {
  const { dispatch, driver, id } = await underWay(server);
  const next = await dispatch.addDriver();
  await send(driver, pingBody(id, ago(1)));
  await server.app.services.write((tx) => indexPings(tx));
  await dispatch.reassignTask(id, next.id);
  expect(await positionsOn(server, id)).toEqual([]);
  await send(next, pingBody(id, ago(0)));
  expect(await positionsOn(server, id)).toMatchObject([{ driverId: next.id }]);
});

if (POSTGRES_URL)
  test("two nodes store each ping once, and a reader beside them misses none", async () => {
    const other = await server.addNode();
    const trips = await atOnce(4, () => underWay(server));
    const tracks = trips.map(({ id }) => pingsUpTo(id, ago(1), 40));
    let isSending = true;
    const sending = atOnce(8, async (index) => {
      const node = index < 4 ? server : other;
      for (const [turn, ping] of tracks[index % 4].entries()) {
        await send(trips[index % 4].driver.on(node.url), ping);
        if (turn === index * 4) await node.app.services.write((tx) => indexPings(tx));
      }
    }).finally(() => (isSending = false));

    const read: string[] = [];
    for (let next = 0, isLast = false; !isLast;) {
      isLast = !isSending;
      const page = await followPings(other, next);
      read.push(...page.pings.map(keyOf));
      next = page.next;
    }
    await sending.finally(() => other.close());
    expect(read.sort()).toEqual(tracks.flat().map(keyOf).sort());
    expect(await server.dispatch.track(trips[0].id)).toMatchObject(tracks[0]);
  });
