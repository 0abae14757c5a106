// When a signed-in driver's data is sent and fetched without being asked for.
import { retryDelayMs } from "@haulpost/core";
import type { ClientContext } from "./context";
import type { DriverData, OpenDriver } from "./driver-data";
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

export function keepInSync(context: ClientContext, { events, current }: OpenDriver): void {
  const { connection, device, session } = context;

  context.onWake(() => {
    const data = current();
    if (data && session.store.getState().user) void syncNow(context, data);
    else void session.open();
  });

  context.onSignIn(() => {
    const data = current();
    if (!data) return () => {};
    const { sender, tasks } = data;
    let failures = 0;
    let cancelRetry = (): void => {};

    function afterRefresh(): void {
      const { isRefreshing, refreshProblem } = tasks.refreshState();
      if (isRefreshing) return;
      cancelRetry();
      failures = refreshProblem ? failures + 1 : 0;
      // A changed task may release a status that was out of order.
      if (!refreshProblem) void sender.sendNew();
      else cancelRetry = device.clock.after(retryDelayMs(failures), retryRefresh);
    }

    /** While the queue has retries of its own, those find out when the network is back. */
    function retryRefresh(): void {
      if (!sender.isWaitingForNetwork()) void tasks.refresh();
    }

    events.on("tasks", afterRefresh);
    sender.start();
    if (connection.store.getState().isForeground) void syncNow(context, data);

    return () => {
      events.off("tasks", afterRefresh);
      cancelRetry();
      sender.stop();
    };
  });

  session.store.subscribe(({ user }, before) => {
    if (user && before.user && user.approval !== before.user.approval) void current()?.tasks.refresh();
  });
}
