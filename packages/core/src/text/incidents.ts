// Reporting an incident, and its history.
import type { IncidentType } from "../wire/incidents";

export const incidents = {
  types: {
    breakdown: "Breakdown",
    accident: "Accident",
    road_hazard: "Road hazard",
    delay: "Delay",
  } satisfies Record<IncidentType, string>,
  task: (number: string): string => `Task ${number}`,
  form: {
    title: "Incident report",
    type: "What happened?",
    typeMissing: "Choose what happened.",
    emergency: "If anyone is hurt, call the emergency services first.",
    comment: "Comment",
    commentPlaceholder: "What should the dispatcher know?",
    link: "Linked task",
    noTask: "No task",
    taskWithdrawn: "The dispatcher took back the task that was linked. This goes without a task.",
    send: "Send the incident",
    offline: "It is saved, and goes once you are online.",
  },
  history: {
    title: "Incident history",
    empty: "No incidents",
    emptyHint: "Breakdowns, accidents, hazards and delays that you report show here.",
    failed: "Your incidents did not load",
    partial: "Incidents sent earlier may be missing here.",
    unsent: "The dispatcher does not have this yet.",
    unsentHint: "It is saved and sends by itself. If it is urgent, call them.",
    noPosition: "No position",
  },
};
