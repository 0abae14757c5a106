// Two `haulpost serve` processes on one PostgreSQL, which these tests start themselves in order to crash it.
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import pg from "pg";
import { type Json, PASSWORD, TestDispatcher, TestSocket, channelOf, pingBody, succeeded } from "../support";
import { runCli } from "../support/cli";
import { type CliServer, cliForSuite, failureSaying } from "../support/cli-suite";
import { eventually } from "../support/eventually";
import { MixedLoad, readChannel } from "../support/mixed-load";
import { startPostgres } from "../support/postgres";
import { atOnce, outcome } from "../support/suite";

jest.setTimeout(180_000);

const DATABASE_PASSWORD = "database-password";

const { folder, start } = cliForSuite();
let postgres: Awaited<ReturnType<typeof startPostgres>>;
let shared: { dataDir: string; env: { DATABASE_URL: string } };
let a: CliServer;
let b: CliServer;

async function administer(statement: string) {
  const client = new pg.Client(postgres.url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

async function emptyStore() {
  const name = `fleet_${randomUUID().slice(0, 8)}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(postgres.url), { pathname: name, password: DATABASE_PASSWORD });
  return { dataDir: folder(), env: { DATABASE_URL: url.href } };
}

beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.remove());
beforeEach(async () => {
  shared = await emptyStore();
  [a, b] = await atOnce(2, () => start(shared));
});

async function restartNode() {
  await b.stop("SIGKILL");
  b = await start(shared);
}

async function restartPostgres() {
  await postgres.crash();
  await postgres.start();
  for (const node of [a, b]) await eventually(() => succeeded(node.dispatch.get("/health")));
}

/** The listening connections are the ones that only listen and check their pulse. */
async function dropListeners() {
  const { rowCount } = await administer(
    "select pg_terminate_backend(pid, 5000) from pg_stat_activity where query in ('listen haulpost', 'select 1')",
  );
  expect(rowCount).toBe(2);
}

test("nodes that start together migrate once and agree on one key", async () => {
  const { dataDir, env } = await emptyStore();
  const nodes = await atOnce(4, () => start({ dataDir, env: { ...env, HAULPOST_DISPATCH_KEY: undefined } }));
  const key = readFileSync(join(dataDir, "dispatch-key"), "utf8").trim();
  for (const { url } of nodes)
    expect((await new TestDispatcher(url, key).get("/dispatch/channels")).body).toMatchObject([
      { scope: "general" },
    ]);
});

describe.each([
  ["undisturbed", async () => {}],
  ["after a node's restart", restartNode],
  ["after PostgreSQL's restart", restartPostgres],
])("%s", (_name, disturb) => {
  beforeEach(disturb);

  test("the same step sent to both nodes is recorded once", async () => {
    const driver = await a.dispatch.addDriver();
    const { id: taskId } = await a.dispatch.assignTask(driver.id);
    const sendToBoth = async (...reports: Json[]) =>
      (
        await atOnce(2, (index) =>
          outcome(driver.on([a, b][index].url).post("/status-events", reports[index])),
        )
      ).sort();
    for (let pair = 0; pair < 4; pair++) {
      const retried = await driver.draftNext(taskId);
      expect(await sendToBoth(retried, retried)).toEqual(["200", "200"]);
      const fromTwoPhones = [await driver.draftNext(taskId), await driver.draftNext(taskId)];
      expect(await sendToBoth(...fromTwoPhones)).toEqual(["200", "422 already_reported status"]);
    }
    expect(await b.dispatch.feed()).toHaveLength(8);
  });

  test("a push, a photo, a message, a feed entry and the end of a session reach the other node", async () => {
    const driver = await a.dispatch.addDriver();
    const socket = await TestSocket.open(driver.on(b.url));
    const waiting = succeeded(b.dispatch.get("/dispatch/feed?wait=60"));

    const { id: taskId } = await a.dispatch.assignTask(driver.id);
    // A node that is not yet listening again tells its phones to refresh once it is.
    await socket.waitFor((frame) => frame.taskId === taskId || frame.type === "resync");
    await succeeded(a.dispatch.post(`/dispatch/drivers/${driver.id}/messages`, { text: "Call me" }));
    await socket.next("message.new", { text: "Call me" });
    expect((await waiting).entries).toMatchObject([{ data: { text: "Call me" } }]);
    const { photoIds } = await driver.reportUntil(taskId, "loaded");
    expect((await b.dispatch.get(`/dispatch/photos/${photoIds[0]}`)).status).toBe(200);
    await a.dispatch.resetPassword(driver.user, "a-new-password-1");
    expect(await socket.closed).toBe(4401);
    expect((await driver.on(b.url).get("/me")).status).toBe(401);
  });
});

test("what a node missed while it could not listen is made up for", async () => {
  const [stays, leaves] = await atOnce(2, () => a.dispatch.addDriver());
  const [staying, leaving] = await Promise.all(
    [stays, leaves].map((driver) => TestSocket.open(driver.on(b.url))),
  );
  const waiting = succeeded(b.dispatch.get("/dispatch/feed?wait=60"));

  await dropListeners();
  await Promise.all([
    succeeded(leaves.post("/auth/logout")),
    succeeded(a.dispatch.post(`/dispatch/drivers/${stays.id}/messages`, { text: "Missed" })),
  ]);

  expect(await leaving.closed).toBe(4401);
  expect((await leaves.on(b.url).get("/me")).status).toBe(401);
  expect((await waiting).entries).toMatchObject([{ data: { text: "Missed" } }]);
  await staying.next("resync");
  await staying.next("message.new", { text: "Missed" });
});

test("with the database lost, all is answered 5xx and no secret is logged; then it recovers", async () => {
  const driver = await a.dispatch.addDriver();
  const { id: taskId } = await a.dispatch.assignTask(driver.id);
  await driver.reportNext(taskId);
  const [report, ping] = [await driver.draftNext(taskId), pingBody(taskId, Date.now(), { lat: 51.987654 })];
  const [socket, general] = [await TestSocket.open(driver), await channelOf(driver, "general")];
  const sendAll = async () => [
    (await driver.get("/health")).status,
    (await driver.post("/auth/login", { login: driver.login, password: PASSWORD })).status,
    (await driver.post("/status-events", report)).status,
    (await driver.post("/pings", ping)).status,
    (await socket.say(general.id, "private words", { id: report.id })).code,
  ];

  await postgres.crash();
  const whileLost = await sendAll();
  const coldStart = await runCli(["serve", "--port", "0", "--data", shared.dataDir], shared.env);
  await postgres.start();

  expect(whileLost).toEqual([500, 500, 500, 500, "server_error"]);
  expect(coldStart).toEqual(failureSaying("Cannot open the database: .*ECONNREFUSED"));
  await eventually(async () => expect(await sendAll()).toEqual([200, 200, 200, 200, undefined]));
  expect([(await b.dispatch.feed()).length, (await b.dispatch.track(taskId)).length]).toEqual([2, 1]);
  for (const secret of [driver.token, PASSWORD, DATABASE_PASSWORD, "51.987654", "private words"])
    expect(a.output() + coldStart.stderr).not.toContain(secret);
});

test("under load on both and through every disturbance, the feed and the chat stay whole and in order", async () => {
  let turn = 0;
  const eitherNode = () => (turn++ % 2 === 0 ? a : b);
  const listener = await TestSocket.open(await a.dispatch.addDriver());
  const load = await new MixedLoad(eitherNode).start();
  const followed: Json[] = [];
  let isFollowing = true;
  const following = (async () => {
    for (let after = 0; isFollowing;) {
      const page = await eventually(() =>
        succeeded(eitherNode().dispatch.get(`/dispatch/feed?after=${after}&wait=1`)),
      );
      followed.push(...page.entries);
      after = page.next;
    }
  })();

  try {
    for (const disturb of [dropListeners, restartNode, restartPostgres]) {
      await load.progress();
      await disturb();
    }
    await load.progress();
    const { stored, acknowledged } = await load.finish();
    expect(stored).toEqual(acknowledged);

    const feed = await a.dispatch.feed();
    await eventually(() => expect(followed).toEqual(feed));
    const chat = await readChannel(a.dispatch, load.channelId);
    expect(await readChannel(b.dispatch, load.channelId)).toEqual(chat);
    await eventually(() => expect(listener.ofType("message.new")).toMatchObject(chat));
  } finally {
    isFollowing = false;
    await Promise.all([following, load.abandon()]);
  }
});
