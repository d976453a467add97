import { eq } from "drizzle-orm";
import { getOnlyRow } from "../../db/database";
import type { Context } from "../../http/route";
import { claimDocuments } from "../claimProcessing/tables";
import { surveySlots } from "../surveySlots/tables";
import { claims, type ClaimRow, type ClaimStatus, type NextAction, type NextActor } from "./tables";

const ACTION_BY_STATUS: Record<ClaimStatus, NextAction> = {
  submitted: "book_survey",
  survey_scheduled: "attend_survey",
  surveyed: "decide_claim",
  approved: "arrange_repair",
  rejected: "close_claim",
  in_repair: "finish_repair",
  repair_done: "collect_car",
  closed: "none",
};

const ACTOR_BY_ACTION: Record<NextAction, NextActor> = {
  book_survey: "driver",
  attend_survey: "driver",
  send_documents: "driver",
  collect_car: "driver",
  record_survey: "insurer",
  review_documents: "insurer",
  decide_claim: "insurer",
  arrange_repair: "insurer",
  close_claim: "insurer",
  finish_repair: "workshop",
  none: "none",
};

export function isAcceptingDocuments({ status }: ClaimRow): boolean {
  return status !== "rejected" && status !== "closed";
}

async function findNextAction({ db, now }: Pick<Context, "db" | "now">, claim: ClaimRow): Promise<NextAction> {
  if (isAcceptingDocuments(claim)) {
    const documents = await db
      .select({ status: claimDocuments.status })
      .from(claimDocuments)
      .where(eq(claimDocuments.claimId, claim.id));
    if (documents.some(({ status }) => status === "requested")) return "send_documents";
    if (documents.some(({ status }) => status === "submitted")) return "review_documents";
  }
  if (claim.status === "survey_scheduled" && claim.surveySlotId) {
    const slot = getOnlyRow(await db.select().from(surveySlots).where(eq(surveySlots.id, claim.surveySlotId)));
    if (slot.start <= now) return "record_survey";
  }
  return ACTION_BY_STATUS[claim.status];
}

/** Call this with the claim's row lock held, after a change to its status, survey or documents. */
export async function refreshNextAction(context: Pick<Context, "db" | "now">, claim: ClaimRow): Promise<ClaimRow> {
  const nextAction = await findNextAction(context, claim);
  if (nextAction === claim.nextAction) return claim;
  return getOnlyRow(
    await context.db
      .update(claims)
      .set({ nextAction, nextActor: ACTOR_BY_ACTION[nextAction], waitingSince: context.now })
      .where(eq(claims.id, claim.id))
      .returning(),
  );
}
