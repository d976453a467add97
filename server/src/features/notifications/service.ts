import { eq, isNull, max, sql } from "drizzle-orm";
import type { Database } from "../../db/database";
import type { Context } from "../../http/route";
import { enqueueJob } from "../../jobs/job";
import { sendEmailJob } from "../../jobs/sendEmail";
import { users, type Language } from "../account/tables";
import { ALL_USERS, WAKE_CHANNEL, wakeSockets } from "./channel";
import { notifications, type NotificationKind } from "./tables";

export interface NotificationText {
  title: string;
  body: string;
}

export interface UserNotification {
  userId: string;
  kind: NotificationKind;
  targetId: string;
  /** Without text, the notification only refreshes the app's screens. */
  text?: Record<Language, NotificationText>;
}

type NotificationContext = Pick<Context, "db" | "now">;

export function isAlertEnabled(user: typeof users.$inferSelect, kind: NotificationKind): boolean {
  return {
    claim: user.isClaimAlertEnabled,
    roadside: user.isRoadsideAlertEnabled,
    quote: user.isQuoteAlertEnabled,
    inbox: user.isInboxAlertEnabled,
    policy: true,
  }[kind];
}

/** Call this with the transaction that causes the notification. Claim alerts also go by e-mail. */
export async function notifyUser(
  { db, now }: NotificationContext,
  { userId, kind, targetId, text }: UserNotification,
): Promise<void> {
  // The row lock makes sequence order equal commit order, so a cursor never skips a notification.
  const [user] = await db
    .update(users)
    .set({ notificationSequence: sql`${users.notificationSequence} + 1` })
    .where(eq(users.id, userId))
    .returning();
  if (!user) return;

  const { title, body } = text?.[user.language] ?? { title: "", body: "" };
  const isSilent = !text || !isAlertEnabled(user, kind);
  await db
    .insert(notifications)
    .values({ userId, sequence: user.notificationSequence, kind, targetId, title, body, isSilent, createdAt: now });
  if (kind === "claim" && !isSilent) await enqueueJob(db, sendEmailJob, { to: user.email, subject: title, text: body });
  await wakeSockets(db, userId);
}

/** The set-based form of `notifyUser` without text. A user with several targets gets the notification of one. */
export async function notifyUsersSilently(
  { db, now }: NotificationContext,
  kind: NotificationKind,
  targets: Pick<UserNotification, "userId" | "targetId">[],
): Promise<void> {
  await db.execute(sql`
    with recipients as (
      update users set notification_sequence = notification_sequence + 1
      from jsonb_to_recordset(${JSON.stringify(targets)}) as targets("userId" uuid, "targetId" uuid)
      where users.id = targets."userId"
      returning users.id as user_id, notification_sequence, targets."targetId" as target_id
    ), inserted as (
      insert into notifications (user_id, sequence, kind, target_id, title, body, is_silent, created_at)
      select user_id, notification_sequence, ${kind}, target_id, '', '', true, ${now} from recipients
    )
    select count(pg_notify(${WAKE_CHANNEL}, user_id::text)) from recipients`);
}

export async function getBroadcastSequence(db: Database): Promise<number> {
  const [latest] = await db
    .select({ sequence: max(notifications.sequence) })
    .from(notifications)
    .where(isNull(notifications.userId));
  return latest?.sequence ?? 0;
}

/** Writes one row for all users. Call this with the transaction that causes the notification. */
export async function notifyAllUsers(
  { db, now }: NotificationContext,
  broadcast: NotificationText & { kind: NotificationKind; targetId: string; isSilent: boolean },
): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('broadcast_sequence'))`);
  await db
    .insert(notifications)
    .values({ ...broadcast, sequence: (await getBroadcastSequence(db)) + 1, createdAt: now });
  await wakeSockets(db, ALL_USERS);
}
