// The migration that gives reports their stop, truck and doubt about the time, and tasks their changes.
import timeZoneAt from "@photostructure/tz-lookup";
import { type Kysely, sql } from "kysely";
import { type MigrationDb, required } from "../columns";

interface OldPoint {
  id: string;
  address: string;
  lat: number;
  lng: number;
}

interface EventFacts {
  vehicleId: string | null;
  stop: string | null;
  timeInDoubt: number | null;
}

type Tables = {
  tasks: { id: string; number: string; points: string };
  statusEvents: EventFacts & { id: string; taskId: string; pointId: string | null; undoneAt: number | null };
  corrections: { taskId: string; taskVersion: number; record: string };
  reassignments: { taskId: string; driverId: string; task: string };
  feed: { seq: number; type: string; receivedAt: number; recordId: string; data: string };
};

const PAGE = 500;
const DOUBTED_LEAD_MS = 120_000;

async function addColumns({ schema }: MigrationDb): Promise<void> {
  await schema.alterTable("handovers").renameTo("reassignments").execute();
  await schema.dropIndex("handoversByDriver").execute();
  await schema.createIndex("reassignmentsByDriver").on("reassignments").columns(["driverId", "at"]).execute();
  await schema.createIndex("tasksByNumber").on("tasks").column("number").execute();
  await schema.createIndex("tasksByVehicle").on("tasks").columns(["vehicleId", "endedAt"]).execute();
  await schema.alterTable("statusEvents").addColumn("comment", "text").execute();
  await schema.alterTable("incidents").addColumn("vehicleId", "text").execute();
  for (const [table, name, value] of [
    ["tasks", "followsDriver", 0],
    ["tasks", "pastVehicleIds", "[]"],
    ["tasks", "changes", "[]"],
    ["tasks", "seenVersion", 0],
    ["droppedSteps", "stop", "null"],
    ["statusEvents", "stop", "null"],
    ["statusEvents", "timeInDoubt", 0],
    ["incidents", "timeInDoubt", 0],
  ] as const)
    await schema
      .alterTable(table)
      .addColumn(name, value === 0 ? "integer" : "text", (column) => column.notNull().defaultTo(value))
      .execute();

  await schema
    .createTable("recordedReadings")
    .addColumn("vehicleId", "text", (column) => column.notNull().references("vehicles.id"))
    .addColumn("odometerKm", "integer", required)
    .addColumn("readingAt", "bigint", required)
    .addColumn("receivedAt", "bigint", required)
    .addColumn("reason", "text", required)
    .addPrimaryKeyConstraint("recordedReadingsKey", ["vehicleId", "readingAt"])
    .execute();
}

async function fillFlags(db: MigrationDb): Promise<void> {
  const lead = sql.lit(DOUBTED_LEAD_MS);
  await sql`update tasks set "followsDriver" = 1 where "vehicleId" is null
    or "vehicleId" = (select "vehicleId" from users where users.id = tasks."driverId")`.execute(db);
  await sql`update "statusEvents" set "timeInDoubt" = 1 where at > "receivedAt" + ${lead}`.execute(db);
  await sql`update incidents set "timeInDoubt" = 1
    where at > (select max("receivedAt") from feed where "recordId" = incidents.id) + ${lead}`.execute(db);
}

const upgradedPoint = (point: OldPoint): object => ({
  ...point,
  timeZone: timeZoneAt(point.lat, point.lng),
  notes: null,
  contactPhone: null,
});

function stopAt(points: OldPoint[], pointId: string | null): object | null {
  const point = points.find(({ id }) => id === pointId);
  return point ? { address: point.address, lat: point.lat, lng: point.lng } : null;
}

/** Also takes a correction, which holds its report twice. */
function upgradedEvent(event: { id: string; original?: object }, row: EventFacts | undefined): object {
  const facts = {
    vehicleId: row?.vehicleId ?? null,
    stop: JSON.parse(row?.stop ?? "null") as unknown,
    timeInDoubt: row?.timeInDoubt === 1,
    comment: null,
  };
  const { original } = event;
  return { ...event, ...facts, ...(original && { driverNote: null, original: { ...original, ...facts } }) };
}

async function upgradeTask(db: Kysely<Tables>, task: Tables["tasks"]): Promise<void> {
  const taskId = task.id;
  const points = JSON.parse(task.points) as OldPoint[];
  await db
    .updateTable("tasks")
    .set({ points: JSON.stringify(points.map(upgradedPoint)) })
    .where("id", "=", taskId)
    .execute();

  const events = await db.selectFrom("statusEvents").selectAll().where("taskId", "=", taskId).execute();
  // A reached point cannot change, but that of an undone report may have, so its stop stays unknown.
  for (const event of events.filter(({ pointId, undoneAt }) => pointId !== null && undoneAt === null)) {
    event.stop = JSON.stringify(stopAt(points, event.pointId));
    await db.updateTable("statusEvents").set({ stop: event.stop }).where("id", "=", event.id).execute();
  }
  const rows = new Map(events.map((event) => [event.id, event]));

  const corrections = await db.selectFrom("corrections").selectAll().where("taskId", "=", taskId).execute();
  for (const { taskVersion, record } of corrections) {
    const old = JSON.parse(record) as { id: string };
    await db
      .updateTable("corrections")
      .set({ record: JSON.stringify({ ...upgradedEvent(old, rows.get(old.id)), taskNumber: task.number }) })
      .where((is) => is.and({ taskId, taskVersion }))
      .execute();
  }

  const snapshots = await db.selectFrom("reassignments").selectAll().where("taskId", "=", taskId).execute();
  for (const { driverId, task: json } of snapshots) {
    const old = JSON.parse(json) as { points: OldPoint[]; events: { id: string; pointId: string | null }[] };
    const snapshot = {
      ...old,
      seenVersion: 0,
      changes: [],
      points: old.points.map(upgradedPoint),
      events: old.events.map((event) => ({
        ...upgradedEvent(event, rows.get(event.id)),
        stop: stopAt(old.points, event.pointId),
      })),
    };
    await db
      .updateTable("reassignments")
      .set({ task: JSON.stringify(snapshot) })
      .where((is) => is.and({ taskId, driverId }))
      .execute();
  }
}

async function upgradeTasks(db: Kysely<Tables>): Promise<void> {
  const tasks = db.selectFrom("tasks").select(["id", "number", "points"]).orderBy("id").limit(PAGE);
  for (let after: string | undefined = ""; after !== undefined;) {
    const page: Tables["tasks"][] = await tasks.where("id", ">", after).execute();
    for (const task of page) await upgradeTask(db, task);
    after = page.at(-1)?.id;
  }
}

type OldEntry = Omit<Tables["feed"], "recordId"> & EventFacts & { number: string | null };

async function upgradedEntry(db: Kysely<Tables>, entry: OldEntry): Promise<object> {
  const old = JSON.parse(entry.data) as { id: string; taskId: string; at: string; status?: string };
  const timeInDoubt = Date.parse(old.at) > entry.receivedAt + DOUBTED_LEAD_MS;
  if (old.status === undefined) return { ...old, vehicleId: null, timeInDoubt };
  if (entry.type !== "report.refused") return { ...upgradedEvent(old, entry), taskNumber: entry.number };
  const task = await db
    .selectFrom("tasks")
    .select("number")
    .where("id", "=", old.taskId)
    .executeTakeFirstOrThrow();
  return { ...upgradedEvent(old, undefined), timeInDoubt, taskNumber: task.number };
}

async function upgradeFeed(db: Kysely<Tables>): Promise<void> {
  const entries = db
    .selectFrom("feed")
    .leftJoin("statusEvents", "statusEvents.id", "recordId")
    .leftJoin("tasks", "tasks.id", "taskId")
    .select([
      "seq",
      "type",
      "feed.receivedAt",
      "data",
      "number",
      "statusEvents.vehicleId",
      "stop",
      "timeInDoubt",
    ])
    .where("type", "in", ["status.reported", "status.corrected", "report.refused", "incident.reported"])
    .orderBy("seq")
    .limit(PAGE);
  for (let after: number | undefined = 0; after !== undefined;) {
    const page: OldEntry[] = await entries.where("seq", ">", after).execute();
    for (const entry of page) {
      const data = JSON.stringify(await upgradedEntry(db, entry));
      await db.updateTable("feed").set({ data }).where("seq", "=", entry.seq).execute();
    }
    after = page.at(-1)?.seq;
  }
}

export async function addReportFacts(db: MigrationDb): Promise<void> {
  await addColumns(db);
  await fillFlags(db);
  await upgradeTasks(db.withTables<Tables>());
  await upgradeFeed(db.withTables<Tables>());
}
