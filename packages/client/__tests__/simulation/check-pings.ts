// The promise about positions: each one taken while its task was under way is in the track, once.
import assert from "node:assert/strict";
import type { LocationPing } from "@haulpost/core";
import type { Ledger, LedgerFix, LedgerTask } from "./ledger";
import type { FeedEntry } from "./server";
import type { World } from "./world";
import { isWithin } from "./wrong-clock";

/** A time after which the server takes no ping. It is `certain` for those that arrive from then on. */
interface End {
  after: number;
  certainFrom: number;
}

function endsOf(ledger: Ledger, task: LedgerTask, fix: LedgerFix, feed: FeedEntry[]): End[] {
  const withdrawals = task.withdrawals
    .filter(({ driverId, until }) => driverId === fix.driverId && until >= fix.trueAt)
    .map(({ from, until }) => ({ after: from, certainFrom: until === Infinity ? from : Infinity }));
  const completions = [...feed, ...ledger.lostEntries]
    .filter(
      ({ type, data }) =>
        type === "status.reported" && data.taskId === task.id && data.status === "completed",
    )
    .flatMap(({ data, receivedAt }) => {
      const certainFrom = ledger.undoneInVersion.has(data.id) ? Infinity : Date.parse(receivedAt);
      const times = [data.at, data.timeInDoubt ? receivedAt : data.at].map(Date.parse);
      return [
        { after: Math.max(...times), certainFrom },
        { after: times[1]!, certainFrom: Infinity },
      ];
    });
  const uncertain = (ends: End[]) => ends.map((end) => ({ ...end, certainFrom: Infinity }));
  if (ledger.restoredAt !== null) return uncertain([...withdrawals, ...completions]);
  // A driver who lost the task is not bound by the next driver's Completed.
  return withdrawals.length > 0 ? [...withdrawals, ...uncertain(completions)] : completions;
}

/** `either` when the faults leave both outcomes right. */
function expectedOf(fix: LedgerFix, ends: End[]): "kept" | "absent" | "either" {
  const isPast = ({ after, certainFrom }: End) => certainFrom < fix.trueAt && after < fix.times.from;
  if (ends.some(isPast)) return "absent";
  const mayBePast = ends.some(({ after }) => after < fix.times.to);
  return mayBePast || fix.state === "maybe_lost" || fix.state === "untold" ? "either" : "kept";
}

const pingsOf = (fix: LedgerFix, track: LocationPing[]) =>
  track.filter(({ lat, lng }) => lat === fix.lat && lng === fix.lng);

const describe = (ledger: Ledger, task: LedgerTask, { phone, lat }: LedgerFix) =>
  `${phone.name}'s ping at ${lat} on task ${ledger.tasks.indexOf(task)}`;

/** However much waits in the queue, a short run delivers its newest position. */
export async function checkPositionArrived(world: World, fix: LedgerFix) {
  const { ledger, dispatch } = world;
  if (ledger.restoredAt !== null || ledger.rejectedIds.has(fix.driverId!)) return;
  for (const task of fix.taskIds.map(ledger.task)) {
    if (expectedOf(fix, endsOf(ledger, task, fix, await world.readFeed())) !== "kept") continue;
    const [ping] = pingsOf(fix, await dispatch.track(task.id));
    assert.ok(ping, `${describe(ledger, task, fix)} was not delivered by its run`);
  }
}

/** Gives how many pings were recorded, and how many of those had one right outcome that was checked. */
export async function checkPings({ ledger, dispatch }: World, feed: FeedEntry[]) {
  const count = { pings: 0, checkedPings: 0 };
  for (const task of ledger.tasks) {
    const track = await dispatch.track(task.id);
    let found = 0;
    for (const fix of ledger.fixes.filter(({ taskIds }) => taskIds.includes(task.id))) {
      const name = describe(ledger, task, fix);
      const served = pingsOf(fix, track);
      // A ping that the server acknowledged is not sent again after a restore.
      const [ping] = [...served, ...pingsOf(fix, task.trackBeforeRestore ?? [])];
      const isRefused = ledger.refusedPings.some((one) => one.fix === fix && one.taskId === task.id);
      const expected = isRefused ? "either" : expectedOf(fix, endsOf(ledger, task, fix, feed));
      assert.ok(served.length <= 1, `${name} was doubled`);
      assert.ok(ping || expected !== "kept", `${name} is lost`);
      assert.ok(!ping || expected !== "absent", `${name} was kept after its task had ended`);
      assert.ok(!ping || isWithin(Date.parse(ping.at), fix.times), `${name} is misdated as ${ping?.at}`);
      found += served.length;
      if (!ping && fix.state === "untold") continue;
      count.pings += 1;
      count.checkedPings += Number(expected !== "either");
    }
    assert.equal(found, track.length, "A ping was recorded outside its task");
  }
  return count;
}
