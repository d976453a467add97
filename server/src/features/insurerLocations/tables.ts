import { boolean, doublePrecision, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { TIME_ZONES } from "../../domain/calendar";

export const INSURER_LOCATION_KINDS = ["branch", "service_center", "workshop"] as const;

/** The insurer's branches, service centers and partner workshops. */
export const insurerLocations = pgTable("insurer_locations", {
  id: uuid().primaryKey().defaultRandom(),
  kind: text({ enum: INSURER_LOCATION_KINDS }).notNull(),
  name: text().notNull(),
  address: text().notNull(),
  phone: text(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  timeZone: text({ enum: TIME_ZONES }).notNull(),
  /** An archived location stays in old claims, and is offered nowhere. */
  isArchived: boolean().notNull().default(false),
  /** Counts edits, so that a stale one is refused. */
  version: integer().notNull().default(1),
});
