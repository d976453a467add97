import type { Feature } from "../feature";
import { insurerLocationStaffRoutes } from "./staffRoutes";

export const insurerLocationsFeature: Feature = { routes: insurerLocationStaffRoutes };
