import type { Feature } from "../feature";
import { syncRoutes } from "./routes";

export const syncFeature: Feature = { routes: syncRoutes };
