import type { Emitter } from "mitt";

/** What changed in a driver's data. Each part of the client redraws its store from these. */
export type Events = Emitter<{
  /** Another driver's data is open, or nobody's. */
  driver: undefined;
  reports: undefined;
  pings: undefined;
  sending: undefined;
  tasks: undefined;
  incidents: undefined;
  drafts: undefined;
}>;
