import type { Feature } from "../feature";
import { accountRoutes } from "./routes";

export const accountFeature: Feature = { routes: accountRoutes };
