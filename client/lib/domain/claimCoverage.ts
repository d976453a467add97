import type { Schemas } from "@/lib/api/types";
import type { IncidentType } from "./claimDraft";

type PolicyPeriod = Schemas["PolicyPeriod"];

export type CoverageWarning = "noFloodExtension" | "totalLossOnly";

/** Both end dates are covered. */
export function findCoveringPeriod(periods: PolicyPeriod[], date: string): PolicyPeriod | undefined {
  return periods.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

/** Terms that may limit the payout. They inform the driver and never block a report. */
export function listCoverageWarnings(period: PolicyPeriod, type: IncidentType): CoverageWarning[] {
  const warnings: CoverageWarning[] = [];
  if (type === "flood" && !period.extensions.includes("flood")) warnings.push("noFloodExtension");
  if (type !== "theft" && period.coverage === "total_loss_only") warnings.push("totalLossOnly");
  return warnings;
}
