// A task's points: which id each gets, and which edits leave the task's history true.
import { randomUUID } from "node:crypto";
import { type Step, type TaskInput, historyFits, isSameStop, stepsOf } from "@haulpost/core";
import timeZoneAt from "@photostructure/tz-lookup";
import { toIso } from "../db/columns";
import type { StoredPoint } from "../db/schema/task-json";
import { refuse } from "../http/refusal";

/** Its notes and contact can still change, since the driver at its gate is the one who needs them. */
const FIXED_ONCE_REACHED = ["id", "kind", "address", "lat", "lng", "arriveFrom", "arriveTo"] as const;

const inUtc = (time: string | null | undefined): string | null => (time ? toIso(Date.parse(time)) : null);

/** A point without an id takes that of the first stored point that is the same stop and is not yet taken. */
export function planPoints(
  taskId: string,
  given: TaskInput["points"],
  stored: readonly StoredPoint[],
): StoredPoint[] {
  const taken = new Set(given.map((point) => point.id));
  return [...given]
    .sort((a, b) => a.seq - b.seq)
    .map((point) => {
      const isSame = (old: StoredPoint): boolean =>
        !taken.has(old.id) && old.kind === point.kind && isSameStop(old, point);
      const id = point.id ?? stored.find(isSame)?.id ?? randomUUID();
      taken.add(id);
      return {
        ...point,
        id,
        taskId,
        arriveFrom: inUtc(point.arriveFrom),
        arriveTo: inUtc(point.arriveTo),
        timeZone: point.timeZone ?? timeZoneAt(point.lat, point.lng),
        notes: point.notes || null,
        contactPhone: point.contactPhone ?? null,
      };
    });
}

export function requireHistoryKept(
  stored: readonly StoredPoint[],
  planned: readonly StoredPoint[],
  history: readonly Step[],
): void {
  const reached = stored.filter(({ id }) => history.some(({ pointId }) => pointId === id));
  const changed = reached.find(
    (point) => !planned.some((plan) => FIXED_ONCE_REACHED.every((field) => plan[field] === point[field])),
  );
  if (changed)
    throw refuse.invalid("points", `The point at seq ${changed.seq} has been reached, so it cannot change.`);
  if (!historyFits(stepsOf(planned), history))
    throw refuse.invalid(
      "points",
      "The driver is already past this part of the route. Undo those statuses first.",
    );
}
