import { doublePrecision, index, pgTable, text } from "drizzle-orm/pg-core";
import { PROVIDER_CATEGORIES } from "./categories";

/** Places imported from OpenStreetMap. */
export const places = pgTable(
  "places",
  {
    /** The OpenStreetMap element, such as `node/123`. */
    id: text().primaryKey(),
    category: text({ enum: PROVIDER_CATEGORIES }).notNull(),
    name: text().notNull(),
    address: text(),
    phone: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [index().on(table.category, table.lat, table.lng), index().using("gin", table.name.op("gin_trgm_ops"))],
);

/** The entries of data/seedPlaces.csv that an import has superseded. */
export const replacedSeedPlaces = pgTable("replaced_seed_places", { id: text().primaryKey() });

export type ProviderPlace = typeof places.$inferSelect;
