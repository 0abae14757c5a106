// The dispatcher puts a figure right, or takes back the latest status. Sent twice, it changes nothing more.
import { type Correction, type CorrectionInput, type FigureField, figuresSchema } from "@haulpost/core";
import { toIso } from "../db/columns";
import type { StatusEventRow } from "../db/schema/reports";
import type { TaskRow } from "../db/schema/tasks";
import type { Tx } from "../db/write";
import { appendToFeed } from "../feed/entries";
import { refuse } from "../http/refusal";
import { progressOf, readHistory, toStatusEvent } from "../tasks/history";
import { lockTask, requireTask, reviseTask, tellDriver } from "../tasks/task-rows";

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
  const task = await reviseTask(tx, stored, undo ? progressOf(stored, history.slice(0, -1), now) : {}, now);
  const correction: Correction = {
    ...toStatusEvent({ ...event, ...change }),
    eventId: event.id,
    reason: input.reason,
    undo,
    correctedAt: toIso(now),
    original: toStatusEvent(event),
  };
  await tx.db
    .insertInto("corrections")
    .values({ taskId, taskVersion: task.version, record: JSON.stringify(correction) })
    .execute();
  tellDriver(tx, task, "corrected");
  await appendToFeed(tx, "status.corrected", correction, now);
  return task;
}
