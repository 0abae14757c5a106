import sharp from "sharp";
import {
  PHOTOS,
  SHOWN,
  STORED,
  releasedClock,
  withReleasedStore,
} from "../../../packages/client/__tests__/released/phone";
import { reportNext } from "../../../packages/client/__tests__/support";
import { ChatPhone } from "../../../packages/client/__tests__/support/chat-phone";
import { SAVED_AT, startOnReleasedStore } from "./released/server";
import { Caller, type Json, TestDriver, type TestServer, iso, pageOf, succeeded } from "./support";

/** What version 0.1 answered from this store. */
const ANSWERS: { token: string; path: string; body: Json }[] = require("./released/0.1/answers.json");
const FEED = ANSWERS.find(({ path }) => path.startsWith("/dispatch/feed"))!.body;

/** Each photo in the two stores is of one colour, in steps of 80, that no other has. */
async function colourOf(image: Buffer) {
  const pixel = await sharp(image).resize(1, 1).raw().toBuffer();
  return [...pixel].map((level) => Math.round(level / 80)).join();
}

let server: TestServer;
const servedColour = async (id: string, query = "") =>
  colourOf(await succeeded(server.dispatch.get(`/dispatch/photos/${id}${query}`)));

describe("a server's store of version 0.1", () => {
  beforeAll(async () => {
    server = await startOnReleasedStore();
    await server.restart();
  });
  afterAll(() => server.close());

  test.each(ANSWERS)("answers $path with all that it did then", async ({ token, path, body }) => {
    expect(await succeeded(new Caller(server.url, token).get(path))).toMatchObject(body);
  });

  test("serves each report's own photo, with its thumbnail", async () => {
    const ids: string[] = FEED.entries.flatMap(({ data }: Json) => data.photoIds ?? []);
    const colours = await Promise.all(ids.map((id) => servedColour(id)));
    expect(new Set(colours).size).toBe(8);
    expect(await Promise.all(ids.map((id) => servedColour(id, "?size=thumb")))).toEqual(colours);
  });

  test("knows the reports that it took or refused, and adds nothing when they come again", async () => {
    const marek = new Caller(server.url, SHOWN.token);
    const before = await server.dispatch.feed();
    const reports = FEED.entries.filter(
      ({ type, data }: Json) => type.includes("report") && data.driverId === SHOWN.user.id,
    );
    expect(reports).toHaveLength(34);
    for (const { type, data } of reports) {
      const { status } = await marek.post(data.status ? "/status-events" : "/incidents", data);
      expect(type === "report.refused" ? [409, 422] : [200]).toContain(status);
    }
    expect(await server.dispatch.feed()).toEqual(before);
  });
});

describe("a phone of version 0.1, once both are upgraded", () => {
  let phone: ChatPhone;
  beforeEach(async () => {
    const clock = releasedClock();
    server = await startOnReleasedStore(clock.now);
    phone = withReleasedStore(new ChatPhone(new TestDriver(server.url, SHOWN.token, SHOWN.user), clock));
    await phone.launch();
  });
  afterEach(async () => {
    phone.kill();
    await server.close();
  });

  async function expectDelivered(items: Json[]) {
    const feed = (await server.dispatch.feed()).filter(({ type }) => type.endsWith(".reported"));
    for (const { report, photos } of items) {
      expect(feed.filter(({ data }) => data.id === report.id)).toMatchObject([{ data: report }]);
      for (const { id } of photos) expect(await servedColour(id)).toBe(await colourOf(PHOTOS.get(id)!));
    }
  }

  test("delivers both drivers' queues, once each and as they were made", async () => {
    const isFreeToGo = ({ taskNumber }: Json) => taskNumber === "under-way";
    const needingTheDriver = SHOWN.outbox.items.filter((item: Json) => !isFreeToGo(item));
    expect(phone.outbox).toMatchObject({ items: needingTheDriver, pingCount: 0 });
    await phone.client.session.signOut();
    await phone.signIn(SHOWN.secondDriver.login);
    expect(phone.outbox).toMatchObject({ items: [], pingCount: 0 });

    const sent = [...SHOWN.outbox.items.filter(isFreeToGo), ...SHOWN.secondDriver.outbox.items];
    expect(sent).toHaveLength(8);
    await expectDelivered(sent);

    const chunks = Object.entries(STORED).filter(([key]) => key.includes("/pings/"));
    expect(chunks).toHaveLength(11);
    for (const [key, pings] of chunks) {
      const track = await server.dispatch.track(key.split("/").at(-2)!);
      for (const [at, lat, lng, accuracyM, speedKmh] of pings)
        expect(track.filter((ping) => ping.at === iso(at))).toMatchObject([
          { lat, lng, accuracyM, speedKmh },
        ]);
    }
  });

  test("a feed reader goes on from the place that it held", async () => {
    const { entries } = await succeeded(server.dispatch.get(`/dispatch/feed?after=${FEED.next}`));
    const reported = entries.filter(({ type }: Json) => type.endsWith(".reported"));
    expect(reported.map(({ data }: Json) => data.status ?? data.type)).toEqual([
      "accident",
      "arrived_at_unloading",
      "unloaded",
    ]);
  });

  test("its held reports go once the driver has done what they wait for", async () => {
    const itemsOf = (number: string) => SHOWN.outbox.items.filter((item: Json) => item.taskNumber === number);
    const [tooLow, behindIt] = itemsOf("low-odometer");
    const [afterUndo] = itemsOf("undone");
    const figures = { odometerKm: 300_100, fuelLevelPct: 60 };
    const { taskId } = tooLow.report;
    await phone.client.outbox.reportStatus({ taskId, step: tooLow.report, figures, correctsId: tooLow.id });
    await reportNext(phone, afterUndo.report.taskId);
    await expectDelivered([{ ...tooLow, report: { ...tooLow.report, ...figures } }, behindIt, afterUndo]);
  });

  test("its unsent messages go when the driver retries them", async () => {
    expect(phone.state.unsent).toMatchObject(SHOWN.chat.unsent);
    for (const { id, channelId, text, photo } of SHOWN.chat.unsent) {
      phone.chat.retry(id);
      await phone.settle();
      const expected = { id, text, photoId: photo?.id ?? null, sentAt: iso(SAVED_AT) };
      expect((await pageOf(phone.driver, channelId)).at(-1)).toMatchObject(expected);
    }
    expect(phone.state.unsent).toEqual([]);
  });
});
