import { type User, sessionGrantSchema, text, userSchema } from "@haulpost/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Account } from "../context";
import type { Device } from "../device";
import type { DriverSwitch } from "../driver-switch";
import { ClientError, SignedOut, Unreachable, succeeds } from "../errors";
import { type HttpOptions, type Pass, createHttp } from "../http";
import { createPhotoUpload } from "../photos/upload";
import { claimStore } from "../storage/format";
import { type Records, userRecords } from "../storage/records";
import { coalesce, createTurns } from "../turns";
import type { Session, SessionState } from "./types";

const SESSION = "session";
const savedSessionSchema = z.object({ user: userSchema, expiredAt: z.number().nullable() });

/** One stretch from sign-in to sign-out. Its token is read from the vault when first needed. */
interface Visit {
  account: Account;
  token: string | null;
  /** Whether the phone will reopen into it. */
  isSaved: boolean;
}

interface SessionOptions {
  device: Device;
  records: Records;
  httpOptions: HttpOptions;
  /** A driver's data is opened before any screen is told of them, and stays open after an expiry. */
  driver: Pick<DriverSwitch, "open" | "shut">;
}

export function createSession({ device, records, httpOptions, driver }: SessionOptions): {
  session: Session;
  accountOf(userId: string): Account;
} {
  const { tokenVault, clock } = device;
  const store = createStore<SessionState>(() => ({ phase: "opening", user: null, expired: null }));
  const accounts = new Map<string, Account>();
  const inTurn = createTurns();
  let visit: Visit | null = null;

  function accountOf(userId: string): Account {
    const known = accounts.get(userId);
    if (known) return known;
    const getPass = (): Promise<Pass> => passFor(userId);
    const http = createHttp(httpOptions, getPass);
    const uploadPhoto = createPhotoUpload(http, device.photoFiles);
    const account = { userId, records: userRecords(device.storage, userId), http, uploadPhoto, getPass };
    accounts.set(userId, account);
    return account;
  }

  async function passFor(userId: string): Promise<Pass> {
    const current = visit;
    if (current?.account.userId !== userId) throw new SignedOut();
    current.token ??= await tokenVault.read().catch((error: unknown) => {
      throw new Unreachable(error);
    });
    if (current.token === null) expire(current);
    if (current.token === null || visit !== current) throw new SignedOut();
    return { token: current.token, reportExpired: () => expire(current) };
  }

  function expire(ended: Visit): void {
    const { user } = store.getState();
    if (visit !== ended || user === null) return;
    const expired = { user, at: clock.now() };
    visit = null;
    store.setState({ phase: "signed_out", user: null, expired });
    const { sessionExpired, sessionExpiredBody } = text.sync.notices;
    device.notify({ title: sessionExpired, body: sessionExpiredBody, target: null });
    void inTurn(async () => {
      // A sign-out or sign-in that was already under way has the last word.
      if (store.getState().expired !== expired) return;
      await succeeds(records.write(SESSION, { user, expiredAt: expired.at }));
      await succeeds(tokenVault.clear());
    });
  }

  function announceApproval({ approval, rejectionReason }: User): void {
    const { approved, approvedBody, rejected, rejectedBody } = text.sync.notices;
    if (approval === "approved") device.notify({ title: approved, body: approvedBody, target: null });
    if (approval === "rejected")
      device.notify({ title: rejected, body: rejectionReason ?? rejectedBody, target: null });
  }

  function begin(user: User, token: string | null, isSaved: boolean): void {
    visit = { account: accountOf(user.id), token, isSaved };
    store.setState({ phase: "signed_in", user, expired: null });
  }

  async function restore(): Promise<void> {
    if (!(await claimStore(records, tokenVault))) return store.setState({ phase: "store_too_new" });
    const saved = savedSessionSchema.safeParse(await readSaved()).data;
    if (!saved) return store.setState({ phase: "signed_out" });
    const { user, expiredAt } = saved;
    await driver.open(accountOf(user.id));
    if (expiredAt === null) begin(user, null, true);
    else store.setState({ phase: "signed_out", expired: { user, at: expiredAt } });
  }

  /** A garbled record only costs a sign-in, whereas a failed read may succeed later. */
  const readSaved = (): Promise<unknown> =>
    records.read(SESSION, z.unknown()).catch((error: unknown) => {
      if (error instanceof SyntaxError) return null;
      throw error;
    });

  const session: Session = {
    store,

    open: () =>
      inTurn(async () => {
        const { phase } = store.getState();
        if (phase !== "opening" && phase !== "store_unreadable") return;
        if (!(await succeeds(restore()))) store.setState({ phase: "store_unreadable" });
      }),

    async signIn(credentials) {
      const { accessToken, user } = await createHttp(httpOptions).post(
        "/auth/login",
        credentials,
        sessionGrantSchema,
      );
      await inTurn(async () => {
        if (store.getState().phase === "store_too_new") throw new ClientError(text.sync.storeTooNew);
        // The old record goes first, so that a kill never pairs one driver's queue with another's token.
        await records.remove(SESSION);
        visit = null;
        store.setState({ phase: "signed_out", user: null });
        await driver.open(accountOf(user.id));
        // A full store must not keep a driver out: sending the queue is what empties it.
        const saving = tokenVault
          .write(accessToken)
          .then(() => records.write(SESSION, { user, expiredAt: null }));
        begin(user, accessToken, await succeeds(saving));
      });
    },

    signOut: () =>
      inTurn(async () => {
        const pass = await visit?.account.getPass().catch(() => null);
        await records.remove(SESSION);
        visit = null;
        store.setState({ phase: "signed_out", user: null, expired: null });
        driver.shut();
        await succeeds(tokenVault.clear());
        if (pass)
          void succeeds(createHttp(httpOptions, async () => pass).post("/auth/logout", {}, z.unknown()));
      }),

    refreshUser: coalesce(async () => {
      const current = visit;
      const user = await current?.account.http.get("/me", userSchema).catch(() => null);
      if (!current || !user) return false;
      return inTurn(async () => {
        if (visit !== current) return false;
        if (user.approval !== store.getState().user?.approval) announceApproval(user);
        store.setState({ user });
        if (current.isSaved) await succeeds(records.write(SESSION, { user, expiredAt: null }));
        return true;
      });
    }),

    readToken: async () => (await visit?.account.getPass().catch(() => null))?.token ?? null,
  };

  return { session, accountOf };
}
