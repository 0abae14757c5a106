import { isDeepStrictEqual } from "node:util";
import { type ApprovalDecision, DISPATCHER_ID, type DriverInput, type User } from "@haulpost/core";
import { hash, verify } from "@node-rs/argon2";
import { clearFailedSignIns } from "../accounts/attempts";
import { findUserRow, lockUser, readUser, saveUser } from "../accounts/users";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { refuse } from "../http/refusal";
import type { Services } from "../services";
import { followDriver, requireVehicle } from "../tasks/task-vehicle";

/** Null for the password a driver already has: a system that resends its records must not sign anyone out. */
async function hashIfNew(db: Db, id: string, password: string): Promise<string | null> {
  const stored = await findUserRow(db, "id", id);
  return stored && (await verify(stored.passwordHash, password)) ? null : hash(password);
}

export async function saveDriver(services: Services, id: string, input: DriverInput): Promise<User> {
  const { db, write, sessions, now } = services;
  if (id === DISPATCHER_ID) throw refuse.invalid("id", "The all-zero id stands for the dispatcher.");
  const { password, vehicleId, ...details } = input;
  const newHash = password == null ? null : await hashIfNew(db, id, password);

  return write(async (tx) => {
    if (password != null) await clearFailedSignIns(tx, details.login);
    const stored = await lockUser(tx, id);
    const before = stored && (await readUser(tx.db, id));
    const passwordHash = newHash ?? stored?.passwordHash;
    if (passwordHash === undefined) throw refuse.invalid("password", "A new driver needs a password.");
    if (vehicleId) await requireVehicle(tx.db, vehicleId);
    // Before the user's row is locked: an incident holds its task's lock while it waits for that row.
    if (stored && vehicleId !== undefined && vehicleId !== stored.vehicleId)
      await followDriver(tx, id, vehicleId, now());
    await saveUser(tx, {
      id,
      origin: "issued",
      approval: "approved",
      rejectionReason: null,
      createdAt: now(),
      ...stored,
      ...details,
      passwordHash,
      vehicleId: vehicleId === undefined ? (stored?.vehicleId ?? null) : vehicleId,
    });
    if (stored && newHash !== null) await sessions.end(tx, id, null);
    const user = await readUser(tx.db, id);
    if (before && !isDeepStrictEqual(before, user)) tx.publish("account-changed", { userId: id });
    return user;
  });
}

export async function decideApproval(
  tx: Tx,
  id: string,
  { approval, reason }: ApprovalDecision,
): Promise<User> {
  const stored = await lockUser(tx, id);
  if (!stored) throw refuse.notFound();
  const rejectionReason = (approval === "rejected" && reason) || null;
  if (approval !== stored.approval || rejectionReason !== stored.rejectionReason) {
    await saveUser(tx, { ...stored, approval, rejectionReason });
    tx.publish("approval-changed", { userId: id, approval });
  }
  return readUser(tx.db, id);
}
