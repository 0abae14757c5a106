import { expectedWeightKg, isWeightUnlikely } from "../src";

const taskOf = (...kinds: string[]) => ({
  plannedMassKg: 24_000,
  points: kinds.map((kind, index) => ({ id: `p${index}`, kind })),
});
const loaded = (pointId: string, weightKg?: number) => ({ status: "loaded", pointId, weightKg });
const unloaded = (pointId: string, weightKg?: number) => ({ status: "unloaded", pointId, weightKg });

test("one figure is expected only at a task's only load and at its last unload", () => {
  const long = taskOf("load", "load", "unload", "unload");
  const reported = [loaded("p0", 9000), loaded("p1", 11_000), unloaded("p2", 17_000)];
  expect(expectedWeightKg(taskOf("load", "unload"), [], loaded("p0"))).toBe(24_000);
  expect(expectedWeightKg(long, [], loaded("p0"))).toBeNull();
  expect(expectedWeightKg(long, reported.slice(0, 2), unloaded("p2"))).toBeNull();
  expect(expectedWeightKg(long, reported, unloaded("p3"))).toBe(3000);
  expect(expectedWeightKg(long, [...reported, unloaded("p3", 30)], unloaded("p3"))).toBe(3000);
});

test.each([
  [24.5, null, true],
  [240, null, false],
  [2400, 24_000, true],
  [12_000, 24_000, false],
  [48_000, 24_000, false],
  [48_000.1, 24_000, true],
])("%d kg of a planned 24,000, with %s expected, is unlikely: %s", (kg, expectedKg, isUnlikely) => {
  expect(isWeightUnlikely(kg, { plannedKg: 24_000, expectedKg })).toBe(isUnlikely);
});
