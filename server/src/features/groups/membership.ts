import { and, eq, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database";
import { createNotFoundError } from "../../http/errors";
import type { Context } from "../../http/route";
import { friendGroups, memberships, type FriendGroup } from "./tables";

export interface MembershipKey {
  groupId: string;
  userId: string;
}

export function buildMembershipCondition({ groupId, userId }: MembershipKey): SQL | undefined {
  return and(eq(memberships.groupId, groupId), eq(memberships.userId, userId));
}

/** Every change to a group's members or owner takes this row lock first. A non-member gets a 404. */
export async function lockGroupAsMember(db: Database, key: MembershipKey): Promise<FriendGroup> {
  const [group] = await db.select().from(friendGroups).where(eq(friendGroups.id, key.groupId)).for("update");
  const isMember = (await db.$count(memberships, buildMembershipCondition(key))) > 0;
  if (!group || !isMember) throw createNotFoundError("Group", key.groupId);
  return group;
}

/** Ownership passes to the member who joined first, and an empty group is deleted. `group` must be locked. */
export async function deleteMembership(db: Database, group: FriendGroup, userId: string): Promise<void> {
  await db.delete(memberships).where(buildMembershipCondition({ groupId: group.id, userId }));
  if (group.ownerId !== userId) return;

  const [successor] = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.groupId, group.id))
    .orderBy(memberships.joinedAt, memberships.userId)
    .limit(1);
  if (successor) await db.update(friendGroups).set({ ownerId: successor.userId }).where(eq(friendGroups.id, group.id));
  else await db.delete(friendGroups).where(eq(friendGroups.id, group.id));
}

export async function lockGroupsOfMember(db: Database, userId: string): Promise<FriendGroup[]> {
  const rows = await db
    .select({ group: friendGroups })
    .from(friendGroups)
    .innerJoin(memberships, eq(memberships.groupId, friendGroups.id))
    .where(eq(memberships.userId, userId))
    .orderBy(friendGroups.id)
    .for("update", { of: friendGroups });
  return rows.map(({ group }) => group);
}

/** Call this in the transaction that deletes the account. */
export async function leaveAllGroups({ db }: Pick<Context, "db">, userId: string): Promise<void> {
  for (const group of await lockGroupsOfMember(db, userId)) await deleteMembership(db, group, userId);
}
