import type { OutboxItem } from "@haulpost/client";

/** Whether only the network holds a report back, and nothing that the driver must do first. */
export const canGo = (item: OutboxItem): boolean =>
  item.syncState === "pending" && (item.kind === "incident" || item.waitsFor === null);
