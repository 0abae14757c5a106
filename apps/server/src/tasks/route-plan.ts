// A task's points: which id each gets, and which edits leave the task's history true.
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { type Step, type TaskInput, type TaskPoint, historyFits, stepsOf } from "@haulpost/core";
import { toIso } from "../db/columns";
import { refuse } from "../http/refusal";

const inUtc = (time: string | null | undefined): string | null => (time ? toIso(Date.parse(time)) : null);

/** A point without an id keeps the one stored at its seq, unless another point now names that id. */
export function planPoints(
  taskId: string,
  given: TaskInput["points"],
  stored: readonly TaskPoint[],
): TaskPoint[] {
  const named = new Set(given.map((point) => point.id));
  const keptId = (seq: number): string | undefined =>
    stored.find((point) => point.seq === seq && !named.has(point.id))?.id;
  return given
    .map(({ id, seq, kind, address, lat, lng, arriveFrom, arriveTo }) => ({
      id: id ?? keptId(seq) ?? randomUUID(),
      taskId,
      seq,
      kind,
      address,
      lat,
      lng,
      arriveFrom: inUtc(arriveFrom),
      arriveTo: inUtc(arriveTo),
    }))
    .sort((a, b) => a.seq - b.seq);
}

export function requireHistoryKept(
  stored: readonly TaskPoint[],
  planned: readonly TaskPoint[],
  history: readonly Step[],
): void {
  const reached = stored.filter(({ id }) => history.some(({ pointId }) => pointId === id));
  // Renumbering alone changes nothing about a point.
  const changed = reached.find(
    (point) => !planned.some((plan) => isDeepStrictEqual({ ...plan, seq: point.seq }, point)),
  );
  if (changed)
    throw refuse.invalid("points", `The point at seq ${changed.seq} has been reached, so it cannot change.`);
  if (!historyFits(stepsOf(planned), history))
    throw refuse.invalid(
      "points",
      "The driver is already past this part of the route. Undo those statuses first.",
    );
}
