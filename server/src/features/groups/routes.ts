import { count, desc, eq } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { createNormalizedSchema, createTextSchema, idParamsSchema, idSchema } from "../../http/schemas";
import { consumeRateLimit, type RateLimit } from "../rateLimits/service";
import { normalizeInviteCode } from "./inviteCodes";
import { groupSchema, groupSummarySchema } from "./schemas";
import { createGroup, getGroupView, joinGroup, leaveGroup, removeMember, renewInvite } from "./service";
import { getActiveShareUntil } from "./sharing";
import { friendGroups, memberships } from "./tables";

const JOIN_LIMIT_PER_USER: RateLimit = { name: "group_join_user", maxAttempts: 10, windowSeconds: 900 };
// High, because mobile carriers put many subscribers behind one address.
const JOIN_LIMIT_PER_ADDRESS: RateLimit = { name: "group_join_address", maxAttempts: 200, windowSeconds: 900 };

const listFriendGroups = defineRoute({
  operationId: "listFriendGroups",
  method: "get",
  path: "/groups",
  access: "driver",
  result: z.array(groupSummarySchema),
  async handle({ db, now, userId }) {
    const members = alias(memberships, "members");
    const groups = await db
      .select({
        id: friendGroups.id,
        name: friendGroups.name,
        memberCount: count(),
        shareUntil: memberships.shareUntil,
        sharingTokenHash: memberships.sharingTokenHash,
      })
      .from(memberships)
      .innerJoin(friendGroups, eq(friendGroups.id, memberships.groupId))
      .innerJoin(members, eq(members.groupId, memberships.groupId))
      .where(eq(memberships.userId, userId))
      .groupBy(friendGroups.id, memberships.groupId, memberships.userId)
      .orderBy(desc(memberships.joinedAt));
    return groups.map((group) => ({ ...group, shareUntil: getActiveShareUntil(group, now) }));
  },
});

const createFriendGroup = defineRoute({
  operationId: "createFriendGroup",
  method: "post",
  path: "/groups",
  access: "driver",
  body: z.object({ name: createTextSchema(40) }),
  result: groupSchema,
  status: 201,
  handle: async (context) => getGroupView(context, await createGroup(context, context.body.name)),
});

const joinFriendGroup = defineRoute({
  operationId: "joinFriendGroup",
  method: "post",
  path: "/groups/join",
  access: "driver",
  body: z.object({ code: createNormalizedSchema(normalizeInviteCode, "invalid_invite_code") }),
  result: groupSchema,
  async handle(context) {
    await consumeRateLimit(context, JOIN_LIMIT_PER_USER, context.userId);
    await consumeRateLimit(context, JOIN_LIMIT_PER_ADDRESS, context.request.ip ?? "");
    return getGroupView(context, await joinGroup(context, context.body.code));
  },
});

const getFriendGroup = defineRoute({
  operationId: "getFriendGroup",
  method: "get",
  path: "/groups/:id",
  access: "driver",
  params: idParamsSchema,
  result: groupSchema,
  handle: (context) => getGroupView(context, context.params.id),
});

const renewInviteCode = defineRoute({
  operationId: "renewInviteCode",
  method: "post",
  path: "/groups/:id/invite-code",
  access: "driver",
  params: idParamsSchema,
  handle: (context) => renewInvite(context, context.params.id),
});

const removeGroupMember = defineRoute({
  operationId: "removeGroupMember",
  method: "delete",
  path: "/groups/:id/members/:userId",
  access: "driver",
  params: idParamsSchema.extend({ userId: idSchema }),
  handle: (context) => removeMember(context, context.params.id, context.params.userId),
});

const leaveFriendGroup = defineRoute({
  operationId: "leaveFriendGroup",
  method: "delete",
  path: "/groups/:id/membership",
  access: "driver",
  params: idParamsSchema,
  handle: (context) => leaveGroup(context, context.params.id),
});

export const groupRoutes = [
  listFriendGroups,
  createFriendGroup,
  joinFriendGroup,
  getFriendGroup,
  renewInviteCode,
  removeGroupMember,
  leaveFriendGroup,
];
