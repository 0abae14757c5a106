// Real drives, replayed through the client's location handler to the real server.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "csv-parse/sync";
import { serverForSuite } from "../apps/server/__tests__/support/suite";
import { phoneOnTask, reportNext } from "../packages/client/__tests__/support";

const suite = serverForSuite();
const FIXES_PER_DELIVERY = 6;

function readTrace(name: string) {
  const csv = readFileSync(join(process.env.HAULPOST_TEST_DATA!, "gps", name));
  return parse<Record<string, string>>(csv, { columns: true }).map(({ time, lat, lng, speedKmh }) => ({
    lat: Number(lat),
    lng: Number(lng),
    accuracyM: 5,
    speedKmh: speedKmh ? Number(speedKmh) : null,
    at: Date.parse(time!),
  }));
}

test.each([
  ["city-bus.csv", 84],
  ["motorway-car.csv", 141],
])("%s gives %i pings, through restarts and a stretch offline", async (name, pingCount) => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  const trace = readTrace(name);
  const sinceRecorded = phone.clock.now() - trace[0]!.at;
  const fixes = trace.map((fix) => ({ ...fix, at: fix.at + sinceRecorded }));
  await reportNext(phone, taskId);

  for (let start = 0; start < fixes.length; start += FIXES_PER_DELIVERY) {
    const delivery = fixes.slice(start, start + FIXES_PER_DELIVERY);
    if (start % 90 === 0) await phone.launch({ inForeground: false });
    if (start > fixes.length / 2) phone.goOffline();
    phone.clock.sleep(delivery.at(-1)!.at - phone.clock.now());
    await phone.client.handleFixes(delivery);
  }
  await phone.goOnline();
  expect(await dispatch.track(taskId)).toHaveLength(pingCount);
});
