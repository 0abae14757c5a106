// What a driver does with reports: saves them, sees them wait, and deals with those that failed.
import { text } from "@haulpost/core";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import type { Drafts } from "../drafts/drafts";
import { statusForm } from "../drafts/form";
import { ClientError } from "../errors";
import { type OutboxItem, unsentItems } from "../queue/items";
import { createSerial } from "../serial";
import type { FormRef } from "../storage/stored-queue";
import type { Tracker } from "../tracker/tracker";
import {
  type Composed,
  type IncidentInput,
  type Stamp,
  type StatusInput,
  composeIncident,
  composeStatus,
} from "./compose";
import type { OutboxData } from "./kinds";
import { asUntried, resendAsChangesReturn } from "./resend";
import type { Sender, SendingState } from "./sender";

/** A record that the phone cannot read back. It stays in storage until the driver dismisses it. */
export interface UnreadableItem {
  id: string;
  kind: "report" | "pings";
  /** Set for positions that can be read, but that the server refused for good. */
  refusal: string | null;
}

interface ItemsState {
  /** Unsent statuses and incidents, in creation order. */
  items: OutboxItem[];
  /** How many of `items` are pending, and how many failed. */
  pendingCount: number;
  failedCount: number;
}

interface ProgressState extends SendingState {
  /** Positions waiting. They are counted just after opening, so this can start low. */
  pingCount: number;
  unreadable: UnreadableItem[];
}

export type OutboxState = ItemsState & ProgressState;

/** A rejected action has changed nothing, and `describeError` words it. */
export interface Outbox {
  store: StoreApi<OutboxState>;
  /**
   * Stamps the time and a fresh position, saves the report, clears its draft and resolves with its id.
   * It waits for neither GPS nor the network. A second call for the same step gives the first one's id.
   */
  reportStatus(input: StatusInput): Promise<string>;
  /** As `reportStatus`. The same incident again within seconds is a double tap. */
  reportIncident(input: IncidentInput): Promise<string>;
  /** The remedy `send_again`, for one report or many. */
  sendAgain(ids: readonly string[]): Promise<void>;
  /** The remedy `send_without_task`. */
  sendWithoutTask(id: string): Promise<void>;
  /** Deletes a failed or unreadable item with its photos. Nothing else ever does, so ask first. */
  dismiss(id: string): Promise<void>;
  /** Deletes the sent reports and photos that the phone still keeps, and says whether there were any. */
  freeSpace(): Promise<boolean>;
  /** Tries everything at once. Resolves when that attempt is over, and never rejects. */
  sendNow(): Promise<void>;
}

const NONE_UNREADABLE: UnreadableItem[] = [];

export function createOutbox(
  { device: { newId }, time, log, user }: DriverContext,
  data: OutboxData,
  { sender, drafts, tracker }: { sender: Sender; drafts: Drafts; tracker: Tracker },
): Outbox {
  const { reports, pings } = data.queue;
  /** One action at a time, so that a second tap sees what the first one saved. */
  const serially = createSerial();

  function viewItems(): ItemsState {
    const items = unsentItems(reports.all(), data.tasks.find);
    const failedCount = items.filter(({ syncState }) => syncState === "failed").length;
    return { items, failedCount, pendingCount: items.length - failedCount };
  }

  function viewProgress(): ProgressState {
    const { count, setAside } = pings.store.getState();
    const unreadable = [
      ...reports.unreadableNames().map((id) => ({ id, kind: "report" as const, refusal: null })),
      ...setAside.map((chunk) => ({ ...chunk, kind: "pings" as const })),
    ];
    return {
      ...sender.store.getState(),
      pingCount: count,
      unreadable: unreadable.length > 0 ? unreadable : NONE_UNREADABLE,
    };
  }

  const store = createStore<OutboxState>(() => ({ ...viewItems(), ...viewProgress() }));
  for (const source of [reports, data.tasks.store])
    source.subscribe(() => store.setState({ ...viewItems(), ...viewProgress() }));
  for (const source of [pings.store, sender.store]) source.subscribe(() => store.setState(viewProgress()));

  resendAsChangesReturn(log, data, sender);

  function submit(form: FormRef, compose: (stamp: Stamp) => Composed): Promise<string> {
    const stamp = { id: newId(), at: new Date(time.now()).toISOString(), ...tracker.positionFor(form.kind) };
    return serially(async () => {
      const composed = compose(stamp);
      if ("repeatOf" in composed) return composed.repeatOf;
      await reports.save(composed);
      await drafts.discard(form);
      if (composed.kind === "incident") void data.checkIn.runNow();
      void sender.runNow();
      return composed.report.id;
    });
  }

  return {
    store,
    freeSpace: reports.removeKept,
    sendNow: sender.sendAll,

    reportStatus: (input) =>
      submit(statusForm(input.taskId, input.step, input.correctsId), (stamp) =>
        composeStatus(data, input, stamp),
      ),

    reportIncident: (input) =>
      submit({ kind: "incident", correctsId: input.correctsId }, (stamp) =>
        composeIncident(data, input, stamp, user.getState()),
      ),

    sendAgain: (ids) =>
      serially(async () => {
        for (const record of ids.map(reports.find))
          if (record?.failure) await reports.save(asUntried(record));
        void sender.runNow();
      }),

    sendWithoutTask: (id) =>
      serially(async () => {
        const record = reports.find(id);
        if (record?.kind !== "incident") throw new ClientError(text.sync.notCorrectable);
        if (record.syncState !== "failed") return;
        const report = { ...record.report, taskId: null };
        await reports.save({ ...asUntried(record), report, taskNumber: null });
        void sender.runNow();
      }),

    dismiss: (id) =>
      serially(async () => {
        if (reports.find(id)?.syncState === "failed") {
          await reports.remove(id);
          await drafts.discardCorrection(id);
        }
        await reports.removeUnreadable(id);
        await pings.removeSetAside(id);
        void sender.runIfDue();
      }),
  };
}
