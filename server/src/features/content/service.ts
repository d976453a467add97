import { eq } from "drizzle-orm";
import { getOnlyRow } from "../../db/database";
import { ApiError, createFieldError, createIdConflictError, createNotFoundError } from "../../http/errors";
import type { Context } from "../../http/route";
import { attachPhotos, releasePhotos } from "../photos/service";
import { photos } from "../photos/tables";
import { announceDueMessages, refreshInboxes } from "./announcements";
import type { ContentInput } from "./schemas";
import { getContentStatus } from "./status";
import { contentItems, type ContentItem } from "./tables";

type EditableValues = Omit<ContentItem, "id" | "kind" | "isAnnounced" | "version" | "createdAt">;

function getPublishingTime(input: ContentInput, now: Date, previousTime: Date | null): Date | null {
  if (input.publication === "draft") return null;
  if (input.publication === "now") return previousTime && previousTime <= now ? previousTime : now;
  const scheduledAt = input.scheduledAt && new Date(input.scheduledAt);
  if (scheduledAt && scheduledAt > now) return scheduledAt;
  throw createFieldError(
    "scheduledAt",
    "schedule_not_future",
    `scheduledAt must be in the future: ${input.scheduledAt}`,
  );
}

function getEditableValues(
  input: ContentInput,
  now: Date,
  item: Pick<ContentItem, "kind" | "publishedAt">,
): EditableValues {
  if ((item.kind === "event") !== (input.event !== null)) {
    throw createFieldError("event", "invalid_value", `event must be set exactly when kind=event: kind=${item.kind}`);
  }
  const publishedAt = getPublishingTime(input, now, item.publishedAt);
  const expiresAt = input.expiresAt ? new Date(input.expiresAt) : null;
  if (publishedAt && expiresAt && expiresAt <= publishedAt) {
    throw createFieldError(
      "expiresAt",
      "expiry_before_publishing",
      `expiresAt must follow ${publishedAt.toISOString()}`,
    );
  }
  return {
    title: input.title,
    body: input.body,
    imageId: input.imageId,
    publishedAt,
    expiresAt,
    eventDate: input.event?.date ?? null,
    city: input.event?.city ?? null,
    venue: input.event?.venue ?? null,
  };
}

async function replaceImage(context: Context, previousId: string | null, nextId: string | null): Promise<void> {
  if (previousId === nextId) return;
  if (nextId) await attachPhotos(context.db, { ids: [nextId], userId: null, purpose: "content" });
  if (previousId) await releasePhotos(context, eq(photos.id, previousId));
}

async function lockContentItem({ db }: Context, id: string): Promise<ContentItem> {
  const [item] = await db.select().from(contentItems).where(eq(contentItems.id, id)).for("no key update");
  if (!item) throw createNotFoundError("Content item", id);
  return item;
}

/** A repeat with the same ID, kind and text returns the first result. */
export async function createContentItem(
  context: Context,
  { id, kind, ...input }: ContentInput & Pick<ContentItem, "id" | "kind">,
): Promise<ContentItem> {
  const { db, now } = context;
  const [existing] = await db.select().from(contentItems).where(eq(contentItems.id, id));
  if (existing?.kind === kind && existing.title === input.title && existing.body === input.body) return existing;

  const values = getEditableValues(input, now, { kind, publishedAt: null });
  await replaceImage(context, null, input.imageId);
  const [item] = await db
    .insert(contentItems)
    .values({ ...values, id, kind, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!item) throw createIdConflictError("Content item", id);
  await announceDueMessages(context);
  return item;
}

export async function updateContentItem(
  context: Context,
  id: string,
  { version, ...input }: ContentInput & { version: number },
): Promise<ContentItem> {
  const { db, now } = context;
  const previous = await lockContentItem(context, id);
  if (previous.version !== version) {
    throw new ApiError(409, "version_conflict", `Content item changed: expected=${version} actual=${previous.version}`);
  }

  const values = getEditableValues(input, now, previous);
  await replaceImage(context, previous.imageId, input.imageId);
  // A message that is withdrawn and published again is announced again.
  const isAnnounced = previous.isAnnounced && input.publication === "now";
  const item = getOnlyRow(
    await db
      .update(contentItems)
      .set({ ...values, isAnnounced, version: version + 1 })
      .where(eq(contentItems.id, id))
      .returning(),
  );
  await announceDueMessages(context);
  if (previous.isAnnounced) await refreshInboxes(context, id);
  return item;
}

export async function deleteContentItem(context: Context, id: string): Promise<void> {
  const item = await lockContentItem(context, id);
  await context.db.delete(contentItems).where(eq(contentItems.id, id));
  await replaceImage(context, item.imageId, null);
  if (item.isAnnounced && getContentStatus(item, context.now) === "published") await refreshInboxes(context, id);
}
