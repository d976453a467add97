import { and, eq, inArray, sum } from "drizzle-orm";
import type { z } from "zod";
import { addCalendarDays, getCalendarDate } from "../../domain/calendar";
import { createFieldError } from "../../http/errors";
import { buildCursorCondition, buildPage, type PageCursor } from "../../http/pagination";
import type { Context } from "../../http/route";
import { claims } from "../claims/tables";
import { insurerLocations } from "../insurerLocations/tables";
import { buildInstant, buildSlotDateCondition, isSlotAtLocation } from "./availability";
import type { SlotBatch, staffSurveySlotSchema, surveyDaySchema } from "./schemas";
import { surveySlots } from "./tables";

const DAYS_PER_WEEK = 7;

type ScheduleContext = Pick<Context, "db" | "now">;

interface DayFilter {
  date: string;
  locationId?: string;
}

/** Skips times that have passed and slots that exist, so a repeat changes nothing. */
export async function createSlotBatch(
  { db, now }: ScheduleContext,
  { locationId, startDate, endDate, weekdays, times, capacity }: SlotBatch,
): Promise<{ createdCount: number; skippedCount: number }> {
  const [location] = await db
    .select()
    .from(insurerLocations)
    .where(and(eq(insurerLocations.id, locationId), eq(insurerLocations.isArchived, false)));
  if (!location) {
    throw createFieldError("locationId", "unknown_location", `Location is unknown or archived: id=${locationId}`);
  }

  const starts: Date[] = [];
  for (let date = startDate; date <= endDate; date = addCalendarDays(date, 1)) {
    if (!weekdays.includes(new Date(date).getUTCDay())) continue;
    starts.push(...times.map((time) => buildInstant(date, time, location.timeZone)));
  }
  const rows = starts.filter((start) => start > now).map((start) => ({ locationId, start, capacity }));
  if (rows.length === 0) {
    throw createFieldError("endDate", "no_future_slot", `No future slot matches: from=${startDate} to=${endDate}`);
  }

  const created = await db.insert(surveySlots).values(rows).onConflictDoNothing().returning({ id: surveySlots.id });
  return { createdCount: created.length, skippedCount: starts.length - created.length };
}

export async function listDaySlots(
  { db, now }: ScheduleContext,
  { date, locationId, cursor, limit }: DayFilter & { cursor?: PageCursor; limit: number },
): Promise<{ items: z.input<typeof staffSurveySlotSchema>[]; nextCursor: string | null }> {
  const rows = await db
    .select({ slot: surveySlots, location: insurerLocations })
    .from(surveySlots)
    .innerJoin(insurerLocations, isSlotAtLocation)
    .where(
      and(
        buildSlotDateCondition(() => date, 1),
        locationId ? eq(surveySlots.locationId, locationId) : undefined,
        buildCursorCondition(cursor, surveySlots.start, surveySlots.id, "asc"),
      ),
    )
    .orderBy(surveySlots.start, surveySlots.id)
    .limit(limit + 1);

  const slotIds = rows.map(({ slot }) => slot.id);
  const bookedClaims = await db
    .select()
    .from(claims)
    .where(inArray(claims.surveySlotId, slotIds))
    .orderBy(claims.createdAt);

  const slots = rows.map(({ slot, location }) => ({
    ...slot,
    hasStarted: slot.start <= now,
    location,
    bookings: bookedClaims
      .filter((claim) => claim.surveySlotId === slot.id)
      .map((claim) => ({ ...claim, claimId: claim.id })),
  }));
  return buildPage(slots, limit, (slot) => slot.start);
}

/** Totals the open slots of each of the seven days from `date`. */
export async function listWeekTotals(
  { db }: ScheduleContext,
  { date, locationId }: DayFilter,
): Promise<z.input<typeof surveyDaySchema>[]> {
  const rows = await db
    .select({
      start: surveySlots.start,
      timeZone: insurerLocations.timeZone,
      capacity: sum(surveySlots.capacity).mapWith(Number),
      booked: sum(surveySlots.booked).mapWith(Number),
    })
    .from(surveySlots)
    .innerJoin(insurerLocations, isSlotAtLocation)
    .where(
      and(
        buildSlotDateCondition(() => date, DAYS_PER_WEEK),
        eq(surveySlots.isCancelled, false),
        locationId ? eq(surveySlots.locationId, locationId) : undefined,
      ),
    )
    .groupBy(surveySlots.start, insurerLocations.timeZone);

  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const dayDate = addCalendarDays(date, dayIndex);
    const dayRows = rows.filter((row) => getCalendarDate(row.start, row.timeZone) === dayDate);
    return {
      date: dayDate,
      capacity: dayRows.reduce((total, row) => total + row.capacity, 0),
      booked: dayRows.reduce((total, row) => total + row.booked, 0),
    };
  });
}
