import { subscribe } from "node:diagnostics_channel";
import type { FastifyInstance } from "fastify";
import { type Caller, TestDriver, TestSocket, channelOf, threadBetween } from "../support";
import { serverForSuite } from "../support/suite";
import { type Cast, SAMPLE_REQUESTS, sendSample } from "./sample-requests";

// Columns: no token, a pending driver, a rejected one, another driver, the owner, the dispatch key.
const ANYONE = [200, 200, 200, 200, 200, 200];
const ANY_DRIVER = [401, 200, 200, 200, 200, 401];
const APPROVED_DRIVER = [401, 403, 403, 200, 200, 401];
const OWNER = [401, 403, 403, 404, 200, 401];
// A driver who is not approved has photos and messages too, in the dispatcher thread.
const OWNER_OF_ANY_STANDING = [401, 404, 404, 404, 200, 401];
const DISPATCH = [401, 401, 401, 401, 401, 200];

const ACCESS: Record<string, number[]> = {
  "GET /health": ANYONE,
  "GET /openapi.json": ANYONE,
  "POST /auth/login": ANYONE,
  // The first to register takes the login.
  "POST /auth/register": [200, 422, 422, 422, 422, 422],
  "GET /me": ANY_DRIVER,
  "GET /tasks": ANY_DRIVER,
  "GET /tasks/:id/route": OWNER,
  "POST /check-in": ANY_DRIVER,
  "POST /photos": ANY_DRIVER,
  "GET /photos/:id": OWNER_OF_ANY_STANDING,
  "POST /status-events": OWNER,
  "POST /pings": OWNER,
  "POST /incidents": OWNER,
  "GET /incidents": APPROVED_DRIVER,
  "GET /places": APPROVED_DRIVER,
  "POST /push/register": APPROVED_DRIVER,
  "GET /channels": ANY_DRIVER,
  "POST /channels/changes": ANY_DRIVER,
  "POST /channels/direct": APPROVED_DRIVER,
  "PUT /channels/:id/membership": OWNER,
  "GET /channels/:id/messages": OWNER,
  "GET /channels/:id/span": OWNER,
  "GET /channels/:id/removals": OWNER,
  "POST /channels/:id/read": OWNER,
  "DELETE /messages/:id": OWNER_OF_ANY_STANDING,
  "GET /drivers": APPROVED_DRIVER,
  "GET /blocks": APPROVED_DRIVER,
  "PUT /blocks/:userId": APPROVED_DRIVER,
  "DELETE /blocks/:userId": APPROVED_DRIVER,
  "PUT /dispatch/vehicles/:id": DISPATCH,
  "GET /dispatch/vehicles": DISPATCH,
  "GET /dispatch/vehicles/:id": DISPATCH,
  "POST /dispatch/vehicles/:id/odometer": DISPATCH,
  "GET /dispatch/drivers/:id": DISPATCH,
  "PUT /dispatch/drivers/:id": DISPATCH,
  "GET /dispatch/drivers": DISPATCH,
  "POST /dispatch/drivers/:id/approval": DISPATCH,
  "POST /dispatch/drivers/:id/erase": DISPATCH,
  "PUT /dispatch/tasks/:id": DISPATCH,
  "GET /dispatch/tasks": DISPATCH,
  "GET /dispatch/tasks/:id": DISPATCH,
  "POST /dispatch/tasks/:id/cancel": DISPATCH,
  "POST /dispatch/tasks/:id/corrections": DISPATCH,
  "GET /dispatch/positions": DISPATCH,
  "GET /dispatch/tasks/:id/track": DISPATCH,
  "GET /dispatch/pings": DISPATCH,
  "GET /dispatch/phones": DISPATCH,
  "POST /dispatch/photos": DISPATCH,
  "GET /dispatch/photos/:id": DISPATCH,
  "GET /dispatch/feed": DISPATCH,
  "GET /dispatch/channels": DISPATCH,
  "PUT /dispatch/channels/:id": DISPATCH,
  "GET /dispatch/channels/:id/messages": DISPATCH,
  "POST /dispatch/channels/:id/messages": DISPATCH,
  "GET /dispatch/drivers/:id/messages": DISPATCH,
  "POST /dispatch/drivers/:id/messages": DISPATCH,
  "DELETE /dispatch/messages/:id": DISPATCH,
};
const WITH_A_TEST_OF_THEIR_OWN = ["GET /ws", "POST /auth/logout"];

const registered = new Set<string>();
subscribe("fastify.initialization", (message) =>
  (message as { fastify: FastifyInstance }).fastify.addHook("onRoute", ({ method, url }) => {
    // Fastify adds a HEAD to each GET, behind the same guard.
    for (const name of [method].flat()) registered.add(`${name === "HEAD" ? "GET" : name} ${url}`);
  }),
);

const suite = serverForSuite();
let cast: Cast;
let callers: Caller[];

async function makeCallers(owner: TestDriver) {
  const { url, anonymous, dispatch } = suite.server;
  const [pending, rejected] = [await TestDriver.register(url), await TestDriver.register(url)];
  await dispatch.setApproval(rejected.id, "rejected", "Licence expired");
  return [anonymous, pending, rejected, await dispatch.addDriver(), owner, dispatch];
}

async function inTurn<Result>(all: Caller[], call: (caller: Caller) => Promise<Result>) {
  const results = [];
  for (const caller of all) results.push(await call(caller));
  return results;
}

beforeAll(async () => {
  const { dispatch } = suite.server;
  cast = { dispatch, owner: await dispatch.addDriver(), peer: await dispatch.addDriver() };
  callers = await makeCallers(cast.owner);
});

test("the table holds every route the server has", () => {
  expect([...registered].sort()).toEqual([...Object.keys(ACCESS), ...WITH_A_TEST_OF_THEIR_OWN].sort());
});

test.each(Object.entries(ACCESS))("%s answers %j", async (route, expected) => {
  const request = await SAMPLE_REQUESTS[route](cast);
  expect(await inTurn(callers, async (caller) => (await sendSample(caller, route, request)).status)).toEqual(
    expected,
  );
});

test("POST /auth/logout is open to any driver", async () => {
  const leavers = await makeCallers(await cast.dispatch.addDriver());
  expect(await inTurn(leavers, async (caller) => (await caller.post("/auth/logout")).status)).toEqual(
    ANY_DRIVER,
  );
});

test("GET /ws admits any driver, and lets only its members write in a thread", async () => {
  const threadId = await threadBetween(cast.owner, cast.peer);
  const outcomes = await inTurn(callers, async ({ url, token }) => {
    const socket = new TestSocket(url, token ?? "");
    await new Promise((resolve) => socket.raw.once("open", resolve));
    const answer = await socket.say(threadId, "Hello").catch(async () => ({ code: await socket.closed }));
    socket.raw.close();
    return answer.code ?? answer.type;
  });
  expect(outcomes).toEqual([4401, "not_approved", "not_approved", "not_found", "message.ack", 4401]);
});

test("the lists open to all drivers hold nothing of the owner's", async () => {
  const { dispatch, owner, peer } = cast;
  await sendSample(owner, "POST /incidents", await SAMPLE_REQUESTS["POST /incidents"](cast));
  const owned = [
    (await dispatch.assignTask(owner.id)).id,
    (await owner.get("/incidents")).body[0].id,
    (await channelOf(owner, "support")).id,
    await threadBetween(owner, peer),
  ];
  const seenBy = async (caller: Caller) => {
    const answers = await Promise.all(["/tasks", "/incidents", "/channels"].map(caller.get));
    return owned.filter((id) => JSON.stringify(answers).includes(id));
  };
  expect(await inTurn(callers, seenBy)).toEqual([[], [], [], [], owned, []]);
});
