import type { ClaimDraft, DraftProblem, WizardStep } from "@/lib/domain/claimDraft";
import type { DraftCoverage } from "../useDraftCoverage";

export interface StepProps {
  draft: ClaimDraft;
  coverage: DraftCoverage;
  /** Returns the text of the first of `problems` that the step should show now. */
  getError(...problems: DraftProblem[]): string | undefined;
  /** Opens an earlier step, after which Continue returns to the review. */
  onEditStep(step: WizardStep): void;
  onChange(changes: Partial<ClaimDraft>): void;
}
