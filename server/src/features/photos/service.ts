import { addHours } from "date-fns";
import { and, eq, inArray, isNull, lte, or, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database";
import { ApiError, createIdConflictError } from "../../http/errors";
import type { Context } from "../../http/route";
import { enqueueJob, type Job } from "../../jobs/job";
import { deletePhotoFiles, writePhotoFiles } from "./files";
import { encodePhoto } from "./images";
import { photos, type PhotoPurpose } from "./tables";

const UNATTACHED_LIFETIME_HOURS = 48;
const DELETE_BATCH_SIZE = 200;

/** Stores an upload under a client-generated ID. A repeat keeps the first image. `userId` is null for staff. */
export async function storePhoto(
  context: Pick<Context, "db" | "now" | "config" | "logger">,
  { id, userId, upload }: { id: string; userId: string | null; upload: Buffer },
): Promise<void> {
  const images = await encodePhoto(upload);
  const expiresAt = addHours(context.now, UNATTACHED_LIFETIME_HOURS);
  await context.db.transaction(async (db) => {
    const inserted = await db
      .insert(photos)
      .values({ id, userId, expiresAt, createdAt: context.now })
      .onConflictDoNothing()
      .returning({ id: photos.id });
    if (inserted.length > 0) return writePhotoFiles(context, id, images);

    const [existing] = await db.select().from(photos).where(eq(photos.id, id)).for("update");
    if (existing?.userId !== userId) throw createIdConflictError("Photo", id);
    if (existing.expiresAt) await db.update(photos).set({ expiresAt }).where(eq(photos.id, id));
  });
}

/**
 * Keeps uploads from expiring. Throws a 422 `photo_missing`, with each missing ID as a field,
 * if the server does not have them for this user and purpose.
 */
export async function attachPhotos(
  db: Database,
  { ids, userId, purpose }: { ids: string[]; userId: string | null; purpose: PhotoPurpose },
): Promise<void> {
  const attached = await db
    .update(photos)
    .set({ purpose, expiresAt: null })
    .where(
      and(
        inArray(photos.id, ids),
        userId ? eq(photos.userId, userId) : isNull(photos.userId),
        or(isNull(photos.purpose), eq(photos.purpose, purpose)),
      ),
    )
    .returning({ id: photos.id });
  const missingIds = ids.filter((id) => !attached.some((photo) => photo.id === id));
  if (missingIds.length === 0) return;
  throw new ApiError(
    422,
    "photo_missing",
    `Photos are not uploaded or have expired: ids=${missingIds.join(",")}`,
    missingIds.map((id) => ({ field: id, code: "photo_missing", message: "Upload this photo again" })),
  );
}

export const deleteExpiredPhotosJob: Job<void> = {
  name: "delete_expired_photos",
  schedule: "13 * * * *",
  async run(dependencies) {
    const isExpired = lte(photos.expiresAt, dependencies.clock.getTime());
    let deletedCount: number;
    do {
      deletedCount = await dependencies.db.transaction(async (db) => {
        const batch = db.select({ id: photos.id }).from(photos).where(isExpired).limit(DELETE_BATCH_SIZE);
        const deleted = await db
          .delete(photos)
          .where(and(isExpired, inArray(photos.id, batch)))
          .returning({ id: photos.id });
        for (const { id } of deleted) await deletePhotoFiles(dependencies, id);
        return deleted.length;
      });
    } while (deletedCount === DELETE_BATCH_SIZE);
  },
};

/** Deletes the photos that match `condition`, with their files, after the transaction commits. */
export async function releasePhotos({ db, now }: Pick<Context, "db" | "now">, condition: SQL): Promise<void> {
  const released = await db.update(photos).set({ expiresAt: now }).where(condition).returning({ id: photos.id });
  if (released.length > 0) await enqueueJob(db, deleteExpiredPhotosJob, undefined);
}
