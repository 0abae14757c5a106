// A task's steps. The big button, the form and the server's order check all read this one list.
import type { ReportStatus, TaskStatus } from "../wire/statuses";
import type { PointKind } from "../wire/tasks";
import { isReportedAtPoint } from "./report-fields";

/** A status, and the point it is reported at if it has one. Any report is also a step. */
export interface Step {
  status: ReportStatus;
  pointId?: string | null;
}

interface RoutePoint {
  id: string;
  seq: number;
  kind: PointKind;
}

const inSeqOrder = <Point extends { seq: number }>(points: readonly Point[]): Point[] =>
  [...points].sort((a, b) => a.seq - b.seq);

export function stepsOf(points: readonly RoutePoint[]): Step[] {
  const ordered = inSeqOrder(points);
  const once = (status: ReportStatus): Step => ({ status, pointId: null });
  const atEach = (kind: PointKind, ...statuses: ReportStatus[]): Step[] =>
    ordered
      .filter((point) => point.kind === kind)
      .flatMap((point) => statuses.map((status) => ({ status, pointId: point.id })));
  return [
    once("accepted"),
    once("en_route_to_loading"),
    ...atEach("load", "arrived_at_loading", "loaded"),
    once("en_route_to_unloading"),
    ...atEach("unload", "arrived_at_unloading", "unloaded"),
    ...(ordered.some((point) => point.kind === "return") ? [once("returning")] : []),
    once("completed"),
  ];
}

/** Names a step within its task. A point sent with a status that has none is ignored. */
export const stepKey = ({ status, pointId }: Step): string =>
  isReportedAtPoint(status) ? `${status}@${pointId}` : status;

export const statusOfStepKey = (key: string): ReportStatus => key.split("@")[0] as ReportStatus;

/** The first step with no report. After the dispatcher undoes one, it can lie before reports that wait. */
export function nextStep(steps: readonly Step[], reported: readonly Step[]): Step | null {
  const done = new Set(reported.map(stepKey));
  return steps.find((step) => !done.has(stepKey(step))) ?? null;
}

export type StepOrder = "next" | "already_reported" | "out_of_order" | "not_in_task";

export function checkStepOrder(steps: readonly Step[], reported: readonly Step[], step: Step): StepOrder {
  const isThisStep = (other: Step): boolean => stepKey(other) === stepKey(step);
  if (reported.some(isThisStep)) return "already_reported";
  if (!steps.some(isThisStep)) return "not_in_task";
  const next = nextStep(steps, reported);
  return next !== null && isThisStep(next) ? "next" : "out_of_order";
}

/** Whether the reports are exactly the first steps, so that an edit of the route leaves its history true. */
export function historyFits(steps: readonly Step[], reported: readonly Step[]): boolean {
  const opening = new Set(steps.slice(0, reported.length).map(stepKey));
  return reported.every((report) => opening.has(stepKey(report)));
}

/** The status of the last step before the first one missing. */
export function statusReached(steps: readonly Step[], reported: readonly Step[]): TaskStatus {
  const next = nextStep(steps, reported);
  return (next === null ? steps.at(-1) : steps[steps.indexOf(next) - 1])?.status ?? "assigned";
}

/** Between Task accepted and Completed: the only time a position is shared. */
export const isUnderWay = (status: TaskStatus): boolean => status !== "assigned" && status !== "completed";

const PHASES: readonly PointKind[] = ["load", "unload", "return"];

/** Why these points make no task, or null. Addressed to the dispatch system. */
export function routeProblem(points: readonly Omit<RoutePoint, "id">[]): string | null {
  const ordered = inSeqOrder(points);
  if (new Set(ordered.map((point) => point.seq)).size < ordered.length)
    return "Each point needs its own seq.";
  if (!ordered.some((point) => point.kind === "load")) return "A task needs at least one load point.";
  if (!ordered.some((point) => point.kind === "unload")) return "A task needs at least one unload point.";
  const early = ordered.find(
    (point, index) => PHASES.indexOf(point.kind) < PHASES.indexOf(ordered[index - 1]?.kind ?? "load"),
  );
  return early
    ? `Loads come first, then unloads, then returns; the ${early.kind} point at seq ${early.seq} breaks that order.`
    : null;
}
