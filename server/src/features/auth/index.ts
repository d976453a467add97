import type { Feature } from "../feature";
import { deleteExpiredTokensJob } from "./accessTokens";

export const authFeature: Feature = { routes: [], jobs: [deleteExpiredTokensJob] };
