import { numeric, timestamp } from "drizzle-orm/pg-core";

/** Millisecond precision, so that a value survives a round trip through `Date` and a page cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const money = () => numeric({ precision: 14, scale: 2, mode: "number" });
