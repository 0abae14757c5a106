import { hash, randomBytes } from "node:crypto";
import type { Approval } from "@haulpost/core";
import { LRUCache } from "lru-cache";
import { prepared } from "../db/prepared";
import { sharedCommit } from "../db/shared-commit";
import type { Db } from "../db/store";
import type { Tx, Write } from "../db/write";
import type { EventBus } from "../events/event-bus";

export interface Session {
  /** What a `session-ended` event names. It cannot be used as a token. */
  id: string;
  userId: string;
  approval: Approval;
  lastUsedAt: number;
}

export const IDLE_LIMIT_MS = 30 * 24 * 3_600_000;
/** A session in use is read and marked as used this often. In between, a request costs no query. */
const RENEW_AFTER_MS = 3_600_000;
const CACHED_SESSIONS = 50_000;

const sessionIdOf = (token: string): string => hash("sha256", token, "base64url");

export const newToken = (): string => randomBytes(32).toString("base64url");

const selectErased = prepared((db, ids: readonly string[]) =>
  db.selectFrom("users").select("id").where("id", "in", ids).where("erasedAt", "is not", null),
);

/** A session is checked before a request's body arrives, which on a weak link can be long after an erasure. */
export const erasedAmong = async (db: Db, userIds: readonly string[]): Promise<string[]> =>
  (await selectErased(db, userIds)).map(({ id }) => id);

export const isErased = async (db: Db, userId: string): Promise<boolean> =>
  (await erasedAmong(db, [userId])).length > 0;

export class Sessions {
  private readonly cache = new LRUCache<string, Session>({ max: CACHED_SESSIONS });
  /** Counts invalidations, so that a row read before one is not cached after it. */
  private generation = 0;
  private readonly markUsed: (id: string) => Promise<number>;

  constructor(private readonly services: { db: Db; write: Write; eventBus: EventBus; now: () => number }) {
    const { write, eventBus, now } = services;
    this.markUsed = sharedCommit(write, async ({ db }, ids: string[]) => {
      const lastUsedAt = now();
      await db.updateTable("sessions").set({ lastUsedAt }).where("id", "in", ids).execute();
      return ids.map(() => lastUsedAt);
    });
    eventBus.on("session-ended", ({ userId }) => this.forget(userId));
    eventBus.on("approval-changed", ({ userId }) => this.forget(userId));
    eventBus.on("resync", () => this.forget(null));
  }

  /** The live session of a token, or null. Finding it counts as using it. */
  async find(token: string): Promise<Session | null> {
    const { eventBus, now } = this.services;
    const id = sessionIdOf(token);
    const cached = this.cache.get(id);
    return cached && eventBus.isLive && now() - cached.lastUsedAt < RENEW_AFTER_MS ? cached : this.load(id);
  }

  async start({ db }: Tx, userId: string, token: string): Promise<void> {
    const lastUsedAt = this.services.now();
    await db
      .deleteFrom("sessions")
      .where("userId", "=", userId)
      .where("lastUsedAt", "<=", lastUsedAt - IDLE_LIMIT_MS)
      .execute();
    await db
      .insertInto("sessions")
      .values({ id: sessionIdOf(token), userId, lastUsedAt })
      // The demo's fixed token is handed out again and again.
      .onConflict((conflict) => conflict.column("id").doUpdateSet({ lastUsedAt }))
      .execute();
  }

  /** Ends one session of a user, or with null all of them. */
  async end(tx: Tx, userId: string, sessionId: string | null): Promise<void> {
    const all = tx.db.deleteFrom("sessions").where("userId", "=", userId);
    await (sessionId === null ? all : all.where("id", "=", sessionId)).execute();
    tx.publish("session-ended", { userId, sessionId });
  }

  private async load(id: string): Promise<Session | null> {
    const { db, now } = this.services;
    const { generation } = this;
    const session = await db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.userId")
      .select(["sessions.id", "userId", "approval", "lastUsedAt"])
      .where("sessions.id", "=", id)
      .where("lastUsedAt", ">", now() - IDLE_LIMIT_MS)
      .executeTakeFirst();
    if (!session) return null;
    if (now() - session.lastUsedAt >= RENEW_AFTER_MS) {
      // A full disk must not keep drivers from reading their tasks.
      session.lastUsedAt = await this.markUsed(id).catch(() => session.lastUsedAt);
    }
    if (generation === this.generation) this.cache.set(id, session);
    return session;
  }

  /** Drops one user's cached sessions, or with null everyone's. */
  private forget(userId: string | null): void {
    this.generation += 1;
    const stale = [...this.cache.values()].filter((session) => userId === null || session.userId === userId);
    for (const { id } of stale) this.cache.delete(id);
  }
}
