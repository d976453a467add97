import type { Feature } from "../feature";
import { groupRoutes } from "./routes";
import { eraseExpiredPositionsJob } from "./sharing";
import { sharingRoutes } from "./sharingRoutes";

export const groupsFeature: Feature = { routes: [...groupRoutes, ...sharingRoutes], jobs: [eraseExpiredPositionsJob] };
