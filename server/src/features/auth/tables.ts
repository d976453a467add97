import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { users } from "../account/tables";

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
