import { sql } from "drizzle-orm";
import { check, date, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant, money } from "../../db/columns";
import { users } from "../account/tables";

export const COVERAGE_TYPES = ["comprehensive", "total_loss_only"] as const;
export type CoverageType = (typeof COVERAGE_TYPES)[number];

export const POLICY_EXTENSIONS = [
  "flood",
  "earthquake",
  "riot",
  "terrorism",
  "third_party",
  "personal_accident",
] as const;
export type PolicyExtension = (typeof POLICY_EXTENSIONS)[number];

export const policies = pgTable(
  "policies",
  {
    id: uuid().primaryKey().defaultRandom(),
    policyNumber: text().notNull().unique(),
    holderName: text().notNull(),
    plate: text().notNull(),
    /** The account that linked the policy. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    createdAt: instant().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`lower(' ' || policy_number || ' ' || holder_name || ' ' || plate)`),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.plate),
    index().on(table.createdAt, table.id),
    index().using("gin", table.searchText.op("gin_trgm_ops")),
  ],
);

/** A renewal adds a period. Both end dates are covered. */
export const policyPeriods = pgTable(
  "policy_periods",
  {
    id: uuid().primaryKey().defaultRandom(),
    policyId: uuid()
      .notNull()
      .references(() => policies.id),
    startDate: date().notNull(),
    endDate: date().notNull(),
    coverage: text({ enum: COVERAGE_TYPES }).notNull(),
    sumInsured: money().notNull(),
    deductible: money().notNull(),
    extensions: text({ enum: POLICY_EXTENSIONS }).array().notNull(),
  },
  (table) => [
    unique().on(table.policyId, table.startDate),
    check("policy_periods_date_order", sql`${table.startDate} <= ${table.endDate}`),
  ],
);
