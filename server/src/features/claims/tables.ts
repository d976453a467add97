import { bigint, boolean, date, doublePrecision, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, money } from "../../db/columns";
import { TIME_ZONES } from "../../domain/calendar";
import { users } from "../account/tables";
import { insurerLocations } from "../insurerLocations/tables";
import { policies } from "../policies/tables";
import { staffAccounts } from "../staff/tables";
import { surveySlots } from "../surveySlots/tables";

export const INCIDENT_TYPES = ["collision", "theft", "flood", "other"] as const;

export const CLAIM_STATUSES = [
  "submitted",
  "survey_scheduled",
  "surveyed",
  "approved",
  "rejected",
  "in_repair",
  "repair_done",
  "closed",
] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export const claims = pgTable(
  "claims",
  {
    id: uuid().primaryKey(),
    claimNumber: text().notNull().unique(),
    /** Null after the account is deleted. The claimant columns then identify the driver. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    claimantName: text().notNull(),
    claimantEmail: text().notNull(),
    claimantPhone: text().notNull(),
    policyId: uuid()
      .notNull()
      .references(() => policies.id),
    plate: text().notNull(),
    incidentAt: instant().notNull(),
    incidentTimeZone: text({ enum: TIME_ZONES }).notNull(),
    incidentDate: date().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    type: text({ enum: INCIDENT_TYPES }).notNull(),
    description: text().notNull(),
    viaApp: boolean().notNull().default(true),
    status: text({ enum: CLAIM_STATUSES }).notNull(),
    surveySlotId: uuid().references(() => surveySlots.id),
    workshopId: uuid().references(() => insurerLocations.id),
    repairEta: date(),
    approvedAmount: money(),
    deductible: money().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt, table.id), index().on(table.surveySlotId)],
);

export const claimEvents = pgTable(
  "claim_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    claimId: uuid()
      .notNull()
      .references(() => claims.id),
    status: text({ enum: CLAIM_STATUSES }).notNull(),
    at: instant().notNull(),
    note: text(),
    /** Null when the driver made the change. */
    staffId: uuid().references(() => staffAccounts.id),
  },
  (table) => [index().on(table.claimId)],
);
