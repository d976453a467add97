import { and, eq } from "drizzle-orm";
import { z } from "zod";
import { createNotFoundError } from "../../http/errors";
import { defineRoute } from "../../http/route";
import { idSchema } from "../../http/schemas";
import { claims } from "../claims/tables";
import { getAvailability } from "./availability";
import { surveyAvailabilitySchema } from "./schemas";

const getSurveyAvailability = defineRoute({
  operationId: "getSurveyAvailability",
  method: "get",
  path: "/survey-slots",
  access: "driver",
  query: z.object({
    lat: z.coerce.number().min(-90).max(90).optional(),
    lng: z.coerce.number().min(-180).max(180).optional(),
    /** Takes `lat` and `lng` from the claim's incident, and leaves out the slot that it has booked. */
    claimId: idSchema.optional(),
    locationId: idSchema.optional(),
  }),
  result: surveyAvailabilitySchema,
  async handle(context) {
    const { db, query, userId } = context;
    if (!query.claimId) return getAvailability(context, query);
    const [claim] = await db
      .select({ lat: claims.lat, lng: claims.lng, bookedSlotId: claims.surveySlotId })
      .from(claims)
      .where(and(eq(claims.id, query.claimId), eq(claims.userId, userId)));
    if (!claim) throw createNotFoundError("Claim", query.claimId);
    return getAvailability(context, { ...query, ...claim });
  },
});

export const surveySlotRoutes = [getSurveyAvailability];
