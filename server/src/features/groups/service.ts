import { and, eq, gt } from "drizzle-orm";
import { getOnlyRow, type Database } from "../../db/database";
import { ApiError, createFieldError, createNotFoundError } from "../../http/errors";
import type { Context } from "../../http/route";
import { users } from "../account/tables";
import { generateInvite } from "./inviteCodes";
import { buildMembershipCondition, deleteMembership, lockGroupAsMember } from "./membership";
import type { GroupView } from "./schemas";
import { getActiveShareUntil } from "./sharing";
import { friendGroups, memberships, type FriendGroup } from "./tables";

const MAX_MEMBER_COUNT = 20;
const MAX_GROUP_COUNT_PER_USER = 20;

type DriverContext = Pick<Context, "db" | "now"> & { userId: string };

export async function getGroupView({ db, now, userId }: DriverContext, groupId: string): Promise<GroupView> {
  const rows = await db
    .select({ group: friendGroups, membership: memberships, name: users.name })
    .from(memberships)
    .innerJoin(friendGroups, eq(friendGroups.id, memberships.groupId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.groupId, groupId))
    .orderBy(memberships.joinedAt, memberships.userId);
  const group = rows.find(({ membership }) => membership.userId === userId)?.group;
  if (!group) throw createNotFoundError("Group", groupId);

  const members = rows.map(({ membership, name }) => {
    const { lastLat: lat, lastLng: lng, lastAt: at } = membership;
    const shareUntil = getActiveShareUntil(membership, now);
    return {
      userId: membership.userId,
      name,
      isOwner: membership.userId === group.ownerId,
      isSelf: membership.userId === userId,
      shareUntil,
      position: shareUntil && lat !== null && lng !== null && at ? { lat, lng, at } : null,
    };
  });
  return { ...group, maxMemberCount: MAX_MEMBER_COUNT, members, serverTime: now };
}

async function insertMembership({ db, now, userId }: DriverContext, groupId: string): Promise<void> {
  if ((await db.$count(memberships, eq(memberships.userId, userId))) >= MAX_GROUP_COUNT_PER_USER) {
    throw new ApiError(409, "too_many_groups", `User is at the group limit: limit=${MAX_GROUP_COUNT_PER_USER}`);
  }
  await db.insert(memberships).values({ groupId, userId, joinedAt: now });
}

/** Returns the group's ID. */
export function createGroup(context: DriverContext, name: string): Promise<string> {
  const { now, userId } = context;
  return context.db.transaction(async (db) => {
    const values = { name, ownerId: userId, createdAt: now, ...(await generateInvite({ db, now })) };
    const group = getOnlyRow(await db.insert(friendGroups).values(values).returning());
    await insertMembership({ db, now, userId }, group.id);
    return group.id;
  });
}

/** Returns the group's ID. Joining again changes nothing. */
export function joinGroup(context: DriverContext, code: string): Promise<string> {
  const { now, userId } = context;
  return context.db.transaction(async (db) => {
    const [group] = await db
      .select()
      .from(friendGroups)
      .where(and(eq(friendGroups.inviteCode, code), gt(friendGroups.inviteExpiresAt, now)))
      .for("update");
    if (!group) throw createFieldError("code", "invalid_invite_code", "Invite code is unknown or expired");
    if (await db.$count(memberships, buildMembershipCondition({ groupId: group.id, userId }))) return group.id;
    if ((await db.$count(memberships, eq(memberships.groupId, group.id))) >= MAX_MEMBER_COUNT) {
      throw createFieldError("code", "group_full", `Group is at the member limit: limit=${MAX_MEMBER_COUNT}`);
    }
    await insertMembership({ db, now, userId }, group.id);
    return group.id;
  });
}

export function leaveGroup({ db, userId }: DriverContext, groupId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    await deleteMembership(transaction, await lockGroupAsMember(transaction, { groupId, userId }), userId);
  });
}

async function lockGroupAsOwner(db: Database, groupId: string, userId: string): Promise<FriendGroup> {
  const group = await lockGroupAsMember(db, { groupId, userId });
  if (group.ownerId !== userId) throw new ApiError(403, "not_group_owner", `User does not own group: id=${groupId}`);
  return group;
}

async function replaceInvite(db: Database, groupId: string, now: Date): Promise<void> {
  const invite = await generateInvite({ db, now });
  await db.update(friendGroups).set(invite).where(eq(friendGroups.id, groupId));
}

export function renewInvite({ db, now, userId }: DriverContext, groupId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockGroupAsOwner(transaction, groupId, userId);
    await replaceInvite(transaction, groupId, now);
  });
}

/** Also replaces the invite code, which the removed member knows. */
export function removeMember({ db, now, userId }: DriverContext, groupId: string, memberId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    const group = await lockGroupAsOwner(transaction, groupId, userId);
    if (!(await transaction.$count(memberships, buildMembershipCondition({ groupId, userId: memberId })))) {
      throw createNotFoundError("Group member", memberId);
    }
    await deleteMembership(transaction, group, memberId);
    await replaceInvite(transaction, groupId, now);
  });
}
