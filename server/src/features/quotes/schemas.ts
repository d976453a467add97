import { z } from "zod";
import { createTextSchema, idSchema, moneySchema, phoneSchema } from "../../http/schemas";
import { COVERAGE_TYPES } from "../policies/tables";
import { DRIVER_RESPONSES, QUOTE_EVENT_TYPES, QUOTE_STATES } from "./tables";

export const sumInsuredSchema = z.number().int().min(10_000_000).max(50_000_000_000);

export const premiumRangeSchema = z.object({ min: z.number(), max: z.number() }).meta({ id: "PremiumRange" });

export const quoteInputSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  sumInsured: sumInsuredSchema,
  coverage: z.enum(COVERAGE_TYPES),
  city: createTextSchema(80),
  phone: phoneSchema,
});
export type QuoteInput = z.output<typeof quoteInputSchema>;

const versionSchema = z.number().int().min(1);
const noteSchema = createTextSchema(1000, 0).optional();

export const quoteTransitionSchema = z.discriminatedUnion("state", [
  z.object({ state: z.literal("in_review"), version: versionSchema }),
  z.object({
    state: z.literal("offered"),
    version: versionSchema,
    premiumOffer: moneySchema.int().min(1),
    note: noteSchema,
  }),
  z.object({ state: z.literal("closed"), version: versionSchema, note: noteSchema }),
]);
export type QuoteTransition = z.output<typeof quoteTransitionSchema>;

export const quoteSchema = z
  .object({
    id: z.string(),
    plate: z.string(),
    make: z.string(),
    model: z.string(),
    year: z.number(),
    sumInsured: z.number(),
    coverage: z.enum(COVERAGE_TYPES),
    city: z.string(),
    phone: z.string(),
    state: z.enum(QUOTE_STATES),
    estimate: premiumRangeSchema,
    premiumOffer: z.number().nullable(),
    staffNote: z.string().nullable(),
    driverResponse: z.enum(DRIVER_RESPONSES).nullable(),
    createdAt: z.date(),
  })
  .meta({ id: "Quote" });

export const staffQuoteSchema = quoteSchema.extend({ driverName: z.string() }).meta({ id: "StaffQuote" });

export const staffQuoteDetailSchema = staffQuoteSchema
  .extend({
    driverEmail: z.string(),
    version: z.number(),
    nextStates: z.array(z.enum(QUOTE_STATES)),
    events: z.array(
      z.object({
        type: z.enum(QUOTE_EVENT_TYPES),
        premiumOffer: z.number().nullable(),
        note: z.string().nullable(),
        at: z.date(),
        staffName: z.string().nullable(),
      }),
    ),
  })
  .meta({ id: "StaffQuoteDetail" });
