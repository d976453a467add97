import { z } from "zod";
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
