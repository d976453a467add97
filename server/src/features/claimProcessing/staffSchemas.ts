import { z } from "zod";
import { calendarDateSchema, createTextSchema, idSchema, moneySchema, searchSchema } from "../../http/schemas";
import { COVERAGE_TYPES, POLICY_EXTENSIONS } from "../policies/tables";
import {
  claimContentShape,
  claimDocumentSchema,
  claimEventSchema,
  claimStatusSchema,
  claimSummarySchema,
  instantPageQuerySchema,
} from "./schemas";
import { DOCUMENT_KINDS } from "./tables";

export const queueQuerySchema = instantPageQuerySchema.extend({
  search: searchSchema,
  status: claimStatusSchema.optional(),
  nextActor: z.enum(["driver", "insurer", "workshop"]).optional(),
  hasUnreadMessages: z.literal("true").optional(),
});

export type QueueQuery = z.infer<typeof queueQuerySchema>;

const queueColumnsShape = {
  claimantName: z.string(),
  waitingSince: z.date(),
  hasInjuries: z.boolean().nullable(),
  isLateNotice: z.boolean(),
};

export const queueItemSchema = z
  .object({
    ...claimSummarySchema.omit({ survey: true }).shape,
    ...queueColumnsShape,
    /** Another claim has the same policy and incident date. */
    hasSameDayClaim: z.boolean(),
  })
  .meta({ id: "ClaimQueueItem" });

export const staffClaimSchema = z
  .object({
    ...claimContentShape,
    ...queueColumnsShape,
    version: z.number(),
    nextStatuses: z.array(claimStatusSchema.exclude(["submitted", "survey_scheduled"])),
    canBookSurvey: z.boolean(),
    isAccountDeleted: z.boolean(),
    claimantEmail: z.string(),
    claimantPhone: z.string(),
    coverage: z.enum(COVERAGE_TYPES),
    sumInsured: z.number(),
    extensions: z.array(z.enum(POLICY_EXTENSIONS)),
    lat: z.number(),
    lng: z.number(),
    /** The other claims with the same policy and incident date. */
    sameDayClaims: z.array(z.object({ id: z.string(), claimNumber: z.string() })),
    events: z.array(
      z.object({
        ...claimEventSchema.shape,
        /** Null when the driver made the change. */
        staffName: z.string().nullable(),
        workshopName: z.string().nullable(),
        repairEta: z.string().nullable(),
      }),
    ),
    documents: z.array(z.object({ ...claimDocumentSchema.shape, staffName: z.string(), updatedAt: z.date() })),
    notes: z.array(z.object({ id: z.number(), staffName: z.string(), body: z.string(), createdAt: z.date() })),
  })
  .meta({ id: "StaffClaim" });

const noteSchema = createTextSchema(1000);
const editShape = { version: z.int32().min(0), note: noteSchema.optional() };

export const repairUpdateSchema = z.object({
  ...editShape,
  workshopId: idSchema,
  repairEta: calendarDateSchema.optional(),
});

export type RepairUpdate = z.infer<typeof repairUpdateSchema>;

export const transitionSchema = z
  .discriminatedUnion("status", [
    z.object({ ...editShape, status: z.enum(["surveyed", "repair_done", "closed"]) }),
    z.object({
      ...editShape,
      status: z.literal("approved"),
      approvedAmount: moneySchema.min(1),
      /** Defaults to the policy's deductible. */
      deductible: moneySchema.optional(),
    }),
    z.object({ ...editShape, status: z.literal("rejected"), note: noteSchema }),
    repairUpdateSchema.extend({ status: z.literal("in_repair") }),
  ])
  .meta({ id: "ClaimTransition" });

export type Transition = z.infer<typeof transitionSchema>;

export const documentRequestSchema = z.object({
  kinds: z.array(z.enum(DOCUMENT_KINDS)).min(1).max(DOCUMENT_KINDS.length),
  /** Required when `kinds` includes `other`. */
  otherName: createTextSchema(80).optional(),
});

export type DocumentRequest = z.infer<typeof documentRequestSchema>;

/** `photoId` is the photo that the reviewer saw. */
export const documentReviewSchema = z
  .discriminatedUnion("status", [
    z.object({ status: z.literal("accepted"), photoId: idSchema }),
    z.object({ status: z.literal("requested"), photoId: idSchema, retakeReason: createTextSchema(300) }),
  ])
  .meta({ id: "ClaimDocumentReview" });

export type DocumentReview = z.infer<typeof documentReviewSchema>;
