import { and, eq, gt } from "drizzle-orm";
import { getCalendarDate } from "../../domain/calendar";
import { ApiError, createFieldError } from "../../http/errors";
import type { Context } from "../../http/route";
import { assertClaimVersion, recordClaimEvent } from "../claims/events";
import { claims, type ClaimRow, type ClaimStatus } from "../claims/tables";
import { insurerLocations } from "../insurerLocations/tables";
import { releaseSlot } from "../surveySlots/booking";
import { surveySlots } from "../surveySlots/tables";
import { lockClaim } from "./access";
import type { RepairUpdate, Transition } from "./staffSchemas";

export type StaffContext = Pick<Context, "db" | "now"> & { staffId: string };

/** Only a booking leads to `survey_scheduled`. */
export const NEXT_STATUSES: Record<ClaimStatus, Transition["status"][]> = {
  submitted: ["rejected"],
  survey_scheduled: ["surveyed", "rejected"],
  surveyed: ["approved", "rejected"],
  approved: ["in_repair", "closed"],
  rejected: ["closed"],
  in_repair: ["repair_done"],
  repair_done: ["closed"],
  closed: [],
};

async function releaseFutureSlot({ db, now }: StaffContext, { id, surveySlotId }: ClaimRow): Promise<void> {
  if (!surveySlotId) return;
  if ((await db.$count(surveySlots, and(eq(surveySlots.id, surveySlotId), gt(surveySlots.start, now)))) === 0) return;
  await db.update(claims).set({ surveySlotId: null }).where(eq(claims.id, id));
  await releaseSlot(db, surveySlotId);
}

async function saveApproval(
  { db }: StaffContext,
  claim: ClaimRow,
  { approvedAmount, deductible = claim.deductible }: { approvedAmount: number; deductible?: number },
): Promise<void> {
  if (approvedAmount > claim.sumInsured) {
    const message = `Approved amount exceeds the sum insured: sumInsured=${claim.sumInsured}`;
    throw createFieldError("approvedAmount", "exceeds_sum_insured", message);
  }
  await db.update(claims).set({ approvedAmount, deductible }).where(eq(claims.id, claim.id));
}

/** A value that the claim already has stays valid, also after the workshop is archived or the date has passed. */
async function saveRepair({ db, now }: StaffContext, claim: ClaimRow, update: RepairUpdate): Promise<void> {
  const { workshopId, repairEta = null } = update;
  const [workshop] = await db.select().from(insurerLocations).where(eq(insurerLocations.id, workshopId));
  if (!workshop || (workshopId !== claim.workshopId && (workshop.kind === "branch" || workshop.isArchived))) {
    throw createFieldError("workshopId", "invalid_workshop", `Location takes no repairs: workshopId=${workshopId}`);
  }
  if (repairEta && repairEta !== claim.repairEta && repairEta < getCalendarDate(now, workshop.timeZone)) {
    throw createFieldError("repairEta", "past_date", `Estimated finish is in the past: repairEta=${repairEta}`);
  }
  await db.update(claims).set({ workshopId, repairEta }).where(eq(claims.id, claim.id));
}

export async function transitionClaim(context: StaffContext, claimId: string, transition: Transition): Promise<void> {
  const claim = await lockClaim(context, claimId);
  assertClaimVersion(claim, transition.version);
  const { status, note } = transition;
  if (!NEXT_STATUSES[claim.status].includes(status)) {
    throw new ApiError(409, "invalid_transition", `Invalid claim transition: from=${claim.status} to=${status}`);
  }

  if (transition.status === "approved") await saveApproval(context, claim, transition);
  if (transition.status === "rejected") await releaseFutureSlot(context, claim);
  if (transition.status === "in_repair") await saveRepair(context, claim, transition);
  await recordClaimEvent(context, { claimId, status, note, staffId: context.staffId });
}

export async function updateRepair(context: StaffContext, claimId: string, update: RepairUpdate): Promise<void> {
  const claim = await lockClaim(context, claimId);
  assertClaimVersion(claim, update.version);
  if (claim.status !== "in_repair") {
    throw new ApiError(409, "invalid_transition", `Claim is not in repair: status=${claim.status}`);
  }

  await saveRepair(context, claim, update);
  await recordClaimEvent(context, {
    claimId,
    status: "in_repair",
    kind: "repair_updated",
    note: update.note,
    staffId: context.staffId,
  });
}
