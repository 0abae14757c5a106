// The task list and a task's own page.
import type { PointKind } from "../wire/tasks";
import { countOf, formatKg, formatKm, formatMinutes } from "./format";
import { dayNumber, formatDayAndTime, formatMoment, formatTime, formatZone } from "./time";

export interface TimeWindow {
  from: string | null;
  to: string | null;
}

/** In the stop's zone, which is named when the phone's clock shows another time. */
function describeWindow({ from, to }: TimeWindow, now: number, zone: string | null): string | null {
  const named = (times: string, at: string): string =>
    [times, formatZone(at, zone)].filter(Boolean).join(" ");
  if (to === null) return from === null ? null : named(`From ${formatMoment(from, now, zone)}`, from);
  if (from === null) return named(`By ${formatMoment(to, now, zone)}`, to);
  const end =
    dayNumber(from, zone) === dayNumber(to, zone) ? formatTime(to, zone) : formatDayAndTime(to, now, zone);
  return named(`${formatMoment(from, now, zone)} – ${end}`, to);
}

export const tasks = {
  title: "Tasks",
  refresh: "Refresh the tasks",
  loading: "Loading your tasks…",
  stages: { unfinished: "Needs a report", active: "Active", upcoming: "Upcoming", ended: "Recently ended" },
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
  undone: {
    mark: "Undone",
    title: (status: string): string => `Report “${status}” again.`,
    message: "The dispatcher undid it.",
  },
  handover: {
    title: "Handover.",
    message: "Another driver began this task. Their reports are marked in its history.",
  },
  refused: {
    givenBack: {
      title: (count: number, task: string): string => `${countOf(count, "report")} of ${task} can go again`,
      hint: "The dispatcher has taken the change back. A report keeps the time it was made at.",
    },
    withdrawn: {
      title: (count: number, task: string): string =>
        `${countOf(count, "report")} of ${task} came after the change`,
      hint: "The dispatcher has a copy of each.",
    },
    sendAgain: "Send all again",
    remove: "Remove all from this phone",
    removeTitle: (count: number): string => `Remove ${countOf(count, "report")} from the phone?`,
    removeMessage: "Their figures and photos are deleted from this phone. This can’t be undone.",
  },
  call: (phone: string): string => `Call ${phone}`,
  messageAbout: (taskNumber: string): string => `Task ${taskNumber}: `,
  missingOnServer: "The server does not have this task as you saw it. This goes by itself if it comes back.",
  noPhoneApp: "This phone could not start the call.",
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
    returnStop: (number: number): string => `Return · stop ${number}`,
    navigate: "Navigate",
    noMapApp: "No map app on this phone could open the place.",
  },

  pointKinds: { load: "Load", unload: "Unload", return: "Return" } satisfies Record<PointKind, string>,
  window: {
    describe: describeWindow,
    ofStop: (number: number, flag: string): string => `Stop ${number}: ${flag}`,
    ofDeadline: (flag: string): string => `Deadline: ${flag}`,
    closing: (minutes: number): string => `${formatMinutes(minutes)} left`,
    missed: (minutes: number): string => `${formatMinutes(minutes)} late`,
  },
  progress: {
    arrived: (time: string): string => `Arrived ${time}`,
    done: (time: string): string => `Done ${time}`,
  },

  facts: { cargo: "Cargo", truck: "Truck", start: "Start" },
  history: {
    title: "History",
    empty: "Each status you send is listed here.",
    corrected: "Corrected by the dispatcher",
    byOtherDriver: "Reported by the previous driver",
    askToCorrect: "Ask to correct",
    correctionMessage: (taskNumber: string, status: string, facts: string): string =>
      `Task ${taskNumber}: please correct my “${status}” report (${facts}). What is wrong: `,
  },
};
