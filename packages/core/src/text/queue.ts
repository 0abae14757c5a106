// What waits on the phone, and how each report got on.
import type { SyncState } from "../wire/reports";
import type { Coordinates } from "../wire/values";
import { countOf } from "./format";

const reportsAre = (count: number): string => countOf(count, "report is", "reports are");

export const queue = {
  marks: { pending: "Pending", sent: "Sent", failed: "Failed" } satisfies Record<SyncState, string>,
  /** For all the reports of a task. */
  tally: {
    pending: (count: number): string => `${count} pending`,
    sent: (): string => "All sent",
    failed: (count: number): string => `${count} failed`,
  },

  banner: {
    keepOpen: "Keep Haulpost open.",
    sendLater: "Open Haulpost again when you have signal, or it may take hours.",
    offline: "Offline.",
    keepWorking: "Carry on: what you report is saved, and sent when the connection returns.",
    saved: (count: number): string =>
      `${reportsAre(count)} saved and will send by ${count === 1 ? "itself" : "themselves"}.`,
    waiting: (count: number): string => `${reportsAre(count)} saved and waiting to send.`,
    failed: (count: number): string => `${countOf(count, "report")} failed.`,
    failedHint: "Nothing has been deleted.",
    open: "See what is waiting",
    openFailed: "See why, and what to do",
  },

  title: "Waiting to send",
  empty: { title: "Nothing is waiting", hint: "A report that can’t be sent at once waits here." },
  sections: { failed: "Needs your attention", pending: "Saved on this phone" },
  sendNow: "Send now",
  sending: "Sending…",
  onceOnline: "Sends when the connection returns",
  nextRetry(seconds: number): string {
    const secondsPart = String(seconds % 60).padStart(2, "0");
    return `Next try in ${Math.floor(seconds / 60)}:${secondsPart}`;
  },
  uploading: (number: number, count: number): string => `Uploading photo ${number} of ${count}`,
  positions: (count: number): string => countOf(count, "position"),
  positionsHint: "Your track, each point with its own time.",
  madeAt: ({ lat, lng }: Coordinates): string => `Position ${lat.toFixed(5)}, ${lng.toFixed(5)}`,
  waitsFor: {
    correction: "Waits until you correct the failed report.",
    lost_change: "Waits until the failed report goes, or you remove it.",
    missing_step: "Waits until you report an earlier step of this task.",
  },

  remedies: {
    correct: "Correct and resend",
    retake_photo: "Retake the photo",
    send_again: "Send again",
    send_without_task: "Send without the task",
  },
  dispatcherMessage: (facts: string, reason: string): string =>
    `This report did not go through: ${facts}. The reason given: ${reason}`,

  unreadable: {
    report: "A report can’t be read",
    pings: "Some positions can’t be read",
    refusedPings: "Some positions were refused",
    hint: "The phone’s storage damaged this record, so it can’t be sent. Everything else is sent as usual.",
    message:
      "My phone has a saved record that it can’t send, so a report or part of my track may be missing.",
  },

  dismiss: {
    action: "Remove from this phone",
    title: "Remove this from the phone?",
    message: "It is deleted with its photos and will not be sent. This can’t be undone.",
    confirm: "Remove",
  },
};
