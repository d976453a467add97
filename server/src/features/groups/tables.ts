import { sql } from "drizzle-orm";
import { check, doublePrecision, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { users } from "../account/tables";
import { accessTokens } from "../auth/tables";

export const friendGroups = pgTable(
  "friend_groups",
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    inviteCode: text().notNull().unique(),
    inviteExpiresAt: instant().notNull(),
    /** Does not cascade: ownership passes on before the account is deleted. */
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export type FriendGroup = typeof friendGroups.$inferSelect;

export const memberships = pgTable(
  "memberships",
  {
    groupId: uuid()
      .notNull()
      .references(() => friendGroups.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    joinedAt: instant().notNull(),
    /** The member shares their position while this is in the future. */
    shareUntil: instant(),
    /** The sign-in that shares. Revoking its token ends the sharing. */
    sharingTokenHash: text().references(() => accessTokens.tokenHash, { onDelete: "set null" }),
    lastLat: doublePrecision(),
    lastLng: doublePrecision(),
    lastAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index().on(table.userId),
    index().on(table.sharingTokenHash),
    index()
      .on(table.shareUntil)
      .where(sql`${table.shareUntil} is not null`),
    check("memberships_position_requires_sharing", sql`${table.shareUntil} is not null or ${table.lastLat} is null`),
  ],
);
