import { z } from "zod";
import { normalizePhone } from "../../domain/phone";
import { normalizePlate } from "../../domain/plate";
import { createTextSchema, idSchema, instantInputSchema, latitudeSchema, longitudeSchema } from "../../http/schemas";
import { surveyLocationSchema } from "../surveySlots/schemas";
import { CLAIM_STATUSES, INCIDENT_TYPES, PHOTO_PROMPTS } from "./tables";

const MAX_PHOTO_COUNT = 10;

export const claimReportSchema = z
  .object({
    id: idSchema,
    policyId: idSchema,
    /** The offset is +07:00, +08:00 or +09:00, and decides the incident date. */
    incidentAt: instantInputSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    landmark: createTextSchema(200).optional(),
    type: z.enum(INCIDENT_TYPES),
    description: createTextSchema(2000),
    hasInjuries: z.boolean().optional(),
    isDrivable: z.boolean().optional(),
    otherPartyName: createTextSchema(100).optional(),
    // A partial plate or number is still evidence, so text that does not normalize is kept as typed.
    otherPartyPhone: createTextSchema(30)
      .transform((text) => normalizePhone(text) ?? text)
      .optional(),
    otherPartyPlate: createTextSchema(20)
      .transform((text) => normalizePlate(text) ?? text)
      .optional(),
    otherPartyInsurer: createTextSchema(100).optional(),
    photos: z
      .array(z.object({ id: idSchema, prompt: z.enum(PHOTO_PROMPTS) }))
      .min(1)
      .max(MAX_PHOTO_COUNT)
      .refine((photos) => new Set(photos.map(({ id }) => id)).size === photos.length, "Photo IDs must be distinct"),
    surveySlotId: idSchema.optional(),
  })
  .meta({ id: "ClaimReport" });

export type ClaimReport = z.infer<typeof claimReportSchema>;

export const claimReceiptSchema = z
  .object({
    id: z.string(),
    claimNumber: z.string(),
    status: z.enum(CLAIM_STATUSES),
    /** Gives priority at the survey. */
    viaApp: z.boolean(),
    survey: z.object({ start: z.date(), location: surveyLocationSchema }).nullable(),
  })
  .meta({ id: "ClaimReceipt" });

export type ClaimReceipt = z.infer<typeof claimReceiptSchema>;
