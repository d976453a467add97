import { z } from "zod";
import { addCalendarDays, TIME_ZONES } from "../../domain/calendar";
import { calendarDateSchema, idSchema } from "../../http/schemas";
import { CLAIM_STATUSES } from "../claims/tables";

const MAX_BATCH_DAY_COUNT = 92;

export const surveyLocationSchema = z
  .object({ id: z.string(), name: z.string(), address: z.string(), timeZone: z.enum(TIME_ZONES) })
  .meta({ id: "SurveyLocation" });

export const surveyAvailabilitySchema = z
  .object({
    /** Locations with a free seat, nearest first. */
    locations: z.array(surveyLocationSchema),
    /** The location that `slots` belongs to. Null when no seat is free anywhere. */
    locationId: z.string().nullable(),
    slots: z.array(z.object({ id: z.string(), start: z.date(), freeSeatCount: z.number() })),
  })
  .meta({ id: "SurveyAvailability" });

export const staffSurveySlotSchema = z
  .object({
    id: z.string(),
    start: z.date(),
    capacity: z.number(),
    booked: z.number(),
    isCancelled: z.boolean(),
    hasStarted: z.boolean(),
    location: surveyLocationSchema,
    bookings: z.array(
      z.object({
        claimId: z.string(),
        claimNumber: z.string(),
        claimantName: z.string(),
        claimantPhone: z.string(),
        plate: z.string(),
        status: z.enum(CLAIM_STATUSES),
        viaApp: z.boolean(),
      }),
    ),
  })
  .meta({ id: "StaffSurveySlot" });

export const surveyDaySchema = z
  .object({ date: z.string(), capacity: z.number(), booked: z.number() })
  .meta({ id: "SurveyDay" });

export const slotBatchSchema = z
  .object({
    locationId: idSchema,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    /** 0 is Sunday. */
    weekdays: z.array(z.number().int().min(0).max(6)).min(1).max(7),
    /** `HH:mm` in the location's time zone. */
    times: z
      .array(z.iso.time({ precision: -1 }))
      .min(1)
      .max(24),
    capacity: z.number().int().min(1).max(50),
  })
  .refine(
    ({ startDate, endDate }) => startDate <= endDate && endDate < addCalendarDays(startDate, MAX_BATCH_DAY_COUNT),
    {
      path: ["endDate"],
      error: `The range must have 1 to ${MAX_BATCH_DAY_COUNT} days`,
      params: { code: "invalid_date_range" },
      when: ({ issues }) => issues.length === 0,
    },
  );

export type SlotBatch = z.infer<typeof slotBatchSchema>;
