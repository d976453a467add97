import { z } from "zod";
import { calendarDateSchema, createTextSchema, idSchema, instantInputSchema } from "../../http/schemas";
import { CONTENT_STATUSES } from "./status";
import { CONTENT_KINDS } from "./tables";

// Lists carry the whole body, so that every loaded item stays readable offline.
const publishedSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  imageId: z.string().nullable(),
  publishedAt: z.date(),
  expiresAt: z.date().nullable(),
});

const eventFields = { eventDate: z.string().nullable(), city: z.string().nullable(), venue: z.string().nullable() };

export const inboxMessageSchema = publishedSchema.extend({ isRead: z.boolean() }).meta({ id: "InboxMessage" });

export const articleSchema = publishedSchema.extend(eventFields).meta({ id: "Article" });

export const contentItemSchema = publishedSchema
  .extend({
    ...eventFields,
    kind: z.enum(CONTENT_KINDS),
    status: z.enum(CONTENT_STATUSES),
    publishedAt: z.date().nullable(),
    version: z.number(),
  })
  .meta({ id: "ContentItem" });

export const contentInputSchema = z.object({
  title: createTextSchema(120),
  body: createTextSchema(10_000),
  imageId: idSchema.nullable(),
  /** "now" keeps the publishing time of an item that is already published. */
  publication: z.enum(["draft", "now", "scheduled"]),
  scheduledAt: instantInputSchema.nullable(),
  expiresAt: instantInputSchema.nullable(),
  event: z.object({ date: calendarDateSchema, city: createTextSchema(80), venue: createTextSchema(120) }).nullable(),
});

export type ContentInput = z.output<typeof contentInputSchema>;
