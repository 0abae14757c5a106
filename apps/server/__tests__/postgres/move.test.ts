import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync, renameSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { withStore } from "../../src/cli/choose-store";
import { TestSocket, channelOf, createDatabase, eventually, pingBody, succeeded } from "../support";
import { currentBundle, runCli } from "../support/cli";
import { cliForSuite, failureSaying } from "../support/cli-suite";
import { readEveryTable } from "../support/every-table";

const { folder, start } = cliForSuite();
let database: Awaited<ReturnType<typeof createDatabase>>;
let env: { DATABASE_URL?: string };
beforeEach(async () => {
  database = await createDatabase();
  env = { DATABASE_URL: database.url };
});
afterEach(() => database.drop());

const move = (dataDir: string) => runCli(["move-to-postgres", "--data", dataDir], env);
const serve = (dataDir: string, settings = {}) =>
  runCli(["serve", "--port", "0", "--data", dataDir], settings);
const tablesOf = (dataDir: string, databaseUrl?: string) =>
  withStore({ dataDir, databaseUrl }, ({ db }) => readEveryTable(db));

/** A stopped server's folder, with a trip under way. */
async function usedFolder() {
  const { dispatch, dataDir, stop } = await start();
  const driver = await dispatch.addDriver();
  const task = await dispatch.assignTask(driver.id);
  const report = await driver.reportUntil(task.id, "loaded");
  await succeeded(driver.post("/pings", pingBody(task.id, Date.now(), { lat: 52.1234567890123 })));
  await (await TestSocket.open(driver)).say((await channelOf(driver, "support")).id, 'Привет "🚚" \\u0000');
  const feed = await succeeded(dispatch.get("/dispatch/feed"));
  await stop();
  return { dataDir, driver, task, report, feed, tables: await tablesOf(dataDir) };
}

test("an empty database is refused until the move, which keeps every row, the sessions and the feed's place", async () => {
  const { dataDir, driver, task, report, feed, tables } = await usedFolder();
  expect(await serve(dataDir, env)).toEqual(failureSaying("move-to-postgres"));

  expect(await move(dataDir)).toEqual({
    code: 0,
    stdout: expect.stringContaining("statusEvents: 4 of 4"),
    stderr: "",
  });
  expect(await tablesOf(dataDir, database.url)).toEqual(tables);
  expect(await serve(dataDir)).toEqual(failureSaying("Set DATABASE_URL"));
  const other = await createDatabase();
  const onOther = await runCli(["mark-restored", "--data", dataDir], { DATABASE_URL: other.url });
  await other.drop();
  expect(onOther).toEqual(failureSaying("names an empty database"));
  expect(await runCli(["backup", join(dataDir, "copy"), "--data", dataDir])).toEqual(
    failureSaying("no database"),
  );

  const { url, dispatch } = await start({ dataDir, env });
  const { id } = await driver.on(url).reportNext(task.id);
  expect(await move(dataDir)).toMatchObject({ code: 0 });
  expect((await dispatch.get(`/dispatch/feed?after=${feed.next}`)).body.entries).toMatchObject([
    { seq: feed.next + 1, data: { id } },
  ]);
  expect((await dispatch.get(`/dispatch/photos/${report.photoIds[0]}`)).status).toBe(200);
});

test("a move that is killed while it copies leaves the folder as it was, and can be run again", async () => {
  const { dataDir, tables } = await usedFolder();
  await withStore({ dataDir, databaseUrl: database.url }, async ({ db }, write) => {
    await sql`create function wait_for_test() returns trigger language plpgsql as
      $$ begin perform pg_advisory_xact_lock(1); return null; end $$`.execute(db);
    await sql`create trigger waits after insert on messages execute function wait_for_test()`.execute(db);
    await write(async (tx) => {
      await sql`select pg_advisory_xact_lock(1)`.execute(tx.db);
      const moving = spawn(process.execPath, [currentBundle(), "move-to-postgres", "--data", dataDir], {
        env,
      });
      const waiters = sql`select from pg_locks where locktype = 'advisory' and objid = 1 and not granted`;
      await eventually(async () => expect((await waiters.execute(tx.db)).rows).toHaveLength(1));
      moving.kill("SIGKILL");
      await once(moving, "exit");
    });
  });
  expect(await tablesOf(dataDir)).toEqual(tables);
  expect(await serve(dataDir, env)).toEqual(failureSaying("move-to-postgres"));
  expect(await move(dataDir)).toMatchObject({ code: 0 });
  expect(await tablesOf(dataDir, database.url)).toEqual(tables);
});

test.each(["before", "after"])(
  "killed just %s its commit, neither store is served until it is run again",
  async (when) => {
    const { dataDir, tables } = await usedFolder();
    if (when === "after") await move(dataDir);
    renameSync(
      join(dataDir, when === "after" ? "haulpost.db.moved" : "haulpost.db"),
      join(dataDir, "haulpost.db.moving"),
    );
    for (const settings of [env, {}])
      expect(await serve(dataDir, settings)).toEqual(failureSaying("cut short"));
    expect(await move(dataDir)).toMatchObject({ code: 0 });
    expect(await tablesOf(dataDir, database.url)).toEqual(tables);
  },
);

test("it moves neither a running server's store, nor into a database in use", async () => {
  const [running, other] = [await start(), await start({ env })];
  await running.dispatch.issueDriver();
  const theirs = await other.dispatch.issueDriver();
  expect(await move(running.dataDir)).toEqual(failureSaying("Another server is using"));
  await running.stop();
  expect(await move(running.dataDir)).toEqual(failureSaying("is not empty"));

  const { dispatch } = await start({ dataDir: running.dataDir, env });
  expect((await dispatch.get("/dispatch/drivers")).body).toEqual([theirs]);
});

test("a folder of version 0.1 moves whole", async () => {
  const dataDir = folder();
  const dump = readFileSync(join(__dirname, "../released/0.1/sqlite.sql"), "utf8");
  new Sqlite(join(dataDir, "haulpost.db")).exec(dump).close();
  expect(await move(dataDir)).toMatchObject({ code: 0 });

  renameSync(join(dataDir, "haulpost.db.moved"), join(dataDir, "haulpost.db"));
  expect(await tablesOf(dataDir, database.url)).toEqual(await tablesOf(dataDir));
});
