import { z } from "zod";
import { createTextSchema, phoneSchema } from "../../http/schemas";
import { LANGUAGES } from "./tables";

export const profileSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    name: z.string(),
    phone: z.string(),
    language: z.enum(LANGUAGES),
    isClaimAlertEnabled: z.boolean(),
    isRoadsideAlertEnabled: z.boolean(),
    isQuoteAlertEnabled: z.boolean(),
    isInboxAlertEnabled: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: "Profile" });

export const profileInputSchema = z.object({
  name: createTextSchema(100),
  phone: phoneSchema,
  language: z.enum(LANGUAGES),
});

export const profileChangesSchema = profileInputSchema
  .extend({
    isClaimAlertEnabled: z.boolean(),
    isRoadsideAlertEnabled: z.boolean(),
    isQuoteAlertEnabled: z.boolean(),
    isInboxAlertEnabled: z.boolean(),
  })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, "At least one property is required")
  .meta({ id: "ProfileChanges" });
