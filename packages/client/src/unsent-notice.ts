// Once location sharing stops, nothing keeps the app alive, and a report left behind may wait for hours.
import { text } from "@haulpost/core";
import type { Notices } from "./device";
import type { DriverSession } from "./driver-session";
import type { Connection } from "./link/connection";
import type { Sharing } from "./tracker/tracker";

const TARGET = { topic: "unsent" } as const;
// What goes within this time needs no notice.
const GRACE_MS = 30_000;

/** Whether the OS's location updates keep the queue going with the app out of sight. */
export const sendsInBackground = (sharing: Sharing): boolean => sharing === "on" || sharing === "searching";

/** Tells a driver who leaves the app with reports unsent, and takes it back when they go. Returns how to stop. */
export function announceUnsent(
  { outbox, tracker }: DriverSession,
  connection: Connection,
  notices: Notices,
): () => void {
  let announced: number | null = null;

  function follow(): void {
    const { isForeground, hasScreen } = connection.store.getState();
    const isAttended = isForeground || sendsInBackground(tracker.store.getState().sharing);
    const count = isAttended ? 0 : outbox.store.getState().pendingCount;
    if (count === 0 && announced !== 0) notices.clear(TARGET);
    // A run with no screen does not repeat what was said as the driver left.
    if (count > 0 && !announced && hasScreen) {
      const { title, body } = text.device.unsent;
      notices.showLater({ title: title(count), body, target: TARGET }, GRACE_MS);
    }
    announced = count;
  }

  follow();
  const stops = [connection, outbox, tracker].map(({ store }) => store.subscribe(follow));
  return () => {
    stops.forEach((stop) => stop());
    notices.clear(TARGET);
  };
}
