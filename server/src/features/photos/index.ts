import type { Feature } from "../feature";
import { photoRoutes } from "./routes";
import { deleteExpiredPhotosJob } from "./service";

export const photosFeature: Feature = { routes: photoRoutes, jobs: [deleteExpiredPhotosJob] };
