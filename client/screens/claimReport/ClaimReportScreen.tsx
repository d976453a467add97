import type { ReactElement } from "react";
import { useClaimDraftStore } from "@/hooks/useClaimDrafts";
import type { ScreenProps } from "@/navigation/types";
import { SentReport } from "./SentReport";
import { UnsentReport } from "./UnsentReport";
import { ClaimWizard } from "./wizard/ClaimWizard";

/** Follows one report from the wizard through the outbox to its claim number, or back to the wizard if refused. */
export function ClaimReportScreen({ route }: ScreenProps<"ClaimReport">): ReactElement | null {
  const { draftId } = route.params;
  const draft = useClaimDraftStore(({ drafts }) => drafts.find(({ id }) => id === draftId));
  const sentClaim = useClaimDraftStore(({ sentClaims }) => sentClaims[draftId]);

  if (sentClaim) return <SentReport {...sentClaim} />;
  // A discarded draft is gone while its screen slides away.
  if (!draft) return null;
  return draft.state === "editing" ? <ClaimWizard key={draftId} draft={draft} /> : <UnsentReport draft={draft} />;
}
