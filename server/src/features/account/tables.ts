import { boolean, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";

export const LANGUAGES = ["en", "id"] as const;
export type Language = (typeof LANGUAGES)[number];

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  /** In lower case. */
  email: text().notNull().unique(),
  name: text().notNull(),
  /** In E.164. */
  phone: text().notNull(),
  passwordHash: text(),
  language: text({ enum: LANGUAGES }).notNull(),
  isClaimAlertEnabled: boolean().notNull().default(true),
  isRoadsideAlertEnabled: boolean().notNull().default(true),
  isQuoteAlertEnabled: boolean().notNull().default(true),
  isInboxAlertEnabled: boolean().notNull().default(true),
  /** The `sequence` of the user's latest notification. */
  notificationSequence: integer().notNull().default(0),
  createdAt: instant().notNull(),
});

export type User = typeof users.$inferSelect;
