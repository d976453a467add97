import { z } from "zod";

export const groupSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    memberCount: z.number(),
    /** The end of the caller's own sharing. Null while it is off. */
    shareUntil: z.date().nullable(),
  })
  .meta({ id: "GroupSummary" });

const groupMemberSchema = z
  .object({
    userId: z.string(),
    name: z.string(),
    isOwner: z.boolean(),
    isSelf: z.boolean(),
    /** Null while sharing is off. A client drops `position` at this time. */
    shareUntil: z.date().nullable(),
    position: z.object({ lat: z.number(), lng: z.number(), at: z.date() }).nullable(),
  })
  .meta({ id: "GroupMember" });

export const groupSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    inviteCode: z.string(),
    inviteExpiresAt: z.date(),
    maxMemberCount: z.number(),
    members: z.array(groupMemberSchema),
    /** Lets a phone with a wrong clock drop positions at the right time. */
    serverTime: z.date(),
  })
  .meta({ id: "Group" });

export type GroupView = z.input<typeof groupSchema>;
