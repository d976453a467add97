import { sql } from "drizzle-orm";
import { boolean, integer, pgTable, text, unique, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { users } from "../account/tables";

export const vehicles = pgTable(
  "vehicles",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    plate: text().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    year: integer().notNull(),
    /** The reading typed into the vehicle form. Expenses can hold a higher one. */
    odometerKm: integer().notNull(),
    isActive: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("vehicles_plate_per_user").on(table.userId, table.plate),
    uniqueIndex("vehicles_one_active_per_user")
      .on(table.userId)
      .where(sql`${table.isActive}`),
  ],
);
