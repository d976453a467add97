import type { Feature } from "../feature";
import { policyImportRoutes } from "./import/staffRoutes";
import { policyRoutes } from "./routes";
import { policyStaffRoutes } from "./staffRoutes";

export const policiesFeature: Feature = { routes: [...policyRoutes, ...policyStaffRoutes, ...policyImportRoutes] };
