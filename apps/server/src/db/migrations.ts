import type { Engine, MigrationDb } from "./columns";
import { addAttemptAddresses, addErasure, createAccountTables } from "./schema/accounts";
import { addRepliesAndLocations, createChatTables } from "./schema/chat";
import { createCheckInTables } from "./schema/check-in";
import { createFeedTable } from "./schema/feed";
import { createVehicleTable } from "./schema/fleet";
import { createIdentityTables } from "./schema/identity";
import { createIncidentTable } from "./schema/incidents";
import { addPhotoPieces, createPhotoTable } from "./schema/photos";
import { createPingTable, storePingsByArrival } from "./schema/pings";
import { createPlaceTables, indexPlacesByCell } from "./schema/places";
import { addReportFacts } from "./schema/report-facts";
import { createReportTables } from "./schema/reports";
import { createTaskTables } from "./schema/tasks";

/** A database's format version is how many of these it has had, so a new one goes at the end. */
export const MIGRATIONS: readonly ((db: MigrationDb, engine: Engine) => Promise<void>)[] = [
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
  createCheckInTables,
  createIdentityTables,
  addRepliesAndLocations,
  indexPlacesByCell,
  addReportFacts,
  storePingsByArrival,
  addPhotoPieces,
  addAttemptAddresses,
  addErasure,
];
