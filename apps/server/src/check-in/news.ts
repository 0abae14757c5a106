// What a check-in brings down: whatever has changed for the driver since the phone's cursor.
import { hash } from "node:crypto";
import type { CheckIn, CheckInAnswer, User } from "@haulpost/core";
import DataLoader from "dataloader";
import { listUsers } from "../accounts/users";
import { prepared } from "../db/prepared";
import { type Db, readStoreIdentity } from "../db/store";
import { readChatMarks } from "../chat/counters";
import { refuse } from "../http/refusal";
import type { Services } from "../services";
import { readChangedTasks, readOdometers } from "./changed-tasks";
import { type Cursor, readCursor, writeCursor } from "./cursor";

const DRIVERS_PER_READ = 256;

/** All that is read for a driver who has no news. */
interface Latest {
  storeId: string;
  user: User;
  taskSeq: number;
  vehicleSeq: number;
  chatMark: number;
}

type NewsQuery = Pick<CheckIn, "cursor" | "maxBytes" | "part" | "versions">;
type News = Omit<CheckInAnswer, "now" | "pings" | "announced" | "upload">;

const selectChangeCounts = prepared((db, ids: readonly string[]) =>
  db.selectFrom("driverChanges").selectAll().where("driverId", "in", ids),
);

async function readLatest(db: Db, ids: readonly string[]): Promise<(Latest | Error)[]> {
  const [store, users, counts, chatMarks] = await Promise.all([
    readStoreIdentity(db),
    listUsers(db, ids),
    selectChangeCounts(db, ids),
    readChatMarks(db, ids),
  ]);
  const usersById = new Map(users.map((user) => [user.id, user]));
  const countsById = new Map(counts.map((count) => [count.driverId, count]));
  return ids.map((id) => {
    const user = usersById.get(id);
    const { taskSeq = 0, vehicleSeq = 0 } = countsById.get(id) ?? {};
    return user
      ? { storeId: store.id, user, taskSeq, vehicleSeq, chatMark: chatMarks.get(id) ?? 0 }
      : refuse.noSession();
  });
}

/** A cursor that is ahead comes from before a restore that nobody declared. */
const isOfThisStore = (cursor: Cursor | null, { storeId, taskSeq }: Latest): cursor is Cursor =>
  cursor?.storeId === storeId && Math.max(cursor.endedAfter, cursor.openAfter) <= taskSeq;

/** Check-ins that are answered together share their reads. */
export function newsReader({ db, now }: Services): (driverId: string, query: NewsQuery) => Promise<News> {
  const latestOf = new DataLoader((ids: readonly string[]) => readLatest(db, ids), {
    cache: false,
    maxBatchSize: DRIVERS_PER_READ,
  });

  return async (driverId, query) => {
    const latest = await latestOf.load(driverId);
    const { storeId, user, taskSeq, vehicleSeq, chatMark } = latest;
    const sent = readCursor(query.cursor);
    const from: Cursor = isOfThisStore(sent, latest)
      ? sent
      : { storeId, userTag: "", vehicleSeq, endedAfter: taskSeq, openAfter: 0, pastUpTo: taskSeq };
    const to: Cursor = { ...from, userTag: hash("sha256", JSON.stringify(user), "base64url").slice(0, 6) };

    const news: News = {};
    if (from !== sent) news.storeId = storeId;
    if (to.userTag !== from.userTag) news.user = user;
    if (chatMark !== 0) news.chatMark = chatMark;
    if (user.approval === "approved") {
      // Another store gave the same version numbers to other changes.
      const versions = from === sent ? query.versions : [];
      const page = await readChangedTasks(db, {
        driverId,
        from,
        taskSeq,
        now: now(),
        maxBytes: query.maxBytes,
        part: query.part,
        versions,
      });
      if (page.tasks.length > 0) news.tasks = page.tasks;
      if (page.part) news.part = page.part;
      if (page.hasMore) news.more = true;
      if (vehicleSeq !== from.vehicleSeq) news.odometers = await readOdometers(db, driverId);
      Object.assign(to, page.places, { vehicleSeq });
    }
    const cursor = writeCursor(to);
    if (cursor !== query.cursor) news.cursor = cursor;
    return news;
  };
}
