import { and, asc, desc, eq, getTableColumns, type SQL } from "drizzle-orm";
import { z } from "zod";
import { createNotFoundError } from "../../http/errors";
import { buildCursorCondition, buildPage, createPageQuerySchema, createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { idParamsSchema, instantInputSchema, searchSchema } from "../../http/schemas";
import { users } from "../account/tables";
import { buildSearchCondition } from "../../db/search";
import { staffAccounts } from "../staff/tables";
import { attachEstimate } from "./premium";
import { quoteTransitionSchema, staffQuoteDetailSchema, staffQuoteSchema } from "./schemas";
import { applyTransition, NEXT_STATES } from "./service";
import { quoteEvents, quotes } from "./tables";

const MAX_COUNTED_QUOTES = 100;

const queueSchema = z.enum(["awaiting_staff", "offered", "closed", "all"]);

const QUEUE_CONDITIONS: Record<z.output<typeof queueSchema>, SQL | undefined> = {
  awaiting_staff: eq(quotes.isAwaitingStaff, true),
  offered: eq(quotes.state, "offered"),
  closed: eq(quotes.state, "closed"),
  all: undefined,
};

const listStaffQuotes = defineRoute({
  operationId: "listStaffQuotes",
  method: "get",
  path: "/staff/quotes",
  access: "staff",
  query: createPageQuerySchema(instantInputSchema).extend({
    queue: queueSchema.default("awaiting_staff"),
    search: searchSchema,
  }),
  result: createPageSchema(staffQuoteSchema),
  async handle({ db, query: { queue, search, cursor, limit } }) {
    const direction = queue === "awaiting_staff" ? "asc" : "desc";
    const rows = await db
      .select()
      .from(quotes)
      .where(
        and(
          QUEUE_CONDITIONS[queue],
          buildSearchCondition(quotes.searchText, search),
          buildCursorCondition(cursor, quotes.createdAt, quotes.id, direction),
        ),
      )
      .orderBy(...[quotes.createdAt, quotes.id].map({ asc, desc }[direction]))
      .limit(limit + 1);
    return buildPage(rows.map(attachEstimate), limit, (row) => row.createdAt);
  },
});

const countAwaitingQuotes = defineRoute({
  operationId: "countAwaitingQuotes",
  method: "get",
  path: "/staff/quote-count",
  access: "staff",
  result: z.object({ count: z.number() }),
  async handle({ db }) {
    const awaitingQuotes = db.select({ id: quotes.id }).from(quotes).where(QUEUE_CONDITIONS.awaiting_staff);
    return { count: await db.$count(awaitingQuotes.limit(MAX_COUNTED_QUOTES).as("awaiting_quotes")) };
  },
});

const getStaffQuote = defineRoute({
  operationId: "getStaffQuote",
  method: "get",
  path: "/staff/quotes/:id",
  access: "staff",
  params: idParamsSchema,
  result: staffQuoteDetailSchema,
  async handle({ db, params: { id } }) {
    const [quote] = await db
      .select({ ...getTableColumns(quotes), driverEmail: users.email })
      .from(quotes)
      .innerJoin(users, eq(users.id, quotes.userId))
      .where(eq(quotes.id, id));
    if (!quote) throw createNotFoundError("Quote", id);
    const events = await db
      .select({ ...getTableColumns(quoteEvents), staffName: staffAccounts.name })
      .from(quoteEvents)
      .leftJoin(staffAccounts, eq(staffAccounts.id, quoteEvents.staffId))
      .where(eq(quoteEvents.quoteId, id))
      .orderBy(quoteEvents.id);
    return { ...attachEstimate(quote), nextStates: NEXT_STATES[quote.state], events };
  },
});

const transitionQuote = defineRoute({
  operationId: "transitionQuote",
  method: "post",
  path: "/staff/quotes/:id/transitions",
  access: "staff",
  params: idParamsSchema,
  body: quoteTransitionSchema,
  handle: (context) => applyTransition(context, context.params.id, context.body),
});

export const quoteStaffRoutes = [listStaffQuotes, countAwaitingQuotes, getStaffQuote, transitionQuote];
