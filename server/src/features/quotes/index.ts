import type { Feature } from "../feature";
import { quoteRoutes } from "./routes";
import { quoteStaffRoutes } from "./staffRoutes";

export const quotesFeature: Feature = { routes: [...quoteRoutes, ...quoteStaffRoutes] };
