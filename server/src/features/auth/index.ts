import type { Feature } from "../feature";
import { deleteExpiredTokensJob } from "./accessTokens";
import { deleteExpiredCodesJob, sendCodeJob } from "./codes";
import { authRoutes } from "./routes";

export const authFeature: Feature = {
  routes: authRoutes,
  jobs: [sendCodeJob, deleteExpiredCodesJob, deleteExpiredTokensJob],
};
