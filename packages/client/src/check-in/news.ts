// Takes in what a check-in brings down, and remembers how far the phone has got.
import type { CheckIn, CheckInAnswer } from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../context";
import { matchWithTask, queueKeptAgain } from "../queue/kept-reports";
import type { ReportQueue } from "../queue/report-queue";
import type { TaskList } from "../tasks/task-list";
import { unlessEmpty } from "./request";

const CURSOR = "cursor";
const cursorSchema = z.object({
  cursor: z.string().optional(),
  storeId: z.string().optional(),
  /** Held from before the list started again, and not yet sent anew. */
  unconfirmedIds: z.array(z.string()),
  /** The user's record is stored apart, so a kill can leave it behind the cursor. */
  userJson: z.string(),
});

export interface News {
  /** How often the server has turned out to be restored since the session opened. */
  restoreCount(): number;
  /** What the phone has. Call it as the request leaves, and `take` with that request's answer. */
  ask(): { query: Pick<CheckIn, "cursor" | "versions">; take(answer: CheckInAnswer): Promise<void> };
}

export async function openNews(
  { records, log, user }: DriverContext,
  { tasks, reports, onRestore }: { tasks: TaskList; reports: ReportQueue; onRestore(): void },
): Promise<News> {
  const stored = await records.readCached(CURSOR, cursorSchema);
  const isInStep = tasks.wasReadWhole && stored?.userJson === JSON.stringify(user.getState());
  let { cursor, storeId, unconfirmedIds = [] } = { ...stored, cursor: isInStep ? stored.cursor : undefined };
  let restoreCount = 0;
  let storedJson = JSON.stringify(stored);
  /** As of the cursor. A held version above this came with a receipt, and need not be sent. */
  let cursorVersions = new Map(tasks.all().map(({ id, version }) => [id, version]));

  async function saveCursor(): Promise<void> {
    const state = { cursor, storeId, unconfirmedIds, userJson: JSON.stringify(user.getState()) };
    if (JSON.stringify(state) === storedJson) return;
    if (await log.attempt("save the cursor", records.write(CURSOR, state)))
      storedJson = JSON.stringify(state);
  }

  /** The server starts the list again for a cursor that is missing, or is of a store that it no longer is. */
  async function startAgain(newStoreId: string): Promise<void> {
    if (cursor !== undefined || (storeId ?? newStoreId) !== newStoreId) {
      restoreCount += 1;
      // First, so that no task shows an earlier status meanwhile.
      await queueKeptAgain(reports);
      onRestore();
    }
    storeId = newStoreId;
    unconfirmedIds = tasks.all().map(({ id }) => id);
  }

  return {
    restoreCount: () => restoreCount,

    ask() {
      const held = tasks.all().map(({ id: taskId, version }) => ({ taskId, version }));
      const versions = held.filter(({ taskId, version }) => version !== cursorVersions.get(taskId));
      const acknowledged = [...reports.kept(), ...reports.all()].filter(
        ({ syncState }) => syncState === "sent",
      );
      const acknowledgedIds = new Set(acknowledged.map(({ report }) => report.id));

      async function take(answer: CheckInAnswer): Promise<void> {
        if (answer.storeId !== undefined) await startAgain(answer.storeId);
        if (answer.user) user.setState(answer.user, true);
        // A driver who is not approved is sent no tasks, which does not mean that theirs are gone.
        const isComplete = !answer.more && (user.getState().approval === "approved" || held.length === 0);
        const { tasks: sent = [], odometers = [] } = answer;
        const taken = tasks.receive({ tasks: sent, odometers, unconfirmedIds, isComplete });
        unconfirmedIds = isComplete
          ? []
          : unconfirmedIds.filter((id) => !sent.some((task) => task.id === id));
        cursor = answer.cursor ?? cursor;
        if (isComplete) cursorVersions = new Map(held.map(({ taskId, version }) => [taskId, version]));
        for (const { id, version } of taken) cursorVersions.set(id, version);

        const isSaved = await tasks.save();
        for (const task of taken) await matchWithTask(reports, task, { acknowledgedIds, isSaved });
        // News that is not all stored must come again after a restart, and above all that of a restore.
        if (isSaved && (await reports.saveNotes())) await saveCursor();
      }

      const confirmed = versions.filter(({ taskId }) => !unconfirmedIds.includes(taskId));
      return { query: { cursor, versions: cursor === undefined ? undefined : unlessEmpty(confirmed) }, take };
    },
  };
}
