import { taskRouteSchema, unpackLine } from "@haulpost/core";
import type { DriverContext } from "../context";
import type { HeldTask, TaskList } from "./task-list";

/** Fetches each route once, open tasks' first. Only a screen draws one, so a pocketed phone fetches none. */
export function fetchRoutesAsNeeded({ http, scheduler, connection }: DriverContext, tasks: TaskList): void {
  function nextWithoutRoute(): HeldTask | undefined {
    if (!connection.store.getState().isForeground) return undefined;
    const lacking = tasks.all().filter(({ routeKey, route }) => routeKey !== null && route === null);
    return lacking.find(({ endedAt }) => endedAt === null) ?? lacking[0];
  }

  scheduler.addJob({
    action: "fetch a route",
    priority: "catch_up",
    hasWork: () => nextWithoutRoute() !== undefined,
    async work() {
      for (let task = nextWithoutRoute(); task; task = nextWithoutRoute()) {
        const { routeKey, packed } = await http
          .at("catch_up")
          .get(`/tasks/${task.id}/route`, taskRouteSchema);
        // A check-in may have named a newer route meanwhile.
        if (tasks.find(task.id)?.routeKey !== task.routeKey) continue;
        tasks.update(task.id, { routeKey, route: routeKey === null ? null : (unpackLine(packed) ?? []) });
      }
    },
  });
}
