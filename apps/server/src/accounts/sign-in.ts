import { createHmac } from "node:crypto";
import { type Credentials, type SessionGrant, text } from "@haulpost/core";
import { hash, verify } from "@node-rs/argon2";
import type { UserRow } from "../db/schema/accounts";
import { refuse } from "../http/refusal";
import type { Services } from "../services";
import { isSameSecret } from "../services/guards";
import { newToken } from "../services/sessions";
import { clearAttempts, requireAttemptLeft, signInLimit, spendAttempt } from "./attempts";
import { findUserRow, lockUser, readUser } from "./users";

async function isPasswordOf(user: UserRow | undefined, password: string): Promise<boolean> {
  if (user) return verify(user.passwordHash, password);
  // An unknown login takes as long as a wrong password, so the time taken tells nothing.
  await hash(password);
  return false;
}

/** Shows that a device once knew the present password. The hash's salt keeps it from telling anything of that. */
const deviceKeyOf = (user: UserRow | undefined): string =>
  createHmac("sha256", user?.passwordHash ?? newToken())
    .update("device key")
    .digest("base64url");

export async function signIn(
  services: Services,
  credentials: Credentials,
  address: string,
): Promise<SessionGrant> {
  const { db, write, sessions, now, standInSignIn } = services;
  const user = await findUserRow(db, "login", credentials.login);
  const isKnownDevice = isSameSecret(credentials.deviceKey ?? "", deviceKeyOf(user));
  const limit = signInLimit(credentials.login, address, isKnownDevice);
  await requireAttemptLeft(db, limit, now());

  const fixedToken = standInSignIn?.(credentials) ?? null;
  const isRight = fixedToken !== null || (await isPasswordOf(user, credentials.password));

  const grant = await write(async (tx) => {
    // Counted here, right or wrong, so that guesses sent all at once get no more answers than the limit.
    await spendAttempt(tx, limit, now());
    if (!user || !isRight) return null;
    const wasResetMeanwhile = (await lockUser(tx, user.id))?.passwordHash !== user.passwordHash;
    if (wasResetMeanwhile) return null;
    await clearAttempts(tx, limit);
    const accessToken = fixedToken ?? newToken();
    await sessions.start(tx, user.id, accessToken);
    return { accessToken, user: await readUser(tx.db, user.id), deviceKey: deviceKeyOf(user) };
  });
  if (grant === null) throw refuse.noSession(text.refusals.wrongCredentials);
  return grant;
}
