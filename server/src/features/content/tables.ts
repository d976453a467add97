import { sql } from "drizzle-orm";
import { boolean, check, date, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { users } from "../account/tables";
import { photos } from "../photos/tables";

export const CONTENT_KINDS = ["message", "news", "event"] as const;

/** Inbox messages, news and events. One row serves every user. */
export const contentItems = pgTable(
  "content_items",
  {
    id: uuid().primaryKey(),
    kind: text({ enum: CONTENT_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    imageId: uuid().references(() => photos.id, { onDelete: "set null" }),
    /** Null in a draft, and in the future for a scheduled item. */
    publishedAt: instant(),
    expiresAt: instant(),
    eventDate: date(),
    city: text(),
    venue: text(),
    /** Whether the notification for a message has been sent. */
    isAnnounced: boolean().notNull().default(false),
    /** Incremented by each edit, to detect concurrent edits. */
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.kind, table.publishedAt, table.id),
    index().on(table.eventDate, table.id),
    index().on(table.createdAt, table.id),
    index().on(table.imageId),
    index().using("gin", table.title.op("gin_trgm_ops")),
    check("content_items_event_has_date", sql`(${table.kind} = 'event') = (${table.eventDate} is not null)`),
  ],
);

/** Exists only once the user has read or deleted the message. */
export const inboxStates = pgTable(
  "inbox_states",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    messageId: uuid()
      .notNull()
      .references(() => contentItems.id, { onDelete: "cascade" }),
    readAt: instant(),
    isDeleted: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.messageId] }), index().on(table.messageId)],
);

export type ContentItem = typeof contentItems.$inferSelect;
