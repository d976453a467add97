import { and, eq } from "drizzle-orm";
import { z } from "zod";
import { buildCursorCondition, buildPage, createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { idParamsSchema, idSchema } from "../../http/schemas";
import { claims } from "../claims/tables";
import { consumeRateLimit, type RateLimit } from "../rateLimits/service";
import { getDriverClaim, listClaims } from "./details";
import { submitDocument } from "./documents";
import { listMessages, markMessagesRead, sendMessage } from "./messages";
import {
  claimDetailSchema,
  claimMessageSchema,
  claimSummarySchema,
  instantPageQuerySchema,
  documentParamsSchema,
  messageInputSchema,
  messagePageQuerySchema,
  readMarkSchema,
} from "./schemas";

const MESSAGES_PER_USER: RateLimit = { name: "claim_message", maxAttempts: 60, windowSeconds: 3600 };

const listDriverClaims = defineRoute({
  operationId: "listClaims",
  method: "get",
  path: "/claims",
  access: "driver",
  query: instantPageQuerySchema,
  result: createPageSchema(claimSummarySchema),
  async handle({ db, userId, query: { cursor, limit } }) {
    const condition = and(eq(claims.userId, userId), buildCursorCondition(cursor, claims.createdAt, claims.id, "desc"));
    return buildPage(await listClaims(db, "driver", condition, limit + 1), limit, ({ createdAt }) => createdAt);
  },
});

const getClaim = defineRoute({
  operationId: "getClaim",
  method: "get",
  path: "/claims/:id",
  access: "driver",
  params: idParamsSchema,
  result: claimDetailSchema,
  handle: (context) => getDriverClaim(context, context.params.id),
});

const submitClaimDocument = defineRoute({
  operationId: "submitClaimDocument",
  method: "put",
  path: "/claims/:id/documents/:documentId",
  access: "driver",
  params: documentParamsSchema,
  body: z.object({ photoId: idSchema }),
  handle: (context) =>
    context.db.transaction((db) => submitDocument({ ...context, db }, context.params, context.body.photoId)),
});

const listClaimMessages = defineRoute({
  operationId: "listClaimMessages",
  method: "get",
  path: "/claims/:id/messages",
  access: "driver",
  params: idParamsSchema,
  query: messagePageQuerySchema,
  result: createPageSchema(claimMessageSchema),
  handle: (context) => listMessages(context, context.params.id, context.query),
});

const sendClaimMessage = defineRoute({
  operationId: "sendClaimMessage",
  method: "post",
  path: "/claims/:id/messages",
  access: "driver",
  params: idParamsSchema,
  body: messageInputSchema,
  async handle(context) {
    await consumeRateLimit(context, MESSAGES_PER_USER, context.userId);
    await context.db.transaction((db) => sendMessage({ ...context, db }, context.params.id, context.body));
  },
});

const markClaimMessagesRead = defineRoute({
  operationId: "markClaimMessagesRead",
  method: "put",
  path: "/claims/:id/read-mark",
  access: "driver",
  params: idParamsSchema,
  body: readMarkSchema,
  handle: (context) =>
    context.db.transaction((db) => markMessagesRead({ ...context, db }, context.params.id, context.body.lastMessageId)),
});

export const claimTrackingRoutes = [
  listDriverClaims,
  getClaim,
  submitClaimDocument,
  listClaimMessages,
  sendClaimMessage,
  markClaimMessagesRead,
];
