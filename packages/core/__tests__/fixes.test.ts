import { type DeliveryTimes, type JumpCheck, dateDelivery, withoutJumps } from "../src";

const START = Date.UTC(2027, 0, 6);
const [MINUTE, HOUR, DAY] = [60, 3600, 86_400];
const ROLLOVER = -7168 * DAY;
const fix = (seconds: number, km = 0) => ({
  lat: 50 + km / 111.195,
  lng: 9,
  accuracyM: 5,
  speedKmh: 0,
  at: START + seconds * 1000,
});

/** Each delivery is when it came, then its stamps, in seconds. Gives what became of the last one. */
function deliver(deliveries: number[][], difference = 0) {
  let previous: DeliveryTimes | null = null;
  const outcomes = deliveries.map(([receipt, ...stamps]) => {
    const clock = { now: START + receipt! * 1000, differenceMs: difference * 1000 };
    const { fixes, isLive, times } = dateDelivery(
      stamps.map((stamp) => fix(stamp)),
      previous,
      clock,
    );
    previous = times;
    return { dated: fixes.map(({ at }) => (at - START) / 1000), isLive };
  });
  return outcomes.at(-1);
}

const stampedOffBy = (error: number) => [
  [0, error],
  [30, error + 30, error + 20],
];

describe("a running receiver's fixes", () => {
  test.each([
    ["right stamps", 0, 0, [20, 30]],
    ["the receiver's stamps, on a phone an hour slow", 0, HOUR, [20, 30]],
    ["the stamps of a phone an hour slow", -HOUR, HOUR, [20, 30]],
    ["the stamps of a phone a day fast", DAY, -DAY, [20, 30]],
    ["stamps three minutes behind", -180, 0, [-160, -150]],
    ["stamps ten minutes ahead", 600, 0, [620, 630]],
    ["stamps from before the week rollover", ROLLOVER, 0, [20, 30]],
    ["stamps a year ahead", 365 * DAY, HOUR, [20, 30]],
  ])("are dated from %s", (_, error, difference, dated) => {
    expect(deliver(stampedOffBy(error), difference)).toEqual({ dated, isLive: true });
  });

  test("are live again one delivery after their clock steps back", () => {
    const deliveries = [
      [0, 0],
      [5, ROLLOVER + 5],
      [10, ROLLOVER + 10],
    ];
    expect(deliver(deliveries)).toEqual({ dated: [10], isLive: true });
  });
});

describe("a fix is never redated", () => {
  test("when it is the first", () => {
    expect(deliver([[0, -HOUR]], HOUR)).toEqual({ dated: [-HOUR], isLive: false });
    expect(deliver([[0, ROLLOVER - 5, ROLLOVER]])).toEqual({ dated: [ROLLOVER - 5, 0], isLive: true });
  });

  test("when it comes from the cache, though it is newer than yesterday's last", () => {
    const deliveries = [
      [0, 0],
      [DAY, DAY - 40 * MINUTE],
    ];
    expect(deliver(deliveries)).toEqual({ dated: [DAY - 40 * MINUTE], isLive: false });
  });

  test("when the OS hands over hours-old deliveries all at once", () => {
    const deliveries = [0, 30, 60].map((stamp) => [3 * HOUR, stamp]);
    expect(deliver(deliveries)).toEqual({ dated: [60], isLive: false });
  });
});

test("a repeated fix, and a lone one from the future, are left out", () => {
  expect(deliver([0, 5].map((receipt) => [receipt, 0]))?.dated).toEqual([]);
  expect(deliver([[0, DAY]])?.dated).toEqual([]);
});

test.each([
  ["one fix 400 km away is left out", [0, 400, 0.1], 5, [0, 0.1]],
  ["two that disagree are left out", [0, 400, -400, 0.1], 5, [0, 0.1]],
  ["a jump counts once the next fix agrees", [0, 400, 400.1, 400.2], 5, [0, 400, 400.1, 400.2]],
  ["the same fix twice is no agreement", [0, 400, 400], 0, [0]],
  ["a hop under 2 km counts at any speed", [0, 1.9], 1, [0, 1.9]],
  ["240 km in an hour counts, and 260 waits", [0, 240, 500], HOUR, [0, 240]],
])("%s", (_, kms, secondsApart, expected) => {
  let check: JumpCheck = { lastBelieved: null, doubted: null };
  const counted = kms.flatMap((km, index) => {
    const outcome = withoutJumps([fix(index * secondsApart, km)], check);
    check = outcome.check;
    return outcome.fixes;
  });
  expect(counted.map(({ lat }) => lat)).toEqual(expected.map((km) => fix(0, km).lat));
});
