import {
  announce,
  eventually,
  makeJpeg,
  photoForm,
  regionalChannel,
  succeeded,
} from "../../../apps/server/__tests__/support";
import { serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { type ChatPhone, phoneInChannel, twoPhones } from "./support/chat-phone";

const suite = serverForSuite();

/** Gives the run's requests about chat. */
async function runInBackground(phone: ChatPhone) {
  phone.network.requests.length = 0;
  await phone.launch({ inForeground: false });
  await phone.client.runInBackground();
  phone.kill();
  return phone.network.routes().filter((route) => route.includes("/channels"));
}

test("in a group only the dispatcher is announced, unless it is muted, and its own thread always is", async () => {
  const { server } = suite;
  const { olga, marek } = await twoPhones(server);
  const id = await regionalChannel(server, olga.driver, marek.driver);
  await marek.say(id, "Chatter");
  await announce(server, id, "Ice on the A2");
  await olga.hears(id, 2);
  const threadId = String(olga.state.dispatcherThreadId);
  for (const muted of [id, threadId]) {
    await olga.chat.setMuted(muted, true);
    await announce(server, muted, "Call me");
  }
  await olga.hears(threadId, 1);
  expect(olga.notices).toEqual([
    { title: "Dispatcher in North", body: "Ice on the A2", target: { channelId: id } },
    { title: "Dispatcher", body: "Call me", target: { channelId: threadId } },
  ]);
});

test("a run with no screen announces direct and dispatcher messages once, with no socket and no history", async () => {
  const { server } = suite;
  const { olga, marek, threadId } = await twoPhones(server);
  const id = await regionalChannel(server, olga.driver, marek.driver);
  await olga.wait(3000);
  olga.kill();

  const sockets = olga.radio.sockets.length;
  await announce(server, id, "Ice on the A2");
  await marek.say(id, "Thanks");
  await marek.say(threadId, "Coffee?");
  expect(await runInBackground(olga)).toEqual(["POST /channels/changes"]);
  await marek.say(id, "Chatter");
  expect(await runInBackground(olga)).toEqual([]);
  expect(olga.notices.map(({ body }) => body).sort()).toEqual(["Coffee?", "Ice on the A2"]);
  expect(olga.radio.sockets).toHaveLength(sockets);
});

test("when the last missed direct message was removed, the one before it is announced", async () => {
  const { olga, marek, threadId } = await twoPhones(suite.server);
  await olga.loseSignal();
  await marek.enter(threadId);
  for (const words of ["Call me", "Oops"]) await marek.say(threadId, words);
  await marek.hears(threadId, 2);
  await marek.chat.remove(String(marek.messages(threadId)[1]?.id));
  await olga.regainSignal();
  expect(olga.notices).toMatchObject([{ body: "Call me" }]);
});

test("when an announced message is removed, its notice goes back to the unread one before it", async () => {
  const { server, id, phone } = await phoneInChannel(suite.server);
  await announce(server, id, "Gate 3");
  const slip = await announce(server, id, "Oops");
  await phone.hears(id, 2);
  await succeeded(server.dispatch.delete(`/dispatch/messages/${slip.id}`));
  await eventually(() => expect([...phone.shownNotices.values()]).toMatchObject([{ body: "Gate 3" }]));
});

test("a run with no screen takes down the notice of a removed message", async () => {
  const { server, id, phone } = await phoneInChannel(suite.server);
  await phone.wait(3000);
  phone.kill();
  const slip = await announce(server, id, "The gate code is 4471");
  await runInBackground(phone);
  expect(phone.shownNotices.size).toBe(1);
  await succeeded(server.dispatch.delete(`/dispatch/messages/${slip.id}`));
  await runInBackground(phone);
  expect(phone.shownNotices.size).toBe(0);
  expect([...phone.storage.values.values()].join()).not.toContain("gate code");
});

test("the dispatcher's photo reaches the driver, and its notice goes when it is removed", async () => {
  const { server, id, phone } = await phoneInChannel(suite.server);
  const { remoteKey: photoId } = await succeeded(
    server.dispatch.post("/dispatch/photos", photoForm(await makeJpeg())),
  );
  const message = await succeeded(server.dispatch.post(`/dispatch/channels/${id}/messages`, { photoId }));
  await phone.hears(id, 1);
  expect([...phone.shownNotices.values()]).toMatchObject([{ body: "Photo" }]);
  expect((await phone.driver.get(`/photos/${phone.channel(id)?.lastMessage?.photoId}`)).status).toBe(200);

  await succeeded(server.dispatch.delete(`/dispatch/messages/${message.id}`));
  await eventually(() => expect(phone.shownNotices.size).toBe(0));
});
