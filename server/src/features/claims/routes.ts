import { z } from "zod";
import { defineRoute } from "../../http/route";
import { idParamsSchema, idSchema } from "../../http/schemas";
import { buildReceipt } from "./receipt";
import { claimReceiptSchema, claimReportSchema } from "./schemas";
import { submitClaim } from "./submission";
import { bookSurvey } from "./surveyBooking";

const getClaimSettings = defineRoute({
  operationId: "getClaimSettings",
  method: "get",
  path: "/claim-settings",
  access: "driver",
  result: z.object({ noticeDayCount: z.number() }),
  handle: async ({ config }) => ({ noticeDayCount: config.CLAIM_NOTICE_DAYS }),
});

const createClaim = defineRoute({
  operationId: "createClaim",
  method: "post",
  path: "/claims",
  access: "driver",
  body: claimReportSchema,
  result: claimReceiptSchema,
  status: 201,
  handle: async (context) => buildReceipt(context.db, await submitClaim(context, context.body)),
});

const bookClaimSurvey = defineRoute({
  operationId: "bookClaimSurvey",
  method: "put",
  path: "/claims/:id/survey",
  access: "driver",
  params: idParamsSchema,
  body: z.object({ surveySlotId: idSchema }),
  result: claimReceiptSchema,
  handle: ({ db, now, userId, params, body }) =>
    db.transaction(async (transaction) => {
      const claim = await bookSurvey(
        { db: transaction, now },
        { claimId: params.id, slotId: body.surveySlotId, actor: { role: "driver", userId } },
      );
      return buildReceipt(transaction, claim);
    }),
});

const rebookClaimSurvey = defineRoute({
  operationId: "rebookClaimSurvey",
  method: "put",
  path: "/staff/claims/:id/survey",
  access: "staff",
  params: idParamsSchema,
  body: z.object({ surveySlotId: idSchema, version: z.int32().min(0) }),
  result: claimReceiptSchema,
  async handle({ db, now, staffId, params, body }) {
    const claim = await bookSurvey(
      { db, now },
      { claimId: params.id, slotId: body.surveySlotId, actor: { role: "staff", staffId, version: body.version } },
    );
    return buildReceipt(db, claim);
  },
});

export const claimRoutes = [getClaimSettings, createClaim, bookClaimSurvey, rebookClaimSurvey];
