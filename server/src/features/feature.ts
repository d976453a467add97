import type { Route } from "../http/route";
import type { Job } from "../jobs/job";

export interface Feature {
  routes: Route[];
  jobs?: Job<unknown>[];
}
