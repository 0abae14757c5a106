// What each phone last said of itself, so that a dispatcher can tell why a driver is silent.
import type { CheckIn, PhoneState } from "@haulpost/core";
import { toIso } from "../db/columns";
import { prepared } from "../db/prepared";
import type { PhoneRow } from "../db/schema/check-in";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { pagesOf } from "../http/json-stream";
import { IDLE_LIMIT_MS, type Session } from "../services/sessions";

type TaskStanding = PhoneState["statuses"][number];

export const toPhoneRow = (session: Session, checkIn: CheckIn, heardAt: number): PhoneRow => ({
  driverId: session.userId,
  sessionId: session.id,
  heardAt,
  sharing: checkIn.sharing ?? "not_started",
  batteryPct: checkIn.batteryPct ?? null,
  waitingReports: checkIn.waiting?.reports ?? 0,
  waitingPhotos: checkIn.waiting?.photos ?? 0,
  waitingPings: checkIn.waiting?.pings ?? 0,
  failed: checkIn.failed ?? 0,
  statuses: JSON.stringify(
    (checkIn.statuses ?? []).map(({ taskId, status, at }) => ({ taskId, status, at: toIso(Date.parse(at)) })),
  ),
});

const upsertPhones = prepared((db, rows: PhoneRow[]) =>
  db
    .insertInto("phones")
    .values(rows)
    .onConflict((conflict) =>
      conflict.column("driverId").doUpdateSet(({ ref }) => ({
        sessionId: ref("excluded.sessionId"),
        heardAt: ref("excluded.heardAt"),
        sharing: ref("excluded.sharing"),
        batteryPct: ref("excluded.batteryPct"),
        waitingReports: ref("excluded.waitingReports"),
        waitingPhotos: ref("excluded.waitingPhotos"),
        waitingPings: ref("excluded.waitingPings"),
        failed: ref("excluded.failed"),
        statuses: ref("excluded.statuses"),
      })),
    ),
);

export async function savePhones({ db }: Tx, rows: readonly PhoneRow[]): Promise<void> {
  // One statement may write a row only once, and two nodes must lock their rows in the same order.
  const latest = [...new Map(rows.map((row) => [row.driverId, row])).values()];
  await upsertPhones(
    db,
    latest.sort((a, b) => (a.driverId < b.driverId ? -1 : 1)),
  );
}

/** The open tasks as the server has them, by driver. */
async function readOpenTasks(db: Db, driverIds: string[]): Promise<Map<string, TaskStanding[]>> {
  const tasks = await db
    .selectFrom("tasks")
    .select(["id as taskId", "driverId", "status"])
    .select((task) =>
      task
        .selectFrom("statusEvents")
        .select("at")
        .whereRef("statusEvents.taskId", "=", "tasks.id")
        .where("undoneAt", "is", null)
        .orderBy("taskVersion", "desc")
        .limit(1)
        .as("at"),
    )
    .where("driverId", "in", driverIds)
    .where("endedAt", "is", null)
    .orderBy("windowStart")
    .execute();
  const byDriver = new Map(tasks.map(({ driverId }) => [driverId, [] as TaskStanding[]]));
  for (const { driverId, taskId, status, at } of tasks)
    byDriver.get(driverId)?.push({ taskId, status, at: at === null ? null : toIso(at) });
  return byDriver;
}

function toPhoneState(
  driverId: string,
  tasks: TaskStanding[],
  phone: PhoneRow | undefined,
): Omit<PhoneState, "signedIn"> {
  const unsent = JSON.parse(phone?.statuses ?? "[]") as TaskStanding[];
  return {
    driverId,
    lastHeardAt: phone ? toIso(phone.heardAt) : null,
    sharing: phone?.sharing ?? "not_started",
    batteryPct: phone?.batteryPct ?? null,
    waiting: {
      reports: phone?.waitingReports ?? 0,
      photos: phone?.waitingPhotos ?? 0,
      pings: phone?.waitingPings ?? 0,
    },
    failed: phone?.failed ?? 0,
    statuses: tasks.map((task) => unsent.find(({ taskId }) => taskId === task.taskId) ?? task),
  };
}

async function readPhones(db: Db, onTask: string[], now: number): Promise<PhoneState[]> {
  const [tasks, phones, sessions] = await Promise.all([
    readOpenTasks(db, onTask),
    db.selectFrom("phones").selectAll().where("driverId", "in", onTask).execute(),
    db
      .selectFrom("sessions")
      .select(["id", "userId"])
      .where("userId", "in", onTask)
      .where("lastUsedAt", ">", now - IDLE_LIMIT_MS)
      .execute(),
  ]);
  const phonesById = new Map(phones.map((phone) => [phone.driverId, phone]));
  const liveSessions = new Set(sessions.map(({ id }) => id));
  const signedInDrivers = new Set(sessions.map(({ userId }) => userId));
  return [...tasks].map(([driverId, theirs]) => {
    const phone = phonesById.get(driverId);
    // A session left on a former phone must not hide a sign-out on this one.
    const signedIn = phone ? liveSessions.has(phone.sessionId) : signedInDrivers.has(driverId);
    return { ...toPhoneState(driverId, theirs, phone), signedIn };
  });
}

/** One for each driver with an open task, a page at a time. */
export async function* listPhones(db: Db, now: number): AsyncIterable<PhoneState[]> {
  const onTask = await db.selectFrom("tasks").select("driverId").where("endedAt", "is", null).execute();
  for (const ids of pagesOf([...new Set(onTask.map(({ driverId }) => driverId))]))
    yield readPhones(db, ids, now);
}
