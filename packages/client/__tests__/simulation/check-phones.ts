// What the phones must show while a seed runs.
import assert from "node:assert/strict";
import type { DispatchTask } from "@haulpost/core";
import type { OutboxItem } from "../../src";
import type { Ledger, LedgerReport } from "./ledger";
import type { SimulatedPhone } from "./phone";
import type { World } from "./world";

export const describe = (tap: LedgerReport) =>
  `${tap.phone.name}'s ${tap.step ?? "incident"} ${JSON.stringify(tap.versions[0])}`;

/** The reasons for which the server may have refused the report and kept it. */
export function refusalReasons(ledger: Ledger, { taskId, driverId, trueAt, step }: LedgerReport): string[] {
  if (taskId === null) return [];
  const { withdrawals, droppedSteps } = ledger.task(taskId);
  const withdrawn = withdrawals.filter((one) => one.driverId === driverId && one.until >= trueAt);
  return [...withdrawn.map(({ reason }) => reason), ...(step && droppedSteps.has(step) ? ["rerouted"] : [])];
}

const mayBeMisdated = ({ appTimes, trueAt }: LedgerReport) =>
  appTimes.some(({ from, to }) => from < trueAt || to > trueAt);

/** Odometers only run forwards, so a higher reading can count as earlier only through a fault. */
function hasHigherReadingBefore(ledger: Ledger, tap: LedgerReport): boolean {
  const own = ledger.readings.find(({ report }) => report === tap);
  return ledger.readings.some(({ vehicleId, km, report }) => {
    if (vehicleId !== own?.vehicleId || km <= own.km) return false;
    if (report === null || [report, tap].some(mayBeMisdated)) return true;
    return report.taskId === tap.taskId && (ledger.task(tap.taskId!).isRewritten || isElsewhere(report, tap));
  });
}

const isElsewhere = (a: LedgerReport, b: LedgerReport) => a.phone !== b.phone || a.driverId !== b.driverId;

function hasInjectedCause(
  ledger: Ledger,
  tap: LedgerReport,
  failure: NonNullable<OutboxItem["failure"]>,
): boolean {
  const isSameStep = (other: LedgerReport) =>
    tap.step && other.step === tap.step && other.taskId === tap.taskId;
  // A restore can lose the task, its truck or an undo.
  const hasLostChanges = tap.taskId !== null && ledger.task(tap.taskId).hasLostChanges === true;
  const mayBeMadeTwice = (other: LedgerReport) =>
    hasLostChanges ||
    isElsewhere(other, tap) ||
    [other, tap].some((one) => refusalReasons(ledger, one).length > 0);
  switch (failure.kind) {
    case "task_changed":
      return refusalReasons(ledger, tap).some((reason) => reason !== "rerouted");
    case "rerouted":
      return refusalReasons(ledger, tap).includes("rerouted");
    case "task_missing":
      return hasLostChanges;
    case "change_lost":
      // A phone cannot tell a stop that the backup lacks from one that was moved after the restore.
      return (
        (ledger.restoredAt !== null && refusalReasons(ledger, tap).includes("rerouted")) ||
        (hasLostChanges &&
          ledger.reports.some((other) => isSameStep(other) && ledger.undoneInVersion.has(other.id!)))
      );
    case "photo":
      return failure.photoIds.length > 0 && failure.photoIds.every((id) => ledger.lostPhotoIds.has(id));
    case "invalid":
      return failure.field === "odometerKm" && hasHigherReadingBefore(ledger, tap);
    case "refused":
      return ledger.reports.some((other) => other !== tap && isSameStep(other) && mayBeMadeTwice(other));
  }
}

/** A report may show as failed only for a cause that the seed injected for it. */
export function checkFailures({ ledger }: World, phone: SimulatedPhone) {
  for (const { report, failure } of phone.isSignedIn ? phone.outbox.items : []) {
    const tap = ledger.tapOf(report);
    assert.ok(tap, `${phone.name} holds a report that nobody made: ${JSON.stringify(report)}`);
    if (failure && !hasInjectedCause(ledger, tap, failure))
      assert.fail(`${describe(tap)} failed for no cause: ${failure.kind}, ${failure.message}`);
  }
}

/** A phone's view of a task that nobody else touched only moves on, and only by its taps. */
export function checkShownTasks({ ledger }: World, phone: SimulatedPhone) {
  for (const shown of phone.isRunning ? phone.tasks : []) {
    const { withdrawals, isRewritten } = ledger.task(shown.id);
    const taps = ledger.reports.filter(({ taskId, step }) => taskId === shown.id && step !== null);
    for (const { id, phone: maker, driverId } of ledger.restoredAt === null ? taps : []) {
      const isOwn = maker === phone && driverId === shown.driverId && !phone.storage.isFull;
      if (isOwn && shown.version >= (ledger.undoneInVersion.get(id!) ?? Infinity))
        ledger.seenUndoneIds.add(id!);
    }
    assert.ok(shown.stage !== "active" || taps.length > 0, "A task is tracked that nobody accepted");
    if (withdrawals.length > 0 || isRewritten || taps.some((tap) => tap.phone !== phone)) continue;
    const key = `${phone.name} ${shown.id}`;
    assert.ok(
      shown.reported.length >= (ledger.progress.get(key) ?? 0),
      `A status went back to ${shown.status}`,
    );
    ledger.progress.set(key, shown.reported.length);
    const isUnderWay = shown.reported.length > 0 && shown.reported.length < shown.steps.length;
    assert.equal(shown.stage === "active", isUnderWay, `A task at ${shown.status} is ${shown.stage}`);
  }
}

/** For a phone that has just heard from the server. */
export function checkAgreement(phone: SimulatedPhone, task: DispatchTask) {
  const shown = phone.tasks.find(({ id }) => id === task.id);
  if (task.driverId !== phone.session.user?.id)
    return assert.ok(!shown || shown.withdrawn, `${phone.name} still works on another driver's task`);
  const sent = shown?.history.filter(({ syncState }) => syncState === "sent");
  const facts = (held: typeof task | typeof shown, reports?: { id: string; odometerKm?: number | null }[]) =>
    JSON.stringify([
      held?.withdrawn,
      held?.vehicleId,
      held?.points.map(({ address }) => address),
      reports?.map(({ id, odometerKm }) => [id.slice(0, 8), odometerKm]).sort(),
    ]);
  const [onPhone, onServer] = [facts(shown, sent), facts(task, task.events)];
  assert.ok(onPhone === onServer, `${phone.name} shows a task as ${onPhone}, and the server as ${onServer}`);
}
