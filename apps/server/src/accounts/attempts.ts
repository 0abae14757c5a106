// Limits on guessing passwords and on registering. They are counted in the database, so they hold across nodes.
import { isIP } from "node:net";
import { LIMITS, text } from "@haulpost/core";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { refuse } from "../http/refusal";

/**
 * The limit for one address keeps a stranger from locking a driver out. The wider one holds when
 * addresses cost nothing, as behind a proxy that passes on whatever `X-Forwarded-For` it is sent.
 */
export interface AttemptLimit {
  key: string;
  address: string;
  maxFromAddress: number;
  maxFromAnywhere: number;
  windowMs: number;
}

/** A forwarded address can be any text, and a zone (`%eth0`) any length. Some proxies add the port. */
function plainAddress(forwarded: string): string {
  const address = forwarded.replace(/^(?:\[(.*)\]|([\d.]+)):\d+$/, "$1$2").replace(/%.*/, "");
  return isIP(address) ? address : "unknown";
}

const signInKey = (login: string, isKnownDevice: boolean): string =>
  `${isKnownDevice ? "known-device" : "sign-in"} ${login}`;

/**
 * Per login, so that a depot behind one address cannot lock itself out. Devices that have signed in before
 * are counted apart, since an address does not always tell a driver from a stranger.
 */
export const signInLimit = (login: string, address: string, isKnownDevice: boolean): AttemptLimit => ({
  key: signInKey(login, isKnownDevice),
  address: plainAddress(address),
  maxFromAddress: LIMITS.failedSignIns,
  maxFromAnywhere: LIMITS.failedSignInsFromAnywhere,
  windowMs: LIMITS.failedSignInWindowMs,
});

export const registrationLimit = (address: string): AttemptLimit => ({
  key: "registration",
  address: plainAddress(address),
  maxFromAddress: LIMITS.registrations,
  maxFromAnywhere: LIMITS.registrationsFromAnywhere,
  windowMs: LIMITS.registrationWindowMs,
});

export async function requireAttemptLeft(db: Db, limit: AttemptLimit, now: number): Promise<void> {
  const all = await db
    .selectFrom("attempts")
    .select(["address", "expiresAt"])
    .where("key", "=", limit.key)
    .where("expiresAt", ">", now)
    .orderBy("expiresAt", "desc")
    .execute();
  const own = all.filter(({ address }) => address === limit.address);
  const lastAllowed = [own[limit.maxFromAddress - 1], all[limit.maxFromAnywhere - 1]];
  const waitMs = Math.max(...lastAllowed.map((attempt) => attempt?.expiresAt ?? now)) - now;
  if (waitMs > 0) throw refuse.tooOften(waitMs, text.refusals.tooManyAttempts(Math.ceil(waitMs / 60_000)));
}

/** Counts one attempt, or refuses if none is left. */
export async function spendAttempt(tx: Tx, limit: AttemptLimit, now: number): Promise<void> {
  const { key, address, windowMs } = limit;
  await tx.lock(key);
  await requireAttemptLeft(tx.db, limit, now);
  await tx.db.deleteFrom("attempts").where("expiresAt", "<=", now).execute();
  await tx.db
    .insertInto("attempts")
    .values({ key, address, expiresAt: now + windowMs })
    .execute();
}

/** Only this address's, so that a driver's sign-in buys a stranger no more guesses. */
export async function clearAttempts({ db }: Tx, { key, address }: AttemptLimit): Promise<void> {
  await db.deleteFrom("attempts").where("key", "=", key).where("address", "=", address).execute();
}

/** Call it before `lockUser`, which is the order of a sign-in. */
export async function clearFailedSignIns(tx: Tx, login: string): Promise<void> {
  const keys = [signInKey(login, false), signInKey(login, true)];
  for (const key of keys) await tx.lock(key);
  await tx.db.deleteFrom("attempts").where("key", "in", keys).execute();
}
