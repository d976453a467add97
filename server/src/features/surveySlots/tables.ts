import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, unique, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { insurerLocations } from "../insurerLocations/tables";

export const surveySlots = pgTable(
  "survey_slots",
  {
    id: uuid().primaryKey().defaultRandom(),
    locationId: uuid()
      .notNull()
      .references(() => insurerLocations.id),
    start: instant().notNull(),
    capacity: integer().notNull(),
    booked: integer().notNull().default(0),
    isCancelled: boolean().notNull().default(false),
  },
  (table) => [
    unique().on(table.locationId, table.start),
    index().on(table.start),
    check("survey_slots_booked_range", sql`${table.booked} between 0 and ${table.capacity}`),
  ],
);
