// When a signed-in driver's data is sent and fetched without being asked for.
import { retryDelayMs } from "@haulpost/core";
import type { ClientContext } from "./context";
import type { DriverData, OpenDriver } from "./driver-data";
import type { Events } from "./events";
import { isIncident } from "./outbox/report-record";

/** Sends what waits and fetches what is new. Resolves when all of that has been tried. */
async function syncNow(
  { session }: ClientContext,
  { queue, sender, tasks, incidents }: DriverData,
): Promise<void> {
  const hasSentIncident = queue.reports
    .all()
    .some((record) => isIncident(record) && record.syncState === "sent");
  await Promise.all([
    sender.sendNow(),
    tasks.refresh(),
    session.refreshUser(),
    hasSentIncident && incidents.refresh(),
  ]);
}

export async function runInBackground(context: ClientContext, { current }: OpenDriver): Promise<void> {
  await context.session.open();
  const data = current();
  if (!data || !context.session.store.getState().user) return;
  await syncNow(context, data);
  // The fresh tasks may have released statuses, and the process can end as soon as this resolves.
  await data.sender.sendDue();
}

/** Fetches the tasks again after a failure, which is also how an idle app finds out that it is back online. */
function retryRefreshes(
  { connection, device }: ClientContext,
  events: Events,
  { sender, tasks }: DriverData,
): () => void {
  let failures = 0;
  let cancelRetry = (): void => {};

  function retryLater(): void {
    cancelRetry();
    cancelRetry = device.clock.after(retryDelayMs(Math.max(1, failures)), () => {
      const isStillNeeded = failures > 0 || !connection.store.getState().isOnline;
      // While the queue has retries of its own, those find out when the network is back.
      if (isStillNeeded && !sender.isWaitingForNetwork()) void tasks.refresh();
    });
  }

  function afterRefresh(): void {
    const { isRefreshing, refreshProblem } = tasks.refreshState();
    if (isRefreshing) return;
    failures = refreshProblem ? failures + 1 : 0;
    if (refreshProblem) retryLater();
    // The network works, and a changed task may release a status that was out of order.
    else void sender.sendNew();
  }

  events.on("tasks", afterRefresh);
  const unsubscribe = connection.store.subscribe(({ isOnline }, before) => {
    if (before.isOnline && !isOnline) retryLater();
  });
  return () => {
    events.off("tasks", afterRefresh);
    unsubscribe();
    cancelRetry();
  };
}

export function keepInSync(context: ClientContext, { events, current }: OpenDriver): void {
  const { connection, session } = context;

  context.onWake(() => {
    const data = current();
    if (data && session.store.getState().user) void syncNow(context, data);
    else void session.open();
  });

  context.onSignIn(() => {
    const data = current();
    if (!data) return () => {};
    data.sender.start();
    const stopRetrying = retryRefreshes(context, events, data);
    if (connection.store.getState().isForeground) void syncNow(context, data);
    return () => {
      stopRetrying();
      data.sender.stop();
    };
  });

  session.store.subscribe(({ user }, before) => {
    if (user && before.user && user.approval !== before.user.approval) void current()?.tasks.refresh();
  });
}
