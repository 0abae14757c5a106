import { sql } from "kysely";
import { TestSocket, channelOf, pingBody, startServer } from "./support";
import { driverOnTask } from "./support/suite";

// A cap on pages gives SQLite's own "disk is full", which unlike other errors can end a transaction by itself.
test("a full embedded database acknowledges nothing it cannot keep, and recovers once there is room", async () => {
  const server = await startServer({ databaseUrl: undefined });
  const capPages = (pages: number) =>
    sql.raw(`pragma max_page_count = ${pages}`).execute(server.app.services.db);
  try {
    const { dispatch, driver, task } = await driverOnTask(server);
    await driver.reportNext(task.id);
    const [socket, general] = [await TestSocket.open(driver), await channelOf(driver, "general")];
    const start = Date.now();
    const pings = Array.from({ length: 500 }, (_, index) => pingBody(task.id, start + index));
    const longText = "🚚".repeat(4000);
    const incident = { id: task.id, type: "delay", at: task.updatedAt, comment: longText };
    const sendAll = async () => [
      (await driver.post("/pings", pings)).status,
      (await driver.post("/incidents", incident)).status,
      (await socket.say(general.id, longText)).code,
    ];
    const countStored = async () => [
      (await dispatch.track(task.id)).length,
      (await dispatch.feed("incident.reported")).length,
      (await channelOf(driver, "general")).lastSeq,
    ];

    await capPages(1);
    expect(await sendAll()).toEqual([500, 500, "server_error"]);
    expect(await countStored()).toEqual([0, 0, 0]);
    await capPages(1_000_000);
    expect(await sendAll()).toEqual([200, 200, undefined]);
    expect(await countStored()).toEqual([500, 1, 1]);
  } finally {
    await server.close();
  }
});
