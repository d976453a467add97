import type { ReactElement } from "react";
import type { Schemas } from "../../api/client";
import type { ErrorMessages } from "../../api/errors";
import { Badge, type Tone } from "../../components/Badge";
import { formatDate } from "../../format";

export type Policy = Schemas["RegistryPolicy"];
export type Period = Schemas["PolicyPeriod"];

export const COVERAGE_LABELS: Record<Period["coverage"], string> = {
  comprehensive: "Comprehensive",
  total_loss_only: "Total loss only",
};

export const EXTENSION_LABELS: Record<Period["extensions"][number], string> = {
  flood: "Flood",
  earthquake: "Earthquake",
  riot: "Riot",
  terrorism: "Terrorism",
  third_party: "Third party",
  personal_accident: "Personal accident",
};

export const POLICY_ERROR_MESSAGES: ErrorMessages = {
  invalid_policy_number: "Use 3 to 40 letters, digits, dots, slashes or dashes.",
  policy_number_taken: "Another policy has this number.",
  end_before_start: "The end date is before the start date.",
  deductible_too_large: "The own risk is larger than the sum insured.",
  period_overlap: "These dates overlap another period of this policy.",
  version_conflict: "A colleague changed this policy, so nothing was saved. Choose Cancel to see their version.",
  only_period: "A policy needs at least one period.",
};

const STATUS_BADGES: Record<Policy["status"], { label: string; tone: Tone }> = {
  active: { label: "Active", tone: "success" },
  upcoming: { label: "Not started", tone: "primary" },
  expired: { label: "Expired", tone: "neutral" },
};

export function PolicyStatusBadge({ status }: Pick<Policy, "status">): ReactElement {
  return <Badge tone={STATUS_BADGES[status].tone}>{STATUS_BADGES[status].label}</Badge>;
}

export function formatPeriod({ startDate, endDate }: Pick<Period, "startDate" | "endDate">): string {
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
