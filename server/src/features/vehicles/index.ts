import type { Feature } from "../feature";
import { vehicleRoutes } from "./routes";

export const vehiclesFeature: Feature = { routes: vehicleRoutes };
