import { sql, type SQL } from "drizzle-orm";
import { bigint, doublePrecision, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { users } from "../account/tables";
import { policies } from "../policies/tables";
import { staffAccounts } from "../staff/tables";
import { vehicles } from "../vehicles/tables";

export const ROADSIDE_PROBLEMS = ["flat_tire", "battery", "towing", "fuel", "locked_out", "other"] as const;

export const ROADSIDE_STATES = ["pending", "assigned", "en_route", "on_site", "done", "cancelled"] as const;
export type RoadsideState = (typeof ROADSIDE_STATES)[number];

export const ROADSIDE_ACTIONS = ["assign", "reassign", "update_eta", "depart", "arrive", "complete", "cancel"] as const;
export type RoadsideAction = (typeof ROADSIDE_ACTIONS)[number];

export const ROADSIDE_EVENT_TYPES = ["request", ...ROADSIDE_ACTIONS] as const;

export const roadsideRequests = pgTable(
  "roadside_requests",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    driverName: text().notNull(),
    callbackPhone: text().notNull(),
    /** Null after the vehicle is deleted. The snapshot columns then describe it. */
    vehicleId: uuid().references(() => vehicles.id, { onDelete: "set null" }),
    vehiclePlate: text().notNull(),
    vehicleName: text().notNull(),
    policyId: uuid()
      .notNull()
      .references(() => policies.id),
    problem: text({ enum: ROADSIDE_PROBLEMS }).notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** Null when the driver placed the pin. */
    accuracyMeters: doublePrecision(),
    note: text(),
    state: text({ enum: ROADSIDE_STATES }).notNull(),
    unitName: text(),
    etaMinutes: integer(),
    /** The time at which `etaMinutes` was set, plus `etaMinutes`. */
    etaAt: instant(),
    /** Null when the driver cancelled. */
    cancelReason: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    /** Holds the phone number in both E.164 and national form. */
    searchText: text().generatedAlwaysAs(
      sql`lower(' ' || driver_name || ' ' || vehicle_plate || ' ' || callback_phone || ' ' || replace(callback_phone, '+62', '0'))`,
    ),
  },
  (table) => {
    const isOpen = sql`${table.state} not in ('done', 'cancelled')`;
    return [
      uniqueIndex("roadside_requests_one_open_per_user").on(table.userId).where(isOpen),
      index("roadside_requests_open_queue").on(table.createdAt, table.id).where(isOpen),
      index().on(table.createdAt, table.id),
      index().on(table.userId, table.createdAt, table.id),
      index().on(table.vehicleId),
      index().using("gin", table.searchText.op("gin_trgm_ops")),
    ];
  },
);

export type RoadsideRequest = typeof roadsideRequests.$inferSelect;

/** Uses literals, as the partial indexes do, so that the planner matches them. */
export const isOpenCondition: SQL = sql`(${roadsideRequests.state} not in ('done', 'cancelled'))`;

export const roadsideEvents = pgTable(
  "roadside_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    requestId: uuid()
      .notNull()
      .references(() => roadsideRequests.id, { onDelete: "cascade" }),
    type: text({ enum: ROADSIDE_EVENT_TYPES }).notNull(),
    at: instant().notNull(),
    unitName: text(),
    etaMinutes: integer(),
    reason: text(),
    /** Null when the driver made the change. */
    staffId: uuid().references(() => staffAccounts.id),
  },
  (table) => [index().on(table.requestId)],
);
