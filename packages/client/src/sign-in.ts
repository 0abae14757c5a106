// Who is signed in on this phone. Each sign-in opens one `DriverSession`.
import { type Credentials, type User, credentialsSchema, sessionGrantSchema, text } from "@haulpost/core";
import { z } from "zod";
import { type StoreApi, createStore } from "zustand/vanilla";
import { type DriverSession, type Phone, openDriverSession } from "./driver-session";
import { ClientError, SignedOut, Unreachable } from "./errors";
import { type AccessToken, createHttp } from "./link/http";
import { createSerial } from "./serial";
import { createSignOuts } from "./sign-out";
import { migrateStore } from "./storage/migrations";
import { REGISTRATION_DRAFT, storedSignInSchema } from "./storage/stored-account";

/**
 * `store_too_new`: a newer app wrote the phone's store, and nothing is read or changed.
 * `store_unreadable`: the storage failed while opening; `session.open()` tries again.
 */
export type SessionPhase = "opening" | "store_too_new" | "store_unreadable" | "signed_out" | "signed_in";

export interface SessionState {
  phase: SessionPhase;
  /** Set exactly while signed in. */
  user: User | null;
  /** Whose sign-in the server ended, and when. Their queue is kept, and Sign in can say so. */
  expired: { user: User; at: number } | null;
  /** The data of whoever is signed in or, after an expiry, was. */
  driver: DriverSession | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Reads the phone's store, unless that is done. Needs no network, and never rejects. */
  open(): Promise<void>;
  /** Rejects with a `Refusal` (401 for wrong credentials, 429 for too many tries), `Unreachable` or `NotSaved`. */
  signIn(credentials: Credentials): Promise<void>;
  /** Works offline, and keeps unsent items for this driver's next sign-in. Rejects with `NotSaved`. */
  signOut(): Promise<void>;
  /** The `Authorization` header's token, for showing a photo. Null when there is none to be had. */
  readToken(): Promise<string | null>;
}

const SESSION = "session";
/** By login. They outlast a sign-out, since the next sign-in is what they are for. */
const DEVICE_KEYS = "device-keys";
const SIGNED_OUT: SessionState = { phase: "signed_out", user: null, expired: null, driver: null };

export function createSession(phone: Phone): Session {
  const { device, log, records, server } = phone;
  const { tokenVault, clock } = device;
  const store = createStore<SessionState>(() => ({ ...SIGNED_OUT, phase: "opening" }));
  const serially = createSerial();
  const signOuts = createSignOuts(phone);
  let currentToken: AccessToken | null = null;

  const clearVault = (): Promise<boolean> => log.attempt("clear the token", tokenVault.clear());
  const save = (user: User, expiredAt: number | null): Promise<boolean> =>
    log.attempt("save the sign-in", records.write(SESSION, { user, expiredAt }));
  const readToken = async (): Promise<string | null> =>
    currentToken && log.orNull("read the token", currentToken.read());

  /** Without a `value`, it is read from the vault when first needed. */
  function createToken(value: string | null): AccessToken {
    const token: AccessToken = {
      async read() {
        if (token !== currentToken) throw new SignedOut();
        value ??= await tokenVault.read().catch((error: unknown) => {
          throw new Unreachable(error);
        });
        if (value === null) token.reportExpired();
        if (value === null || token !== currentToken) throw new SignedOut();
        return value;
      },
      reportExpired: () => token === currentToken && expire(),
    };
    return token;
  }

  function expire(): void {
    const { user, driver } = store.getState();
    if (user === null) return;
    const expired = { user, at: clock.now() };
    currentToken = null;
    driver?.expire(expired.at);
    store.setState({ phase: "signed_out", user: null, expired });
    const { sessionExpired, sessionExpiredBody } = text.sync.notices;
    device.notices.show({ title: sessionExpired, body: sessionExpiredBody, target: null });
    void serially(async () => {
      // A sign-out or sign-in that was already under way has the last word.
      if (store.getState().expired !== expired) return;
      await save(user, expired.at);
      await clearVault();
    });
  }

  function announceApproval({ approval, rejectionReason }: User): void {
    const { approved, approvedBody, rejected, rejectedBody } = text.sync.notices;
    if (approval === "approved") device.notices.show({ title: approved, body: approvedBody, target: null });
    if (approval === "rejected")
      device.notices.show({ title: rejected, body: rejectionReason ?? rejectedBody, target: null });
  }

  /** `isSaved` says whether the phone will reopen into this sign-in. */
  function begin(driver: DriverSession, token: AccessToken, isSaved: boolean): void {
    currentToken = token;
    driver.user.subscribe((user, before) => {
      if (token !== currentToken) return;
      if (user.approval !== before.approval) announceApproval(user);
      store.setState({ user });
      if (isSaved) void serially(async () => token === currentToken && save(user, null));
    });
    store.setState({ phase: "signed_in", user: driver.user.getState(), expired: null, driver });
    if (server.connection.store.getState().isForeground) void driver.wake();
  }

  /** The record goes first, so that a kill never pairs one driver's queue with another's token. */
  async function end(nextUserId: string | null): Promise<void> {
    await records.remove(SESSION);
    const { driver } = store.getState();
    // A restored server ends newer sessions, and needs the reports that were kept for it.
    if (driver?.user.getState().id !== nextUserId) await driver?.eraseHistory();
    driver?.close();
    currentToken = null;
    store.setState(SIGNED_OUT);
  }

  /** A garbled record only costs a sign-in, whereas a failed read may succeed later. */
  const readSaved = (): Promise<z.infer<typeof storedSignInSchema> | null> =>
    records.read(SESSION, storedSignInSchema).catch((error: unknown) => {
      if (!(error instanceof SyntaxError || error instanceof z.ZodError)) throw error;
      log.failure("read the sign-in", error);
      return null;
    });

  async function restore(): Promise<void> {
    // iOS keeps the vault when the app is removed, so a first launch clears it.
    if ((await migrateStore(records, clearVault)) === "too_new")
      return store.setState({ phase: "store_too_new" });
    const saved = await readSaved();
    if (!saved) return store.setState(SIGNED_OUT);
    const { user, expiredAt } = saved;
    const token = createToken(null);
    const driver = await openDriverSession(phone, user, token);
    if (expiredAt === null) return begin(driver, token, true);
    driver.expire(expiredAt);
    store.setState({ ...SIGNED_OUT, expired: { user, at: expiredAt }, driver });
  }

  return {
    store,
    readToken,

    open: () =>
      serially(async () => {
        signOuts.sendIfOnline();
        const { phase } = store.getState();
        if (phase !== "opening" && phase !== "store_unreadable") return;
        if (!(await log.attempt("open the store", restore()))) store.setState({ phase: "store_unreadable" });
      }),

    async signIn(credentials) {
      // First, since the demo gives every sign-in the same token, which a late sign-out would end.
      await signOuts.send();
      const keys = new Map(await records.readCached(DEVICE_KEYS, z.array(z.tuple([z.string(), z.string()]))));
      const { login } = credentialsSchema.safeParse(credentials).data ?? credentials;
      const { accessToken, user, deviceKey } = await createHttp(server).post(
        "/auth/login",
        { ...credentials, deviceKey: keys.get(login) },
        sessionGrantSchema,
      );
      await serially(async () => {
        if (store.getState().phase === "store_too_new") throw new ClientError(text.sync.storeTooNew);
        await end(user.id);
        await log.attempt("clear the registration", records.remove(REGISTRATION_DRAFT));
        if (deviceKey)
          await log.attempt(
            "save the device key",
            records.write(DEVICE_KEYS, [...keys.set(user.login, deviceKey)]),
          );
        const token = createToken(accessToken);
        const driver = await openDriverSession(phone, user, token);
        // A full store must not keep a driver out: sending the queue is what empties it.
        const isInVault = await log.attempt("save the token", tokenVault.write(accessToken));
        begin(driver, token, isInVault && (await save(user, null)));
      });
    },

    signOut: () =>
      serially(async () => {
        const value = await readToken();
        await end(null);
        if (value !== null) await signOuts.add(value);
        await clearVault();
      }),
  };
}
