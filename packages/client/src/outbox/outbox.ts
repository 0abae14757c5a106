import { type Coordinates, stepKey, text } from "@haulpost/core";
import { createStore } from "zustand/vanilla";
import type { Device } from "../device";
import { correctionKey, formKey } from "../drafts/form";
import type { FormRef } from "../drafts/types";
import type { DriverData, OpenDriver } from "../driver-data";
import { ClientError, SignedOut } from "../errors";
import { createTurns } from "../turns";
import { type Composed, type Stamp, composeIncident, composeStatus } from "./compose";
import { unsentItems } from "./items";
import { UNTRIED } from "./report-record";
import type { Outbox, OutboxState } from "./types";

const EMPTY: OutboxState = {
  items: [],
  pendingCount: 0,
  failedCount: 0,
  pingCount: 0,
  unreadable: [],
  isSending: false,
  upload: null,
  nextRetryAt: null,
};

export function createOutbox(
  { clock, newId }: Device,
  { events, current }: OpenDriver,
  positionFor: (kind: FormRef["kind"]) => Coordinates | null,
): Outbox {
  const store = createStore<OutboxState>(() => EMPTY);
  const inTurn = createTurns();

  function showItems(): void {
    const data = current();
    const items = data ? unsentItems(data.queue.reports.all(), data.tasks.find) : [];
    const failedCount = items.filter(({ syncState }) => syncState === "failed").length;
    store.setState({ items, failedCount, pendingCount: items.length - failedCount });
    showProgress();
  }

  function showProgress(): void {
    const data = current();
    if (!data) return store.setState(EMPTY);
    const { reports, pings } = data.queue;
    const unreadable = [
      ...reports.unreadableNames().map((id) => ({ id, kind: "report" as const, refusal: null })),
      ...pings.setAsideItems(),
    ];
    store.setState({
      ...data.sender.state(),
      pingCount: pings.count(),
      unreadable: unreadable.length > 0 ? unreadable : EMPTY.unreadable,
    });
  }

  for (const change of ["driver", "reports", "tasks"] as const) events.on(change, showItems);
  for (const change of ["pings", "sending"] as const) events.on(change, showProgress);

  /** One at a time, so that a second tap sees what the first one saved. */
  function act<Result>(action: (data: DriverData) => Promise<Result>): Promise<Result> {
    const data = current();
    return data ? inTurn(() => action(data)) : Promise.reject(new SignedOut());
  }

  function submit(form: FormRef, compose: (data: DriverData, stamp: Stamp) => Composed): Promise<string> {
    const stamp = { id: newId(), at: new Date(clock.now()).toISOString(), ...positionFor(form.kind) };
    return act(async (data) => {
      const composed = compose(data, stamp);
      if ("repeatOf" in composed) return composed.repeatOf;
      await data.queue.reports.save(composed);
      await data.drafts.discard(formKey(form));
      void data.sender.sendNew();
      return composed.report.id;
    });
  }

  return {
    store,

    reportStatus: (input) =>
      submit(
        { kind: "status", taskId: input.taskId, stepKey: stepKey(input.step), correctsId: input.correctsId },
        (data, stamp) => composeStatus(data, input, stamp),
      ),

    reportIncident: (input) =>
      submit({ kind: "incident", correctsId: input.correctsId }, (data, stamp) =>
        composeIncident(data, input, stamp),
      ),

    sendWithoutTask: (id) =>
      act(async ({ queue, sender }) => {
        const record = queue.reports.find(id);
        if (record?.kind !== "incident") throw new ClientError(text.sync.notCorrectable);
        if (record.syncState !== "failed") return;
        const report = { ...record.report, taskId: null };
        await queue.reports.save({
          ...record,
          ...UNTRIED,
          uploadedIds: record.uploadedIds,
          report,
          taskNumber: null,
        });
        void sender.sendNew();
      }),

    dismiss: (id) =>
      act(async ({ queue, sender, drafts }) => {
        if (queue.reports.find(id)?.syncState === "failed") {
          await queue.reports.remove(id);
          await drafts.discard(correctionKey(id));
        }
        await queue.reports.removeUnreadable(id);
        await queue.pings.removeSetAside(id);
        void sender.sendDue();
      }),

    sendNow: async () => current()?.sender.sendNow(),
  };
}
