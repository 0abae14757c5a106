// Everything arrives on any link that carries bytes at all.
import { hash } from "node:crypto";
import { pointsOf } from "../../../apps/server/__tests__/support";
import { MINUTE_MS, feedAbout, serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { type Phone, driveFor, phoneOnTask, reportNext } from "./support";
import { narrowLink } from "./support/narrow-link";
import { takePhotoOf } from "./support/slow-link";

const suite = serverForSuite();

/** Two bytes a letter, and it hardly compresses. */
const cyrillic = (length: number, seed = 0) =>
  Array.from({ length }, (_, n) =>
    String.fromCharCode(0x430 + (hash("md5", `${seed} ${n}`, "buffer")[0] % 32)),
  ).join("");

const reportAccident = (phone: Phone, comment: string, photos = []) =>
  phone.client.outbox.reportIncident({ type: "accident", comment, taskId: null, photos });

async function underWay() {
  const setup = await phoneOnTask(suite.server);
  await reportNext(setup.phone, setup.taskId);
  await setup.phone.client.refresh();
  setup.phone.clock.sleep(30_000);
  return setup;
}

/** Gives the seconds that it took. */
async function waitUntil(phone: Phone, isDone: () => unknown, limitMs = 20 * MINUTE_MS) {
  let seconds = 0;
  for (; !(await isDone()) && seconds < limitMs / 1000; seconds++) await phone.wait(1000);
  return seconds;
}
const secondsToSend = (phone: Phone) =>
  waitUntil(phone, () => phone.outbox.items.length + phone.outbox.pingCount === 0);

describe.each([2, 5])("at %i kbit/s", (kbits) => {
  const secondsFor = (bytes: number) => (bytes * 8) / kbits / 1000;

  test("an incident with the longest comment arrives at the first try", async () => {
    const { phone } = await underWay();
    narrowLink(phone, kbits);
    await reportAccident(phone, cyrillic(4000));
    expect(await secondsToSend(phone)).toBeLessThan(secondsFor(24_000));
    expect(phone.logged).toEqual([]);
  });

  test("the newest of ten long incidents is announced without waiting for the others", async () => {
    const { phone } = await underWay();
    phone.goOffline();
    let id = "";
    for (let count = 0; count < 10; count++) id = await reportAccident(phone, cyrillic(500, count));
    await phone.settle();
    narrowLink(phone, kbits);
    await phone.goOnline();
    const isTold = async () => (await feedAbout(suite.server, id)).length > 0;
    expect(await waitUntil(phone, isTold, 2 * MINUTE_MS)).toBeLessThan(2 + secondsFor(3000));
    await secondsToSend(phone);
    expect(phone.outbox.items).toEqual([]);
  });

  test("a photo arrives", async () => {
    const { phone } = await underWay();
    narrowLink(phone, kbits);
    await reportAccident(phone, "", [await takePhotoOf(phone, 60_000)]);
    expect(await secondsToSend(phone)).toBeLessThan(2 * secondsFor(60_000));
  });

  test("a backlog of pings arrives", async () => {
    const { phone } = await underWay();
    phone.goOffline();
    await driveFor(phone, 2000);
    narrowLink(phone, kbits);
    await phone.goOnline();
    expect(await secondsToSend(phone)).toBeLessThan(2 * secondsFor(2000 * 15));
  });
});

test("at 2 kbit/s a long route arrives, since an answer that keeps coming has no time limit", async () => {
  const { phone, dispatch, taskId } = await underWay();
  const route = Array.from({ length: 1000 }, (_, n) => ({
    lat: 52 + Math.sin(n ** 2),
    lng: 21 + Math.cos(n ** 3),
  }));
  await dispatch.editTask(taskId, { route });
  narrowLink(phone, 2);
  void phone.client.refresh();
  await phone.wait(MINUTE_MS);
  expect([phone.task(taskId).route?.length, phone.logged]).toEqual([1000, []]);
});

describe("a task with 100 stops and their notes", () => {
  async function assigned(kbits: number) {
    const setup = await underWay();
    const points = pointsOf(...Array(99).fill("load"), "unload").map((point, index) => ({
      ...point,
      notes: cyrillic(400, index),
    }));
    const { id } = await setup.dispatch.assignTask(setup.user.id, { points });
    const link = narrowLink(setup.phone, kbits);
    void setup.phone.client.refresh();
    const isShown = () =>
      setup.phone.tasks.find((task) => task.id === id)?.points[99].notes === points[99].notes;
    return { ...setup, link, isShown };
  }

  test("arrives at 2 kbit/s, and no request fails", async () => {
    const { phone, isShown } = await assigned(2);
    await waitUntil(phone, isShown, 6 * MINUTE_MS);
    expect([isShown(), phone.logged]).toEqual([true, []]);
  });

  test("arrives at 10 kbit/s though the link drops every 20 s", async () => {
    const { phone, link, isShown } = await assigned(10);
    for (let cuts = 0; cuts < 10 && !isShown(); cuts++) await phone.wait(20_000).then(link.cut);
    expect(isShown()).toBe(true);
  });

  test("holds up an accident for one part at most", async () => {
    const { phone, isShown } = await assigned(10);
    await phone.wait(10_000);
    const id = await reportAccident(phone, "Rear-ended");
    await phone.wait(5000);
    expect([await feedAbout(suite.server, id), isShown()]).toMatchObject([
      [{ type: "incident.announced" }],
      false,
    ]);
  });

  test("leaves a short run to the queue, and comes in a long one", async () => {
    const { phone, link, isShown, dispatch, taskId } = await assigned(40);
    await reportNext(phone, taskId);
    phone.kill();
    link.cut();
    await phone.launch({ inForeground: false });
    void phone.client.runInBackground();
    await phone.wait(3500);
    expect([(await dispatch.task(taskId)).status, isShown()]).toEqual(["en_route_to_loading", false]);
    await waitUntil(phone, isShown, MINUTE_MS);
    expect(isShown()).toBe(true);
  });
});

// TLS 1.3 makes two round trips of one, and TLS 1.2 three.
test.each([
  [40, 2, 0],
  [40, 3, 1],
  [10, 1, 1],
])(
  "at %i kbit/s, with %i round trips to connect, every 3.5-second run gives its position, and all but %i move a photo on",
  async (kbits, handshakes, idle) => {
    const { phone, dispatch, taskId } = await underWay();
    phone.goOffline();
    const photo = await takePhotoOf(phone, 200_000);
    await reportAccident(phone, "", [photo]);
    await phone.settle();
    phone.kill();
    phone.network.heal();
    const link = narrowLink(phone, kbits, handshakes);
    const partial = suite.server.app.services.db.selectFrom("partialPhotos").select("received");
    const received = [];
    for (let run = 0; run < 8; run++) {
      phone.clock.sleep(60_000);
      await phone.launch({ inForeground: false });
      void phone.client.handleFixes([phone.fix()]);
      await phone.wait(3500);
      phone.kill();
      link.cut();
      received.push((await partial.where("id", "=", photo.id).executeTakeFirst())?.received ?? 0);
    }
    expect(await dispatch.track(taskId)).toHaveLength(8);
    expect(8 - new Set(received.filter(Boolean)).size).toBeLessThanOrEqual(idle);
  },
);
