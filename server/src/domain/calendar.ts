import { tz } from "@date-fns/tz";
import { addDays, format } from "date-fns";

export const TIME_ZONES = ["WIB", "WITA", "WIT"] as const;
export type TimeZone = (typeof TIME_ZONES)[number];

/** Indonesia has no daylight saving time. */
export const UTC_OFFSETS: Record<TimeZone, string> = { WIB: "+07:00", WITA: "+08:00", WIT: "+09:00" };

const UTC_OFFSET_HOURS: Record<TimeZone, number> = { WIB: 7, WITA: 8, WIT: 9 };
const MS_PER_HOUR = 3_600_000;

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getCalendarDate(instant: Date, timeZone: TimeZone): string {
  return new Date(instant.getTime() + UTC_OFFSET_HOURS[timeZone] * MS_PER_HOUR).toISOString().slice(0, 10);
}

export function addCalendarDays(date: string, dayCount: number): string {
  const inUtc = { in: tz("UTC") };
  return format(addDays(new Date(date), dayCount, inUtc), "yyyy-MM-dd", inUtc);
}
