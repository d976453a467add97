import { and, desc, eq } from "drizzle-orm";
import { z } from "zod";
import { createNotFoundError } from "../../http/errors";
import { buildCursorCondition, buildPage, createPageQuerySchema, createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { idParamsSchema, instantInputSchema, plateSchema } from "../../http/schemas";
import { attachEstimate, estimatePremium } from "./premium";
import { premiumRangeSchema, quoteInputSchema, quoteSchema, sumInsuredSchema } from "./schemas";
import { createQuote, respondToOffer } from "./service";
import { DRIVER_RESPONSES, quotes } from "./tables";

const getPremiumEstimate = defineRoute({
  operationId: "getPremiumEstimate",
  method: "get",
  path: "/premium-estimate",
  access: "driver",
  query: z.object({ plate: plateSchema, sumInsured: z.coerce.number().pipe(sumInsuredSchema) }),
  result: z
    .object({ comprehensive: premiumRangeSchema, total_loss_only: premiumRangeSchema })
    .meta({ id: "PremiumEstimate" }),
  handle: async ({ query }) => ({
    comprehensive: estimatePremium({ ...query, coverage: "comprehensive" }),
    total_loss_only: estimatePremium({ ...query, coverage: "total_loss_only" }),
  }),
});

const requestQuote = defineRoute({
  operationId: "requestQuote",
  method: "post",
  path: "/quotes",
  access: "driver",
  body: quoteInputSchema,
  result: quoteSchema,
  status: 201,
  handle: async (context) => attachEstimate(await createQuote(context, context.body)),
});

const listQuotes = defineRoute({
  operationId: "listQuotes",
  method: "get",
  path: "/quotes",
  access: "driver",
  query: createPageQuerySchema(instantInputSchema),
  result: createPageSchema(quoteSchema),
  async handle({ db, userId, query: { cursor, limit } }) {
    const rows = await db
      .select()
      .from(quotes)
      .where(and(eq(quotes.userId, userId), buildCursorCondition(cursor, quotes.createdAt, quotes.id, "desc")))
      .orderBy(desc(quotes.createdAt), desc(quotes.id))
      .limit(limit + 1);
    return buildPage(rows.map(attachEstimate), limit, (row) => row.createdAt);
  },
});

const getQuote = defineRoute({
  operationId: "getQuote",
  method: "get",
  path: "/quotes/:id",
  access: "driver",
  params: idParamsSchema,
  result: quoteSchema,
  async handle({ db, userId, params: { id } }) {
    const [quote] = await db
      .select()
      .from(quotes)
      .where(and(eq(quotes.id, id), eq(quotes.userId, userId)));
    if (!quote) throw createNotFoundError("Quote", id);
    return attachEstimate(quote);
  },
});

const respondToQuote = defineRoute({
  operationId: "respondToQuote",
  method: "put",
  path: "/quotes/:id/response",
  access: "driver",
  params: idParamsSchema,
  body: z.object({ driverResponse: z.enum(DRIVER_RESPONSES) }),
  result: quoteSchema,
  handle: async (context) =>
    attachEstimate(await respondToOffer(context, context.params.id, context.body.driverResponse)),
});

export const quoteRoutes = [getPremiumEstimate, requestQuote, listQuotes, getQuote, respondToQuote];
