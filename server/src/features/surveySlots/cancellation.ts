import { and, eq, gt } from "drizzle-orm";
import type { Database } from "../../db/database";
import { ApiError, createNotFoundError } from "../../http/errors";
import type { Context } from "../../http/route";
import { lockUsers } from "../account/lock";
import { recordClaimEvent } from "../claims/events";
import { claims, type ClaimRow } from "../claims/tables";
import { releaseSlot } from "./booking";
import { surveySlots } from "./tables";

type StaffContext = Pick<Context, "db" | "now"> & { staffId: string };

function lockScheduledClaims(db: Database, slotId: string): Promise<Pick<ClaimRow, "id" | "userId">[]> {
  return db
    .select({ id: claims.id, userId: claims.userId })
    .from(claims)
    .where(and(eq(claims.surveySlotId, slotId), eq(claims.status, "survey_scheduled")))
    .orderBy(claims.id)
    .for("no key update");
}

export async function setSlotCancelled({ db, now }: StaffContext, slotId: string, isCancelled: boolean): Promise<void> {
  const isSlot = eq(surveySlots.id, slotId);
  const updated = await db
    .update(surveySlots)
    .set({ isCancelled })
    .where(and(isSlot, gt(surveySlots.start, now)))
    .returning({ id: surveySlots.id });
  if (updated.length > 0) return;
  if ((await db.$count(surveySlots, isSlot)) === 0) throw createNotFoundError("Survey slot", slotId);
  throw new ApiError(409, "slot_started", `Survey slot has started: id=${slotId}`);
}

/** Returns the slot's claims to `submitted` and asks their drivers to book again. */
export async function cancelSlot(context: StaffContext, slotId: string): Promise<{ releasedClaimCount: number }> {
  const { db, staffId } = context;
  // Every writer locks claims before slots. The second read finds claims that booked before the slot closed.
  await lockScheduledClaims(db, slotId);
  await setSlotCancelled(context, slotId, true);
  const scheduledClaims = await lockScheduledClaims(db, slotId);
  const userIds = scheduledClaims.flatMap(({ userId }) => userId ?? []);
  await lockUsers(db, userIds);

  for (const { id: claimId } of scheduledClaims) {
    await db.update(claims).set({ surveySlotId: null }).where(eq(claims.id, claimId));
    await releaseSlot(db, slotId);
    await recordClaimEvent(context, { claimId, status: "submitted", kind: "survey_cancelled", staffId });
  }
  return { releasedClaimCount: scheduledClaims.length };
}
