import type { Feature } from "../feature";
import { staffSessionRoutes } from "./staffRoutes";

export const staffFeature: Feature = { routes: staffSessionRoutes };
