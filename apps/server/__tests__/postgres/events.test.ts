// What nodes hold in memory stays true, also when the connection that tells them of changes is lost.
import { DISPATCH_KEY, TestServer, administer, createDatabase, pingBody, startServer } from "../support";
import { atOnce, driverOnTask, outcome } from "../support/suite";

let first: TestServer;
let second: TestServer;
let database: string;
beforeEach(async () => {
  first = await startServer();
  second = await first.addNode();
  database = new URL(first.options.databaseUrl!).pathname.slice(1);
});
afterEach(async () => {
  await second.close();
  await first.close();
});

const heardOn = ({ app }: TestServer, name: "session-ended" | "approval-changed" | "resync") =>
  new Promise((resolve) => app.services.eventBus.on(name, resolve));

const cutConnections = () =>
  administer(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${database}'`);

test("a change of approval and a sign-out on one node reach the session another has cached", async () => {
  const driver = await first.dispatch.addDriver();
  const elsewhere = driver.on(second.url);
  expect(await outcome(elsewhere.get("/incidents"))).toBe("200");
  await Promise.all([heardOn(second, "approval-changed"), first.dispatch.setApproval(driver.id, "rejected")]);
  expect(await outcome(elsewhere.get("/incidents"))).toBe("403 not_approved");
  await Promise.all([heardOn(second, "session-ended"), driver.post("/auth/logout")]);
  expect(await outcome(elsewhere.get("/me"))).toBe("401 unauthorized");
});

test("a session that ended unheard is not served from the cache", async () => {
  const driver = await first.dispatch.addDriver();
  await driver.on(second.url).get("/me");
  await first.app.services.db.deleteFrom("sessions").execute();
  await Promise.all([heardOn(second, "resync"), cutConnections()]);
  expect(await outcome(driver.on(second.url).get("/me"))).toBe("401 unauthorized");
});

test("a lost database answers 5xx, and the node recovers by itself", async () => {
  const { driver, task } = await driverOnTask(first);
  const [report, ping] = [await driver.draftNext(task.id), pingBody(task.id, Date.now())];
  const callAll = async () => [
    await outcome(driver.post("/status-events", report)),
    await outcome(driver.post("/pings", ping)),
    await outcome(first.anonymous.get("/health")),
  ];
  await administer(`alter database ${database} allow_connections false`);
  await cutConnections();
  expect(await callAll()).toEqual(Array(3).fill("500 server_error"));
  await Promise.all([
    heardOn(first, "resync"),
    administer(`alter database ${database} allow_connections true`),
  ]);
  expect(await callAll()).toEqual(["200", "200", "200"]);
});

test("nodes that start together on an empty database all come up", async () => {
  const empty = await createDatabase();
  const options = { dataDir: first.options.dataDir, databaseUrl: empty.url, dispatchKey: DISPATCH_KEY };
  const nodes = await atOnce(4, () => new TestServer(options).start());
  const answers = await Promise.all(nodes.map((node) => outcome(node.anonymous.get("/health"))));
  await Promise.all(nodes.map((node) => node.close()));
  await empty.drop();
  expect(answers).toEqual(Array(4).fill("200"));
});
