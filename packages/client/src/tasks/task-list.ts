// The server's tasks as the phone last heard of them, kept for working offline.
import {
  LIMITS,
  type OdometerUpdate,
  type PhoneTask,
  type StatusReceipt,
  type Task,
  packLine,
  statusReached,
  stepsOf,
  unpackLine,
} from "@haulpost/core";
import { z } from "zod";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import { describeError } from "../errors";
import { coalesce } from "../serial";
import { storedTaskSchema } from "../storage/stored-tasks";
import { noticeOfChange } from "./notices";

// One value per task, so that a change rewrites little.
const TASKS = "task/";
const FIRST_LIST_AT = "tasks-fetched-at";

/** `route` is null until it has been fetched. */
export interface HeldTask extends PhoneTask, Pick<Task, "route"> {
  /** The server has yet to learn of `seenVersion`. */
  isSeenOwed: boolean;
}

export interface ListState {
  /** False until this phone has had the server's list once. Only then does an empty list mean that there is nothing. */
  hasLoaded: boolean;
  isRefreshing: boolean;
  /** Why the last refresh failed, in the driver's words. The list is then as last known. */
  refreshProblem: string | null;
}

interface TaskListState extends ListState {
  byId: ReadonlyMap<string, HeldTask>;
}

export interface TaskNews {
  tasks: readonly PhoneTask[];
  odometers: readonly OdometerUpdate[];
  /** Held tasks that the server has yet to confirm. Any version replaces them. */
  unconfirmedIds: readonly string[];
  /** Nothing more waits on the server, so what it has not confirmed is gone. */
  isComplete: boolean;
}

/** Changes show at once. */
export interface TaskList {
  store: StoreApi<TaskListState>;
  all(): HeldTask[];
  find(taskId: string): HeldTask | undefined;
  /** False when a stored task could not be read, and the whole list must be fetched again. */
  wasReadWhole: boolean;
  /** Raises one notice per assigned, changed or withdrawn task. Gives the tasks that were not outdated. */
  receive(news: TaskNews): HeldTask[];
  /** Call before sending a status. The result takes its receipt, unless a change before it is missing. */
  expectReceipt(taskId: string): (receipt: StatusReceipt) => void;
  update(taskId: string, change: Partial<HeldTask>): void;
  /** The driver has had the task, as it now is, on screen. */
  markSeen(taskId: string): void;
  /** The first list raises no notices, except for a task whose push raced it. */
  announceIfMissed(taskId: string): void;
  /** Resolves with whether every change so far is in storage. */
  save(): Promise<boolean>;
}

export async function openTaskList({ records, device, log, time }: DriverContext): Promise<TaskList> {
  const names = await records.names(TASKS);
  const stored = await Promise.all(names.map((name) => records.readCached(name, storedTaskSchema)));
  const held = stored.flatMap((task): HeldTask[] =>
    task ? [{ ...task, route: task.route === null ? null : unpackLine(task.route) }] : [],
  );
  let hasFirstList = (await records.readCached(FIRST_LIST_AT, z.number())) !== null;
  const store = createStore<TaskListState>(() => ({
    byId: new Map(held.map((task) => [task.id, task])),
    hasLoaded: hasFirstList || held.length > 0,
    isRefreshing: false,
    refreshProblem: null,
  }));
  const unsavedIds = new Set<string>();
  const unannouncedIds = new Set<string>();
  const all = (): HeldTask[] => [...store.getState().byId.values()];
  const find: TaskList["find"] = (taskId) => store.getState().byId.get(taskId);
  for (const name of names) if (!find(name.slice(TASKS.length))) unsavedIds.add(name.slice(TASKS.length));

  const save = coalesce(async () => {
    let isSaved = true;
    for (const id of [...unsavedIds]) {
      unsavedIds.delete(id);
      const task = find(id);
      const saving = task
        ? records.write(TASKS + id, { ...task, route: task.route && packLine(task.route) })
        : records.remove(TASKS + id);
      if (await log.attempt("save a task", saving)) continue;
      unsavedIds.add(id);
      isSaved = false;
    }
    return isSaved;
  });

  function put(
    changed: readonly HeldTask[],
    odometers: readonly OdometerUpdate[],
    goneIds: string[] = [],
  ): void {
    const byId = new Map(store.getState().byId);
    for (const task of changed) byId.set(task.id, task);
    for (const task of byId.values()) {
      const odometer = odometers.find(({ vehicleId }) => vehicleId !== null && vehicleId === task.vehicleId);
      if (odometer && task.endedAt === null) byId.set(task.id, { ...task, ...odometer });
    }
    for (const id of goneIds) byId.delete(id);
    const touchedIds = [...byId.keys(), ...goneIds].filter((id) => byId.get(id) !== find(id));
    for (const id of touchedIds) unsavedIds.add(id);
    if (touchedIds.length > 0) store.setState({ byId, hasLoaded: true });
  }

  function update(taskId: string, change: Partial<HeldTask>): void {
    const task = find(taskId);
    if (task) put([{ ...task, ...change }], []);
    void save();
  }

  function announce(before: HeldTask | undefined, after: HeldTask): void {
    const notice = noticeOfChange(before, after, time.now());
    if (!notice) return;
    unannouncedIds.delete(after.id);
    device.notices.show(notice);
  }

  function withHeldParts(task: PhoneTask, isConfirmed: boolean): HeldTask {
    const before = find(task.id);
    const route = task.routeKey !== null && task.routeKey === before?.routeKey ? before.route : null;
    const ownSeen = isConfirmed && before?.isSeenOwed ? before.seenVersion : 0;
    const seenVersion = Math.max(ownSeen, task.seenVersion);
    return { ...task, route, seenVersion, isSeenOwed: ownSeen > task.seenVersion };
  }

  const isLongPast = ({ endedAt }: HeldTask): boolean =>
    endedAt !== null && Date.parse(endedAt) < time.now() - LIMITS.endedTaskShownMs;

  return {
    store,
    all,
    find,
    update,
    save,
    wasReadWhole: held.length === names.length,

    receive({ tasks, odometers, unconfirmedIds, isComplete }) {
      const before = store.getState().byId;
      const taken = tasks
        .filter(({ id, version }) => unconfirmedIds.includes(id) || version >= (find(id)?.version ?? 0))
        .map((task) => withHeldParts(task, !unconfirmedIds.includes(task.id)));
      const rest = all().filter(({ id }) => !taken.some((task) => task.id === id));
      const unlisted = isComplete ? rest.filter(({ id }) => unconfirmedIds.includes(id)) : [];
      const gone = [...unlisted, ...[...rest, ...taken].filter(isLongPast)];
      put(
        taken,
        odometers,
        gone.map(({ id }) => id),
      );

      for (const task of taken) {
        if (hasFirstList) announce(before.get(task.id), task);
        else unannouncedIds.add(task.id);
      }
      if (isComplete && !hasFirstList) {
        hasFirstList = true;
        store.setState({ hasLoaded: true });
        void log.attempt("note the first list", records.write(FIRST_LIST_AT, time.now()));
      }
      return taken;
    },

    expectReceipt(taskId) {
      const before = find(taskId);
      return ({ event, version, receivedAt, undone, odometer }) => {
        const task = find(taskId);
        if (!task || undone || version !== task.version + 1) return;
        const events = [...task.events, event];
        const status = statusReached(stepsOf(task.points), events);
        const endedAt = status === "completed" ? receivedAt : task.endedAt;
        // A reading that a check-in brought meanwhile may be newer than this one.
        const odometers = odometer && task.lastOdometerKm === before?.lastOdometerKm ? [odometer] : [];
        put(
          [{ ...task, ...odometers[0], events, status, version, endedAt, updatedAt: receivedAt }],
          odometers,
        );
      };
    },

    markSeen(taskId) {
      const task = find(taskId);
      if (task && task.seenVersion < task.version)
        update(taskId, { seenVersion: task.version, isSeenOwed: true });
    },

    announceIfMissed(taskId) {
      const task = find(taskId);
      if (unannouncedIds.has(taskId) && task?.status === "assigned") announce(undefined, task);
    },
  };
}

/** Runs a list's fetch, and shows how it went. */
export async function showRefresh<Result>(
  store: { setState(change: Partial<ListState>): void },
  fetch: () => Promise<Result>,
): Promise<Result> {
  store.setState({ isRefreshing: true });
  try {
    const result = await fetch();
    store.setState({ isRefreshing: false, refreshProblem: null });
    return result;
  } catch (error) {
    store.setState({ isRefreshing: false, refreshProblem: describeError(error) });
    throw error;
  }
}
