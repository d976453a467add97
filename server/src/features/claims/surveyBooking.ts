import { and, eq, inArray } from "drizzle-orm";
import { ApiError, createNotFoundError } from "../../http/errors";
import type { Context } from "../../http/route";
import { isSlotBookable } from "../surveySlots/availability";
import { getRescheduleDeadline, releaseSlot, reserveSlot } from "../surveySlots/booking";
import { surveySlots } from "../surveySlots/tables";
import { assertClaimVersion, recordClaimEvent } from "./events";
import { claims, type ClaimRow } from "./tables";

type BookingActor = { role: "driver"; userId: string } | { role: "staff"; staffId: string; version: number };

/** Books or moves a claim's survey. Call this in a transaction, so that a refusal keeps the old booking. */
export async function bookSurvey(
  context: Pick<Context, "db" | "now">,
  { claimId, slotId, actor }: { claimId: string; slotId: string; actor: BookingActor },
): Promise<ClaimRow> {
  const { db, now } = context;
  const [claim] = await db
    .select()
    .from(claims)
    .where(and(eq(claims.id, claimId), actor.role === "driver" ? eq(claims.userId, actor.userId) : undefined))
    .for("no key update");
  if (!claim) throw createNotFoundError("Claim", claimId);
  if (actor.role === "staff") assertClaimVersion(claim, actor.version);
  if (claim.surveySlotId === slotId) return claim;
  if (claim.status !== "submitted" && claim.status !== "survey_scheduled") {
    throw new ApiError(409, "survey_not_bookable", `Claim takes no survey booking: status=${claim.status}`);
  }

  // Locking in ID order prevents a deadlock between two claims that exchange slots.
  const slots = await db
    .select()
    .from(surveySlots)
    .where(inArray(surveySlots.id, [slotId, claim.surveySlotId ?? slotId]))
    .orderBy(surveySlots.id)
    .for("no key update");
  const previousSlot = slots.find(({ id }) => id === claim.surveySlotId);
  if (actor.role === "driver" && previousSlot && now > getRescheduleDeadline(previousSlot.start)) {
    throw new ApiError(409, "reschedule_deadline_passed", `Survey is too close to move: slotId=${previousSlot.id}`);
  }
  if (!(await isSlotBookable(context, slotId, actor.role)) || !(await reserveSlot(db, slotId))) {
    throw new ApiError(409, "slot_unavailable", `Survey slot is full, cancelled or out of range: slotId=${slotId}`);
  }

  if (previousSlot) await releaseSlot(db, previousSlot.id);
  await db.update(claims).set({ surveySlotId: slotId }).where(eq(claims.id, claimId));
  return recordClaimEvent(context, {
    claimId,
    status: "survey_scheduled",
    kind: previousSlot ? "survey_rescheduled" : "status_changed",
    staffId: actor.role === "staff" ? actor.staffId : undefined,
  });
}
