import { eq } from "drizzle-orm";
import type { Database } from "../../db/database";
import { insurerLocations } from "../insurerLocations/tables";
import { isSlotAtLocation } from "../surveySlots/availability";
import { surveySlots } from "../surveySlots/tables";
import type { ClaimReceipt } from "./schemas";
import type { ClaimRow } from "./tables";

export async function buildReceipt(db: Database, claim: ClaimRow): Promise<ClaimReceipt> {
  if (!claim.surveySlotId) return { ...claim, survey: null };
  const [survey] = await db
    .select({ start: surveySlots.start, location: insurerLocations })
    .from(surveySlots)
    .innerJoin(insurerLocations, isSlotAtLocation)
    .where(eq(surveySlots.id, claim.surveySlotId));
  return { ...claim, survey: survey ?? null };
}
