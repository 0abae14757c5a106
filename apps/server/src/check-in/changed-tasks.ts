// The tasks that a phone lacks, as many as fit its budget.
import { hash } from "node:crypto";
import {
  type CheckIn,
  LIMITS,
  type OdometerUpdate,
  type PhoneTask,
  type Task,
  type TaskPart,
  phoneTaskSchema,
} from "@haulpost/core";
import { toIso } from "../db/columns";
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import { readOdometerUpdate } from "../tasks/odometer";
import { findDriverTask } from "../tasks/views";
import type { TaskPlaces } from "./cursor";
import { routeKeyOf } from "./drawn-route";

const DEFAULT_BUDGET_BYTES = 16 * 1024;
/** A task up to this size is a few packets once compressed, and goes whole whatever the budget. */
const WHOLE_TASK_BYTES = 16 * 1024;
const LEAST_PART_LENGTH = 2000;

interface Change extends Pick<TaskRow, "id" | "driverId" | "version" | "endedAt"> {
  seq: number;
}

export interface TaskQuery extends Pick<CheckIn, "maxBytes" | "part" | "versions"> {
  driverId: string;
  from: TaskPlaces;
  /** The driver's latest change. */
  taskSeq: number;
  now: number;
}

export interface TaskPage {
  tasks: PhoneTask[];
  part?: TaskPart;
  places: TaskPlaces;
  hasMore: boolean;
}

/** In the order that matters to a driver: what was just withdrawn, what is to be done, and the past. */
async function listChanges(db: Db, query: TaskQuery): Promise<[list: keyof TaskPlaces, Change][]> {
  const { driverId, from, taskSeq, now } = query;
  const changes = await db
    .selectFrom("taskChanges")
    .innerJoin("tasks", "tasks.id", "taskId")
    .select(["seq", "id", "tasks.driverId", "version", "endedAt"])
    .where("taskChanges.driverId", "=", driverId)
    .where("seq", ">", from.pastUpTo > 0 ? 0 : Math.min(from.endedAfter, from.openAfter))
    .where("seq", "<=", taskSeq)
    // However long ago a task ended, a phone that holds it as open must hear of that.
    .where((is) =>
      is.or([
        is("seq", ">", from.endedAfter),
        is("endedAt", "is", null),
        is("endedAt", ">=", now - LIMITS.endedTaskShownMs),
      ]),
    )
    .orderBy("seq")
    .execute();
  const isOpen = (change: Change): boolean => change.driverId === driverId && change.endedAt === null;
  const list = (name: keyof TaskPlaces, holds: (change: Change) => boolean): [keyof TaskPlaces, Change][] =>
    changes.filter(holds).map((change) => [name, change]);
  return [
    ...list("endedAfter", (change) => !isOpen(change) && change.seq > from.endedAfter),
    ...list("openAfter", (change) => isOpen(change) && change.seq > from.openAfter),
    ...list("pastUpTo", (change) => !isOpen(change) && change.seq <= from.pastUpTo).reverse(),
  ];
}

function toPhoneTask({ route, ...task }: Task, { endedAt }: Change): PhoneTask {
  const hasEnded = task.withdrawn !== null || task.status === "completed";
  // For the driver that it was taken from, a task ended at the last change that they see.
  const ending = endedAt === null || task.withdrawn === "reassigned" ? task.updatedAt : toIso(endedAt);
  return { ...task, routeKey: routeKeyOf(route), endedAt: hasEnded ? ending : null };
}

/** Goes on from what the phone has, unless the task has changed since. */
function nextPart(task: PhoneTask, held: CheckIn["part"], budgetBytes: number): TaskPart {
  const json = JSON.stringify(phoneTaskSchema.parse(task));
  const key = hash("sha256", json, "base64url").slice(0, 11);
  const offset = held?.key === key ? held.offset : 0;
  const length = Math.max(
    Math.floor((budgetBytes * json.length) / Buffer.byteLength(json)),
    LEAST_PART_LENGTH,
  );
  return { key, offset, text: json.slice(offset, offset + length), isLast: offset + length >= json.length };
}

export async function readChangedTasks(db: Db, query: TaskQuery): Promise<TaskPage> {
  const { driverId, from, taskSeq, now, maxBytes = DEFAULT_BUDGET_BYTES, versions = [] } = query;
  const isCurrent = from.endedAfter === taskSeq && from.openAfter === taskSeq && from.pastUpTo === 0;
  const held = new Map(versions.map(({ taskId, version }) => [taskId, version]));
  const tasks: PhoneTask[] = [];
  const places = { endedAfter: from.endedAfter, openAfter: from.openAfter, pastUpTo: from.pastUpTo };
  const budgetBytes = Math.min(maxBytes, LIMITS.checkInTaskBytes);
  let roomBytes = budgetBytes;
  let part: TaskPart | undefined;

  async function readIfWanted(list: keyof TaskPlaces, change: Change): Promise<PhoneTask | undefined> {
    if (change.driverId === driverId && held.get(change.id) === change.version) return undefined;
    const found = await findDriverTask(db, driverId, change.id);
    const task = found && toPhoneTask(found, change);
    const isLongPast = task?.endedAt && Date.parse(task.endedAt) < now - LIMITS.endedTaskShownMs;
    return list === "pastUpTo" && isLongPast ? undefined : task;
  }

  for (const [list, change] of isCurrent ? [] : await listChanges(db, query)) {
    const task = await readIfWanted(list, change);
    if (task) {
      const bytes = Buffer.byteLength(JSON.stringify(task));
      roomBytes -= bytes;
      if (roomBytes < 0 && (part || tasks.length > 0)) return { tasks, part, places, hasMore: true };
      if (roomBytes < 0 && bytes > WHOLE_TASK_BYTES) part = nextPart(task, query.part, budgetBytes);
      else tasks.push(task);
      if (part && !part.isLast) return { tasks, part, places, hasMore: true };
    }
    places[list] = list === "pastUpTo" ? change.seq - 1 : change.seq;
  }
  return { tasks, part, places: { endedAfter: taskSeq, openAfter: taskSeq, pastUpTo: 0 }, hasMore: false };
}

/** One for each vehicle of the driver's open tasks. */
export async function readOdometers(db: Db, driverId: string): Promise<OdometerUpdate[]> {
  const open = await db
    .selectFrom("tasks")
    .select(["id", "driverId", "vehicleId"])
    .where("driverId", "=", driverId)
    .where("endedAt", "is", null)
    .where("vehicleId", "is not", null)
    .execute();
  const byVehicle = new Map(open.map((task) => [task.vehicleId, task]));
  return Promise.all([...byVehicle.values()].map((task) => readOdometerUpdate(db, task)));
}
