import type { Route } from "../http/route";
import type { Job } from "../jobs/job";
import { sendEmailJob } from "../jobs/sendEmail";
import { accountFeature } from "./account";
import { authFeature } from "./auth";
import { claimProcessingFeature } from "./claimProcessing";
import { claimsFeature } from "./claims";
import { contentFeature } from "./content";
import type { Feature } from "./feature";
import { feedbackFeature } from "./feedback";
import { groupsFeature } from "./groups";
import { healthFeature } from "./health";
import { insurerLocationsFeature } from "./insurerLocations";
import { notificationsFeature } from "./notifications";
import { photosFeature } from "./photos";
import { placesFeature } from "./places";
import { policiesFeature } from "./policies";
import { quotesFeature } from "./quotes";
import { deleteExpiredRateLimitsJob } from "./rateLimits/service";
import { roadsideFeature } from "./roadside";
import { staffFeature } from "./staff";
import { surveySlotsFeature } from "./surveySlots";
import { syncFeature } from "./sync";
import { vehiclesFeature } from "./vehicles";

const features: Feature[] = [
  healthFeature,
  authFeature,
  accountFeature,
  staffFeature,
  notificationsFeature,
  photosFeature,
  vehiclesFeature,
  feedbackFeature,
  policiesFeature,
  quotesFeature,
  insurerLocationsFeature,
  surveySlotsFeature,
  claimsFeature,
  claimProcessingFeature,
  syncFeature,
  roadsideFeature,
  groupsFeature,
  placesFeature,
  contentFeature,
];

export const routes: Route[] = features.flatMap((feature) => feature.routes);

export const jobs: Job<unknown>[] = [
  sendEmailJob,
  deleteExpiredRateLimitsJob,
  ...features.flatMap((feature) => feature.jobs ?? []),
];
