// Delivering this store's queue is tested with the server's store, so that it runs on both databases.
import { startOnReleasedStore } from "../../../apps/server/__tests__/released/server";
import type { Json, TestServer } from "../../../apps/server/__tests__/support";
import { draftOf } from "../src";
import { PHOTOS, SHOWN, releasedClock, withReleasedStore } from "./released/phone";
import { Phone } from "./support";

let server: TestServer;
beforeAll(async () => void (server = await startOnReleasedStore()));
afterAll(() => server.close());

/** Only signing in gets through, so all that it shows comes from its own store. */
function offlinePhone() {
  const phone = withReleasedStore(new Phone(server.url, { clock: releasedClock() }));
  phone.network.fault = ({ route }) => (route === "POST /auth/login" ? null : "lost_request");
  return phone;
}

async function expectWhole(phone: Phone) {
  const { chat, drafts, incidents, registration, session } = phone.client;
  expect(phone.session).toMatchObject({ phase: "signed_in", user: SHOWN.user });
  expect(await session.readToken()).toBe(SHOWN.token);
  expect(phone.tasks).toMatchObject(SHOWN.tasks);
  expect(phone.outbox).toMatchObject(SHOWN.outbox);
  expect(incidents.store.getState().incidents).toMatchObject(SHOWN.incidents);

  const draftState = drafts.store.getState();
  const typed = SHOWN.drafts.map(({ form }: Json) => ({ form, draft: draftOf(draftState, form) }));
  expect(typed).toMatchObject(SHOWN.drafts);
  expect(draftState.interrupted).toMatchObject(SHOWN.interrupted);

  expect(chat.store.getState()).toMatchObject(SHOWN.chat);
  for (const [channelId, messages] of Object.entries<Json>(SHOWN.messages)) {
    chat.enter(channelId);
    await phone.settle();
    expect(chat.store.getState().conversations[channelId]?.messages).toMatchObject(messages);
  }

  await session.signOut();
  await registration.open();
  await registration.resume();
  expect(registration.store.getState()).toMatchObject(SHOWN.registration);
  registration.close();

  await phone.signIn(SHOWN.secondDriver.login);
  expect(phone.outbox).toMatchObject(SHOWN.secondDriver.outbox);
  for (const [id, bytes] of PHOTOS)
    if (id !== SHOWN.orphanPhotoId) expect(phone.photoFiles.files.get(id)).toBe(bytes);
  phone.kill();
}

test("a store of version 0.1 opens offline and shows all that it showed then", async () => {
  await expectWhole(await offlinePhone().launch());
});

test("later launches delete the one photo that nothing names, and no other", async () => {
  const phone = offlinePhone();
  for (let launches = 0; launches < 3; launches++) await phone.launch();
  expect(phone.photoFiles.files.has(SHOWN.orphanPhotoId)).toBe(false);
  await expectWhole(phone);
});

test("its first launch can be killed at any write, and the next one too", async () => {
  let writes = 0;
  for (; ; writes++) {
    const phone = offlinePhone();
    phone.writesUntilKill = writes;
    await phone.launch();
    const wasKilled = !phone.isRunning;
    phone.kill();
    if (!wasKilled) break;
    phone.writesUntilKill = writes % 3;
    await phone.launch();
    await expectWhole(await phone.launch());
  }
  expect(writes).toBeGreaterThan(0);
});

test("a first launch on a full phone loses nothing", async () => {
  const phone = offlinePhone();
  phone.storage.isFull = true;
  await phone.launch();
  phone.storage.isFull = false;
  await expectWhole(await phone.launch());
});
