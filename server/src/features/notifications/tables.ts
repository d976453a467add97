import { boolean, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { users } from "../account/tables";

export const NOTIFICATION_KINDS = ["claim", "roadside", "quote", "inbox", "policy"] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notifications = pgTable(
  "notifications",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null in a broadcast to every user. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    /** Counts per user, and separately for broadcasts, in commit order. */
    sequence: integer().notNull(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    targetId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** A silent notification refreshes the app's screens without an alert. */
    isSilent: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.userId, table.sequence).nullsNotDistinct()],
);
