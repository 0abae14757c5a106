import type { Approval, User } from "@haulpost/core";
import { type MigrationDb, primaryKey, required } from "../columns";

export interface UserRow {
  id: string;
  login: string;
  passwordHash: string;
  fullName: string;
  phone: string;
  origin: User["origin"];
  approval: Approval;
  rejectionReason: string | null;
  licenceNo: string;
  licenceCategory: string;
  vehicleId: string | null;
  createdAt: number;
  /** An erased driver's row stays, emptied, since tasks and reports refer to it. */
  erasedAt?: number | null;
}

export interface SessionRow {
  /** The hash of the token, which itself is never stored. */
  id: string;
  userId: string;
  lastUsedAt: number;
}

/** One failed sign-in or one registration, counted against its `key` until it expires. */
export interface AttemptRow {
  key: string;
  address: string;
  expiresAt: number;
}

export async function createAccountTables({ schema }: MigrationDb): Promise<void> {
  await schema
    .createTable("users")
    .addColumn("id", "text", primaryKey)
    .addColumn("login", "text", (column) => column.notNull().unique())
    .addColumn("passwordHash", "text", required)
    .addColumn("fullName", "text", required)
    .addColumn("phone", "text", required)
    .addColumn("origin", "text", required)
    .addColumn("approval", "text", required)
    .addColumn("rejectionReason", "text")
    .addColumn("licenceNo", "text", required)
    .addColumn("licenceCategory", "text", required)
    .addColumn("vehicleId", "text", (column) => column.references("vehicles.id"))
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema.createIndex("usersByApproval").on("users").columns(["approval", "createdAt"]).execute();

  await schema
    .createTable("sessions")
    .addColumn("id", "text", primaryKey)
    .addColumn("userId", "text", (column) => column.notNull().references("users.id"))
    .addColumn("lastUsedAt", "bigint", required)
    .execute();
  await schema.createIndex("sessionsByUser").on("sessions").column("userId").execute();

  await schema
    .createTable("attempts")
    .addColumn("key", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await schema.createIndex("attemptsByKey").on("attempts").columns(["key", "expiresAt"]).execute();
  await schema.createIndex("attemptsByExpiry").on("attempts").column("expiresAt").execute();
}

/** The address used to be the second word of the key. */
export async function addAttemptAddresses(migrating: MigrationDb): Promise<void> {
  const db = migrating.withTables<{ attempts: AttemptRow }>();
  await db.schema
    .alterTable("attempts")
    .addColumn("address", "text", (column) => column.notNull().defaultTo(""))
    .execute();
  for (const { key } of await db.selectFrom("attempts").select("key").distinct().execute()) {
    const [kind, address, ...login] = key.split(" ");
    await db
      .updateTable("attempts")
      .set({ key: [kind, ...login].join(" "), address })
      .where("key", "=", key)
      .execute();
  }
}

export async function addErasure({ schema }: MigrationDb): Promise<void> {
  await schema.alterTable("users").addColumn("erasedAt", "bigint").execute();
}
