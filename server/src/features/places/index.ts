import type { Feature } from "../feature";
import { placeRoutes } from "./routes";

export const placesFeature: Feature = { routes: placeRoutes };
