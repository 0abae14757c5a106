import type { Position, TrackLine } from "@haulpost/core";
import { toIso } from "../db/columns";
import type { PingRow } from "../db/schema/pings";
import type { Db } from "../db/store";

const countedAt = (ping: PingRow): number => ping.redatedAt ?? ping.datedAt;

const inTimeOrder = (pings: PingRow[]): Position[] =>
  pings
    .sort((a, b) => countedAt(a) - countedAt(b) || a.datedAt - b.datedAt)
    .map((ping) => {
      const { taskId, driverId, lat, lng, accuracyM, speedKmh } = ping;
      return { taskId, driverId, lat, lng, accuracyM, speedKmh, at: toIso(countedAt(ping)) };
    });

export const readTrack = async (db: Db, taskId: string): Promise<Position[]> =>
  inTimeOrder(await db.selectFrom("pings").selectAll().where("taskId", "=", taskId).execute());

/** For each open task, its present driver's latest ping among those dated back, or among the rest. */
function latestPings(db: Db, isRedated: boolean): Promise<PingRow[]> {
  return db
    .selectFrom("tasks")
    .where("endedAt", "is", null)
    .innerJoin("pings", (join) =>
      join.onRef("pings.taskId", "=", "tasks.id").on("pings.datedAt", "=", (outer) =>
        outer
          .selectFrom("pings as own")
          .select("own.datedAt")
          .whereRef("own.taskId", "=", "tasks.id")
          .whereRef("own.driverId", "=", "tasks.driverId")
          .where("own.redatedAt", isRedated ? "is not" : "is", null)
          .$if(isRedated, (query) => query.orderBy("own.redatedAt", "desc"))
          .orderBy("own.datedAt", "desc")
          .limit(1),
      ),
    )
    .selectAll("pings")
    .execute();
}

/** The latest in time and not the last to arrive, so that a late backlog never moves a truck back. */
export async function readPositions(db: Db): Promise<Position[]> {
  const candidates = inTimeOrder([...(await latestPings(db, false)), ...(await latestPings(db, true))]);
  return [...new Map(candidates.map((position) => [position.taskId, position])).values()];
}

/** GeoJSON has no line of fewer than two positions. */
function geometryOf(track: readonly Position[]): TrackLine["geometry"] {
  const coordinates = track.map(({ lng, lat }) => [lng, lat]);
  const [first, second] = coordinates;
  if (second) return { type: "LineString", coordinates };
  return first ? { type: "Point", coordinates: first } : null;
}

export const toTrackLine = (taskId: string, track: readonly Position[]): TrackLine => ({
  type: "Feature",
  geometry: geometryOf(track),
  properties: { taskId, times: track.map(({ at }) => at) },
});
