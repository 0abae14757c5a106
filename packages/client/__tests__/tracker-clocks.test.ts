// Wrong clocks and wild fixes, through the real client and a server that keeps the true time.
import type { Fix } from "@haulpost/core";
import { type TestServer, startServer, succeeded } from "../../../apps/server/__tests__/support";
import { ManualClock, phoneOnTask, reportNext } from "./support";

const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
const DEGREES_PER_KM = 0.009;

let server: TestServer;
let trueNow = Date.now();
beforeAll(async () => (server = await startServer({ now: () => trueNow })));
afterAll(() => server.close());

/** Fixes carry the true time plus `stampError`, or else the phone's own time. */
async function truck({ clockError = 0, stampError = 0 as number | "the phone's" } = {}) {
  const clock = new ManualClock(trueNow + clockError);
  const { phone, dispatch, taskId } = await phoneOnTask(server, {}, { clock });
  await reportNext(phone, taskId);
  let km = 0;

  function nextFix(afterMs: number, movedKm: number): Fix {
    trueNow += afterMs;
    clock.sleep(afterMs);
    km += movedKm;
    const at = stampError === "the phone's" ? clock.now() : trueNow + stampError;
    return phone.fix({ lat: 52 + km * DEGREES_PER_KM, at });
  }

  async function drive(deliveries: number, { everyMs = MINUTE, movedKm = 1, fixesEach = 1 } = {}) {
    for (let count = 0; count < deliveries; count++) {
      await phone.client.handleFixes(Array.from({ length: fixesEach }, () => nextFix(everyMs, movedKm)));
      await phone.settle();
    }
  }

  const kmOf = (lat: number | null | undefined) => lat && Math.round((lat - 52) / DEGREES_PER_KM);
  return {
    phone,
    nextFix,
    drive,
    /** Each ping's kilometre, and how many minutes ago it is dated. */
    track: async () =>
      (await dispatch.track(taskId)).map(({ lat, at }) => [kmOf(lat), (trueNow - Date.parse(at)) / MINUTE]),
    async reportedKm() {
      await reportNext(phone, taskId);
      return kmOf((await dispatch.task(taskId)).events.at(-1)?.lat);
    },
    async markerKm() {
      const positions: { taskId: string; lat: number }[] = await succeeded(
        dispatch.get("/dispatch/positions"),
      );
      return kmOf(positions.find((position) => position.taskId === taskId)?.lat);
    },
  };
}

describe("fixes dated 7,168 days back", () => {
  test("give pings dated today with their spacing, and statuses with coordinates", async () => {
    const { drive, track, reportedKm } = await truck({ stampError: -7168 * DAY });
    await drive(2, { fixesEach: 2 });
    expect(await track()).toEqual([2, 3, 4].map((km) => [km, 4 - km]));
    expect(await reportedKm()).toBe(4);
  });

  test("do so also when each delivery starts a new process", async () => {
    const { phone, drive, track } = await truck({ stampError: -7168 * DAY });
    for (let run = 0; run < 3; run++) await phone.launch({ inForeground: false }).then(() => drive(1));
    expect(await track()).toEqual([2, 3].map((km) => [km, 3 - km]));
  });

  test("give one ping each when a screen's watch brings them too", async () => {
    const { phone, nextFix, track } = await truck({ stampError: -7168 * DAY });
    phone.client.tracker.watch();
    for (let count = 0; count < 3; count++) {
      await phone.settle();
      const fix = nextFix(MINUTE, 1);
      phone.locator.find(fix);
      await phone.client.handleFixes([fix]);
    }
    await phone.settle();
    expect(await track()).toEqual([2, 3].map((km) => [km, 3 - km]));
  });
});

test.each([
  ["the phone's", { clockError: 3 * MINUTE }],
  ["the receiver's", { stampError: -3 * MINUTE }],
])(
  "with the clock 3 minutes ahead of its fixes, by %s fault, statuses carry coordinates",
  async (_, errors) => {
    const { drive, reportedKm, markerKm } = await truck(errors);
    await drive(2);
    expect([await reportedKm(), await markerKm()]).toEqual([2, 2]);
  },
);

test.each([0, "the phone's"] as const)(
  "with the clock an hour slow and the fixes' error %s, pings made offline have the true time",
  async (stampError) => {
    const { phone, drive, track } = await truck({ clockError: -HOUR, stampError });
    phone.goOffline();
    await drive(3);
    await phone.goOnline();
    expect((await track()).slice(-2)).toEqual([2, 3].map((km) => [km, 3 - km]));
  },
);

test.each(["before", "after"])(
  "a clock set a day fast %s the last check-in, with 800 pings waiting, gives 800 true times",
  async (when) => {
    const clockError = when === "before" ? DAY : 0;
    const { phone, drive, track } = await truck({ clockError, stampError: "the phone's" });
    await drive(1, { movedKm: 0 });
    phone.goOffline();
    phone.clock.jump(DAY - clockError);
    await drive(8, { fixesEach: 100 });
    await phone.goOnline();
    const driven = (await track()).filter(([km]) => km !== 0);
    expect(driven).toEqual(Array.from({ length: 800 }, (_, index) => [index + 1, 799 - index]));
  },
);

test.each([
  ["the phone's", { clockError: -2 * MINUTE }],
  ["the receiver's", { stampError: 2 * MINUTE }],
])(
  "with the clock 2 minutes behind its fixes, by %s fault, 10 parked minutes give 10 pings",
  async (_, errors) => {
    const { drive, track } = await truck(errors);
    await drive(120, { everyMs: 5000, movedKm: 0 });
    expect(await track()).toHaveLength(10);
  },
);

test.each([0, "the phone's"] as const)(
  "with the fixes' error %s, the dispatcher's marker keeps moving after the clock is set back an hour",
  async (stampError) => {
    const { phone, drive, markerKm } = await truck({ stampError });
    await drive(3);
    phone.clock.jump(-HOUR);
    await drive(2);
    for (const km of [6, 7, 8]) {
      await drive(1);
      expect(await markerKm()).toBe(km);
    }
  },
);

describe("a fix 400 km away", () => {
  test("is in neither the track nor a report", async () => {
    const { drive, track, reportedKm } = await truck();
    await drive(1);
    await drive(1, { movedKm: 400 });
    expect(await reportedKm()).toBe(1);
    await drive(1, { movedKm: -399 });
    expect((await track()).map(([km]) => km)).toEqual([1, 2]);
  });

  test("counts once the next agrees, even in another process", async () => {
    const { phone, drive, track } = await truck();
    for (const movedKm of [1, 400, 1])
      await phone.launch({ inForeground: false }).then(() => drive(1, { movedKm }));
    expect((await track()).map(([km]) => km)).toEqual([1, 401, 402]);
  });
});

test("a cached fix 40 minutes old gives a status no coordinates, though it is the newest", async () => {
  const { phone, drive, nextFix, reportedKm } = await truck();
  await drive(2);
  const cached = nextFix(HOUR, 1);
  nextFix(40 * MINUTE, 0);
  await phone.client.handleFixes([cached]);
  expect(await reportedKm()).toBeNull();
});
