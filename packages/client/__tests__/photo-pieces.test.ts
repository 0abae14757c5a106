import { losePhotoFolder } from "../../../apps/server/__tests__/support/photo-folder";
import { serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { ManualClock, type Phone, refusal, signedInPhone } from "./support";
import { startBufferingProxy } from "./support/buffering-proxy";
import { slowDown, takePhotoOf } from "./support/slow-link";

const suite = serverForSuite();
const UPLOAD = "POST /photos";

/** Saves an incident with photos of these sizes, and gives a check that the dispatcher has it. */
async function reportWithPhotos(phone: Phone, ...sizes: number[]) {
  const photos = await Promise.all(sizes.map((size) => takePhotoOf(phone, size)));
  const id = await phone.client.outbox.reportIncident({
    type: "breakdown",
    comment: "Tyre",
    taskId: null,
    photos,
  });
  await phone.settle();
  return async () =>
    (await suite.server.dispatch.feed("incident.reported")).some(({ data }) => data.id === id);
}

const piecesOf = (phone: Phone) =>
  phone.network
    .sentTo(UPLOAD)
    .map((form) => ({ offset: Number(form.get("offset")), length: form.get("file").size }));

describe("through a proxy that buffers whole requests, at 40 kbit/s", () => {
  let proxy: Awaited<ReturnType<typeof startBufferingProxy>>;
  let phone: Phone;
  beforeEach(async () => {
    const clock = new ManualClock();
    proxy = await startBufferingProxy(suite.server.url, clock);
    ({ phone } = await signedInPhone({ ...suite.server, url: proxy.url }, { clock }));
    proxy.link.sentBytes = 0;
  });
  afterEach(() => proxy.close());

  test("a 250 KB photo that is cut after every 100 KB arrives, with under 350 KB sent", async () => {
    proxy.link.cutEveryBytes = 100_000;
    expect(await (await reportWithPhotos(phone, 250_000))()).toBe(true);
    expect(proxy.link.sentBytes).toBeLessThan(350_000);
    const pieces = piecesOf(phone);
    const retry = pieces.findIndex(({ offset }, index) => offset === pieces[index - 1]?.offset);
    expect(pieces[retry].length).toBeLessThanOrEqual(pieces[retry - 1].length / 2);
  });

  test("a photo that needs five minutes arrives in 4-second pieces, and waits for no timer", async () => {
    expect(await (await reportWithPhotos(phone, 1_500_000))()).toBe(true);
    const seconds = piecesOf(phone)
      .slice(5)
      .map(({ length }) => Math.round(0.8 + length / 5000));
    expect(new Set(seconds)).toEqual(new Set([4]));
  });

  test("a cut in the first piece of a later photo is no reason to wait", async () => {
    const isCut = () => piecesOf(phone).length === 2;
    phone.network.fault = ({ route }) => (route === UPLOAD && isCut() ? "lost_request" : null);
    expect(await (await reportWithPhotos(phone, 3000, 3000))()).toBe(true);
  });
});

test("on a fast link a photo is one piece, but not on the strength of an old measure", async () => {
  const { phone } = await signedInPhone(suite.server);
  phone.clock.sleep(30_000);
  slowDown(phone, 1000);
  const hasArrived = await reportWithPhotos(phone, 300_000, 300_000, 300_000);
  await phone.wait(10_000);
  expect(await hasArrived()).toBe(true);
  expect(piecesOf(phone)[0].length).toBeLessThan(12_000);
  expect(piecesOf(phone).slice(-2)).toEqual(Array(2).fill({ offset: 0, length: 300_000 }));
});

test("the next piece starts before the last one's answer, and progress is what was acknowledged", async () => {
  const { phone } = await signedInPhone(suite.server);
  phone.clock.sleep(30_000);
  slowDown(phone);
  await reportWithPhotos(phone, 200_000);
  const unanswered = new Set<number>();
  for (let step = 0; step < 200; step++) {
    await phone.wait(100);
    const acknowledged = Math.round((phone.outbox.upload?.fraction ?? 0) * 200_000);
    if (piecesOf(phone).length > 0)
      unanswered.add(piecesOf(phone).filter(({ offset }) => offset >= acknowledged).length);
  }
  expect(unanswered).toEqual(new Set([1, 2]));
  expect(phone.client.connection.store.getState().isOnline).toBe(true);
});

describe("a photo that is half sent", () => {
  async function halfSent() {
    const { phone } = await signedInPhone(suite.server);
    phone.clock.sleep(30_000);
    slowDown(phone);
    const hasArrived = await reportWithPhotos(phone, 100_000);
    await phone.wait(12_000);
    return { phone, hasArrived, acknowledged: Math.round(phone.outbox.upload.fraction * 100_000) };
  }

  test("goes on from there after the app and the server restart, even with no check-in", async () => {
    const { phone, hasArrived, acknowledged } = await halfSent();
    phone.kill();
    await suite.server.restart();
    phone.network.fail("POST /check-in", refusal(500, "internal"));
    const before = piecesOf(phone).length;
    await phone.launch();
    await phone.wait(30_000);
    expect(await hasArrived()).toBe(true);
    expect(piecesOf(phone)[before].offset).toBe(acknowledged);
    expect(acknowledged).toBeGreaterThan(30_000);
    expect((await phone.storage.getAllKeys()).filter((key) => key.includes("upload"))).toEqual([]);
  });

  test("starts again by itself when the server has lost it", async () => {
    const { phone, hasArrived } = await halfSent();
    await losePhotoFolder(suite.server);
    await phone.wait(40_000);
    expect(await hasArrived()).toBe(true);
    expect(phone.logged).toEqual([]);
  });

  test("is not held up by the idle connections that a cut broke too", async () => {
    const { phone, hasArrived } = await halfSent();
    phone.network.fail(UPLOAD, "lost_request", 5);
    await phone.wait(20_000);
    expect([await hasArrived(), phone.logged]).toEqual([true, []]);
  });

  test("waits for the backoff when the server keeps nothing", async () => {
    const { phone } = await halfSent();
    phone.network.fail(UPLOAD, { status: 200, body: { received: 0 } });
    const before = piecesOf(phone).length;
    await phone.wait(20_000);
    expect(piecesOf(phone).length - before).toBeLessThan(8);
    expect(phone.outbox).toMatchObject({ pendingCount: 1, nextRetryAt: expect.any(Number) });
  });
});

test.each([
  [40, 0],
  [8, 1],
])("at %i kbit/s, all but %i of Android's 3.5-second runs move a photo on", async (kbits, allowed) => {
  const { phone } = await signedInPhone(suite.server);
  phone.goOffline();
  const hasArrived = await reportWithPhotos(phone, kbits * 700);
  phone.kill();
  slowDown(phone, kbits / 8);
  const { db } = suite.server.app.services;
  const [id] = phone.photoFiles.files.keys();
  const received = [0];
  while (!(await hasArrived()) && received.length < 30) {
    phone.clock.sleep(30_000);
    await phone.launch({ inForeground: false });
    void phone.client.handleFixes([]);
    await phone.wait(3500);
    phone.kill();
    const partial = await db
      .selectFrom("partialPhotos")
      .select("received")
      .where("id", "=", id)
      .executeTakeFirst();
    if (partial) received.push(partial.received);
    else received.push(-received.length);
  }
  expect(await hasArrived()).toBe(true);
  expect(received.length - new Set(received).size).toBeLessThanOrEqual(allowed);
});

test("sent photos are kept up to 100 MB, and the oldest go first", async () => {
  const { phone } = await signedInPhone(suite.server);
  const { files } = phone.photoFiles;
  for (let count = 0; count < 3; count++) {
    phone.clock.sleep(60_000);
    await reportWithPhotos(phone, 1000);
  }
  const ids = [...files.keys()];
  for (const id of ids) files.set(id, new Uint8Array(40 * 2 ** 20));
  await phone.launch();
  expect([...files.keys()]).toEqual(ids.slice(1));
});
