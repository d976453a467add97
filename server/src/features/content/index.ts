import type { Feature } from "../feature";
import { announceMessagesJob } from "./announcements";
import { articleRoutes } from "./articleRoutes";
import { inboxRoutes } from "./inboxRoutes";
import { contentStaffRoutes } from "./staffRoutes";

export const contentFeature: Feature = {
  routes: [...inboxRoutes, ...articleRoutes, ...contentStaffRoutes],
  jobs: [announceMessagesJob],
};
