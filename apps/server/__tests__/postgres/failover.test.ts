import { once } from "node:events";
import { type AddressInfo, type Socket, connect, createServer } from "node:net";
import { createDatabase, pingBody, startServer } from "../support";
import { atOnce, driverOnTask, outcome } from "../support/suite";

/** Stands before the database. `goSilent` leaves the open connections open and unanswered; new ones work. */
async function startProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const pairs: Socket[][] = [];
  const proxy = createServer((near) => {
    const far = connect(Number(target.port), target.hostname);
    near.pipe(far).pipe(near);
    pairs.push([near, far].map((socket) => socket.on("error", () => {})));
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");
  const url = new URL(databaseUrl);
  url.port = String((proxy.address() as AddressInfo).port);
  return {
    url: url.href,
    goSilent: () => pairs.flat().forEach((socket) => socket.unpipe()),
    close() {
      proxy.close();
      for (const socket of pairs.flat()) socket.destroy();
    },
  };
}

test("connections that go silent are replaced, and the server serves again", async () => {
  const database = await createDatabase();
  const proxy = await startProxy(database.url!);
  const server = await startServer({ databaseUrl: proxy.url });
  try {
    const { driver, task } = await driverOnTask(server);
    const report = await driver.draftNext(task.id);
    const callAll = () =>
      Promise.all([
        outcome(driver.post("/status-events", report)),
        outcome(driver.post("/pings", pingBody(task.id, Date.now()))),
        atOnce(20, () => outcome(server.anonymous.get("/health"))),
      ]).then((outcomes) => new Set(outcomes.flat()));
    await atOnce(20, () => server.anonymous.get("/health"));

    proxy.goSilent();
    expect(await callAll()).toContain("500 server_error");
    expect(await callAll()).toEqual(new Set(["200"]));
    expect(await server.dispatch.feed("status.reported")).toHaveLength(1);
  } finally {
    await server.close();
    proxy.close();
    await database.drop();
  }
});
