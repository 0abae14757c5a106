import { accountRoutes } from "./accounts/routes";
import { isVisibleToDispatcher, isVisibleToDriver } from "./chat/photo-visibility";
import { checkInRoutes } from "./check-in/routes";
import { erasureRoutes } from "./erasure/routes";
import { feedRoutes } from "./feed/routes";
import { fleetRoutes } from "./fleet/routes";
import { healthRoutes } from "./health-routes";
import { incidentRoutes } from "./incidents/routes";
import { photoRoutes } from "./photos/routes";
import { pingRoutes } from "./pings/routes";
import { placeRoutes } from "./places/routes";
import { isPhotoOfDriversTask } from "./reports/report-photos";
import { reportRoutes } from "./reports/routes";
import type { Feature } from "./services";
import { chatFeature } from "./socket/feature";
import { taskRoutes } from "./tasks/routes";

/** Who may see a photo depends on features that photos cannot import. */
const photoFeature: Feature = (app, services) =>
  photoRoutes(app, {
    ...services,
    isVisibleToDispatcher,
    isVisibleToDriver: async (...asked) =>
      (await isVisibleToDriver(...asked)) || isPhotoOfDriversTask(...asked),
  });

export const FEATURES: readonly Feature[] = [
  healthRoutes,
  accountRoutes,
  fleetRoutes,
  erasureRoutes,
  taskRoutes,
  photoFeature,
  reportRoutes,
  pingRoutes,
  incidentRoutes,
  checkInRoutes,
  feedRoutes,
  placeRoutes,
  chatFeature,
];
