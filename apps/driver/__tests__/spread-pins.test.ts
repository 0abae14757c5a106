import * as fc from "fast-check";
import { spreadPins } from "../src/components/spread-pins";

const FRAME = { width: 288, height: 160, pinWidth: 48 };
const spot = fc.record({ x: fc.integer({ min: 36, max: 252 }), y: fc.integer({ min: 36, max: 124 }) });
const apart = (a: { x: number; y: number }, b: typeof a) => Math.hypot(a.x - b.x, a.y - b.y);

test("drawn pins stay near their places, clear of each other and of the driver, and the first is drawn", () => {
  fc.assert(
    fc.property(fc.array(spot, { minLength: 1, maxLength: 10 }), spot, (spots, driver) => {
      const spread = spreadPins(spots, [{ ...driver, clearance: 26 }], FRAME);
      expect(spread[0]).not.toBeNull();
      spread.forEach((pin, index) => {
        if (!pin) return;
        expect(apart(pin, spots[index]!)).toBeLessThan(51);
        expect(apart(pin, driver)).toBeGreaterThanOrEqual(26);
        expect(spread.filter((other) => other && apart(pin, other) < 48)).toEqual([pin]);
      });
    }),
    { seed: 3 },
  );
});

test("a pin with room stays where it is, and two on one spot are both drawn", () => {
  const depot = { x: 100, y: 80 };
  expect(spreadPins([depot, depot], [], FRAME)).toEqual([depot, expect.anything()]);
});
