import type { Feature } from "../feature";
import { surveySlotRoutes } from "./routes";
import { surveySlotStaffRoutes } from "./staffRoutes";

export const surveySlotsFeature: Feature = { routes: [...surveySlotRoutes, ...surveySlotStaffRoutes] };
