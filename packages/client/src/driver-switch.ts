import mitt from "mitt";
import type { Account } from "./context";
import type { Device } from "./device";
import { type DriverData, type OpenDriver, openDriverData } from "./driver-data";
import type { Events } from "./events";

export interface DriverSwitch extends OpenDriver {
  open(account: Account): Promise<void>;
  shut(): void;
}

/** A driver's data is read once and then kept, so a request that outlives a sign-out lands where it began. */
export function createDriverSwitch(device: Device): DriverSwitch {
  const events: Events = mitt();
  const opened = new Map<string, DriverData>();
  let current: DriverData | null = null;

  function switchTo(data: DriverData | null): void {
    current = data;
    events.emit("driver");
  }

  return {
    events,
    current: () => current,
    shut: () => switchTo(null),
    async open(account) {
      const data = opened.get(account.userId) ?? (await openDriverData({ account, device, events }));
      opened.set(account.userId, data);
      switchTo(data);
      void data.queue.pings.reread();
    },
  };
}
