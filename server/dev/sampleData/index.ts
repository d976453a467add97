import type { Dependencies } from "../../src/dependencies";
import { users } from "../../src/features/account/tables";
import { staffAccounts } from "../../src/features/staff/tables";
import { insertSampleAccounts } from "./accounts";
import { insertSampleClaims } from "./claims";
import { insertSampleContent } from "./content";
import { insertSampleExpenses } from "./expenses";
import { insertSampleFeedback } from "./feedback";
import { insertSampleGroups } from "./groups";
import { insertSampleInsurerLocations } from "./insurerLocations";
import { insertSamplePlaces } from "./places";
import { insertSamplePolicies } from "./policies";
import { insertSampleQuotes } from "./quotes";
import { insertSampleReminders } from "./reminders";
import { insertSampleRoadside } from "./roadside";
import { insertSampleSurveySlots } from "./surveySlots";

// In dependency order.
const SAMPLE_LOADERS = [
  insertSampleInsurerLocations,
  insertSamplePlaces,
  insertSamplePolicies,
  insertSampleSurveySlots,
  insertSampleClaims,
  insertSampleExpenses,
  insertSampleReminders,
  insertSampleRoadside,
  insertSampleGroups,
  insertSampleQuotes,
  insertSampleContent,
  insertSampleFeedback,
];

/** Fills a database that has no account. Any other database is left unchanged. */
export async function loadSampleData(dependencies: Dependencies): Promise<void> {
  await dependencies.db.transaction(async (db) => {
    if ((await db.$count(users)) + (await db.$count(staffAccounts)) > 0) return;
    const context = { ...dependencies, db, now: dependencies.clock.getTime() };
    const accounts = await insertSampleAccounts(context);
    for (const insertSamples of SAMPLE_LOADERS) await insertSamples(context, accounts);
  });
}
