import { sql } from "drizzle-orm";
import { bigint, boolean, check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, money } from "../../db/columns";
import { users } from "../account/tables";
import { COVERAGE_TYPES } from "../policies/tables";
import { staffAccounts } from "../staff/tables";
import { vehicles } from "../vehicles/tables";

export const QUOTE_STATES = ["sent", "in_review", "offered", "closed"] as const;
export type QuoteState = (typeof QUOTE_STATES)[number];

export const DRIVER_RESPONSES = ["contact_me", "no_thanks"] as const;
export type DriverResponse = (typeof DRIVER_RESPONSES)[number];

export const QUOTE_EVENT_TYPES = [...QUOTE_STATES, ...DRIVER_RESPONSES] as const;

export const quotes = pgTable(
  "quotes",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Null after the vehicle is deleted. The next four columns are its snapshot. */
    vehicleId: uuid().references(() => vehicles.id, { onDelete: "set null" }),
    plate: text().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    year: integer().notNull(),
    driverName: text().notNull(),
    sumInsured: money().notNull(),
    coverage: text({ enum: COVERAGE_TYPES }).notNull(),
    city: text().notNull(),
    phone: text().notNull(),
    state: text({ enum: QUOTE_STATES }).notNull(),
    premiumOffer: money(),
    /** What staff wrote to the driver with the latest offer or the closing. */
    staffNote: text(),
    driverResponse: text({ enum: DRIVER_RESPONSES }),
    /** Increases with each change, so that staff cannot overwrite one that they have not seen. */
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
    isAwaitingStaff: boolean()
      .notNull()
      .generatedAlwaysAs(sql`state in ('sent', 'in_review') or (state = 'offered' and driver_response is not null)`),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`lower(' ' || driver_name || ' ' || plate)`),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.vehicleId),
    index().on(table.createdAt, table.id),
    index().on(table.state, table.createdAt, table.id),
    index().on(table.isAwaitingStaff, table.createdAt, table.id),
    index().using("gin", table.searchText.op("gin_trgm_ops")),
    check("quotes_offer_has_premium", sql`${table.state} <> 'offered' or ${table.premiumOffer} is not null`),
  ],
);

export type Quote = typeof quotes.$inferSelect;

export const quoteEvents = pgTable(
  "quote_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    quoteId: uuid()
      .notNull()
      .references(() => quotes.id, { onDelete: "cascade" }),
    type: text({ enum: QUOTE_EVENT_TYPES }).notNull(),
    premiumOffer: money(),
    note: text(),
    at: instant().notNull(),
    /** Null when the driver made the change. */
    staffId: uuid().references(() => staffAccounts.id),
  },
  (table) => [index().on(table.quoteId)],
);
