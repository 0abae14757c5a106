import { POSTGRES_URL, type TestServer, startServer } from "./support";
import { atOnce, driverOnTask, outcome } from "./support/suite";

let server: TestServer;
beforeEach(async () => void (server = await startServer()));
afterEach(() => server.close());

/** Resolves once the server has the next request in hand. */
const nextRequest = () => new Promise((resolve) => server.app.server.once("request", resolve));

test("a reader that follows `next` sees every entry once while many write", async () => {
  const writer = POSTGRES_URL ? await server.addNode() : server;
  const trips = await atOnce(6, () => driverOnTask(server));
  const writing = Promise.all(
    trips.map(({ driver, task }, index) =>
      driver.on(index % 2 ? server.url : writer.url).reportUntil(task.id, "completed"),
    ),
  );
  const seen = [];
  for (let after = 0; seen.length < 48;) {
    const { body } = await server.dispatch.get(`/dispatch/feed?after=${after}&limit=5&wait=30`);
    seen.push(...body.entries);
    after = body.next;
  }
  await writing;
  if (writer !== server) await writer.close();
  expect(seen.map(({ seq }) => seq)).toEqual(Array.from({ length: 48 }, (_, index) => index + 1));
  expect(new Set(seen.map(({ data }) => data.id)).size).toBe(48);
});

test("with nothing new, the answer is empty and `next` stays where it was", async () => {
  expect((await server.dispatch.get("/dispatch/feed")).body).toEqual({ entries: [], next: 0 });
  const { driver, task } = await driverOnTask(server);
  await driver.reportNext(task.id);
  expect((await server.dispatch.get("/dispatch/feed?after=1&wait=0.05")).body).toEqual({
    entries: [],
    next: 1,
  });
});

test("a place past the end is refused at once", async () => {
  const readAfter = (seq: number) => outcome(server.dispatch.get(`/dispatch/feed?after=${seq}&wait=60`));
  expect(await readAfter(1)).toBe("422 cursor_ahead after");
  const { driver, task } = await driverOnTask(server);
  await driver.reportNext(task.id);
  expect(await readAfter(2)).toBe("422 cursor_ahead after");
});

// These wait as long as a test may take, so only being woken lets them pass.
test("a waiting reader is woken by a report", async () => {
  const { driver, task } = await driverOnTask(server);
  const [arrival, poll] = [nextRequest(), server.dispatch.get("/dispatch/feed?wait=60")];
  await arrival;
  const { id } = await driver.reportNext(task.id);
  expect((await poll).body).toMatchObject({ entries: [{ seq: 1, data: { id } }], next: 1 });
});

test("a waiting reader is answered when the server stops", async () => {
  const [arrival, poll] = [nextRequest(), server.dispatch.get("/dispatch/feed?wait=60")];
  await arrival;
  await server.stop();
  expect((await poll).body).toEqual({ entries: [], next: 0 });
});

test.each(["after=-1", "after=x", "after=1e30", "limit=0", "wait=-1"])("%s is refused", async (query) => {
  expect(await outcome(server.dispatch.get(`/dispatch/feed?${query}`))).toBe(
    `422 invalid ${query.split("=")[0]}`,
  );
});
