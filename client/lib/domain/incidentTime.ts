import { UTC_OFFSET_HOURS, type TimeZone } from "@/lib/i18n/format";

const MS_PER_HOUR = 3_600_000;

/** The phone's zone inside Indonesia, and WIB elsewhere. */
export function getIncidentTimeZone(utcOffsetMinutes: number): TimeZone {
  const timeZones = Object.keys(UTC_OFFSET_HOURS) as TimeZone[];
  return timeZones.find((timeZone) => UTC_OFFSET_HOURS[timeZone] * 60 === utcOffsetMinutes) ?? "WIB";
}

/** The `YYYY-MM-DD` date and `HH:mm` time of `instant` in `timeZone`. */
export function getZonedDateTime(instant: Date, timeZone: TimeZone): { date: string; time: string } {
  const text = new Date(instant.getTime() + UTC_OFFSET_HOURS[timeZone] * MS_PER_HOUR).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** Returns an ISO instant that keeps the zone's offset, from which the server reads the incident date. */
export function formatZonedInstant(date: string, time: string, timeZone: TimeZone): string {
  return `${date}T${time}:00+0${UTC_OFFSET_HOURS[timeZone]}:00`;
}
