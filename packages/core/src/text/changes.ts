// What the dispatcher did to a task, in the driver's words.
import { type Figures, figuresSchema } from "../wire/figures";
import type { TaskChange, TaskEdit } from "../wire/task-changes";
import { formatKg } from "./format";
import { report } from "./report";
import { statuses } from "./statuses";
import { tasks } from "./tasks";

export interface EditWords {
  /** How things are now. */
  what: string;
  /** The old value, where there was one. */
  was?: string | null;
}

type ValueEdit = Extract<TaskEdit, { was: string | number | null }>;

function describeStop({ was, now }: ValueEdit): EditWords {
  if (was === null) return { what: `Stop added: ${now}` };
  if (now === null) return { what: `Stop removed: ${was}` };
  return was === now
    ? { what: `Stop moved on the map: ${now}` }
    : { what: `Stop changed to ${now}`, was: `${was}` };
}

const describeValue = (name: string, { address, was, now }: Omit<ValueEdit, "kind">): EditWords => ({
  what: `${name}${address === null ? "" : ` at ${address}`}: ${now ?? "none"}`,
  was: was === null ? null : `${was}`,
});

const onlyChanged = (figures: Figures | null, other: Figures | null): string =>
  report.figures(
    Object.fromEntries(
      figuresSchema
        .keyof()
        .options.map((field) => [field, figures?.[field] === other?.[field] ? null : figures?.[field]]),
    ),
  );

function describe(edit: TaskEdit, now: number): EditWords {
  switch (edit.kind) {
    case "handover":
      return { what: "You take this task over from another driver" };
    case "given_back":
      return { what: "This task is yours again" };
    case "reassigned":
      return { what: "Task given to another driver" };
    case "cancelled":
      return { what: "Task cancelled" };
    case "route":
      return { what: "The route on the map changed" };
    case "more":
      return { what: "More has changed: check every stop" };
    case "number":
      return describeValue("Task number", edit);
    case "cargo":
      return describeValue("Cargo", edit);
    case "vehicle":
      return describeValue("Truck", edit);
    case "stop_notes":
      return describeValue("Notes", edit);
    case "stop_phone":
      return describeValue("Contact", edit);
    case "mass":
      return { what: `Planned mass: ${formatKg(Number(edit.now))}`, was: formatKg(Number(edit.was)) };
    case "stop":
      return describeStop(edit);
    case "stop_order":
      return { what: `${edit.address} is now stop ${edit.now}`, was: `stop ${edit.was}` };
    case "window":
      return describeValue("Time window", {
        address: edit.address,
        was: tasks.window.describe(edit.was, now, edit.timeZone),
        now: tasks.window.describe(edit.now, now, edit.timeZone),
      });
    case "corrected":
    case "undone": {
      const name = `“${statuses[edit.status]}”${edit.address === null ? "" : ` at ${edit.address}`}`;
      const what = edit.now
        ? `${name} corrected to ${onlyChanged(edit.now, edit.was)}`
        : `${name} was undone`;
      return { what, was: onlyChanged(edit.was, edit.now) };
    }
  }
}

export const changes = {
  describe,
  /** For a notification. */
  summary: (all: readonly TaskChange[], now: number): string =>
    all
      .flatMap(({ edits, driverNote }) => [...edits.map((edit) => describe(edit, now).what), driverNote])
      .filter(Boolean)
      .join("\n"),
  was: (value: string): string => `Was: ${value}`,
  note: (note: string): string => `Dispatcher: “${note}”`,
  /** Null when there are none. */
  tag(unseen: readonly TaskChange[]): string | null {
    if (unseen.length === 0) return null;
    const kinds = unseen.flatMap(({ edits }) => edits.map(({ kind }) => kind));
    if (kinds.length === 0) return "Note from the dispatcher";
    return kinds.at(-1) === "handover" ? "Handover" : "Changed by the dispatcher";
  },
  earlier: "Earlier changes",
};
