import { z } from "zod";
import { TIME_ZONES } from "../../domain/calendar";
import { createPageQuerySchema } from "../../http/pagination";
import { createTextSchema, idSchema, instantInputSchema } from "../../http/schemas";
import {
  CLAIM_EVENT_KINDS,
  CLAIM_STATUSES,
  INCIDENT_TYPES,
  NEXT_ACTIONS,
  NEXT_ACTORS,
  PHOTO_PROMPTS,
} from "../claims/tables";
import { insurerLocationSchema } from "../insurerLocations/schemas";
import { DOCUMENT_KINDS, DOCUMENT_STATUSES } from "./tables";

export const claimStatusSchema = z.enum(CLAIM_STATUSES).meta({ id: "ClaimStatus" });

export const claimSummarySchema = z
  .object({
    id: z.string(),
    claimNumber: z.string(),
    type: z.enum(INCIDENT_TYPES),
    plate: z.string(),
    incidentDate: z.string(),
    status: claimStatusSchema,
    nextActor: z.enum(NEXT_ACTORS),
    nextAction: z.enum(NEXT_ACTIONS),
    /** Gives priority at the survey. */
    viaApp: z.boolean(),
    survey: z.object({ start: z.date(), location: insurerLocationSchema }).nullable(),
    repairEta: z.string().nullable(),
    /** Messages from the other side that the reader has not opened. */
    unreadMessageCount: z.number(),
    createdAt: z.date(),
  })
  .meta({ id: "ClaimSummary" });

export const claimEventSchema = z
  .object({
    id: z.number(),
    kind: z.enum(CLAIM_EVENT_KINDS),
    status: claimStatusSchema,
    at: z.date(),
    note: z.string().nullable(),
  })
  .meta({ id: "ClaimEvent" });

export const claimDocumentSchema = z
  .object({
    id: z.string(),
    kind: z.enum(DOCUMENT_KINDS),
    name: z.string().nullable(),
    status: z.enum(DOCUMENT_STATUSES),
    photoId: z.string().nullable(),
    retakeReason: z.string().nullable(),
  })
  .meta({ id: "ClaimDocument" });

/** What the driver and staff both see of one claim. */
export const claimContentShape = {
  ...claimSummarySchema.shape,
  policyNumber: z.string(),
  incidentAt: z.date(),
  incidentTimeZone: z.enum(TIME_ZONES),
  landmark: z.string().nullable(),
  description: z.string(),
  hasInjuries: z.boolean().nullable(),
  isDrivable: z.boolean().nullable(),
  otherPartyName: z.string().nullable(),
  otherPartyPhone: z.string().nullable(),
  otherPartyPlate: z.string().nullable(),
  otherPartyInsurer: z.string().nullable(),
  photos: z.array(z.object({ id: z.string(), prompt: z.enum(PHOTO_PROMPTS) })),
  workshop: z.union([insurerLocationSchema, z.null()]),
  approvedAmount: z.number().nullable(),
  deductible: z.number(),
  rejectionReason: z.string().nullable(),
  isAcceptingDocuments: z.boolean(),
};

export const claimDetailSchema = z
  .object({
    ...claimContentShape,
    /** Oldest first. */
    events: z.array(claimEventSchema),
    documents: z.array(claimDocumentSchema),
    /** Whether the driver can book or move the survey now. */
    canBookSurvey: z.boolean(),
    /** Null unless the status is `survey_scheduled`. */
    rescheduleDeadline: z.date().nullable(),
  })
  .meta({ id: "ClaimDetail" });

export const claimMessageSchema = z
  .object({
    id: z.string(),
    /** Null when the driver wrote the message. */
    staffName: z.string().nullable(),
    body: z.string(),
    /** Whether the other side has opened the message. */
    isRead: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: "ClaimMessage" });

export const instantPageQuerySchema = createPageQuerySchema(instantInputSchema);
export const messageInputSchema = z.object({ id: idSchema, body: createTextSchema(2000) });
export const messagePageQuerySchema = createPageQuerySchema(z.string().regex(/^\d{1,15}$/));
export const readMarkSchema = z.object({ lastMessageId: idSchema });
export const documentParamsSchema = z.object({ id: idSchema, documentId: idSchema });
