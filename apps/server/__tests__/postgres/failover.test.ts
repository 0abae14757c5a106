import { createDatabase, pingBody, startServer } from "../support";
import { startDatabaseProxy } from "../support/database-proxy";
import { atOnce, driverOnTask, outcome } from "../support/suite";

test("connections that go silent are replaced, and the server serves again", async () => {
  const database = await createDatabase();
  const proxy = await startDatabaseProxy(database.url!);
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
