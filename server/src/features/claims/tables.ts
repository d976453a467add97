import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, money } from "../../db/columns";
import { TIME_ZONES } from "../../domain/calendar";
import { users } from "../account/tables";
import { insurerLocations } from "../insurerLocations/tables";
import { photos } from "../photos/tables";
import { COVERAGE_TYPES, policies, POLICY_EXTENSIONS } from "../policies/tables";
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

/** What the app asked the driver to photograph. */
export const PHOTO_PROMPTS = [
  "whole_car",
  "close_up",
  "plate",
  "scene",
  "water_level",
  "parking_spot",
  "registration",
  "other",
] as const;

export const CLAIM_EVENT_KINDS = [
  "status_changed",
  "survey_rescheduled",
  "survey_cancelled",
  "repair_updated",
] as const;
export type ClaimEventKind = (typeof CLAIM_EVENT_KINDS)[number];

export const NEXT_ACTORS = ["driver", "insurer", "workshop", "none"] as const;
export type NextActor = (typeof NEXT_ACTORS)[number];

export const NEXT_ACTIONS = [
  "book_survey",
  "attend_survey",
  "record_survey",
  "send_documents",
  "review_documents",
  "decide_claim",
  "arrange_repair",
  "finish_repair",
  "collect_car",
  "close_claim",
  "none",
] as const;
export type NextAction = (typeof NEXT_ACTIONS)[number];

export const claimNumberSequence = pgSequence("claim_number_sequence");

export const claims = pgTable(
  "claims",
  {
    id: uuid().primaryKey(),
    claimNumber: text().notNull().unique(),
    /** Identifies the report's content, to tell a retry from another report with the same ID. */
    requestHash: text().notNull(),
    /** Null after the account is deleted. The claimant columns then identify the driver. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    claimantName: text().notNull(),
    claimantEmail: text().notNull(),
    claimantPhone: text().notNull(),
    policyId: uuid()
      .notNull()
      .references(() => policies.id),
    // The policy's terms on the incident date. Later edits to the registry do not change a claim.
    policyNumber: text().notNull(),
    plate: text().notNull(),
    coverage: text({ enum: COVERAGE_TYPES }).notNull(),
    sumInsured: money().notNull(),
    deductible: money().notNull(),
    extensions: text({ enum: POLICY_EXTENSIONS }).array().notNull(),
    incidentAt: instant().notNull(),
    incidentTimeZone: text({ enum: TIME_ZONES }).notNull(),
    incidentDate: date().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    landmark: text(),
    type: text({ enum: INCIDENT_TYPES }).notNull(),
    description: text().notNull(),
    /** Null when the driver did not answer. */
    hasInjuries: boolean(),
    /** Null when the driver did not answer. */
    isDrivable: boolean(),
    otherPartyName: text(),
    otherPartyPhone: text(),
    otherPartyPlate: text(),
    otherPartyInsurer: text(),
    /** The report arrived more than CLAIM_NOTICE_DAYS calendar days after the incident date. */
    isLateNotice: boolean().notNull().default(false),
    viaApp: boolean().notNull().default(true),
    status: text({ enum: CLAIM_STATUSES }).notNull(),
    surveySlotId: uuid().references(() => surveySlots.id),
    workshopId: uuid().references(() => insurerLocations.id),
    repairEta: date(),
    approvedAmount: money(),
    /** Counts the claim's events. A staff edit names the version that it is based on. */
    version: integer().notNull().default(0),
    // `refreshNextAction` maintains these three columns, and replaces their defaults at the first event.
    nextAction: text({ enum: NEXT_ACTIONS }).notNull().default("none"),
    nextActor: text({ enum: NEXT_ACTORS }).notNull().default("none"),
    waitingSince: instant().notNull().defaultNow(),
    /** Every word follows a space, so that a short search can match the start of a word. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`lower(' ' || claim_number || ' ' || plate || ' ' || claimant_name)`),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.surveySlotId),
    index().on(table.policyId, table.incidentDate),
    index().on(table.waitingSince, table.id),
    index().on(table.status, table.waitingSince, table.id),
    index().on(table.nextActor, table.waitingSince, table.id),
    index().on(table.nextActor, table.status),
    index("claims_open_queue_index")
      .on(table.waitingSince, table.id)
      .where(sql`${table.status} <> 'closed'`),
    index("claims_search_index").using("gin", table.searchText.op("gin_trgm_ops")),
  ],
);

export type ClaimRow = typeof claims.$inferSelect;

export const claimPhotos = pgTable(
  "claim_photos",
  {
    claimId: uuid()
      .notNull()
      .references(() => claims.id),
    photoId: uuid()
      .notNull()
      .references(() => photos.id),
    prompt: text({ enum: PHOTO_PROMPTS }).notNull(),
    sortIndex: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.claimId, table.photoId] }), index().on(table.photoId)],
);

export const claimEvents = pgTable(
  "claim_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    claimId: uuid()
      .notNull()
      .references(() => claims.id),
    kind: text({ enum: CLAIM_EVENT_KINDS }).notNull(),
    /** The claim's status after the event. */
    status: text({ enum: CLAIM_STATUSES }).notNull(),
    at: instant().notNull(),
    note: text(),
    // The claim's workshop and estimate after the event.
    workshopId: uuid().references(() => insurerLocations.id),
    repairEta: date(),
    /** Null when the driver made the change. */
    staffId: uuid().references(() => staffAccounts.id),
  },
  (table) => [index().on(table.claimId)],
);
