// The task list and a task's own page.
import type { PointKind } from "../wire/tasks";
import { formatKg, formatKm, formatMinutes } from "./format";

export const tasks = {
  title: "Tasks",
  refresh: "Refresh the tasks",
  loading: "Loading your tasks…",
  stages: { active: "Active", upcoming: "Upcoming", ended: "Recently ended" },
  empty: { title: "No tasks yet", hint: "A task appears here as soon as the dispatcher assigns it to you." },
  offline: "This phone has not had your tasks yet. They load when the connection returns.",
  failed: "Your tasks did not load",
  stale: "This list may be out of date.",
  notifications: {
    title: "Hear of new tasks.",
    message: "Haulpost can notify you when the dispatcher assigns a task, changes one or writes.",
    action: "Allow notifications",
  },

  // The mass leads, so that a long description can't push it off the line.
  cargo: (description: string, massKg: number): string => `${formatKg(massKg)} · ${description}`,
  deadline: "Deadline",
  withdrawn: {
    cancelled: { tag: "Cancelled", message: "It was cancelled, so there is nothing more to report." },
    reassigned: {
      tag: "Reassigned",
      message: "It went to another driver, so there is nothing more to report.",
    },
  },
  completed: {
    title: "Task completed.",
    sent: "The dispatcher has every report.",
    unsent: "Not every report has reached the dispatcher yet.",
  },
  stepMissing: {
    title: "The dispatcher changed this task’s steps.",
    message: (status: string): string => `Report “${status}”, and the reports after it go by themselves.`,
  },
  odometerChanged: "The dispatcher changed the vehicle’s last odometer reading.",
  gone: { title: "This task is no longer on your list", hint: "Go back to see your current tasks." },
  backToTasks: "Back to tasks",
  step: (number: number, count: number): string => `Step ${number} of ${count}`,

  map: {
    label: (number: string): string => `Map of task ${number}`,
    route: (km: number): string => `${formatKm(km)} as planned`,
    straightLines: (km: number): string => `${formatKm(km)} in straight lines`,
    nextStop: "Next stop",
    currentStop: "You are at",
    stop: (number: number): string => `Stop ${number}`,
    navigate: "Navigate",
    noMapApp: "No map app on this phone could open the place.",
  },

  pointKinds: { load: "Load", unload: "Unload", return: "Return" } satisfies Record<PointKind, string>,
  window: {
    between: (from: string, to: string): string => `${from} – ${to}`,
    from: (from: string): string => `From ${from}`,
    by: (to: string): string => `By ${to}`,
    closing: (minutes: number): string => `${formatMinutes(minutes)} left`,
    missed: (minutes: number): string => `${formatMinutes(minutes)} late`,
  },
  progress: {
    arrived: (time: string): string => `Arrived ${time}`,
    done: (time: string): string => `Done ${time}`,
  },

  facts: { cargo: "Cargo", start: "Start" },
  history: {
    title: "History",
    empty: "Each status you send is listed here.",
    corrected: "Corrected by the dispatcher",
  },
};
