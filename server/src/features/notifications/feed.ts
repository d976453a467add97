import { subDays } from "date-fns";
import { and, desc, eq, gt, isNull, lt, isNotNull, or } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "../../db/database";
import type { Job } from "../../jobs/job";
import { users } from "../account/tables";
import { getBroadcastSequence, isAlertEnabled } from "./service";
import { NOTIFICATION_KINDS, notifications } from "./tables";

// A device that missed more than this gets the newest ones; its screens load the rest.
const MAX_BATCH_SIZE = 50;
const RETENTION_DAYS = 30;

/** `<user sequence>.<broadcast sequence>`. */
export const feedCursorSchema = z.string().regex(/^\d{1,9}\.\d{1,9}$/);

export const notificationBatchSchema = z
  .object({
    notifications: z.array(
      z
        .object({
          id: z.string(),
          kind: z.enum(NOTIFICATION_KINDS),
          targetId: z.string(),
          title: z.string(),
          body: z.string(),
          isSilent: z.boolean(),
        })
        .meta({ id: "PushNotification" }),
    ),
    cursor: z.string(),
  })
  .meta({ id: "NotificationBatch" });

export type NotificationBatch = z.infer<typeof notificationBatchSchema>;

/** Returns the notifications after `cursor`, oldest first. Without a cursor, the feed starts at the present. */
export async function readNotificationFeed(db: Database, userId: string, cursor?: string): Promise<NotificationBatch> {
  if (!cursor) {
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    return { notifications: [], cursor: `${user?.notificationSequence ?? 0}.${await getBroadcastSequence(db)}` };
  }

  let [userSequence = 0, broadcastSequence = 0] = cursor.split(".").map(Number);
  const rows = await db
    .select({ notification: notifications, user: users })
    .from(notifications)
    .innerJoin(users, eq(users.id, userId))
    .where(
      or(
        and(eq(notifications.userId, userId), gt(notifications.sequence, userSequence)),
        and(isNull(notifications.userId), gt(notifications.sequence, broadcastSequence)),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.sequence))
    .limit(MAX_BATCH_SIZE);

  for (const { notification } of rows) {
    if (notification.userId) userSequence = Math.max(userSequence, notification.sequence);
    else broadcastSequence = Math.max(broadcastSequence, notification.sequence);
  }
  return notificationBatchSchema.parse({
    notifications: rows.reverse().map(({ notification, user }) => ({
      ...notification,
      isSilent: notification.isSilent || !isAlertEnabled(user, notification.kind),
    })),
    cursor: `${userSequence}.${broadcastSequence}`,
  });
}

export const deleteOldNotificationsJob: Job<void> = {
  name: "delete_old_notifications",
  schedule: "30 19 * * *",
  async run({ db, clock }) {
    // Broadcasts stay, because the latest one holds their sequence.
    await db
      .delete(notifications)
      .where(
        and(isNotNull(notifications.userId), lt(notifications.createdAt, subDays(clock.getTime(), RETENTION_DAYS))),
      );
  },
};
