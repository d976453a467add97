import { z } from "zod";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { createTextSchema, idParamsSchema } from "../../http/schemas";
import { getClaim } from "./access";
import { getStaffClaim } from "./details";
import { requestDocuments, reviewDocument, withdrawDocumentRequest } from "./documents";
import { listMessages, markMessagesRead, sendMessage } from "./messages";
import { countWaitingClaims, listQueue } from "./queue";
import {
  claimMessageSchema,
  documentParamsSchema,
  messageInputSchema,
  messagePageQuerySchema,
  readMarkSchema,
} from "./schemas";
import {
  documentRequestSchema,
  documentReviewSchema,
  queueItemSchema,
  queueQuerySchema,
  repairUpdateSchema,
  staffClaimSchema,
  transitionSchema,
} from "./staffSchemas";
import { claimNotes } from "./tables";
import { transitionClaim, updateRepair } from "./transitions";

const claimDefinition = { access: "staff", params: idParamsSchema } as const;
const documentDefinition = { access: "staff", params: documentParamsSchema } as const;

export const claimProcessingStaffRoutes = [
  defineRoute({
    operationId: "listClaimQueue",
    method: "get",
    path: "/staff/claims",
    access: "staff",
    query: queueQuerySchema,
    result: createPageSchema(queueItemSchema),
    handle: ({ db, query }) => listQueue(db, query),
  }),
  defineRoute({
    operationId: "countWaitingClaims",
    method: "get",
    path: "/staff/claim-count",
    access: "staff",
    result: z.object({ waitingCount: z.number() }),
    handle: async ({ db }) => ({ waitingCount: await countWaitingClaims(db) }),
  }),
  defineRoute({
    ...claimDefinition,
    operationId: "getStaffClaim",
    method: "get",
    path: "/staff/claims/:id",
    result: staffClaimSchema,
    handle: (context) => getStaffClaim(context, context.params.id),
  }),
  defineRoute({
    ...claimDefinition,
    operationId: "transitionClaim",
    method: "post",
    path: "/staff/claims/:id/transitions",
    body: transitionSchema,
    handle: (context) => transitionClaim(context, context.params.id, context.body),
  }),
  defineRoute({
    ...claimDefinition,
    operationId: "updateClaimRepair",
    method: "put",
    path: "/staff/claims/:id/repair",
    body: repairUpdateSchema,
    handle: (context) => updateRepair(context, context.params.id, context.body),
  }),
  defineRoute({
    ...claimDefinition,
    operationId: "requestClaimDocuments",
    method: "post",
    path: "/staff/claims/:id/documents",
    body: documentRequestSchema,
    handle: (context) => requestDocuments(context, context.params.id, context.body),
  }),
  defineRoute({
    ...documentDefinition,
    operationId: "reviewClaimDocument",
    method: "put",
    path: "/staff/claims/:id/documents/:documentId",
    body: documentReviewSchema,
    handle: (context) => reviewDocument(context, context.params, context.body),
  }),
  defineRoute({
    ...documentDefinition,
    operationId: "withdrawClaimDocumentRequest",
    method: "delete",
    path: "/staff/claims/:id/documents/:documentId",
    handle: (context) => withdrawDocumentRequest(context, context.params),
  }),
  defineRoute({
    ...claimDefinition,
    operationId: "listStaffClaimMessages",
    method: "get",
    path: "/staff/claims/:id/messages",
    query: messagePageQuerySchema,
    result: createPageSchema(claimMessageSchema),
    handle: (context) => listMessages(context, context.params.id, context.query),
  }),
  defineRoute({
    ...claimDefinition,
    operationId: "sendStaffClaimMessage",
    method: "post",
    path: "/staff/claims/:id/messages",
    body: messageInputSchema,
    handle: (context) => sendMessage(context, context.params.id, context.body),
  }),
  defineRoute({
    ...claimDefinition,
    operationId: "markStaffClaimMessagesRead",
    method: "put",
    path: "/staff/claims/:id/read-mark",
    body: readMarkSchema,
    handle: (context) => markMessagesRead(context, context.params.id, context.body.lastMessageId),
  }),
  defineRoute({
    ...claimDefinition,
    operationId: "addClaimNote",
    method: "post",
    path: "/staff/claims/:id/notes",
    body: z.object({ body: createTextSchema(2000) }),
    async handle(context) {
      const { db, now, staffId, params, body } = context;
      const claim = await getClaim(context, params.id);
      await db.insert(claimNotes).values({ ...body, claimId: claim.id, staffId, createdAt: now });
    },
  }),
];
