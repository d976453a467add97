import type { Feature } from "../feature";
import { feedbackRoutes } from "./routes";
import { feedbackStaffRoutes } from "./staffRoutes";

export const feedbackFeature: Feature = { routes: [...feedbackRoutes, ...feedbackStaffRoutes] };
