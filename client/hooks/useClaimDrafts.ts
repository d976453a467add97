import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { isDraftBlank, type ClaimDraft } from "@/lib/domain/claimDraft";
import type { ClaimDraftState, ClaimDraftStore } from "@/lib/stores/claimDrafts";
import type { ClaimOutbox } from "@/lib/sync/claimOutbox";

export interface ClaimReporting {
  store: ClaimDraftStore;
  outbox: ClaimOutbox;
}

export const ClaimReportingContext = createContext<ClaimReporting | null>(null);

export function useClaimReporting(): ClaimReporting {
  const claimReporting = use(ClaimReportingContext);
  if (!claimReporting) throw new Error("useClaimReporting requires a ClaimOutboxProvider");
  return claimReporting;
}

export function useClaimDraftStore<Selection>(selector: (state: ClaimDraftState) => Selection): Selection {
  return useStore(useClaimReporting().store, useShallow(selector));
}

/** Drafts and reports in the outbox, oldest first. */
export function useUnsentClaims(): ClaimDraft[] {
  return useClaimDraftStore(({ drafts }) => drafts.filter((draft) => !isDraftBlank(draft)));
}
