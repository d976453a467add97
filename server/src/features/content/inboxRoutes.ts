import { and, desc, eq, isNull, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import { createNotFoundError } from "../../http/errors";
import { buildCursorCondition, buildPage, createPageQuerySchema, createPageSchema } from "../../http/pagination";
import { defineRoute, type Context } from "../../http/route";
import { idParamsSchema, instantInputSchema } from "../../http/schemas";
import { inboxMessageSchema } from "./schemas";
import { buildStatusCondition, publishedColumns } from "./status";
import { contentItems, inboxStates } from "./tables";

// The app shows "99+" for this count.
const MAX_UNREAD_COUNT = 100;

type InboxContext = Context & { userId: string };
type InboxMessage = z.output<typeof inboxMessageSchema>;

function selectMessages({ db, now, userId }: InboxContext, condition: SQL | undefined, limit: number) {
  return db
    .select({ ...publishedColumns, isRead: sql<boolean>`${inboxStates.readAt} is not null` })
    .from(contentItems)
    .leftJoin(inboxStates, and(eq(inboxStates.messageId, contentItems.id), eq(inboxStates.userId, userId)))
    .where(
      and(
        eq(contentItems.kind, "message"),
        buildStatusCondition("published", now),
        sql`${inboxStates.isDeleted} is not true`,
        condition,
      ),
    )
    .orderBy(desc(contentItems.publishedAt), desc(contentItems.id))
    .limit(limit);
}

async function getMessage(context: InboxContext, id: string): Promise<InboxMessage> {
  const [message] = await selectMessages(context, eq(contentItems.id, id), 1);
  if (!message) throw createNotFoundError("Inbox message", id);
  return message;
}

async function saveInboxState(
  context: InboxContext,
  messageId: string,
  state: { readAt: Date } | { isDeleted: true },
): Promise<void> {
  await context.db.transaction(async (db) => {
    // The lock keeps staff from deleting the message before the insert that refers to it.
    const [message] = await db
      .select({ id: contentItems.id })
      .from(contentItems)
      .where(
        and(
          eq(contentItems.id, messageId),
          eq(contentItems.kind, "message"),
          buildStatusCondition("published", context.now),
        ),
      )
      .for("key share");
    if (!message) throw createNotFoundError("Inbox message", messageId);
    await db
      .insert(inboxStates)
      .values({ userId: context.userId, messageId, ...state })
      .onConflictDoUpdate({ target: [inboxStates.userId, inboxStates.messageId], set: state });
  });
}

const listInboxMessages = defineRoute({
  operationId: "listInboxMessages",
  method: "get",
  path: "/inbox",
  access: "driver",
  query: createPageQuerySchema(instantInputSchema),
  result: createPageSchema(inboxMessageSchema),
  async handle(context) {
    const { cursor, limit } = context.query;
    const cursorCondition = buildCursorCondition(cursor, contentItems.publishedAt, contentItems.id, "desc");
    return buildPage(await selectMessages(context, cursorCondition, limit + 1), limit, (row) => row.publishedAt);
  },
});

const getUnreadMessageCount = defineRoute({
  operationId: "getUnreadMessageCount",
  method: "get",
  path: "/inbox/unread-count",
  access: "driver",
  result: z.object({ unreadCount: z.number() }),
  handle: async (context) => ({
    unreadCount: await context.db.$count(
      selectMessages(context, isNull(inboxStates.readAt), MAX_UNREAD_COUNT).as("unread_messages"),
    ),
  }),
});

const getInboxMessage = defineRoute({
  operationId: "getInboxMessage",
  method: "get",
  path: "/inbox/:id",
  access: "driver",
  params: idParamsSchema,
  result: inboxMessageSchema,
  handle: (context) => getMessage(context, context.params.id),
});

const markInboxMessageRead = defineRoute({
  operationId: "markInboxMessageRead",
  method: "put",
  path: "/inbox/:id/read",
  access: "driver",
  params: idParamsSchema,
  handle: (context) => saveInboxState(context, context.params.id, { readAt: context.now }),
});

const deleteInboxMessage = defineRoute({
  operationId: "deleteInboxMessage",
  method: "delete",
  path: "/inbox/:id",
  access: "driver",
  params: idParamsSchema,
  handle: (context) => saveInboxState(context, context.params.id, { isDeleted: true }),
});

export const inboxRoutes = [
  listInboxMessages,
  getUnreadMessageCount,
  getInboxMessage,
  markInboxMessageRead,
  deleteInboxMessage,
];
