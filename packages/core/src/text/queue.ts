// What waits on the phone, and how each report got on.
import type { SyncState } from "../wire/reports";

export const queue = {
  marks: { pending: "Pending", sent: "Sent", failed: "Failed" } satisfies Record<SyncState, string>,
};
