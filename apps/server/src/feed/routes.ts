import { type FeedEntry, feedPageSchema, feedQuerySchema } from "@haulpost/core";
import { toIso } from "../db/columns";
import type { Db } from "../db/store";
import { refuse } from "../http/refusal";
import type { Feature } from "../services";

/** A reader past the end would skip every entry up to its place, and never know. */
async function requireGivenOut(db: Db, after: number): Promise<void> {
  const last = await db.selectFrom("feed").select(db.fn.max("seq").as("seq")).executeTakeFirst();
  if (after > (last?.seq ?? 0)) throw refuse.cursorAhead();
}

async function readEntries(db: Db, after: number, limit: number): Promise<FeedEntry[]> {
  const rows = await db
    .selectFrom("feed")
    .select(["seq", "type", "receivedAt", "data"])
    .where("seq", ">", after)
    .orderBy("seq")
    .limit(limit)
    .execute();
  if (rows.length === 0) await requireGivenOut(db, after);
  return rows.map(
    (row) =>
      ({ ...row, receivedAt: toIso(row.receivedAt), data: JSON.parse(row.data) as unknown }) as FeedEntry,
  );
}

export const feedRoutes: Feature = async (app, { db, guards, eventBus }) => {
  const waitingReaders = new Set<() => void>();
  let isClosing = false;
  const wakeAll = (): void => waitingReaders.forEach((wake) => wake());
  eventBus.on("feed-appended", wakeAll);
  eventBus.on("resync", wakeAll);
  app.addHook("preClose", async () => {
    isClosing = true;
    wakeAll();
  });

  async function readOrWait(after: number, limit: number, deadline: number): Promise<FeedEntry[]> {
    // It starts waiting before it reads, so that an entry committed during the read still wakes it.
    let wake = (): void => {};
    const woken = new Promise<void>((resolve) => (wake = resolve));
    const timer = setTimeout(wake, Math.max(0, deadline - performance.now()));
    waitingReaders.add(wake);
    try {
      const entries = await readEntries(db, after, limit);
      if (entries.length > 0 || isClosing || performance.now() >= deadline) return entries;
      await woken;
    } finally {
      clearTimeout(timer);
      waitingReaders.delete(wake);
    }
    return isClosing ? [] : readOrWait(after, limit, deadline);
  }

  app.get(
    "/dispatch/feed",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "readFeed",
        summary: "Read what drivers sent, in order, optionally waiting for more",
        querystring: feedQuerySchema,
        response: { 200: feedPageSchema },
      },
    },
    async ({ query: { after, limit, wait } }) => {
      const entries = await readOrWait(after, limit, performance.now() + wait * 1000);
      return { entries, next: entries.at(-1)?.seq ?? after };
    },
  );
};
