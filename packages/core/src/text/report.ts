// The status form, and the photos and position that any report carries.
import type { WeightPlan } from "../rules/weight";
import type { FigureField, Figures } from "../wire/figures";
import type { ReportStatus } from "../wire/statuses";
import { formatKg, formatKm } from "./format";

export const report = {
  fields: {
    weightKg: { label: "Weight", unit: "kg" },
    waybillNo: { label: "Waybill number", unit: "" },
    odometerKm: { label: "Odometer", unit: "km" },
    fuelLevelPct: { label: "Fuel level", unit: "%" },
  } satisfies Record<FigureField, { label: string; unit: string }>,

  /** Under each field: what the typed text was read as, and what to hold it against. */
  echo: {
    weight: (kg: number | null, plannedKg: number): string =>
      kg === null
        ? `Planned ${formatKg(plannedKg)}`
        : `Reads as ${formatKg(kg)} · planned ${formatKg(plannedKg)}`,
    odometer(km: number | null, lastKm: number | null): string | null {
      if (lastKm === null) return km === null ? null : `Reads as ${formatKm(km)}`;
      if (km === null || km < lastKm) return `Last reading ${formatKm(lastKm)}`;
      return `Reads as ${formatKm(km)} · ${formatKm(km - lastKm)} since the last reading`;
    },
    fuel: (percent: number | null): string =>
      percent === null ? "0 is empty and 100 is full" : `Reads as ${percent}%`,
  },

  /** A report's figures on one line. Empty when it has none. */
  figures: ({ weightKg, waybillNo, odometerKm, fuelLevelPct }: Figures): string =>
    Object.values({
      weightKg: weightKg != null && formatKg(weightKg),
      waybillNo: waybillNo != null && `Waybill ${waybillNo}`,
      odometerKm: odometerKm != null && formatKm(odometerKm),
      fuelLevelPct: fuelLevelPct != null && `Fuel ${fuelLevelPct}%`,
    } satisfies Record<FigureField, string | false>)
      .filter(Boolean)
      .join(" · "),

  /** What is being confirmed, for the statuses that have no fields. */
  questions: {
    accepted: { title: "Take this task?", hint: "The dispatcher sees your position until it is completed." },
    en_route_to_loading: { title: "Setting off to load?", hint: "Report again when you arrive." },
    en_route_to_unloading: { title: "Setting off to unload?", hint: "All the cargo is aboard." },
    returning: { title: "Heading back?", hint: "All the cargo is delivered." },
    completed: { title: "Finish this task?", hint: "Your position is then no longer shared for it." },
  } as Partial<Record<ReportStatus, { title: string; hint: string }>>,
  final: "Only the dispatcher can undo a status.",

  send: (status: string): string => `Send “${status}”`,
  resend: "Send again",
  correcting: {
    title: "This report was not accepted.",
    keepsTime: (time: string): string => `This report keeps its original time, ${time}.`,
  },
  notSent: "Not sent.",
  draftUnsaved: "The phone can’t save this form as you type. Keep the app open until you have sent it.",
  closed: { title: "This status can’t be sent", back: "Back to the task" },
  unsentForm: {
    title: (status: string): string => `“${status}” was not sent`,
    hint: "The dispatcher does not have what you entered.",
    incident: "Incident",
    message: (taskNumber: string | undefined, name: string, entries: string[]): string =>
      [`I could not send “${name}”${taskNumber ? ` for task ${taskNumber}` : ""}.`, ...entries].join("\n"),
  },
  discard: {
    action: "Discard the draft",
    question: "Discard this draft?",
    message: "It has not been sent. What you entered is deleted, with any photos.",
    confirm: "Discard",
  },
  keptUntilApproved:
    "Nothing has been deleted. Pending reports go by themselves if your account is approved again.",
  reuse: {
    otherStop: (address = "another stop"): string => `Entered for ${address}:`,
    otherTruck: "Entered for another truck:",
    action: "Use in this report",
  },
  farFromStop: (distance: string): string => `You are ${distance} from this stop.`,
  comment: { add: "Add a comment", label: "Comment", hint: "Optional: damage, a shortage, a long wait." },

  unlikelyWeight: {
    title: (kg: number): string => `Is ${formatKg(kg)} right?`,
    message: ({ plannedKg, expectedKg }: WeightPlan): string =>
      expectedKg === null || expectedKg === plannedKg
        ? `The planned mass is ${formatKg(plannedKg)}.`
        : `By the reports so far, ${formatKg(expectedKg)} is still aboard.`,
    cancel: "Change the weight",
  },

  odometerJump: {
    title: (km: number): string => `${formatKm(km)} since the last reading?`,
    message: (km: number, lastKm: number): string =>
      `You entered ${formatKm(km)}, and the vehicle’s last reading is ${formatKm(lastKm)}.`,
    confirm: "Yes, send it",
    cancel: "Change the reading",
  },

  writeToDispatcher: "Write to the dispatcher",
  odometerMessage: (taskNumber: string, km: number, lastKm: number, when: string | null): string =>
    `Task ${taskNumber}: my odometer ${when ? `showed ${formatKm(km)} (${when})` : `shows ${formatKm(km)}`}, but the vehicle’s last reading is ${formatKm(lastKm)}. Please correct that reading.`,

  position: {
    found: (time: string): string => `Position found · ${time}`,
    searching: "Finding your position. You can send without it.",
    missing: "No position. This will be sent without coordinates.",
  },
};
