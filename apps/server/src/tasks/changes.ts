// What the dispatcher did to a task, kept with it for its driver to see.
import { isDeepStrictEqual } from "node:util";
import { LIMITS, isSameStop } from "@haulpost/core";
import { toIso } from "../db/columns";
import { type StoredChange, type StoredEdit, type StoredPoint, changesColumn } from "../db/schema/task-json";
import type { TaskRow } from "../db/schema/tasks";
import type { ShownPlan } from "./views";

type ValueEdit = Extract<StoredEdit, { was: string | number | null }>;
type WindowEdit = Extract<StoredEdit, { kind: "window" }>;
type Value = ValueEdit["was"];

/** The task itself has each new text in full. */
const QUOTED_CHARS = 200;

function shortened<Given extends Value>(value: Given): Given | string {
  const characters = typeof value === "string" ? [...value] : [];
  return characters.length > QUOTED_CHARS ? `${characters.slice(0, QUOTED_CHARS).join("")}…` : value;
}

const edited = (kind: ValueEdit["kind"], was: Value, now: Value, point?: StoredPoint): StoredEdit => ({
  kind,
  address: shortened(point?.address ?? null),
  was: shortened(was),
  now: shortened(now),
});

export const valueEdits = (
  kind: ValueEdit["kind"],
  was: Value,
  now: Value,
  point?: StoredPoint,
): StoredEdit[] => (was === now ? [] : [edited(kind, was, now, point)]);

const windowEdits = (was: WindowEdit["was"], now: WindowEdit["now"], point?: StoredPoint): StoredEdit[] =>
  isDeepStrictEqual(was, now)
    ? []
    : [
        {
          kind: "window",
          address: shortened(point?.address ?? null),
          timeZone: point?.timeZone ?? null,
          was,
          now,
        },
      ];

function stopEdits(before: readonly StoredPoint[], after: readonly StoredPoint[]): StoredEdit[] {
  const isIn = (points: readonly StoredPoint[]) => (point: StoredPoint) =>
    points.some(({ id, kind }) => id === point.id && kind === point.kind);
  const [keptBefore, keptAfter] = [before.filter(isIn(after)), after.filter(isIn(before))];
  const windowOf = (point: StoredPoint): WindowEdit["was"] => ({
    from: point.arriveFrom,
    to: point.arriveTo,
  });

  const editsAt = (point: StoredPoint, index: number): StoredEdit[] => {
    const old = keptBefore.find(({ id }) => id === point.id);
    if (!old) return [edited("stop", null, point.address)];
    const isReordered = keptBefore.indexOf(old) !== keptAfter.indexOf(point);
    return [
      ...(isSameStop(old, point) ? [] : [edited("stop", old.address, point.address)]),
      ...(isReordered ? valueEdits("stop_order", before.indexOf(old) + 1, index + 1, point) : []),
      ...windowEdits(windowOf(old), windowOf(point), point),
      ...valueEdits("stop_notes", old.notes, point.notes, point),
      ...valueEdits("stop_phone", old.contactPhone, point.contactPhone, point),
    ];
  };
  const removed = before.filter((point) => !keptBefore.includes(point));
  return [...removed.map(({ address }) => edited("stop", address, null)), ...after.flatMap(editsAt)];
}

export const editsBetween = (before: ShownPlan, after: ShownPlan): StoredEdit[] => [
  ...valueEdits("vehicle", before.vehicleId, after.vehicleId),
  ...valueEdits("number", before.number, after.number),
  ...valueEdits("cargo", before.cargoDescription, after.cargoDescription),
  ...valueEdits("mass", before.plannedMassKg, after.plannedMassKg),
  ...windowEdits(
    { from: before.windowStart, to: before.windowEnd },
    { from: after.windowStart, to: after.windowEnd },
  ),
  ...stopEdits(before.points, after.points),
  ...(isDeepStrictEqual(before.route, after.route) ? [] : [{ kind: "route" } as const]),
];

const MORE: StoredEdit = { kind: "more" };

const cutShort = (edits: StoredEdit[]): StoredEdit[] =>
  edits.length > LIMITS.editsPerChange || edits.some(({ kind }) => kind === "more")
    ? [...edits.filter(({ kind }) => kind !== "more").slice(0, LIMITS.editsPerChange - 1), MORE]
    : edits;

/** `seenVersion` vouches for every earlier change, so an unseen one is never dropped but joined to the next. */
function withOneFewer(changes: StoredChange[], seenVersion: number): StoredChange[] {
  if (changes.some(({ version }) => version <= seenVersion)) return changes.slice(1);
  const losesNoNote = ({ driverNote, version }: StoredChange): boolean =>
    driverNote === null ||
    changes.some((later) => later.version > version && later.driverNote === driverNote);
  const index = Math.max(0, changes.slice(0, -1).findIndex(losesNoNote));
  const [older, newer] = changes.slice(index) as [StoredChange, StoredChange];
  const edits = cutShort([...older.edits, ...newer.edits, ...(losesNoNote(older) ? [] : [MORE])]);
  return changes.toSpliced(index, 2, { ...newer, edits });
}

/** The `changes` of a task's next version. */
export function withChange(
  task: Pick<TaskRow, "version" | "seenVersion" | "changes">,
  edits: StoredEdit[],
  driverNote: string | null | undefined,
  now: number,
): string {
  if (edits.length === 0 && !driverNote) return task.changes;
  const changes = [
    ...changesColumn.read(task.changes),
    { version: task.version + 1, at: toIso(now), driverNote: driverNote || null, edits: cutShort(edits) },
  ];
  return changesColumn.write(
    changes.length > LIMITS.changesPerTask ? withOneFewer(changes, task.seenVersion) : changes,
  );
}
