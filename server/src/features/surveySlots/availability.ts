import { max, min } from "date-fns";
import { and, eq, exists, gt, gte, lt, ne, or, sql, type SQL } from "drizzle-orm";
import type { z } from "zod";
import type { Database } from "../../db/database";
import { addCalendarDays, getCalendarDate, TIME_ZONES, UTC_OFFSETS, type TimeZone } from "../../domain/calendar";
import type { Context } from "../../http/route";
import { insurerLocations } from "../insurerLocations/tables";
import type { surveyAvailabilitySchema } from "./schemas";
import { surveySlots } from "./tables";

const BOOKING_WINDOW_DAY_COUNT = 14;

export const isSlotAtLocation = eq(surveySlots.locationId, insurerLocations.id);

/** The instant of an `HH:mm` time on a calendar date in `timeZone`. */
export function buildInstant(date: string, time: string, timeZone: TimeZone): Date {
  return new Date(`${date}T${time}:00${UTC_OFFSETS[timeZone]}`);
}

/** Selects slots on `dayCount` calendar days in their location's time zone. The query must include the location. */
export function buildSlotDateCondition(
  getFirstDate: (timeZone: TimeZone) => string,
  dayCount: number,
): SQL | undefined {
  const ranges = TIME_ZONES.map((timeZone) => {
    const firstDate = getFirstDate(timeZone);
    const end = buildInstant(addCalendarDays(firstDate, dayCount), "00:00", timeZone);
    return { timeZone, start: buildInstant(firstDate, "00:00", timeZone), end };
  });
  const isBetween = (start: Date, end: Date): SQL | undefined =>
    and(gte(surveySlots.start, start), lt(surveySlots.start, end));
  return and(
    // The overall range bounds the index scan, which the alternatives per zone cannot.
    isBetween(min(ranges.map(({ start }) => start)), max(ranges.map(({ end }) => end))),
    or(
      ...ranges.map(({ timeZone, start, end }) => and(eq(insurerLocations.timeZone, timeZone), isBetween(start, end))),
    ),
  );
}

/** Drivers book from tomorrow. Staff book any slot that has not started. */
function buildBookableCondition(now: Date, actor: "driver" | "staff"): SQL | undefined {
  const getTomorrow = (timeZone: TimeZone): string => addCalendarDays(getCalendarDate(now, timeZone), 1);
  return and(
    eq(insurerLocations.isArchived, false),
    eq(surveySlots.isCancelled, false),
    lt(surveySlots.booked, surveySlots.capacity),
    gt(surveySlots.start, now),
    actor === "driver" ? buildSlotDateCondition(getTomorrow, BOOKING_WINDOW_DAY_COUNT) : undefined,
  );
}

export async function isSlotBookable(
  { db, now }: Pick<Context, "db" | "now">,
  slotId: string,
  actor: "driver" | "staff",
): Promise<boolean> {
  const slots = await db
    .select({ id: surveySlots.id })
    .from(surveySlots)
    .innerJoin(insurerLocations, isSlotAtLocation)
    .where(and(eq(surveySlots.id, slotId), buildBookableCondition(now, actor)));
  return slots.length > 0;
}

/** Lists the slots of `locationId`, or of the nearest location if that one has no free seat. */
export async function getAvailability(
  { db, now }: { db: Database; now: Date },
  {
    lat,
    lng,
    locationId,
    bookedSlotId,
  }: { lat?: number; lng?: number; locationId?: string; bookedSlotId?: string | null },
): Promise<z.input<typeof surveyAvailabilitySchema>> {
  const isBookable = and(
    buildBookableCondition(now, "driver"),
    bookedSlotId ? ne(surveySlots.id, bookedSlotId) : undefined,
  );
  // Near the equator a degree has the same length on both axes, so squared degrees order by distance.
  const sortValue =
    lat === undefined || lng === undefined
      ? insurerLocations.name
      : sql`(${insurerLocations.lat} - ${lat}) ^ 2 + (${insurerLocations.lng} - ${lng}) ^ 2`;
  const locations = await db
    .select()
    .from(insurerLocations)
    .where(exists(db.select({ id: surveySlots.id }).from(surveySlots).where(and(isSlotAtLocation, isBookable))))
    .orderBy(sortValue, insurerLocations.id);

  const location = locations.find(({ id }) => id === locationId) ?? locations[0];
  if (!location) return { locations, locationId: null, slots: [] };

  const slots = await db
    .select({
      id: surveySlots.id,
      start: surveySlots.start,
      freeSeatCount: sql<number>`${surveySlots.capacity} - ${surveySlots.booked}`,
    })
    .from(surveySlots)
    .innerJoin(insurerLocations, isSlotAtLocation)
    .where(and(eq(surveySlots.locationId, location.id), isBookable))
    .orderBy(surveySlots.start);
  return { locations, locationId: location.id, slots };
}
