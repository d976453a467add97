import { and, asc, desc, eq, gte, lt, ne, type SQL } from "drizzle-orm";
import { getCalendarDate } from "../../domain/calendar";
import { createNotFoundError } from "../../http/errors";
import { buildCursorCondition, buildPage, createPageQuerySchema, createPageSchema } from "../../http/pagination";
import { defineRoute, type Context } from "../../http/route";
import { calendarDateSchema, idParamsSchema, instantInputSchema } from "../../http/schemas";
import { articleSchema } from "./schemas";
import { buildStatusCondition, publishedColumns } from "./status";
import { contentItems } from "./tables";

const { id, kind, publishedAt, eventDate, city, venue } = contentItems;

function selectArticles({ db, now }: Context, ...conditions: (SQL | undefined)[]) {
  return db
    .select({ ...publishedColumns, eventDate, city, venue })
    .from(contentItems)
    .where(and(buildStatusCondition("published", now), ...conditions));
}

const listNews = defineRoute({
  operationId: "listNews",
  method: "get",
  path: "/news",
  access: "driver",
  query: createPageQuerySchema(instantInputSchema),
  result: createPageSchema(articleSchema),
  async handle(context) {
    const { cursor, limit } = context.query;
    const rows = await selectArticles(context, eq(kind, "news"), buildCursorCondition(cursor, publishedAt, id, "desc"))
      .orderBy(desc(publishedAt), desc(id))
      .limit(limit + 1);
    return buildPage(rows, limit, (row) => row.publishedAt);
  },
});

// Upcoming events, soonest first, then past events, latest first.
const listEvents = defineRoute({
  operationId: "listEvents",
  method: "get",
  path: "/events",
  access: "driver",
  query: createPageQuerySchema(calendarDateSchema),
  result: createPageSchema(articleSchema),
  async handle(context) {
    const { cursor, limit } = context.query;
    // A day ends last in WIB, so an event is upcoming until its date is over in all of Indonesia.
    const today = getCalendarDate(context.now, "WIB");
    const pastCursor = cursor && cursor.sortValue < today ? cursor : undefined;
    const upcomingEvents = pastCursor
      ? []
      : await selectArticles(context, gte(eventDate, today), buildCursorCondition(cursor, eventDate, id, "asc"))
          .orderBy(asc(eventDate), asc(id))
          .limit(limit + 1);
    const pastEvents = await selectArticles(
      context,
      lt(eventDate, today),
      buildCursorCondition(pastCursor, eventDate, id, "desc"),
    )
      .orderBy(desc(eventDate), desc(id))
      .limit(limit + 1 - upcomingEvents.length);
    return buildPage([...upcomingEvents, ...pastEvents], limit, (row) => row.eventDate ?? today);
  },
});

const getArticle = defineRoute({
  operationId: "getArticle",
  method: "get",
  path: "/articles/:id",
  access: "driver",
  params: idParamsSchema,
  result: articleSchema,
  async handle(context) {
    const [article] = await selectArticles(context, eq(id, context.params.id), ne(kind, "message"));
    if (!article) throw createNotFoundError("Article", context.params.id);
    return article;
  },
});

export const articleRoutes = [listNews, listEvents, getArticle];
