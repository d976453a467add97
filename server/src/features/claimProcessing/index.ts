import type { Feature } from "../feature";
import { claimTrackingRoutes } from "./routes";
import { claimProcessingStaffRoutes } from "./staffRoutes";
import { handleStartedSurveysJob } from "./startedSurveysJob";

export const claimProcessingFeature: Feature = {
  routes: [...claimTrackingRoutes, ...claimProcessingStaffRoutes],
  jobs: [handleStartedSurveysJob],
};
