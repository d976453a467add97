import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { LANGUAGES, users } from "../account/tables";

export const accessTokens = pgTable(
  "access_tokens",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const ANONYMOUS_CODE_PURPOSES = ["sign_in", "sign_up", "password_reset"] as const;
const CODE_PURPOSES = [...ANONYMOUS_CODE_PURPOSES, "account_deletion"] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

/** The latest code request for each address and purpose. */
export const oneTimeCodes = pgTable(
  "one_time_codes",
  {
    email: text().notNull(),
    purpose: text({ enum: CODE_PURPOSES }).notNull(),
    /** Changes with each request, so that the job of an earlier request sends nothing. */
    requestId: uuid().notNull().unique(),
    /** The language of the e-mail if the address has no account. */
    language: text({ enum: LANGUAGES }).notNull(),
    /** Null until the job sends a code, and if the address does not qualify for one. */
    codeHmac: text(),
    attemptCount: integer().notNull(),
    requestedAt: instant().notNull(),
    sentAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose] })],
);
