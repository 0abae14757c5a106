import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { LIMITS } from "@haulpost/core";
import { Delivery } from "../src/socket/delivery";
import {
  POSTGRES_URL,
  TestDriver,
  TestSocket,
  announceMany,
  channelOf,
  eventually,
  range,
  regionalChannel,
  seqsOf,
  startServer,
} from "./support";
import { atOnce, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();

async function connected() {
  const { server } = suite;
  const driver = await server.dispatch.addDriver();
  const channelId = await regionalChannel(server, driver);
  return { server, dispatch: server.dispatch, driver, channelId, socket: await TestSocket.open(driver) };
}

describe("admission", () => {
  test.each(["", "wrong", "a&token=b"])("the token '%s' closes with 4401", async (token) => {
    expect(await new TestSocket(suite.server.url, token).closed).toBe(4401);
  });

  test("frames sent the moment the socket opens are answered, in order", async () => {
    const { server, driver, channelId } = await connected();
    const { token } = await TestDriver.signIn(server.url, driver.login);
    const socket = new TestSocket(server.url, token);
    await once(socket.raw, "open");
    const acks = await Promise.all(["One", "Two", "Three"].map((text) => socket.say(channelId, text)));
    expect(acks).toMatchObject([{ seq: 1 }, { seq: 2 }, { seq: 3 }]);
  });

  test("signing out closes that session's socket, and a new password closes all", async () => {
    const { server, dispatch, driver, socket } = await connected();
    const tablet = await TestSocket.open(await TestDriver.signIn(server.url, driver.login));
    await driver.post("/auth/logout");
    expect(await socket.closed).toBe(4401);
    expect(await tablet.ping()).toEqual({ type: "pong" });
    await dispatch.resetPassword(driver.user, "another-password-1");
    expect(await tablet.closed).toBe(4401);
  });

  test("an ordinary request that offers HTTP/2 is served as usual", async () => {
    const { url, token } = suite.server.dispatch;
    const call = request(`${url}/dispatch/channels/${randomUUID()}`, {
      method: "PUT",
      agent: false,
      headers: {
        authorization: `Bearer ${token}`,
        "content-type": "application/json",
        connection: "Upgrade",
        upgrade: "h2c",
      },
    });
    const [response] = await once(call.end(JSON.stringify({ title: "South" })), "response");
    expect(response.resume().statusCode).toBe(200);
  });
});

describe("bad frames", () => {
  test("each gets a clear error, stores nothing and leaves the socket usable", async () => {
    const { driver, socket, channelId } = await connected();
    const id = randomUUID();
    const send = { type: "message.send", id, channelId };
    const unreadable = ["", "{", "null", "[]", "7", "[".repeat(10_000), '{"type":"shout"}'];
    for (const frame of unreadable)
      expect(await socket.ask(frame)).toEqual({
        type: "message.error",
        id: null,
        code: "invalid",
        message: expect.stringMatching(/\w/),
      });

    const texts = [undefined, "", " \n ", 5, "a\0b", "\ud83d", "x".repeat(LIMITS.messageChars + 1)];
    for (const frame of [
      ...texts.map((text) => ({ ...send, text })),
      { ...send, text: "Hi", channelId: "general" },
    ])
      expect(await socket.ask(frame)).toMatchObject({ type: "message.error", id, code: "invalid" });

    expect(await socket.ask({ ...send, text: "x".repeat(LIMITS.socketFrameBytes) })).toMatchObject({
      code: "too_large",
    });
    expect((await channelOf(driver, channelId)).lastSeq).toBe(0);
    expect(await socket.say(channelId, "🚚".repeat(LIMITS.messageChars))).toMatchObject({
      type: "message.ack",
    });
  });

  test("a frame far over the limit closes only its own socket", async () => {
    const { driver, socket } = await connected();
    const other = await TestSocket.open(driver);
    socket.raw.send("x".repeat(1024 * 1024));
    expect(await socket.closed).toBe(1009);
    expect(await other.ping()).toEqual({ type: "pong" });
  });
});

test("more sockets than one turn writes to all get every message, in order", async () => {
  const { server } = suite;
  const drivers = await atOnce(4, () => server.dispatch.addDriver());
  const channelId = await regionalChannel(server, ...drivers);
  const sockets = await atOnce(40, (index) => TestSocket.open(drivers[index % 4]));
  await announceMany(server, channelId, 120);
  for (const socket of sockets) {
    await socket.next("message.new", { seq: 120 });
    expect(seqsOf(socket.ofType("message.new"))).toEqual(range(1, 120));
  }
});

test("a rejected driver gets no more of General, however slowly their session is read again", async () => {
  const { server, dispatch, driver, socket } = await connected();
  const { socket: mates } = await connected();
  const general = await channelOf(driver, "general");
  const stalled = jest.spyOn(server.app.services.sessions, "find").mockReturnValue(new Promise(() => {}));
  await dispatch.setApproval(driver.id, "rejected", "Licence expired");
  stalled.mockRestore();
  await mates.next("message.new", { id: (await mates.say(general.id, "He has left us")).id });
  await socket.ping();
  expect(socket.ofType("message.new")).toEqual([]);
});

test("a socket that stops reading is dropped, and the others get everything", async () => {
  const { server, driver, socket, channelId } = await connected();
  const stuck = await TestSocket.open(driver);
  stuck.raw.pause();
  // More than the operating system buffers on loopback.
  const count = 1000;
  await announceMany(server, channelId, count, "🚚".repeat(LIMITS.messageChars));
  await socket.next("message.new", { seq: count });
  stuck.raw.resume();
  expect(await stuck.closed).toBe(1006);
  expect(stuck.ofType("message.new").length).toBeLessThan(count);
});

test("a socket that answers no ping is reaped, and one that does is kept", async () => {
  const intervals = jest.spyOn(globalThis, "setInterval");
  const server = await startServer();
  const driver = await server.dispatch.addDriver();
  const [alive, dead] = [await TestSocket.open(driver), await TestSocket.open(driver)];
  const heartbeats = intervals.mock.calls.filter(([, ms]) => ms === 30_000);
  const pulse = () => heartbeats.forEach(([beat]) => beat());
  intervals.mockRestore();
  dead.raw.pong = () => {};

  pulse();
  await alive.ping();
  pulse();
  expect(await dead.closed).toBe(1006);
  expect(await alive.ping()).toEqual({ type: "pong" });
  await server.close();
});

test("a stop closes sockets without waiting for a dead one, and the log holds no token or text", async () => {
  const log: string[] = [];
  const server = await startServer({
    logger: { level: "trace", stream: { write: (line) => void log.push(line) } },
  });
  const driver = await server.dispatch.addDriver();
  const [socket, dead] = [await TestSocket.open(driver), await TestSocket.open(driver)];
  await socket.say((await channelOf(driver, "general")).id, "A secret");
  await socket.ask("A secret, not JSON");
  dead.raw.pause();

  await server.close();
  expect(await socket.closed).toBe(1001);
  expect(log.join()).not.toMatch(new RegExp(`${driver.token}|secret`));
  dead.raw.terminate();
});

describe("push", () => {
  test("each change to a task goes to the drivers it concerns", async () => {
    const { dispatch, driver, socket } = await connected();
    const next = await connected();
    const { id: taskId } = await dispatch.assignTask(driver.id, { number: "T-7" });
    await dispatch.editTask(taskId, { cargoDescription: "Paper reels" });
    await dispatch.reassignTask(taskId, next.driver.id);
    await dispatch.cancelTask(taskId);

    await Promise.all([socket.ping(), next.socket.ping()]);
    const push = (kind: string) => ({
      kind,
      taskId,
      title: expect.stringContaining("T-7"),
      body: expect.any(String),
    });
    expect(socket.ofType("push")).toMatchObject(
      ["task_assigned", "task_updated", "task_reassigned"].map(push),
    );
    expect(next.socket.ofType("push")).toMatchObject(["task_assigned", "task_cancelled"].map(push));
  });

  test("an applicant hears of their approval", async () => {
    const applicant = await TestDriver.register(suite.server.url);
    const socket = await TestSocket.open(applicant);
    await suite.server.dispatch.setApproval(applicant.id, "approved");
    expect(await socket.next("push")).toMatchObject({
      kind: "approval",
      title: "Your registration is approved",
    });
  });

  test("a phone can register any token but an empty one", async () => {
    const { driver } = await connected();
    expect(await outcome(driver.post("/push/register", { token: "" }))).toBe("422 invalid token");
    expect(await outcome(driver.post("/push/register", { token: "a-push-token" }))).toBe("200");
  });
});

describe("lost events", () => {
  test("a resync delivers what was committed unheard, in order, and tells phones to refresh", async () => {
    const { server, socket, channelId } = await connected();
    const { eventBus } = server.app.services;
    const deaf = jest.spyOn(Delivery.prototype, "advance").mockImplementation(() => {});
    const { id } = await socket.say(channelId, "One");
    await socket.say(channelId, "Two");
    await server.dispatch.delete(`/dispatch/messages/${id}`);
    deaf.mockRestore();

    eventBus.resume();
    await socket.next("resync");
    await socket.next("message.removed", { id });
    expect(socket.frames.filter(({ type }) => /new|removed/.test(type))).toMatchObject([
      { seq: 1, text: "", removed: true },
      { seq: 2, text: "Two" },
      { type: "message.removed" },
    ]);
  });

  test("writers on every node leave one order, and a sign-out on one closes the socket on another", async () => {
    const { server, dispatch, driver, socket, channelId } = await connected();
    // The embedded store has only one node.
    const node = POSTGRES_URL ? await server.addNode() : server;
    const peer = await dispatch.addDriver();
    await peer.put(`/channels/${channelId}/membership`, { joined: true });
    const remote = await TestSocket.open(peer.on(node.url));

    await Promise.all(
      [socket, remote].flatMap((writer) => Array.from({ length: 8 }, () => writer.say(channelId, "Hi"))),
    );
    await eventually(() => expect(remote.ofType("message.new")).toHaveLength(16));
    await eventually(() => expect(socket.ofType("message.new")).toEqual(remote.ofType("message.new")));
    await driver.on(node.url).post("/auth/logout");
    expect(await socket.closed).toBe(4401);
    if (node !== server) await node.close();
  });
});
