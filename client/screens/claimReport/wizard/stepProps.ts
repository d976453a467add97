import type { ClaimDraft, DraftProblem } from "@/lib/domain/claimDraft";
import type { DraftCoverage } from "../useDraftCoverage";

export interface StepProps {
  draft: ClaimDraft;
  coverage: DraftCoverage;
  /** Returns the text of the first of `problems` that the step should show now. */
  getError(...problems: DraftProblem[]): string | undefined;
  onChange(changes: Partial<ClaimDraft>): void;
}
