// The promise about positions: each one taken while its task was under way is in the track, once.
import assert from "node:assert/strict";
import type { Ledger, LedgerFix, LedgerTask } from "./ledger";
import type { FeedEntry } from "./server";
import type { World } from "./world";

/** A time after which the server takes no ping. It is `certain` for those that arrive from then on. */
interface End {
  after: number;
  certainFrom: number;
}

function endsOf(ledger: Ledger, task: LedgerTask, fix: LedgerFix, feed: FeedEntry[]): End[] {
  const withdrawals = task.withdrawals
    .filter(({ driverId, until }) => driverId === fix.driverId && until >= fix.trueAt)
    .map(({ from, until }) => ({ after: from, certainFrom: until === Infinity ? from : Infinity }));
  const completions = feed
    .filter(
      ({ type, data }) =>
        type === "status.reported" && data.taskId === task.id && data.status === "completed",
    )
    .map(({ data, receivedAt }) => ({
      after: Date.parse(data.at),
      certainFrom: ledger.undoneIds.has(data.id) ? Infinity : Date.parse(receivedAt),
    }));
  // A driver who lost the task is not bound by the next driver's Completed.
  return withdrawals.length > 0
    ? [...withdrawals, ...completions.map((end) => ({ ...end, certainFrom: Infinity }))]
    : completions;
}

/** `either` when the faults leave both outcomes right. */
function expectedOf(fix: LedgerFix, ends: End[]): "kept" | "absent" | "either" {
  const times = [fix.trueAt, ...fix.wrongTimes];
  const isPast = ({ after, certainFrom }: End) => certainFrom < fix.trueAt && after < Math.min(...times);
  if (ends.some(isPast)) return "absent";
  const mayBePast = ends.some(({ after }) => after < Math.max(...times));
  return mayBePast || fix.state === "maybe_lost" || fix.state === "untold" ? "either" : "kept";
}

/** Gives how many pings were recorded, and how many of those had one right outcome that was checked. */
export async function checkPings({ ledger, dispatch }: World, feed: FeedEntry[]) {
  const count = { pings: 0, checkedPings: 0 };
  for (const task of ledger.tasks) {
    const track = await dispatch.track(task.id);
    let found = 0;
    for (const fix of ledger.fixes.filter(({ taskIds }) => taskIds.includes(task.id))) {
      const name = `${fix.phone.name}'s ping at ${fix.lat} on task ${ledger.tasks.indexOf(task)}`;
      const [ping, twin] = track.filter(({ lat, lng }) => lat === fix.lat && lng === fix.lng);
      const expected = expectedOf(fix, endsOf(ledger, task, fix, feed));
      assert.ok(!twin, `${name} was doubled`);
      assert.ok(ping || expected !== "kept", `${name} is lost`);
      assert.ok(!ping || expected !== "absent", `${name} was kept after its task had ended`);
      if (ping && fix.wrongTimes.length === 0)
        assert.equal(Date.parse(ping.at), fix.trueAt, `${name} is misdated`);
      found += Number(ping !== undefined);
      if (!ping && fix.state === "untold") continue;
      count.pings += 1;
      count.checkedPings += Number(expected !== "either");
    }
    assert.equal(found, track.length, "A ping was recorded outside its task");
  }
  return count;
}
