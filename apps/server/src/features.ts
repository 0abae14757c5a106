import { accountRoutes } from "./accounts/routes";
import { feedRoutes } from "./feed/routes";
import { fleetRoutes } from "./fleet/routes";
import { healthRoutes } from "./http/health-routes";
import { placeRoutes } from "./places/routes";
import type { Feature } from "./services";

export const FEATURES: readonly Feature[] = [
  healthRoutes,
  accountRoutes,
  fleetRoutes,
  feedRoutes,
  placeRoutes,
];
