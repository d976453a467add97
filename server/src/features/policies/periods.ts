import { and, eq, gte, inArray, lte } from "drizzle-orm";
import type { Database } from "../../db/database";
import { getCalendarDate } from "../../domain/calendar";
import { policyPeriods } from "./tables";

export const POLICY_STATUSES = ["active", "upcoming", "expired"] as const;
export type PolicyStatus = (typeof POLICY_STATUSES)[number];

export type PolicyPeriod = typeof policyPeriods.$inferSelect;

export interface PeriodSummary {
  status: PolicyStatus;
  currentPeriod: PolicyPeriod;
  periods: PolicyPeriod[];
}

/** Returns the period that includes `date` (`YYYY-MM-DD`). Both end dates count. */
export async function findCoveringPeriod(
  db: Database,
  { policyId, date }: { policyId: string; date: string },
): Promise<PolicyPeriod | undefined> {
  const [period] = await db
    .select()
    .from(policyPeriods)
    .where(
      and(eq(policyPeriods.policyId, policyId), lte(policyPeriods.startDate, date), gte(policyPeriods.endDate, date)),
    );
  return period;
}

/** `periods` is in date order and has no overlaps. */
function summarizePeriods(periods: PolicyPeriod[], today: string): PeriodSummary {
  const currentPeriod = periods.find((period) => period.endDate >= today) ?? periods.at(-1);
  if (!currentPeriod) throw new Error("Expected at least one policy period: periodCount=0");
  if (currentPeriod.endDate < today) return { status: "expired", currentPeriod, periods };
  return { status: currentPeriod.startDate > today ? "upcoming" : "active", currentPeriod, periods };
}

/** Adds each policy's periods, and the status that they give on today's date in WIB. */
export async function attachPeriods<Row extends { id: string }>(
  { db, now }: { db: Database; now: Date },
  rows: Row[],
): Promise<(Row & PeriodSummary)[]> {
  const policyIds = rows.map((row) => row.id);
  const periods = await db
    .select()
    .from(policyPeriods)
    .where(inArray(policyPeriods.policyId, policyIds))
    .orderBy(policyPeriods.startDate);
  const today = getCalendarDate(now, "WIB");
  return rows.map((row) => {
    const ownPeriods = periods.filter((period) => period.policyId === row.id);
    return { ...row, ...summarizePeriods(ownPeriods, today) };
  });
}
