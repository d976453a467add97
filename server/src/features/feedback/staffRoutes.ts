import { and, desc, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "../../db/database";
import { buildContainsPattern } from "../../db/search";
import { createNotFoundError } from "../../http/errors";
import { buildCursorCondition, buildPage, createPageQuerySchema, createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { idParamsSchema, instantInputSchema, searchSchema } from "../../http/schemas";
import { users } from "../account/tables";
import { feedback } from "./tables";

const feedbackEntrySchema = z
  .object({
    id: z.string(),
    subject: z.string(),
    text: z.string(),
    createdAt: z.date(),
    sender: z.object({ name: z.string(), email: z.string(), phone: z.string() }),
  })
  .meta({ id: "FeedbackEntry" });

/** Newest first. */
function selectEntries(
  db: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<z.input<typeof feedbackEntrySchema>[]> {
  return db
    .select({ ...getTableColumns(feedback), sender: { name: users.name, email: users.email, phone: users.phone } })
    .from(feedback)
    .innerJoin(users, eq(users.id, feedback.userId))
    .where(condition)
    .orderBy(desc(feedback.createdAt), desc(feedback.id))
    .limit(limit);
}

export const feedbackStaffRoutes = [
  defineRoute({
    operationId: "listFeedback",
    method: "get",
    path: "/staff/feedback",
    access: "staff",
    query: createPageQuerySchema(instantInputSchema).extend({ search: searchSchema }),
    result: createPageSchema(feedbackEntrySchema),
    async handle({ db, query: { cursor, limit, search } }) {
      const condition = and(
        buildCursorCondition(cursor, feedback.createdAt, feedback.id, "desc"),
        search
          ? sql`(${feedback.subject} || ' ' || ${feedback.text}) ilike ${buildContainsPattern(search)}`
          : undefined,
      );
      return buildPage(await selectEntries(db, condition, limit + 1), limit, (entry) => entry.createdAt);
    },
  }),
  defineRoute({
    operationId: "getFeedback",
    method: "get",
    path: "/staff/feedback/:id",
    access: "staff",
    params: idParamsSchema,
    result: feedbackEntrySchema,
    async handle({ db, params }) {
      const [entry] = await selectEntries(db, eq(feedback.id, params.id), 1);
      if (!entry) throw createNotFoundError("Feedback", params.id);
      return entry;
    },
  }),
];
