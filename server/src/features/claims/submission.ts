import { createHash } from "node:crypto";
import { addMinutes } from "date-fns";
import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database";
import { addCalendarDays, getCalendarDate, TIME_ZONES, UTC_OFFSETS } from "../../domain/calendar";
import { createFieldError, createIdConflictError, createNotFoundError } from "../../http/errors";
import type { Context } from "../../http/route";
import { users } from "../account/tables";
import { attachPhotos } from "../photos/service";
import { findCoveringPeriod } from "../policies/periods";
import { policies } from "../policies/tables";
import { isSlotBookable } from "../surveySlots/availability";
import { reserveSlot } from "../surveySlots/booking";
import { generateClaimNumber } from "./claimNumber";
import { recordClaimEvent } from "./events";
import type { ClaimReport } from "./schemas";
import { claimPhotos, claims, type ClaimRow } from "./tables";

// "It just happened" sends the phone's time, which can be slightly ahead of the server's.
const CLOCK_SKEW_TOLERANCE_MINUTES = 5;

type DriverContext = Pick<Context, "db" | "now" | "config"> & { userId: string };
type IncidentTime = Pick<ClaimRow, "incidentAt" | "incidentTimeZone" | "incidentDate" | "isLateNotice">;
type PolicyTerms = Pick<ClaimRow, "policyNumber" | "plate" | "coverage" | "sumInsured" | "deductible" | "extensions">;

function parseIncidentTime({ now, config }: DriverContext, text: string): IncidentTime {
  const incidentTimeZone = TIME_ZONES.find((timeZone) => text.endsWith(UTC_OFFSETS[timeZone]));
  if (!incidentTimeZone) {
    throw createFieldError(
      "incidentAt",
      "unsupported_offset",
      `Offset must be +07:00, +08:00 or +09:00: value=${text}`,
    );
  }
  const incidentAt = new Date(text);
  if (incidentAt > addMinutes(now, CLOCK_SKEW_TOLERANCE_MINUTES)) {
    throw createFieldError("incidentAt", "future_incident", `Incident time is in the future: value=${text}`);
  }
  const incidentDate = getCalendarDate(incidentAt, incidentTimeZone);
  const isLateNotice = getCalendarDate(now, incidentTimeZone) > addCalendarDays(incidentDate, config.CLAIM_NOTICE_DAYS);
  return { incidentAt, incidentTimeZone, incidentDate, isLateNotice };
}

async function getPolicyTerms({ db, userId }: DriverContext, policyId: string, date: string): Promise<PolicyTerms> {
  const [policy] = await db
    .select({ policyNumber: policies.policyNumber, plate: policies.plate })
    .from(policies)
    .where(and(eq(policies.id, policyId), eq(policies.userId, userId)));
  if (!policy) throw createNotFoundError("Policy", policyId);

  const period = await findCoveringPeriod(db, { policyId, date });
  if (!period) throw createFieldError("incidentAt", "policy_not_active", "Policy not active on incident date.");
  const { coverage, sumInsured, deductible, extensions } = period;
  return { ...policy, coverage, sumInsured, deductible, extensions };
}

async function insertClaim(context: DriverContext, report: ClaimReport, requestHash: string): Promise<ClaimRow> {
  const { db, now, userId } = context;
  const { photos, surveySlotId, incidentAt, ...details } = report;
  const claimId = report.id;
  const incidentTime = parseIncidentTime(context, incidentAt);
  // This lock conflicts only with the account's deletion, which locks the user before the photos.
  const [claimant] = await db
    .select({ claimantName: users.name, claimantEmail: users.email, claimantPhone: users.phone })
    .from(users)
    .where(eq(users.id, userId))
    .for("key share");
  if (!claimant) throw createNotFoundError("User", userId);
  const policyTerms = await getPolicyTerms(context, report.policyId, incidentTime.incidentDate);
  await attachPhotos(db, { ids: photos.map(({ id }) => id), userId, purpose: "claim" });
  const isBooked =
    surveySlotId !== undefined &&
    (await isSlotBookable(context, surveySlotId, "driver")) &&
    (await reserveSlot(db, surveySlotId));

  await db.insert(claims).values({
    ...details,
    ...incidentTime,
    ...policyTerms,
    ...claimant,
    userId,
    requestHash,
    claimNumber: await generateClaimNumber(db, now),
    status: "submitted",
    surveySlotId: isBooked ? surveySlotId : null,
    createdAt: now,
  });
  await db
    .insert(claimPhotos)
    .values(photos.map(({ id, prompt }, sortIndex) => ({ claimId, photoId: id, prompt, sortIndex })));

  const claim = await recordClaimEvent(context, { claimId, status: "submitted", isSilent: isBooked });
  return isBooked ? recordClaimEvent(context, { claimId, status: "survey_scheduled" }) : claim;
}

/** A repeat returns the stored claim before any check that could now fail. An unavailable slot is left out. */
export function submitClaim(context: DriverContext, report: ClaimReport): Promise<ClaimRow> {
  const requestHash = createHash("sha256").update(JSON.stringify(report)).digest("base64url");
  return context.db.transaction(async (db: Database) => {
    // Parallel requests with one ID wait here, and then find the first one's claim.
    await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${report.id}, 0))`);
    const [existing] = await db.select().from(claims).where(eq(claims.id, report.id));
    if (!existing) return insertClaim({ ...context, db }, report, requestHash);
    if (existing.userId === context.userId && existing.requestHash === requestHash) return existing;
    throw createIdConflictError("Claim", report.id);
  });
}
