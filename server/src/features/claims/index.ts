import type { Feature } from "../feature";
import { claimRoutes } from "./routes";

export const claimsFeature: Feature = { routes: claimRoutes };
