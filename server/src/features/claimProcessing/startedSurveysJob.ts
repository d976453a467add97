import { and, eq, lte } from "drizzle-orm";
import { getOnlyRow } from "../../db/database";
import type { Job } from "../../jobs/job";
import { notifyClaimant } from "../claims/events";
import { refreshNextAction } from "../claims/nextAction";
import { claims } from "../claims/tables";
import { surveySlots } from "../surveySlots/tables";

/** Once a survey's time has come, the insurer acts next: it records the result or rebooks. */
export const handleStartedSurveysJob: Job<void> = {
  name: "handle_started_surveys",
  schedule: "*/5 * * * *",
  async run(dependencies) {
    const now = dependencies.clock.getTime();
    const startedSurveys = await dependencies.db
      .select({ claimId: claims.id })
      .from(claims)
      .innerJoin(surveySlots, eq(surveySlots.id, claims.surveySlotId))
      .where(
        and(eq(claims.status, "survey_scheduled"), eq(claims.nextAction, "attend_survey"), lte(surveySlots.start, now)),
      );

    for (const { claimId } of startedSurveys) {
      await dependencies.db.transaction(async (db) => {
        const claim = getOnlyRow(await db.select().from(claims).where(eq(claims.id, claimId)).for("no key update"));
        await refreshNextAction({ db, now }, claim);
        await notifyClaimant({ db, now }, claim);
      });
    }
  },
};
