import fc from "fast-check";
import {
  historyFits,
  checkStepOrder,
  nextStep,
  pointProgress,
  routeProblem,
  statusReached,
  stepKey,
  stepsOf,
  windowFlag,
} from "../src";

const pointsOf = (kinds) => kinds.map((kind, index) => ({ id: `p${index}`, seq: index * 10, kind }));

const anyRoute = fc
  .tuple(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 5 }), fc.nat(3))
  .map(([loads, unloads, returns]) =>
    pointsOf([
      ...Array(loads).fill("load"),
      ...Array(unloads).fill("unload"),
      ...Array(returns).fill("return"),
    ]),
  )
  .chain((points) => fc.shuffledSubarray(points, { minLength: points.length }));
const forAnyRoute = (check) => fc.assert(fc.property(anyRoute, check), { seed: 9, numRuns: 100 });

test("two loads, one unload and two returns", () => {
  expect(stepsOf(pointsOf(["load", "load", "unload", "return", "return"])).map(stepKey)).toEqual([
    "accepted",
    "en_route_to_loading",
    "arrived_at_loading@p0",
    "loaded@p0",
    "arrived_at_loading@p1",
    "loaded@p1",
    "en_route_to_unloading",
    "arrived_at_unloading@p2",
    "unloaded@p2",
    "returning",
    "completed",
  ]);
});

test("any route visits each load and unload twice, in seq order, and returns only when it has a return point", () => {
  forAnyRoute((points) => {
    const steps = stepsOf(points);
    const stops = points.filter(({ kind }) => kind !== "return").sort((a, b) => a.seq - b.seq);
    expect(routeProblem(points)).toBeNull();
    expect(steps.flatMap(({ pointId }) => pointId ?? [])).toEqual(stops.flatMap(({ id }) => [id, id]));
    expect(steps.filter(({ status }) => status === "returning")).toHaveLength(
      stops.length < points.length ? 1 : 0,
    );
  });
});

test("at every moment of any route exactly one step may be reported", () => {
  forAnyRoute((points) => {
    const steps = stepsOf(points);
    for (let done = 0; done <= steps.length; done++) {
      const reported = steps.slice(0, done);
      expect(steps.map((step) => checkStepOrder(steps, reported, step))).toEqual(
        steps.map((_, index) =>
          index < done ? "already_reported" : index === done ? "next" : "out_of_order",
        ),
      );
      expect(nextStep(steps, reported)).toBe(steps[done] ?? null);
      expect(statusReached(steps, reported)).toBe(reported.at(-1)?.status ?? "assigned");
    }
  });
});

test("a step that the route lacks is told apart from an early one", () => {
  const steps = stepsOf(pointsOf(["load", "unload"]));
  expect(checkStepOrder(steps, [], { status: "returning" })).toBe("not_in_task");
  expect(checkStepOrder(steps, [], { status: "loaded", pointId: "p1" })).toBe("not_in_task");
});

test("an undone step comes next, ahead of the reports that wait behind it", () => {
  const steps = stepsOf(pointsOf(["load", "unload"]));
  expect(nextStep(steps, [steps[0], steps[2]])).toBe(steps[1]);
});

test("a load point can be added until the truck has left for unloading", () => {
  const points = pointsOf(["load", "unload"]);
  const before = stepsOf(points);
  const after = stepsOf([...points, { id: "added", seq: 5, kind: "load" }]);
  expect(historyFits(after, before.slice(0, 4))).toBe(true);
  expect(historyFits(after, before.slice(0, 5))).toBe(false);
});

test.each([
  [["unload"], /one load point/],
  [["load", "return"], /one unload point/],
  [["load", "unload", "load"], /load point at seq 20/],
  [["load", "return", "unload"], /unload point at seq 20/],
])("%j is no task", (kinds, reason) => {
  expect(routeProblem(pointsOf(kinds))).toMatch(reason);
});

test("a point is ahead, then arrived at, then done", () => {
  const [load, , back] = pointsOf(["load", "unload", "return"]);
  const steps = stepsOf(pointsOf(["load", "unload", "return"]));
  expect([2, 3, 4].map((done) => pointProgress(load, steps.slice(0, done)))).toEqual([
    "ahead",
    "arrived",
    "done",
  ]);
  expect([8, 9].map((done) => pointProgress(back, steps.slice(0, done)))).toEqual(["ahead", "done"]);
});

test.each([
  ["13:29:59", "ahead", null],
  ["13:30:00", "ahead", { state: "closing", minutes: 30 }],
  ["14:00:00", "ahead", { state: "closing", minutes: 0 }],
  ["14:00:01", "ahead", { state: "missed", minutes: 1 }],
  ["15:00:00", "arrived", null],
])("a window that closes at 14:00, seen at %s when %s", (time, progress, flag) => {
  expect(
    windowFlag({ arriveTo: "2027-01-06T14:00:00Z" }, progress, Date.parse(`2027-01-06T${time}Z`)),
  ).toEqual(flag);
});
