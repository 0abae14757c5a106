import { accountRoutes } from "./accounts/routes";
import { chatFeature } from "./chat/feature";
import { feedRoutes } from "./feed/routes";
import { fleetRoutes } from "./fleet/routes";
import { healthRoutes } from "./http/health-routes";
import { placeRoutes } from "./places/routes";
import { incidentRoutes } from "./incidents/routes";
import { photoRoutes } from "./photos/routes";
import { pingRoutes } from "./pings/routes";
import { reportRoutes } from "./reports/routes";
import type { Feature } from "./services";
import { taskRoutes } from "./tasks/routes";

export const FEATURES: readonly Feature[] = [
  healthRoutes,
  accountRoutes,
  fleetRoutes,
  taskRoutes,
  photoRoutes,
  reportRoutes,
  pingRoutes,
  incidentRoutes,
  feedRoutes,
  placeRoutes,
  chatFeature,
];
