import type { Feature } from "../feature";
import { policyRoutes } from "./routes";

export const policiesFeature: Feature = { routes: policyRoutes };
