import { gt, isNotNull, isNull, lte, or, sql, type SQL } from "drizzle-orm";
import { contentItems, type ContentItem } from "./tables";

export const CONTENT_STATUSES = ["draft", "scheduled", "published", "expired"] as const;
export type ContentStatus = (typeof CONTENT_STATUSES)[number];

export function getContentStatus({ publishedAt, expiresAt }: ContentItem, now: Date): ContentStatus {
  if (!publishedAt) return "draft";
  if (publishedAt > now) return "scheduled";
  return expiresAt && expiresAt <= now ? "expired" : "published";
}

/** Selects the rows for which `getContentStatus` returns `status`. Drivers see only "published". */
export function buildStatusCondition(status: ContentStatus, now: Date): SQL {
  const { publishedAt, expiresAt } = contentItems;
  return {
    draft: isNull(publishedAt),
    scheduled: gt(publishedAt, now),
    published: sql`(${lte(publishedAt, now)} and ${or(isNull(expiresAt), gt(expiresAt, now))})`,
    expired: sql`(${isNotNull(publishedAt)} and ${lte(expiresAt, now)})`,
  }[status];
}

/** The columns that drivers see. `publishedAt` is never null in a published item. */
export const publishedColumns = {
  id: contentItems.id,
  title: contentItems.title,
  body: contentItems.body,
  imageId: contentItems.imageId,
  expiresAt: contentItems.expiresAt,
  publishedAt: sql`${contentItems.publishedAt}`.mapWith(contentItems.publishedAt),
};
