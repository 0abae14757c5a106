// What truly happened in a seed, and what the app told the drivers. The checks compare the outcome with it.
import { isDeepStrictEqual } from "node:util";
import { type LocationPing, type Step, type Task, stepsOf } from "@haulpost/core";
import type { Json } from "../../../../apps/server/__tests__/support";
import type { SimulatedPhone } from "./phone";
import type { Picture } from "./photos";
import type { FeedEntry } from "./server";
import { type Span, isWithin } from "./wrong-clock";

/** One tap on Send. */
export interface LedgerReport {
  /** Null while the app has not shown that it saved the report. */
  id: string | null;
  phone: SimulatedPhone;
  driverId: string;
  taskId: string | null;
  /** From `nameStep`. Null for an incident. */
  step: string | null;
  trueAt: number;
  /** What the app may rightly have dated it. */
  appTimes: Span[];
  /** The errors of its clock that the app may have been correcting for. */
  knownErrors: number[];
  /** The next check-in showed that the clock had moved, before the report first went. */
  mustBeDoubted?: boolean;
  /** What it was dated when first seen, which must never change. */
  at: number | null;
  /** What it must hold: one version, or more if a kill left a correction in doubt. */
  versions: Json[];
  /** What it held before the driver corrected it. */
  replacedVersions: Json[];
  /** The figures that the dispatcher changed. */
  correction?: object;
}

export interface LedgerFix {
  phone: SimulatedPhone;
  driverId: string | undefined;
  lat: number;
  lng: number;
  trueAt: number;
  /** What it may rightly be dated. */
  times: Span;
  /** The app knew its true time and stored it, so it can date the next delivery by it. */
  isRemembered: boolean;
  /** The tasks that were under way, as far as its phone knew. */
  taskIds: string[];
  /**
   * - `untold`: the app was killed before it counted the ping as waiting.
   * - `in_memory`: the store was full. A kill or a sign-out then makes it `maybe_lost`.
   */
  state: "saved" | "untold" | "in_memory" | "maybe_lost";
}

export interface Withdrawal {
  driverId: string;
  reason: "cancelled" | "reassigned";
  from: number;
  /** When the task was given back, or Infinity. */
  until: number;
}

export interface LedgerTask {
  id: string;
  withdrawals: Withdrawal[];
  /** The steps that an edit took out, by `nameStep`. */
  droppedSteps: Set<string>;
  /** The dispatcher took a step back or changed the stops. */
  isRewritten: boolean;
  /** A restore lost something that the dispatcher did to it. */
  hasLostChanges?: boolean;
  /** The drivers named by the edits that could not be repeated after a restore. */
  lostDriverIds?: string[];
  trackBeforeRestore?: LocationPing[];
}

export interface LedgerReading {
  vehicleId: string;
  km: number;
  /** Null for a figure above the truck's own, which the dispatcher or a correction put in. */
  report: LedgerReport | null;
}

/** A status with its address. No two stops of a seed share one, and edits can change ids. */
export function nameStep({ status, pointId }: Step, points: Task["points"]) {
  return pointId ? `${status} at ${points.find(({ id }) => id === pointId)?.address}` : status;
}

export const stepNames = ({ points }: Pick<Task, "points">) =>
  stepsOf(points).map((step) => nameStep(step, points));

export const holdsOneOf = (record: object, versions: object[]) =>
  versions.some((version) =>
    Object.entries(version).every(([field, value]) => isDeepStrictEqual(Reflect.get(record, field), value)),
  );

export class Ledger {
  readonly tasks: LedgerTask[] = [];
  readonly reports: LedgerReport[] = [];
  readonly fixes: LedgerFix[] = [];
  readonly readings: LedgerReading[] = [];
  /** What each truck's odometer shows, by vehicle id. */
  readonly odometers = new Map<string, number>();
  /** By photo id. */
  readonly pictures = new Map<string, Picture>();
  /** By report id, the version of its task that took it back. */
  readonly undoneInVersion = new Map<string, number>();
  /** Those that their own phone showed as undone before any restore. */
  readonly seenUndoneIds = new Set<string>();
  /** The drivers whose approval is withdrawn at present. */
  readonly rejectedIds = new Set<string>();
  /** When a sign-out or a full store may have cost a phone the sent reports that it kept. */
  readonly keptErasures: { phone: SimulatedPhone; driverId: string; at: number }[] = [];
  /** The feed between the backup and the restore. */
  readonly lostEntries: FeedEntry[] = [];
  /** Those that their phone still shows as refused at the end. */
  readonly refusedPings: { fix: LedgerFix; taskId: string }[] = [];
  restoredAt: number | null = null;
  readonly lostPhotoIds = new Set<string>();
  /** The most steps that a phone has shown as done, by phone and task. */
  readonly progress = new Map<string, number>();

  task = (taskId: string) => this.tasks.find(({ id }) => id === taskId)!;

  /** The tap that made a record. After a kill between saving and telling, it is known by what it holds. */
  tapOf(record: Json): LedgerReport | undefined {
    const at = Date.parse(record.at);
    const fits = ({ id, appTimes, versions }: LedgerReport) =>
      id === null && appTimes.some((span) => isWithin(at, span)) && holdsOneOf(record, versions);
    const tap = this.reports.find(({ id }) => id === record.id) ?? this.reports.findLast(fits);
    return tap && Object.assign(tap, { id: record.id, at: tap.at ?? at });
  }

  settleFixesInMemory(phone: SimulatedPhone, state: LedgerFix["state"]) {
    for (const fix of this.fixes) if (fix.phone === phone && fix.state === "in_memory") fix.state = state;
  }
}
