import { and, desc, eq, getTableColumns, ne, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { z } from "zod";
import type { Database } from "../../db/database";
import { createNotFoundError } from "../../http/errors";
import type { Context } from "../../http/route";
import { isAcceptingDocuments } from "../claims/nextAction";
import { claimEvents, claimPhotos, claims } from "../claims/tables";
import { insurerLocations } from "../insurerLocations/tables";
import { staffAccounts } from "../staff/tables";
import { getRescheduleDeadline } from "../surveySlots/booking";
import { surveySlots } from "../surveySlots/tables";
import { buildAccessCondition, type Principal } from "./access";
import { selectUnreadCount } from "./messages";
import type { claimDetailSchema } from "./schemas";
import type { staffClaimSchema } from "./staffSchemas";
import { claimDocuments, claimNotes } from "./tables";
import { NEXT_STATUSES, type StaffContext } from "./transitions";

const MAX_SAME_DAY_CLAIM_COUNT = 10;

const workshops = alias(insurerLocations, "workshops");

/** Claims with their survey and workshop, newest first. */
export async function listClaims(db: Database, reader: "driver" | "staff", condition: SQL | undefined, limit: number) {
  const rows = await db
    .select({
      claim: claims,
      start: surveySlots.start,
      location: insurerLocations,
      workshop: workshops,
      unreadMessageCount: selectUnreadCount(db, reader),
    })
    .from(claims)
    .leftJoin(surveySlots, eq(surveySlots.id, claims.surveySlotId))
    .leftJoin(insurerLocations, eq(insurerLocations.id, surveySlots.locationId))
    .leftJoin(workshops, eq(workshops.id, claims.workshopId))
    .where(condition)
    .orderBy(desc(claims.createdAt), desc(claims.id))
    .limit(limit);
  return rows.map(({ claim, start, location, workshop, unreadMessageCount }) => ({
    ...claim,
    survey: start && location && { start, location },
    workshop,
    unreadMessageCount,
  }));
}

async function getClaimContent(context: { db: Database } & Principal, claimId: string) {
  const { db, staffId } = context;
  const [claim] = await listClaims(db, staffId ? "staff" : "driver", buildAccessCondition(context, claimId), 1);
  if (!claim) throw createNotFoundError("Claim", claimId);

  const [photos, events, documents] = await Promise.all([
    db
      .select({ id: claimPhotos.photoId, prompt: claimPhotos.prompt })
      .from(claimPhotos)
      .where(eq(claimPhotos.claimId, claimId))
      .orderBy(claimPhotos.sortIndex),
    db
      .select({ ...getTableColumns(claimEvents), staffName: staffAccounts.name, workshopName: insurerLocations.name })
      .from(claimEvents)
      .leftJoin(staffAccounts, eq(staffAccounts.id, claimEvents.staffId))
      .leftJoin(insurerLocations, eq(insurerLocations.id, claimEvents.workshopId))
      .where(eq(claimEvents.claimId, claimId))
      .orderBy(claimEvents.id),
    db
      .select({ ...getTableColumns(claimDocuments), staffName: staffAccounts.name })
      .from(claimDocuments)
      .innerJoin(staffAccounts, eq(staffAccounts.id, claimDocuments.staffId))
      .where(eq(claimDocuments.claimId, claimId))
      .orderBy(claimDocuments.sequence),
  ]);
  return {
    ...claim,
    photos,
    events,
    documents,
    rejectionReason: events.find(({ status }) => status === "rejected")?.note ?? null,
    isAcceptingDocuments: isAcceptingDocuments(claim),
  };
}

export async function getDriverClaim(
  context: Pick<Context, "db" | "now"> & { userId: string },
  claimId: string,
): Promise<z.infer<typeof claimDetailSchema>> {
  const claim = await getClaimContent(context, claimId);
  const rescheduleDeadline =
    claim.status === "survey_scheduled" && claim.survey ? getRescheduleDeadline(claim.survey.start) : null;
  const canReschedule = rescheduleDeadline !== null && context.now <= rescheduleDeadline;
  return { ...claim, rescheduleDeadline, canBookSurvey: claim.status === "submitted" || canReschedule };
}

export async function getStaffClaim(context: StaffContext, claimId: string): Promise<z.infer<typeof staffClaimSchema>> {
  const { db } = context;
  const claim = await getClaimContent(context, claimId);
  const [sameDayClaims, notes] = await Promise.all([
    db
      .select({ id: claims.id, claimNumber: claims.claimNumber })
      .from(claims)
      .where(
        and(eq(claims.policyId, claim.policyId), eq(claims.incidentDate, claim.incidentDate), ne(claims.id, claimId)),
      )
      .limit(MAX_SAME_DAY_CLAIM_COUNT),
    db
      .select({ ...getTableColumns(claimNotes), staffName: staffAccounts.name })
      .from(claimNotes)
      .innerJoin(staffAccounts, eq(staffAccounts.id, claimNotes.staffId))
      .where(eq(claimNotes.claimId, claimId))
      .orderBy(claimNotes.id),
  ]);
  return {
    ...claim,
    sameDayClaims,
    notes,
    nextStatuses: NEXT_STATUSES[claim.status],
    canBookSurvey: claim.status === "submitted" || claim.status === "survey_scheduled",
    isAccountDeleted: claim.userId === null,
  };
}
