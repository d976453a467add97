import { randomUUID } from "node:crypto";
import { subMinutes } from "date-fns";
import { and, eq, gte, lt, lte } from "drizzle-orm";
import { getOnlyRow } from "../../src/db/database";
import { addCalendarDays, getCalendarDate } from "../../src/domain/calendar";
import { getClaim } from "../../src/features/claimProcessing/access";
import { requestDocuments, reviewDocument, submitDocument } from "../../src/features/claimProcessing/documents";
import { markMessagesRead, sendMessage } from "../../src/features/claimProcessing/messages";
import type { Transition } from "../../src/features/claimProcessing/staffSchemas";
import { claimDocuments, claimNotes, type DocumentKind } from "../../src/features/claimProcessing/tables";
import { transitionClaim } from "../../src/features/claimProcessing/transitions";
import { generateClaimNumber } from "../../src/features/claims/claimNumber";
import { recordClaimEvent } from "../../src/features/claims/events";
import { refreshNextAction } from "../../src/features/claims/nextAction";
import { claimPhotos, claims } from "../../src/features/claims/tables";
import { insurerLocations } from "../../src/features/insurerLocations/tables";
import { policies, policyPeriods } from "../../src/features/policies/tables";
import { buildInstant } from "../../src/features/surveySlots/availability";
import { reserveSlot } from "../../src/features/surveySlots/booking";
import { surveySlots } from "../../src/features/surveySlots/tables";
import type { Context } from "../../src/http/route";
import type { SampleAccounts } from "./accounts";
import { drawCloseUp, drawDocument, drawWholeCar } from "./claimDrawings";
import { insertSamplePhoto } from "./images";

/** Days before today, and the `HH:mm` time in WIB. */
type SampleTime = [ageInDays: number, time: string];

type ClaimValues = Partial<typeof claims.$inferInsert> & Pick<typeof claims.$inferInsert, "type" | "description">;
type WithoutVersion<Edit> = Edit extends unknown ? Omit<Edit, "version"> : never;

interface SampleReport extends ClaimValues {
  user: SampleAccounts["ayu"];
  carColor: string;
  reportedAt: SampleTime;
  incidentDelayMinutes?: number;
}

function resolveTime(now: Date, [ageInDays, time]: SampleTime): Date {
  return buildInstant(addCalendarDays(getCalendarDate(now, "WIB"), -ageInDays), time, "WIB");
}

export async function getLocationId({ db }: Context, name: string): Promise<string> {
  return getOnlyRow(await db.select().from(insurerLocations).where(eq(insurerLocations.name, name))).id;
}

async function insertReport(context: Context, report: SampleReport): Promise<string> {
  const { db, now } = context;
  const { user, carColor, incidentDelayMinutes = 50 } = report;
  const incidentAt = subMinutes(now, incidentDelayMinutes);
  const incidentDate = getCalendarDate(incidentAt, "WIB");
  const { policies: policy, policy_periods: period } = getOnlyRow(
    await db
      .select()
      .from(policies)
      .innerJoin(policyPeriods, eq(policyPeriods.policyId, policies.id))
      .where(
        and(
          eq(policies.userId, user.id),
          lte(policyPeriods.startDate, incidentDate),
          gte(policyPeriods.endDate, incidentDate),
        ),
      ),
  );

  const claimId = randomUUID();
  await db.insert(claims).values({
    ...period,
    ...policy,
    id: claimId,
    claimNumber: await generateClaimNumber(db, now),
    requestHash: "",
    claimantName: user.name,
    claimantEmail: user.email,
    claimantPhone: user.phone,
    incidentAt,
    incidentTimeZone: "WIB",
    incidentDate,
    lat: -6.2655,
    lng: 106.8151,
    hasInjuries: false,
    isDrivable: true,
    status: "submitted",
    createdAt: now,
    ...report,
  });

  const drawings = [
    { prompt: "whole_car", svg: drawWholeCar(carColor, report.type === "flood") },
    { prompt: "close_up", svg: drawCloseUp(carColor) },
  ] as const;
  for (const [sortIndex, { prompt, svg }] of drawings.entries()) {
    const photoId = await insertSamplePhoto(context, { svg, userId: user.id, purpose: "claim" });
    await db.insert(claimPhotos).values({ claimId, photoId, prompt, sortIndex });
  }
  await recordClaimEvent(context, { claimId, status: "submitted" });
  return claimId;
}

/** Takes a seat in the location's first slot from `start`. The schedule has no past slots, so one is added. */
async function reserveSeat({ db, now }: Context, locationId: string, start: Date): Promise<string> {
  if (start < now) await db.insert(surveySlots).values({ locationId, start, capacity: 3 }).onConflictDoNothing();
  const hasFreeSeat = lt(surveySlots.booked, surveySlots.capacity);
  const slot = getOnlyRow(
    await db
      .select()
      .from(surveySlots)
      .where(and(eq(surveySlots.locationId, locationId), gte(surveySlots.start, start), hasFreeSeat))
      .orderBy(surveySlots.start)
      .limit(1),
  );
  await reserveSlot(db, slot.id);
  return slot.id;
}

/** Inserts a report, and returns the functions that replay its history through the real services. */
export async function insertSampleClaim(context: Context, staffId: string, report: SampleReport) {
  const { db, now } = context;
  const userId = report.user.id;
  const buildContext = (time: SampleTime): Context => ({ ...context, now: resolveTime(now, time) });
  const claimId = await insertReport(buildContext(report.reportedAt), report);
  const readClaim = () => getClaim({ db, staffId }, claimId);

  return {
    async bookSurvey(locationName: string, start: SampleTime): Promise<void> {
      const startTime = resolveTime(now, start);
      const surveySlotId = await reserveSeat(context, await getLocationId(context, locationName), startTime);
      await db.update(claims).set({ surveySlotId }).where(eq(claims.id, claimId));
      const claim = await recordClaimEvent(buildContext(report.reportedAt), { claimId, status: "survey_scheduled" });
      if (startTime < now) await refreshNextAction(buildContext(start), claim);
    },

    async changeStatus(time: SampleTime, transition: WithoutVersion<Transition>): Promise<void> {
      const { version } = await readClaim();
      await transitionClaim({ ...buildContext(time), staffId }, claimId, { ...transition, version });
    },

    async addDocument(time: SampleTime, kind: DocumentKind, status: "requested" | "submitted" | "accepted") {
      const eventContext = buildContext(time);
      await requestDocuments({ ...eventContext, staffId }, claimId, { kinds: [kind] });
      if (status === "requested") return;
      const isDocument = and(eq(claimDocuments.claimId, claimId), eq(claimDocuments.kind, kind));
      const params = {
        id: claimId,
        documentId: getOnlyRow(await db.select().from(claimDocuments).where(isDocument)).id,
      };
      const photoId = await insertSamplePhoto(eventContext, { svg: drawDocument(), userId, purpose: "document" });
      await submitDocument({ ...eventContext, userId }, params, photoId);
      if (status === "accepted") await reviewDocument({ ...eventContext, staffId }, params, { status, photoId });
    },

    async addMessage(time: SampleTime, author: "driver" | "staff", body: string, { isRead = true } = {}) {
      const id = randomUUID();
      const [sender, reader] = author === "driver" ? [{ userId }, { staffId }] : [{ staffId }, { userId }];
      await sendMessage({ ...buildContext(time), ...sender }, claimId, { id, body });
      if (isRead) await markMessagesRead({ ...buildContext(time), ...reader }, claimId, id);
    },

    async addNote(time: SampleTime, body: string): Promise<void> {
      await db.insert(claimNotes).values({ claimId, staffId, body, createdAt: resolveTime(now, time) });
    },
  };
}
