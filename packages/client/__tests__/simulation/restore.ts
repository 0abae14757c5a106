// The server goes back to a backup, and the dispatch system later repeats its own changes.
import type { DispatchTask } from "@haulpost/core";
import { stepNames } from "./ledger";
import type { World } from "./world";

/** Gives the restore. */
export async function backUp(world: World): Promise<() => Promise<void>> {
  const { dispatch, ledger, server } = world;
  const readTasks = () => Promise.all(ledger.tasks.map(({ id }) => dispatch.task(id)));
  const entriesInBackup = (await world.readFeed()).length;
  const [tasksInBackup, backupAt] = [await readTasks(), world.now];
  const restoreServer = await server.takeBackup();
  dispatch.changes.length = 0;

  function noteLostChanges(task: DispatchTask) {
    const hasLostChanges = dispatch.changes.some(
      ({ path }) => path.includes(task.id) || path.includes("/drivers/"),
    );
    const entry = Object.assign(ledger.task(task.id), { isRewritten: true, hasLostChanges });
    const inBackup = tasksInBackup.find(({ id }) => id === task.id);
    const keptSteps = inBackup ? stepNames(inBackup) : stepNames(task);
    for (const name of stepNames(task)) if (!keptSteps.includes(name)) entry.droppedSteps.add(name);
    for (const withdrawal of entry.withdrawals) if (withdrawal.until >= backupAt) withdrawal.until = Infinity;
  }

  return async () => {
    for (const { link } of world.phones) link.cutAll();
    await world.settle();
    const feed = await world.readFeed();
    ledger.lostEntries.push(...feed.splice(entriesInBackup));
    for (const task of await readTasks()) {
      ledger.task(task.id).trackBeforeRestore = await dispatch.track(task.id);
      noteLostChanges(task);
    }
    ledger.restoredAt = world.now;
    world.changesToRepeat = dispatch.changes.splice(0);
    await restoreServer();
  };
}

/** In their first order. One that no longer fits, such as a correction of a lost report, is refused. */
export async function repeatChanges(world: World) {
  for (const { method, path, json } of world.changesToRepeat.splice(0)) {
    const { status } = await world.dispatch.send(method, path, json);
    world.log.push(`  the dispatcher repeats ${method} ${path}: ${status}`);
    const task = world.ledger.tasks.find(({ id }) => path === `/dispatch/tasks/${id}`);
    if (task && status !== 200) (task.lostDriverIds ??= []).push((json as DispatchTask).driverId);
    await world.settle();
  }
}
