import { addDays } from "date-fns";
import { and, eq, inArray, notExists } from "drizzle-orm";
import type { Database } from "../../db/database";
import { ApiError } from "../../http/errors";
import type { Context } from "../../http/route";
import { attachPhotos } from "../photos/service";
import { photos } from "../photos/tables";
import { expenses } from "./tables";

/** Lets Undo, or a later edit from a phone that was offline, attach the receipt again. */
const DETACHED_RECEIPT_LIFETIME_DAYS = 7;

/** Attaches the uploads that exist, and returns the IDs of the others. */
export async function attachReceipts(db: Database, userId: string, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  try {
    await attachPhotos(db, { ids, userId, purpose: "receipt" });
    return [];
  } catch (error) {
    if (error instanceof ApiError) return error.fieldErrors.map(({ field }) => field);
    throw error;
  }
}

/** Starts the expiry of those of `ids` that no expense refers to. */
export async function detachUnusedReceipts({ db, now }: Pick<Context, "db" | "now">, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db
    .update(photos)
    .set({ expiresAt: addDays(now, DETACHED_RECEIPT_LIFETIME_DAYS) })
    .where(
      and(inArray(photos.id, ids), notExists(db.select().from(expenses).where(eq(expenses.receiptPhotoId, photos.id)))),
    );
}
