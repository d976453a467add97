import { z } from "zod";
import { createPageQuerySchema, createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { calendarDateSchema, idParamsSchema, idSchema, instantInputSchema } from "../../http/schemas";
import { cancelSlot, setSlotCancelled } from "./cancellation";
import { createSlotBatch, listDaySlots, listWeekTotals } from "./schedule";
import { slotBatchSchema, staffSurveySlotSchema, surveyDaySchema } from "./schemas";

const dayFilterSchema = z.object({ date: calendarDateSchema, locationId: idSchema.optional() });

const listSurveySlots = defineRoute({
  operationId: "listSurveySlots",
  method: "get",
  path: "/staff/survey-slots",
  access: "staff",
  query: createPageQuerySchema(instantInputSchema).extend(dayFilterSchema.shape),
  result: createPageSchema(staffSurveySlotSchema),
  handle: (context) => listDaySlots(context, context.query),
});

const listSurveyDays = defineRoute({
  operationId: "listSurveyDays",
  method: "get",
  path: "/staff/survey-days",
  access: "staff",
  query: dayFilterSchema,
  result: z.array(surveyDaySchema),
  handle: (context) => listWeekTotals(context, context.query),
});

const createSurveySlots = defineRoute({
  operationId: "createSurveySlots",
  method: "post",
  path: "/staff/survey-slots",
  access: "staff",
  body: slotBatchSchema,
  result: z.object({ createdCount: z.number(), skippedCount: z.number() }),
  status: 201,
  handle: (context) => createSlotBatch(context, context.body),
});

const cancelSurveySlot = defineRoute({
  operationId: "cancelSurveySlot",
  method: "put",
  path: "/staff/survey-slots/:id/cancellation",
  access: "staff",
  params: idParamsSchema,
  result: z.object({ releasedClaimCount: z.number() }),
  handle: (context) => cancelSlot(context, context.params.id),
});

const reopenSurveySlot = defineRoute({
  operationId: "reopenSurveySlot",
  method: "delete",
  path: "/staff/survey-slots/:id/cancellation",
  access: "staff",
  params: idParamsSchema,
  handle: (context) => setSlotCancelled(context, context.params.id, false),
});

export const surveySlotStaffRoutes = [
  listSurveySlots,
  listSurveyDays,
  createSurveySlots,
  cancelSurveySlot,
  reopenSurveySlot,
];
