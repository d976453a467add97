import { and, desc, eq, ilike } from "drizzle-orm";
import { z } from "zod";
import { buildContainsPattern } from "../../db/search";
import { createNotFoundError } from "../../http/errors";
import { buildCursorCondition, buildPage, createPageQuerySchema, createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { idParamsSchema, idSchema, instantInputSchema, searchSchema } from "../../http/schemas";
import { contentInputSchema, contentItemSchema } from "./schemas";
import { createContentItem, deleteContentItem, updateContentItem } from "./service";
import { buildStatusCondition, CONTENT_STATUSES, getContentStatus, type ContentStatus } from "./status";
import { CONTENT_KINDS, contentItems, type ContentItem } from "./tables";

function addStatus(item: ContentItem, now: Date): ContentItem & { status: ContentStatus } {
  return { ...item, status: getContentStatus(item, now) };
}

const listContent = defineRoute({
  operationId: "listContent",
  method: "get",
  path: "/staff/content",
  access: "staff",
  query: createPageQuerySchema(instantInputSchema).extend({
    kind: z.enum(CONTENT_KINDS).optional(),
    status: z.enum(CONTENT_STATUSES).optional(),
    search: searchSchema,
  }),
  result: createPageSchema(contentItemSchema),
  async handle({ db, now, query }) {
    const rows = await db
      .select()
      .from(contentItems)
      .where(
        and(
          query.kind && eq(contentItems.kind, query.kind),
          query.status && buildStatusCondition(query.status, now),
          query.search ? ilike(contentItems.title, buildContainsPattern(query.search)) : undefined,
          buildCursorCondition(query.cursor, contentItems.createdAt, contentItems.id, "desc"),
        ),
      )
      .orderBy(desc(contentItems.createdAt), desc(contentItems.id))
      .limit(query.limit + 1);
    return buildPage(
      rows.map((row) => addStatus(row, now)),
      query.limit,
      (row) => row.createdAt,
    );
  },
});

const getContent = defineRoute({
  operationId: "getContent",
  method: "get",
  path: "/staff/content/:id",
  access: "staff",
  params: idParamsSchema,
  result: contentItemSchema,
  async handle({ db, now, params }) {
    const [item] = await db.select().from(contentItems).where(eq(contentItems.id, params.id));
    if (!item) throw createNotFoundError("Content item", params.id);
    return addStatus(item, now);
  },
});

const createContent = defineRoute({
  operationId: "createContent",
  method: "post",
  path: "/staff/content",
  access: "staff",
  body: contentInputSchema.extend({ id: idSchema, kind: z.enum(CONTENT_KINDS) }),
  result: contentItemSchema,
  status: 201,
  handle: async (context) => addStatus(await createContentItem(context, context.body), context.now),
});

const updateContent = defineRoute({
  operationId: "updateContent",
  method: "put",
  path: "/staff/content/:id",
  access: "staff",
  params: idParamsSchema,
  body: contentInputSchema.extend({ version: z.int32() }),
  result: contentItemSchema,
  handle: async (context) => addStatus(await updateContentItem(context, context.params.id, context.body), context.now),
});

const deleteContent = defineRoute({
  operationId: "deleteContent",
  method: "delete",
  path: "/staff/content/:id",
  access: "staff",
  params: idParamsSchema,
  handle: (context) => deleteContentItem(context, context.params.id),
});

export const contentStaffRoutes = [listContent, getContent, createContent, updateContent, deleteContent];
