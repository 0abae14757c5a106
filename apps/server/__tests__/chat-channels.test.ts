import { randomUUID } from "node:crypto";
import {
  TestDriver,
  TestSocket,
  announce,
  announceMany,
  channelOf,
  pageOf,
  regionalChannel,
  succeeded,
  threadBetween,
} from "./support";
import { atOnce, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();

async function pair() {
  const { server } = suite;
  const olga = await server.dispatch.addDriver({ fullName: "Olga Petrova" });
  return { server, dispatch: server.dispatch, olga, marek: await server.dispatch.addDriver() };
}

describe("membership", () => {
  test("a new driver has the dispatcher thread and General, with nothing unread from before", async () => {
    const { server, dispatch, olga } = await pair();
    const general = await channelOf(olga, "general");
    await announce(server, general.id, "Before your time");
    const newcomer = await dispatch.addDriver();
    await dispatch.resetPassword(olga.user, "another-password-1");

    const [thread, group] = await succeeded(newcomer.get("/channels"));
    expect(thread).toMatchObject({
      kind: "direct",
      scope: "support",
      title: "Dispatcher",
      joined: true,
      lastMessage: null,
    });
    expect(thread.memberIds).toContain(newcomer.id);
    expect(group).toMatchObject({ kind: "group", id: general.id, joined: true, muted: false, unread: 0 });
    expect(group.memberCount).toBe(Number(general.memberCount) + 1);
    expect(group.lastMessage.text).toBe("Before your time");
    expect(group).not.toHaveProperty("memberIds");
    expect(await outcome(newcomer.put(`/channels/${general.id}/membership`, { joined: false }))).toBe(
      "422 invalid joined",
    );
  });

  test("a regional channel is listed to all, and is read, written and heard only while joined", async () => {
    const { server, dispatch, olga, marek } = await pair();
    const id = await regionalChannel(server, marek);
    const [olgas, mareks] = [await TestSocket.open(olga), await TestSocket.open(marek)];
    const setJoined = (joined: boolean) => olga.put(`/channels/${id}/membership`, { joined });
    await mareks.say(id, "Members only");
    await mareks.next("message.new");
    await dispatch.put(`/dispatch/channels/${id}`, { title: "North Sea" });

    expect(await channelOf(olga, id)).toMatchObject({
      title: "North Sea",
      joined: false,
      memberCount: 1,
      lastMessage: null,
    });
    expect(await outcome(olga.get(`/channels/${id}/messages`))).toBe("404 not_found");
    expect(await olgas.say(id, "Let me in")).toMatchObject({ type: "message.error", code: "not_found" });

    await atOnce(3, () => setJoined(true));
    expect(await channelOf(olga, id)).toMatchObject({ joined: true, memberCount: 2, unread: 0 });
    await olgas.next("channels.changed");
    await mareks.say(id, "Welcome");
    await olgas.next("message.new");

    expect((await setJoined(false)).body).toMatchObject({ joined: false, memberCount: 1 });
    await mareks.say(id, "She left");
    await mareks.next("message.new", { seq: 3 });
    await olgas.ping();
    expect(olgas.ofType("message.new")).toMatchObject([{ text: "Welcome" }]);
  });

  test("muting is the driver's own, and keeps the count", async () => {
    const { server, olga, marek } = await pair();
    const id = await regionalChannel(server, olga, marek);
    await olga.put(`/channels/${id}/membership`, { muted: true });
    await announce(server, id, "Hello");
    expect(await channelOf(olga, id)).toMatchObject({ muted: true, joined: true, unread: 1 });
    expect(await channelOf(marek, id)).toMatchObject({ muted: false });
  });

  test("before approval and after rejection there is only the dispatcher thread, on an open socket too", async () => {
    const { server, dispatch, olga } = await pair();
    const { id: generalId, memberCount } = await channelOf(olga, "general");
    const applicant = await TestDriver.register(server.url);
    const [socket, olgas] = [await TestSocket.open(applicant), await TestSocket.open(olga)];

    async function expectOnlySupport() {
      const channels = await succeeded(applicant.get("/channels"));
      expect(channels).toMatchObject([{ scope: "support" }]);
      expect(await socket.say(channels[0].id, "Any news?")).toMatchObject({ type: "message.ack" });
      expect(await socket.say(generalId, "Hello all")).toMatchObject({ code: "not_approved" });
      expect(await outcome(applicant.get(`/channels/${generalId}/messages`))).toBe("403 not_approved");
      expect(await outcome(olga.post("/channels/direct", { userId: applicant.id }))).toBe("404 not_found");
      expect((await channelOf(olga, "general")).memberCount).toBe(memberCount);
      const { id } = await olgas.say(generalId, "Not for applicants");
      await olgas.next("message.new", { id });
      await socket.ping();
      expect(socket.frames).not.toContainEqual(expect.objectContaining({ id }));
    }

    await expectOnlySupport();
    await dispatch.setApproval(applicant.id, "approved");
    const { id } = await socket.say(generalId, "Hello all");
    await socket.next("message.new", { id });
    const regionalId = await regionalChannel(server, applicant);
    const threadId = await threadBetween(applicant, olga);

    await dispatch.setApproval(applicant.id, "rejected", "Licence expired");
    await expectOnlySupport();
    expect((await channelOf(olga, regionalId)).memberCount).toBe(0);
    expect(await outcome(applicant.get(`/channels/${threadId}/messages`))).toBe("403 not_approved");
  });
});

describe("direct threads", () => {
  test("two drivers who open a thread with each other at once get one, named after the other", async () => {
    const { olga, marek } = await pair();
    const ids = await atOnce(10, (index) =>
      index % 2 ? threadBetween(olga, marek) : threadBetween(marek, olga),
    );
    expect(new Set(ids).size).toBe(1);
    expect(await channelOf(marek, String(ids[0]))).toMatchObject({
      kind: "direct",
      scope: null,
      title: "Olga Petrova",
      peerId: olga.id,
      memberIds: [olga.id, marek.id].sort(),
    });
    expect(await outcome(olga.post("/channels/direct", { userId: olga.id }))).toBe("422 invalid userId");
    expect(await outcome(olga.post("/channels/direct", { userId: randomUUID() }))).toBe("404 not_found");
  });

  test("to a stranger, another's thread is the same as no thread", async () => {
    const { dispatch, olga, marek } = await pair();
    const stranger = await dispatch.addDriver();
    const socket = await TestSocket.open(stranger);
    for (const id of [
      await threadBetween(olga, marek),
      (await channelOf(olga, "support")).id,
      randomUUID(),
    ]) {
      const answers = await Promise.all([
        stranger.get(`/channels/${id}/messages`),
        stranger.get(`/channels/${id}/removals`),
        stranger.post(`/channels/${id}/read`, { seq: 1 }),
        stranger.put(`/channels/${id}/membership`, { joined: true }),
      ]);
      expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
      expect(await socket.say(id, "Hello?")).toMatchObject({ code: "not_found" });
    }
  });

  test("a block closes the thread both ways until it is lifted, and uncounts that driver in groups", async () => {
    const { server, olga, marek } = await pair();
    const [threadId, groupId] = [
      await threadBetween(olga, marek),
      await regionalChannel(server, olga, marek),
    ];
    const [olgas, mareks] = [await TestSocket.open(olga), await TestSocket.open(marek)];
    await atOnce(2, () => succeeded(olga.put(`/blocks/${marek.id}`)));
    expect((await olga.get("/blocks")).body).toEqual([{ id: marek.id, fullName: "Marek Nowak" }]);
    expect((await marek.get("/blocks")).body).toEqual([]);

    for (const socket of [olgas, mareks])
      expect(await socket.say(threadId, "Hey")).toMatchObject({ code: "blocked" });
    expect(await outcome(marek.post("/channels/direct", { userId: olga.id }))).toBe("403 blocked");
    await mareks.say(groupId, "Hey");
    expect((await channelOf(olga, groupId)).unread).toBe(0);

    await olga.delete(`/blocks/${marek.id}`);
    await mareks.say(threadId, "Sorry");
    expect(await pageOf(olga, threadId)).toMatchObject([{ text: "Sorry" }]);
    expect(await outcome(olga.put(`/blocks/${olga.id}`))).toBe("422 invalid userId");
    expect(await outcome(olga.put(`/blocks/${randomUUID()}`))).toBe("404 not_found");
  });
});

describe("read marks", () => {
  test("unread leaves out own messages, and a mark moves only forward and no further than the end", async () => {
    const { server, olga } = await pair();
    const id = await regionalChannel(server, olga);
    const unreadAfter = async (seq: number) => {
      await succeeded(olga.post(`/channels/${id}/read`, { seq }));
      return (await channelOf(olga, id)).unread;
    };
    await announceMany(server, id, 5);
    await (await TestSocket.open(olga)).say(id, "Written without reading");
    expect([await unreadAfter(0), await unreadAfter(3), await unreadAfter(1)]).toEqual([5, 2, 2]);
    expect(await unreadAfter(Number.MAX_SAFE_INTEGER)).toBe(0);
    await announce(server, id, "New");
    expect(await channelOf(olga, id)).toMatchObject({ unread: 1, readSeq: 6 });
  });

  test("unread leaves out own and blocked drivers' messages however far back they lie", async () => {
    const { server, olga, marek } = await pair();
    const id = await regionalChannel(server, olga, marek);
    await succeeded(olga.put(`/blocks/${marek.id}`));
    for (const driver of [olga, marek]) await (await TestSocket.open(driver)).say(id, "Long ago");
    await announceMany(server, id, 1000);
    expect((await channelOf(olga, id)).unread).toBe(1000);
  });

  test("a mark reaches the driver's other phones, and the other driver only in a direct thread", async () => {
    const { server, olga, marek } = await pair();
    const [threadId, groupId] = [
      await threadBetween(olga, marek),
      await regionalChannel(server, olga, marek),
    ];
    const tablet = await TestSocket.open(await TestDriver.signIn(server.url, olga.login));
    const mareks = await TestSocket.open(marek);
    for (const channelId of [groupId, threadId]) {
      await mareks.say(channelId, "Hello");
      await olga.post(`/channels/${channelId}/read`, { seq: 1 });
      await tablet.next("channel.read", { channelId, userId: olga.id, seq: 1 });
    }
    expect(await mareks.next("channel.read")).toMatchObject({ channelId: threadId });
    expect((await channelOf(marek, threadId)).peerReadSeq).toBe(1);
  });
});

describe("finding drivers", () => {
  const NAMES = [
    "Пётр Ильин",
    "Łukasz Żółć",
    "Οδυσσέας Σοφός",
    "Anna-Lena Straße",
    "Seán O'Brien",
    "王 小明",
    "İpek Işık",
  ];
  let searcher: TestDriver;
  const found = async (query: string) =>
    (await succeeded(searcher.get(`/drivers?q=${encodeURIComponent(query)}`))) as { fullName: string }[];

  beforeAll(async () => {
    searcher = await suite.server.dispatch.addDriver();
    for (const fullName of NAMES) await suite.server.dispatch.issueDriver({ fullName });
    await TestDriver.register(suite.server.url, { fullName: "Пётр Заявкин" });
  });

  test.each([
    ["пёт", 0],
    ["ПЕТР", 0],
    ["иль пе", 0],
    ["łuk", 1],
    ["zolc", 1],
    ["ΟΔΥΣ", 2],
    ["σοφοσ", 2],
    [" lena ", 3],
    ["STRASS", 3],
    ["o’bri", 4],
    ["sean", 4],
    ["小", 5],
    ["ipek", 6],
    ["ışı", 6],
  ])("%s finds one approved driver, by id and name alone", async (query, index) => {
    expect(await found(query)).toEqual([{ id: expect.any(String), fullName: NAMES[index] }]);
  });

  test.each(["ётр", "%", "_", "ukasz", "Пётр Straße"])("%s finds nobody", async (query) => {
    expect(await found(query)).toEqual([]);
  });

  test("a renamed driver is found by the new name only, and a rejected one not at all", async () => {
    const { dispatch } = suite.server;
    const user = await dispatch.issueDriver({ fullName: "Zofia Before" });
    await dispatch.put(`/dispatch/drivers/${user.id}`, { ...user, fullName: "Zofia Zofianka" });
    expect([(await found("before")).length, (await found("zofia")).length]).toEqual([0, 1]);
    await dispatch.setApproval(user.id, "rejected");
    expect(await found("zofia")).toEqual([]);
  });
});
