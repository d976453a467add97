import { sql } from "drizzle-orm";
import type { Context } from "../../http/route";
import { WAKE_CHANNEL } from "../notifications/channel";
import { updatePolicyReminders } from "../sync/policyReminders";

const BATCH_SIZE = 10_000;

export type ChangedPolicy = { id: string; userId: string | null };

/** The set-based form of a silent `notifyUser`, because one import can change every linked policy. */
async function notifyPolicyholders({ db, now }: Context, changedPolicies: ChangedPolicy[]): Promise<void> {
  await db.execute(sql`
    with recipients as (
      update users set notification_sequence = notification_sequence + 1
      from jsonb_to_recordset(${JSON.stringify(changedPolicies)}) as changed(id uuid, "userId" uuid)
      where users.id = changed."userId"
      returning users.id as user_id, notification_sequence, changed.id as policy_id
    ), inserted as (
      insert into notifications (user_id, sequence, kind, target_id, title, body, is_silent, created_at)
      select user_id, notification_sequence, 'policy', policy_id, '', '', true, ${now} from recipients
    )
    select count(pg_notify(${WAKE_CHANNEL}, user_id::text)) from recipients`);
}

/**
 * Updates the renewal reminders and refreshes the apps of the linked accounts. Call it in the transaction of the change.
 * After an unlink, `userId` is the account that lost the policy.
 */
export async function publishPolicyChanges(context: Context, changedPolicies: ChangedPolicy[]): Promise<void> {
  const linkedPolicies = changedPolicies.filter(({ userId }) => userId).map(({ id, userId }) => ({ id, userId }));
  for (let offset = 0; offset < linkedPolicies.length; offset += BATCH_SIZE) {
    const batch = linkedPolicies.slice(offset, offset + BATCH_SIZE);
    await updatePolicyReminders(
      context,
      batch.map(({ id }) => id),
    );
    await notifyPolicyholders(context, batch);
  }
}
