import { readStoreIdentity } from "../src/db/store";
import { type TestServer, startServer, succeeded } from "./support";
import { takeBackup } from "./support/backup";
import { driverOnTask } from "./support/suite";

let server: TestServer;
beforeEach(async () => void (server = await startServer()));
afterEach(() => server.close());

const storeId = async () => (await readStoreIdentity(server.app.services.db)).id;
const feedAfter = (seq: number) => succeeded(server.dispatch.get(`/dispatch/feed?after=${seq}`));

test("a reader gets server.restored and all that follows from the place it held, however often one backup is restored", async () => {
  const { driver, task } = await driverOnTask(server);
  await driver.reportNext(task.id);
  const [{ receivedAt }] = await server.dispatch.feed();
  const backup = await takeBackup(server);
  const afterBackup = Date.now();

  for (let round = 0; round < 2; round++) {
    await driver.reportUntil(task.id, "loaded");
    const { next } = await feedAfter(0);
    await backup.restore();
    const { id } = await driver.reportNext(task.id);

    const { entries } = await feedAfter(next);
    expect(entries).toMatchObject([
      { type: "server.restored" },
      { type: "status.reported", seq: entries[0].seq + 1, data: { id, status: "en_route_to_loading" } },
    ]);
    const backupAt = Date.parse(entries[0].data.backupAt);
    expect(backupAt).toBeGreaterThanOrEqual(Date.parse(receivedAt));
    expect(backupAt).toBeLessThanOrEqual(afterBackup);
  }
});

test("the store's id changes with a restore, and with nothing else", async () => {
  const first = await storeId();
  const backup = await takeBackup(server);
  await server.restart();
  expect(await storeId()).toBe(first);

  await backup.restore();
  const second = await storeId();
  expect(second).not.toBe(first);
  await server.restart();
  expect(await storeId()).toBe(second);
  expect(await server.dispatch.feed("server.restored")).toHaveLength(1);
});
