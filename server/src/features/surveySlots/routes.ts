import { z } from "zod";
import { defineRoute } from "../../http/route";
import { idSchema } from "../../http/schemas";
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
    locationId: idSchema.optional(),
  }),
  result: surveyAvailabilitySchema,
  handle: (context) => getAvailability(context, context.query),
});

export const surveySlotRoutes = [getSurveyAvailability];
