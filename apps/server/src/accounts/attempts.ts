// Limits on guessing passwords and on registering. They are counted in the database, so they hold across nodes.
import { LIMITS, text } from "@haulpost/core";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { refuse } from "../http/refusal";

export interface AttemptLimit {
  key: string;
  max: number;
  windowMs: number;
}

/** Per login and address together, so that a depot behind one address cannot lock itself out. */
export const signInLimit = (login: string, address: string): AttemptLimit => ({
  key: `sign-in ${address} ${login}`,
  max: LIMITS.failedSignIns,
  windowMs: LIMITS.failedSignInWindowMs,
});

export const registrationLimit = (address: string): AttemptLimit => ({
  key: `registration ${address}`,
  max: LIMITS.registrations,
  windowMs: LIMITS.registrationWindowMs,
});

export async function requireAttemptLeft(db: Db, { key, max }: AttemptLimit, now: number): Promise<void> {
  const counted = await db
    .selectFrom("attempts")
    .select("expiresAt")
    .where("key", "=", key)
    .where("expiresAt", ">", now)
    .orderBy("expiresAt", "desc")
    .execute();
  const nextToExpire = counted[max - 1];
  if (!nextToExpire) return;
  const waitMs = nextToExpire.expiresAt - now;
  throw refuse.tooOften(waitMs, text.refusals.tooManyAttempts(Math.ceil(waitMs / 60_000)));
}

/** Counts one attempt, or refuses if none is left. */
export async function spendAttempt(tx: Tx, limit: AttemptLimit, now: number): Promise<void> {
  await tx.lock(limit.key);
  await requireAttemptLeft(tx.db, limit, now);
  await tx.db.deleteFrom("attempts").where("expiresAt", "<=", now).execute();
  await tx.db
    .insertInto("attempts")
    .values({ key: limit.key, expiresAt: now + limit.windowMs })
    .execute();
}

export async function clearAttempts({ db }: Tx, { key }: AttemptLimit): Promise<void> {
  await db.deleteFrom("attempts").where("key", "=", key).execute();
}
