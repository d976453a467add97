import type { Context } from "../../http/route";
import { lockUsers } from "../account/lock";
import { notifyUsersSilently } from "../notifications/service";
import { updatePolicyReminders } from "../sync/policyReminders";

const BATCH_SIZE = 10_000;

export type ChangedPolicy = { id: string; userId: string | null };

/**
 * Updates the renewal reminders and refreshes the apps of the linked accounts. Call it in the transaction of the change,
 * with `changedPolicies` in `userId` order. After an unlink, `userId` is the account that lost the policy.
 */
export async function publishPolicyChanges(context: Context, changedPolicies: ChangedPolicy[]): Promise<void> {
  const targets = changedPolicies.flatMap(({ id, userId }) => (userId ? [{ userId, targetId: id }] : []));
  for (let offset = 0; offset < targets.length; offset += BATCH_SIZE) {
    const batch = targets.slice(offset, offset + BATCH_SIZE);
    const userIds = batch.map(({ userId }) => userId);
    const policyIds = batch.map(({ targetId }) => targetId);
    await lockUsers(context.db, userIds);
    await updatePolicyReminders(context, policyIds);
    await notifyUsersSilently(context, "policy", batch);
  }
}
