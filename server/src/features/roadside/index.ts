import type { Feature } from "../feature";
import { roadsideRoutes } from "./routes";
import { roadsideStaffRoutes } from "./staffRoutes";

export const roadsideFeature: Feature = { routes: [...roadsideRoutes, ...roadsideStaffRoutes] };
