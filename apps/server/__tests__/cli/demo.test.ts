import { join } from "node:path";
import { type Channel, type Place, type Task, windowFlag } from "@haulpost/core";
import { DispatchApi } from "../../src/demo/dispatch-api";
import { ScriptedDispatcher } from "../../src/demo/dispatcher";
import { FeedCursor } from "../../src/demo/feed-cursor";
import {
  Caller,
  DISPATCH_KEY,
  TestDriver,
  TestSocket,
  channelOf,
  pingBody,
  startServer,
  succeeded,
} from "../support";
import { runCli } from "../support/cli";
import { cliForSuite, failureSaying } from "../support/cli-suite";
import { eventually } from "../support/eventually";

const { folder, start } = cliForSuite();
const QUIET_DEMO = { command: ["demo", "--no-dispatcher"] };

const openTaskOf = (driver: TestDriver): Promise<Task> =>
  eventually(async () => {
    const open = (await driver.tasks()).filter(({ status }) => status !== "completed");
    expect(open).toHaveLength(1);
    return open[0];
  });

test("the two drivers sign in with any valid password, to the same token each time", async () => {
  const { url, dispatch } = await start(QUIET_DEMO);
  const first = await TestDriver.signIn(url, "Driver1 ", "anything-1");
  expect(await first.tasks()).toEqual([]);
  await succeeded(first.post("/auth/logout"));
  expect((await first.get("/me")).status).toBe(401);
  expect((await TestDriver.signIn(url, "driver1", "something-2")).token).toBe(first.token);
  expect((await first.get("/me")).status).toBe(200);
  expect((await TestDriver.signIn(url, "driver2", "anything-1")).token).not.toBe(first.token);

  const issued = await dispatch.issueDriver();
  for (const credentials of [
    { login: "driver1", password: "abc" },
    { login: issued.login, password: "anything-1" },
  ])
    expect((await new Caller(url).post("/auth/login", credentials)).status).toBe(401);
});

test("it has regional channels with history, and places marked as samples, and ignores DATABASE_URL", async () => {
  const { url, dispatch } = await start({ ...QUIET_DEMO, env: { DATABASE_URL: "not a database" } });
  const driver = await TestDriver.signIn(url, "driver1");
  const regional = (await succeeded(driver.get("/channels"))).filter(
    ({ scope }: Channel) => scope === "regional",
  );
  expect(regional).toHaveLength(2);
  for (const { id } of regional)
    expect((await dispatch.get(`/dispatch/channels/${id}/messages`)).body.length).toBeGreaterThan(2);
  const places: Place[] = await succeeded(driver.get("/places?lat=52.4&lng=17.1"));
  expect(new Set(places.map(({ category }) => category)).size).toBe(4);
  expect(new Set(places.map(({ source }) => source))).toEqual(new Set(["sample"]));
});

test("a demo's folder and a real one are never mixed up", async () => {
  const [demo, real] = [await start(QUIET_DEMO), await start()];
  await Promise.all([demo.stop(), real.stop()]);
  expect(await runCli(["serve", "--port", "0", "--data", demo.dataDir])).toEqual(
    failureSaying("a demo's data"),
  );
  expect(await runCli(["demo", "--port", "0", "--data", real.dataDir])).toEqual(
    failureSaying("a real server's"),
  );
});

test("the dispatcher assigns a task, prints its progress, and assigns the next at Completed", async () => {
  const { url, output } = await start({ command: ["demo"] });
  const driver = await TestDriver.signIn(url, "driver1");
  const task = await openTaskOf(driver);
  expect(task.points.map(({ kind }) => kind)).toEqual(["load", "load", "unload", "unload", "return"]);
  expect(windowFlag(task.points[0], "ahead", Date.now())?.state).toBe("closing");

  await driver.reportUntil(task.id, "loaded");
  await succeeded(driver.post("/pings", pingBody(task.id, Date.now())));
  await eventually(() => expect(output()).toContain("DEMO-1001  Truck at 52.20000 21.01000, 70 km/h"));
  await driver.reportUntil(task.id, "completed");
  expect(await openTaskOf(driver)).toMatchObject({ number: "DEMO-1002", status: "assigned" });
  expect(output()).toContain("DEMO-1001  Loaded, 20,000 kg, waybill AB-12/7, 1 photo");
});

test("it answers each message once, also across a restart, and prints a driver's words as plain text", async () => {
  async function writeAndStop(dataDir: string, words: string) {
    const demo = await start({ command: ["demo"], dataDir });
    const driver = await TestDriver.signIn(demo.url, "driver2");
    const [socket, { id }] = [await TestSocket.open(driver), await channelOf(driver, "support")];
    await socket.say(id, words);
    const answer = await socket.next("message.new", { senderName: "Dispatcher" });
    return { answerSeq: answer.seq, ...(await demo.stop()) };
  }
  const dataDir = folder();
  const first = await writeAndStop(dataDir, "Late\u001b[2J\r\nby an hour");
  expect(first).toMatchObject({ answerSeq: 2, code: 0 });
  expect(first.stdout).toContain("Olena Koval wrote: Late [2J  by an hour\n");

  const second = await writeAndStop(dataDir, "On my way");
  expect(second.answerSeq).toBe(4);
  expect(second.stdout).not.toContain("by an hour");
});

test("it approves a registration that is half a minute old, and gives that driver a task", async () => {
  let lagMs = 0;
  const server = await startServer({ now: () => Date.now() - lagMs });
  lagMs = -3_600_000;
  const newcomer = await TestDriver.register(server.url);
  lagMs = 30_000;
  const waiting = await TestDriver.register(server.url);
  lagMs = 0;
  const bookmark = new FeedCursor(join(folder(), "bookmark"));
  const dispatcher = new ScriptedDispatcher(new DispatchApi(server.url, DISPATCH_KEY), bookmark, () => {});
  try {
    expect(await openTaskOf(waiting)).toMatchObject({ status: "assigned" });
    expect((await newcomer.get("/me")).body.approval).toBe("pending");
  } finally {
    await dispatcher.stop();
    await server.close();
  }
});
