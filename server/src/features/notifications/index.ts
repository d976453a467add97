import { z } from "zod";
import { defineRoute } from "../../http/route";
import type { Feature } from "../feature";
import { deleteOldNotificationsJob, feedCursorSchema, notificationBatchSchema, readNotificationFeed } from "./feed";

const listNotifications = defineRoute({
  operationId: "listNotifications",
  method: "get",
  path: "/notifications",
  access: "driver",
  query: z.object({ cursor: feedCursorSchema.optional() }),
  result: notificationBatchSchema,
  handle: ({ db, userId, query }) => readNotificationFeed(db, userId, query.cursor),
});

export const notificationsFeature: Feature = { routes: [listNotifications], jobs: [deleteOldNotificationsJob] };
