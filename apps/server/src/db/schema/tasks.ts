import type { TaskStatus } from "@haulpost/core";
import { type MigrationDb, primaryKey, required } from "../columns";

/** The part of a task that the dispatcher writes. */
export interface TaskPlan {
  number: string;
  driverId: string;
  vehicleId: string | null;
  cargoDescription: string;
  plannedMassKg: number;
  windowStart: number;
  windowEnd: number;
  distanceKm: number;
  /** A `pointsColumn`, in `seq` order. */
  points: string;
  /** A `routeColumn`. */
  route: string;
}

export interface TaskRow extends TaskPlan {
  id: string;
  status: TaskStatus;
  version: number;
  createdAt: number;
  updatedAt: number;
  /** The time on the Completed report, by the phone's clock. When that is in doubt, no earlier than its arrival. */
  completedAt: number | null;
  cancelledAt: number | null;
  /** When the server learnt that the task was completed or cancelled. Null while it is open. */
  endedAt: number | null;
  cancelReason: string | null;
  /** 1 while the dispatcher has not named the task's vehicle, so that it is whichever its driver has. */
  followsDriver: 0 | 1;
  /** An `idsColumn` of the vehicles that it had before its present one. */
  pastVehicleIds: string;
  /** A `changesColumn`. */
  changes: string;
  seenVersion: number;
}

/** What a driver keeps of a task that went to someone else. */
export interface ReassignmentRow {
  taskId: string;
  driverId: string;
  at: number;
  /** A `snapshotColumn`: the task as it was then. */
  task: string;
}

/** A step that an edit took out of a task, and that a driver with no event may still have done. */
export interface DroppedStepRow {
  taskId: string;
  stepKey: string;
  /** A `stopColumn`. */
  stop: string;
}

export async function createTaskTables({ schema }: MigrationDb): Promise<void> {
  await schema
    .createTable("tasks")
    .addColumn("id", "text", primaryKey)
    .addColumn("driverId", "text", (column) => column.notNull().references("users.id"))
    .addColumn("vehicleId", "text", (column) => column.references("vehicles.id"))
    .addColumn("status", "text", required)
    .addColumn("version", "integer", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("updatedAt", "bigint", required)
    .addColumn("completedAt", "bigint")
    .addColumn("cancelledAt", "bigint")
    .addColumn("endedAt", "bigint")
    .addColumn("cancelReason", "text")
    .addColumn("number", "text", required)
    .addColumn("cargoDescription", "text", required)
    .addColumn("plannedMassKg", "double precision", required)
    .addColumn("windowStart", "bigint", required)
    .addColumn("windowEnd", "bigint", required)
    .addColumn("distanceKm", "double precision", required)
    .addColumn("points", "text", required)
    .addColumn("route", "text", required)
    .execute();
  await schema.createIndex("tasksByDriverAndEnd").on("tasks").columns(["driverId", "endedAt"]).execute();
  await schema.createIndex("tasksByEnd").on("tasks").column("endedAt").execute();
  await schema.createIndex("tasksByAge").on("tasks").columns(["createdAt", "id"]).execute();

  await schema
    .createTable("handovers")
    .addColumn("taskId", "text", (column) => column.notNull().references("tasks.id"))
    .addColumn("driverId", "text", required)
    .addColumn("at", "bigint", required)
    .addColumn("task", "text", required)
    .addPrimaryKeyConstraint("handoversKey", ["taskId", "driverId"])
    .execute();
  await schema.createIndex("handoversByDriver").on("handovers").columns(["driverId", "at"]).execute();

  await schema
    .createTable("droppedSteps")
    .addColumn("taskId", "text", (column) => column.notNull().references("tasks.id"))
    .addColumn("stepKey", "text", required)
    .addPrimaryKeyConstraint("droppedStepsKey", ["taskId", "stepKey"])
    .execute();
}
