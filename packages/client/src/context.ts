import type { User } from "@haulpost/core";
import type { StoreApi } from "zustand/vanilla";
import type { Device } from "./device";
import type { Connection } from "./link/connection";
import type { Http } from "./link/http";
import type { LinkMeter } from "./link/meter";
import type { Scheduler } from "./link/scheduler";
import type { Log } from "./log";
import type { Records } from "./storage/records";
import type { TrueTime } from "./true-time";

/** What the parts of one driver's session are built from. None of it acts for anyone else. */
export interface DriverContext {
  userId: string;
  /** The driver's record, as last heard from the server. */
  user: StoreApi<User>;
  device: Device;
  log: Log;
  connection: Connection;
  records: Records;
  http: Http;
  scheduler: Scheduler;
  meter: LinkMeter;
  time: TrueTime;
}
