import { type Approval, type User, text } from "@haulpost/core";
import { lockChat } from "../chat/access";
import { enrolInChat } from "../chat/enrol";
import { toIso } from "../db/columns";
import { prepared } from "../db/prepared";
import type { UserRow } from "../db/schema/accounts";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { pagesOf } from "../http/json-stream";
import { refuse } from "../http/refusal";

const selectUsers = prepared((db, ids: readonly string[]) =>
  db
    .selectFrom("users")
    .leftJoin("vehicles", "vehicles.id", "users.vehicleId")
    .select(["users.id", "login", "fullName", "phone", "origin", "approval", "rejectionReason"])
    .select(["licenceNo", "licenceCategory", "vehicleId", "createdAt"])
    .select(["plate", "type", "ownership", "capacityKg"])
    .where("users.id", "in", ids)
    .orderBy("createdAt"),
);

/** Oldest first. */
export async function listUsers(db: Db, ids: readonly string[]): Promise<User[]> {
  return (await selectUsers(db, ids)).map(({ plate, type, ownership, capacityKg, ...user }) => ({
    ...user,
    role: "driver",
    createdAt: toIso(user.createdAt),
    vehicle:
      user.vehicleId && plate && type && ownership
        ? { id: user.vehicleId, plate, type, ownership, capacityKg }
        : null,
  }));
}

/** Every driver, or those of one approval, oldest first and a page at a time. */
export async function* listAllUsers(db: Db, approval?: Approval): AsyncIterable<User[]> {
  const all = db.selectFrom("users").select("id").orderBy("createdAt");
  const users = await (approval ? all.where("approval", "=", approval) : all).execute();
  for (const ids of pagesOf(users.map(({ id }) => id))) yield listUsers(db, ids);
}

export async function readUser(db: Db, id: string): Promise<User> {
  const [user] = await listUsers(db, [id]);
  if (!user) throw refuse.notFound();
  return user;
}

export const findUserRow = (db: Db, column: "id" | "login", value: string): Promise<UserRow | undefined> =>
  db.selectFrom("users").selectAll().where(column, "=", value).executeTakeFirst();

/** Holds off every other change to this user until the transaction ends. */
export async function lockUser(tx: Tx, id: string): Promise<UserRow | undefined> {
  await tx.lock(`user ${id}`);
  return findUserRow(tx.db, "id", id);
}

/** The one place where a user is added or changed. */
export async function saveUser(tx: Tx, user: UserRow): Promise<void> {
  if (user.erasedAt)
    throw refuse.rule("driver_erased", undefined, "This driver was erased. Issue an account under a new id.");
  await tx.lock(`login ${user.login}`);
  const holder = await findUserRow(tx.db, "login", user.login);
  if (holder && holder.id !== user.id) throw refuse.rule("login_taken", "login", text.refusals.loginTaken);
  // Before the row is locked: a chat write that refers to this user waits for the row while holding this lock.
  await lockChat(tx);
  await tx.db
    .insertInto("users")
    .values(user)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(user))
    .execute();
  await enrolInChat(tx.db, user);
}
