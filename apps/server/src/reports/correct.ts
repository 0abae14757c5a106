// The dispatcher puts a figure right, or takes back the latest status. Sent twice, it changes nothing more.
import { type CorrectionInput, type FigureField, figuresSchema } from "@haulpost/core";
import { toIso } from "../db/columns";
import type { StatusEventRow } from "../db/schema/reports";
import { type StoredCorrection, type StoredEdit, correctionColumn } from "../db/schema/task-json";
import type { TaskRow } from "../db/schema/tasks";
import type { Tx } from "../db/write";
import { appendToFeed } from "../feed/entries";
import { refuse } from "../http/refusal";
import { withChange } from "../tasks/changes";
import { progressOf, readHistory, toStatusEvent } from "../tasks/history";
import { lockTask, requireTask, reviseTask, tellDriver } from "../tasks/task-rows";
import { announceReading } from "../tasks/task-vehicle";

type Change = Partial<StatusEventRow>;

const givenFigures = (input: CorrectionInput): FigureField[] =>
  figuresSchema.keyof().options.filter((field) => input[field] != null);

function undoChange(
  input: CorrectionInput,
  event: StatusEventRow,
  latestId: string | undefined,
  now: number,
): Change | null {
  if (givenFigures(input).length > 0) throw refuse.invalid("undo", "Give new figures or undo, not both.");
  if (event.undoneAt !== null) return null;
  if (event.id !== latestId) throw refuse.invalid("eventId", "Only the latest status can be undone.");
  return { undoneAt: now };
}

function figuresChange(input: CorrectionInput, event: StatusEventRow, now: number): Change | null {
  const fields = givenFigures(input);
  if (fields.length === 0) throw refuse.invalid("undo", "Give a new figure, or undo: true.");
  if (event.undoneAt !== null) throw refuse.invalid("eventId", "This report has been undone.");
  const foreign = fields.find((field) => event[field] === null);
  if (foreign) throw refuse.invalid(foreign, `This “${event.status}” report has no such figure.`);
  if (fields.every((field) => input[field] === event[field])) return null;
  return { ...Object.fromEntries(fields.map((field) => [field, input[field]])), correctedAt: now };
}

/** The stored shape keeps only the figures of `was` and `now`, so the reason never reaches a phone. */
const editOf = (correction: StoredCorrection): StoredEdit => ({
  kind: correction.undo ? "undone" : "corrected",
  eventId: correction.eventId,
  status: correction.status,
  pointId: correction.pointId,
  vehicleId: correction.vehicleId,
  address: correction.stop?.address ?? null,
  was: correction.original,
  now: correction.undo ? null : correction,
});

export async function correctReport(
  tx: Tx,
  taskId: string,
  input: CorrectionInput,
  now: number,
): Promise<TaskRow> {
  const stored = requireTask(await lockTask(tx, taskId));
  const event = await tx.db
    .selectFrom("statusEvents")
    .selectAll()
    .where("id", "=", input.eventId)
    .executeTakeFirst();
  if (event?.taskId !== taskId) throw refuse.invalid("eventId", "This task has no report with this id.");

  const history = await readHistory(tx.db, stored);
  const undo = input.undo === true;
  const change = undo ? undoChange(input, event, history.at(-1)?.id, now) : figuresChange(input, event, now);
  if (change === null) return stored;

  await tx.db.updateTable("statusEvents").set(change).where("id", "=", event.id).execute();
  const correction: StoredCorrection = {
    ...toStatusEvent({ ...event, ...change }),
    taskNumber: stored.number,
    eventId: event.id,
    reason: input.reason,
    driverNote: input.driverNote || null,
    undo,
    correctedAt: toIso(now),
    original: toStatusEvent(event),
  };
  const progress = undo ? progressOf(stored, history.slice(0, -1), now) : {};
  const changes = withChange(stored, [editOf(correction)], input.driverNote, now);
  const task = await reviseTask(tx, stored, { ...progress, changes }, now);
  await tx.db
    .insertInto("corrections")
    .values({ taskId, taskVersion: task.version, record: correctionColumn.write(correction) })
    .execute();
  tellDriver(tx, task, "corrected");
  if (event.odometerKm !== null && event.vehicleId !== null)
    await announceReading(tx, event.vehicleId, taskId);
  await appendToFeed(tx, "status.corrected", correction, now);
  return task;
}
