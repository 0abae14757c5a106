import { createAccountTables } from "../accounts/tables";
import { createChatTables } from "../chat/tables";
import { createFeedTable } from "../feed/tables";
import { createVehicleTable } from "../fleet/tables";
import { createIncidentTable } from "../incidents/tables";
import { createPhotoTable } from "../photos/tables";
import { createPingTable } from "../pings/tables";
import { createPlaceTables } from "../places/tables";
import { createReportTables } from "../reports/tables";
import { createTaskTables } from "../tasks/tables";
import type { Db, Engine } from "./store";

/** A database's format version is how many of these it has had, so a new one goes at the end. */
export const MIGRATIONS: readonly ((db: Db, engine: Engine) => Promise<void>)[] = [
  createVehicleTable,
  createAccountTables,
  createFeedTable,
  createTaskTables,
  createPhotoTable,
  createReportTables,
  createPingTable,
  createIncidentTable,
  createPlaceTables,
  createChatTables,
];
