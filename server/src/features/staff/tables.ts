import { bigint, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";

export const staffAccounts = pgTable("staff_accounts", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  name: text().notNull(),
  passwordHash: text().notNull(),
  disabledAt: instant(),
  createdAt: instant().notNull(),
});

export const staffSessions = pgTable(
  "staff_sessions",
  {
    tokenHash: text().primaryKey(),
    staffId: uuid()
      .notNull()
      .references(() => staffAccounts.id),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.staffId)],
);

export const auditEntries = pgTable("audit_entries", {
  id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
  staffId: uuid()
    .notNull()
    .references(() => staffAccounts.id),
  operationId: text().notNull(),
  path: text().notNull(),
  createdAt: instant().notNull(),
});
