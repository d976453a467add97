import { subDays } from "date-fns";
import { and, between, desc, eq, isNotNull, isNull, lt, or } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "../../db/database";
import type { Job } from "../../jobs/job";
import { getUser } from "../account/service";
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
  const user = await getUser(db, userId);
  const latestSequences = { user: user.notificationSequence, broadcast: await getBroadcastSequence(db) };
  // It replaces any cursor, also one that is ahead of a database restored from a backup.
  const latestCursor = `${latestSequences.user}.${latestSequences.broadcast}`;
  if (!cursor || cursor === latestCursor) return { notifications: [], cursor: latestCursor };

  const [userSequence = 0, broadcastSequence = 0] = cursor.split(".").map(Number);
  const { sequence } = notifications;
  const rows = await db
    .select()
    .from(notifications)
    .where(
      or(
        and(eq(notifications.userId, userId), between(sequence, userSequence + 1, latestSequences.user)),
        and(isNull(notifications.userId), between(sequence, broadcastSequence + 1, latestSequences.broadcast)),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(sequence))
    .limit(MAX_BATCH_SIZE);

  return notificationBatchSchema.parse({
    notifications: rows.reverse().map((row) => ({ ...row, isSilent: row.isSilent || !isAlertEnabled(user, row.kind) })),
    cursor: latestCursor,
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
