import { usePolicies } from "@/hooks/queries/policies";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import type { Schemas } from "@/lib/api/types";
import { findCoveringPeriod } from "@/lib/domain/claimCoverage";
import type { ClaimDraft } from "@/lib/domain/claimDraft";

const FRESH_POLICY_AGE_MS = 15 * 60_000;

export interface DraftCoverage {
  policy: Schemas["Policy"] | undefined;
  period: Schemas["PolicyPeriod"] | undefined;
  /** `suspected` rests on a saved copy, which can lack a renewal. It warns, and the server decides. */
  gap: "none" | "suspected" | "confirmed";
}

export function useDraftCoverage({ policyId, incidentDate }: ClaimDraft): DraftCoverage {
  const { data: policies, dataUpdatedAt, isError } = usePolicies();
  const isOnline = useIsOnline();
  const now = useNow();
  const policy = policies?.find(({ id }) => id === policyId);
  if (!policy || !incidentDate) return { policy, period: undefined, gap: "none" };

  const period = findCoveringPeriod(policy.periods, incidentDate);
  if (period) return { policy, period, gap: "none" };
  const isFresh = isOnline && !isError && now.getTime() - dataUpdatedAt < FRESH_POLICY_AGE_MS;
  return { policy, period, gap: isFresh ? "confirmed" : "suspected" };
}
