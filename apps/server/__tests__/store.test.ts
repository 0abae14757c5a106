import { mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";
import { NewerFormatError } from "../src/db/migrate";
import { sharedCommit } from "../src/db/shared-commit";
import { INCOMING_FOLDER, PHOTO_FOLDER } from "../src/services/photo-files";
import {
  PASSWORD,
  POSTGRES_URL,
  type TestServer,
  makeJpeg,
  photoForm,
  pingBody,
  startServer,
} from "./support";
import { driverOnTask, outcome } from "./support/suite";

let server: TestServer;
let log: string[];
beforeEach(async () => {
  log = [];
  server = await startServer({ logger: { stream: { write: (line) => log.push(line) } } });
});
afterEach(() => server.close());

/** Makes the database refuse every write, as a full disk does, and gives the way back. */
async function refuseWrites() {
  const run = (statement: string) => sql.raw(statement).execute(server.app.services.db);
  const onEachTable = (change: string) =>
    run(["pings", "feed", "photos"].map((table) => `alter table ${table} ${change}`).join(";"));
  await (POSTGRES_URL
    ? onEachTable("add constraint no_room check (false) not valid")
    : run("pragma query_only = on"));
  return () => (POSTGRES_URL ? onEachTable("drop constraint no_room") : run("pragma query_only = off"));
}

test("a database that takes no writes answers 5xx, keeps nothing, and logs nothing private", async () => {
  const { dispatch, driver, task } = await driverOnTask(server);
  const position = { lat: 51.987654, lng: 20.123456 };
  const [report, photo] = [await driver.draftNext(task.id, position), photoForm(await makeJpeg())];
  const sendAll = async () => [
    await outcome(driver.post("/status-events", report)),
    await outcome(driver.post(`/pings?token=${driver.token}`, pingBody(task.id, Date.now(), position))),
    await outcome(driver.post("/photos", photo)),
  ];

  const allowWrites = await refuseWrites();
  expect(await sendAll()).toEqual(Array(3).fill("500 server_error"));
  expect(await driver.tasks()).toMatchObject([{ status: "assigned", events: [] }]);
  await allowWrites();
  expect(await sendAll()).toEqual(Array(3).fill("200"));
  expect(await dispatch.feed()).toHaveLength(1);

  await driver.get(`/nowhere?token=${driver.token}&lat=${position.lat}`);
  expect(log.filter((line) => line.includes("Request failed"))).toHaveLength(3);
  for (const secret of [driver.token, PASSWORD, "51.987654"]) expect(log.join()).not.toContain(secret);
});

test("a photo that cannot be written is not acknowledged", async () => {
  const driver = await server.dispatch.addDriver();
  const incoming = join(server.options.dataDir, PHOTO_FOLDER, INCOMING_FOLDER);
  await mkdir(incoming, { recursive: true });
  await rm(incoming, { recursive: true });
  await writeFile(incoming, "in the way");
  expect(await outcome(driver.post("/photos", photoForm(await makeJpeg())))).toBe("500 server_error");
  expect(await server.app.services.db.selectFrom("photos").selectAll().execute()).toEqual([]);
  await rm(incoming);
  await mkdir(incoming);
  expect(await outcome(driver.post("/photos", photoForm(await makeJpeg())))).toBe("200");
});

test("a database in a newer format is refused, and stays as it was", async () => {
  await server.app.services.db.updateTable("storeFormat").set({ version: 999 }).execute();
  await server.stop();
  await expect(server.start()).rejects.toThrow(NewerFormatError);
  await expect(server.start()).rejects.toThrow("version 999");
});

test("an event is delivered after its commit, and never for a rollback", async () => {
  const { write, eventBus } = server.app.services;
  const heard = jest.fn();
  eventBus.on("feed-appended", heard);
  const failing = write(async (tx) => {
    tx.publish("feed-appended", null);
    throw new Error("rolled back");
  });
  await expect(failing).rejects.toThrow("rolled back");
  await write(async (tx) => {
    tx.publish("feed-appended", null);
    expect(heard).not.toHaveBeenCalled();
  });
  expect(heard).toHaveBeenCalledTimes(1);
});

test("items that arrive together share a commit, and one refused leaves the others alone", async () => {
  const batches: number[][] = [];
  const double = sharedCommit<number, number>(server.app.services.write, async (_tx, items) => {
    batches.push(items);
    return items.map((item) => (item < 0 ? new Error("negative") : 2 * item));
  });
  expect(await Promise.allSettled([1, -1, 3].map(double))).toMatchObject([
    { value: 2 },
    { status: "rejected" },
    { value: 6 },
  ]);
  expect(batches).toEqual([[1, -1, 3]]);
});
