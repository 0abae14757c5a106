import { packPings } from "@haulpost/core";
import { type Json, type TestDriver, succeeded } from "../support";

/** Checks in as a phone does, carrying the cursor on. */
export function checkInsOf(driver: TestDriver) {
  let cursor: string | undefined;
  return async (body: object = {}): Promise<Json> => {
    const answer = await succeeded(driver.post("/check-in", { cursor, ...body }));
    cursor = answer.cursor ?? cursor;
    return answer;
  };
}

export const batchOf = (taskId: string, ...times: number[]) => ({
  taskId,
  packed: packPings(
    times.map((at, index) => ({ at, lat: 52.2 + index / 700, lng: 21.01, accuracyM: 8.5, speedKmh: 87.2 })),
  ),
});

/** A winding road of about 600 km. */
export const longRoute = (length = 5000) =>
  Array.from({ length }, (_, index) => ({
    lat: Number((50 + (4 * index) / length + Math.sin(index / 9) / 300).toFixed(5)),
    lng: Number((19 + (5 * index) / length + Math.cos(index / 23) / 200).toFixed(5)),
  }));
