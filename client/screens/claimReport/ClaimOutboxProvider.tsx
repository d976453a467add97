import { NavigationContainerRefContext } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { use, useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CLAIMS_QUERY_KEY } from "@/hooks/queries/claims";
import { usePolicies } from "@/hooks/queries/policies";
import {
  ClaimReportingContext,
  useClaimDraftStore,
  useClaimReporting,
  type ClaimReporting,
} from "@/hooks/useClaimDrafts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOnForeground } from "@/hooks/useOnForeground";
import { useAccount } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { playSuccessHaptic } from "@/lib/haptics";
import type { Account } from "@/lib/session/account";
import { createClaimDraftStore, type SentClaim } from "@/lib/stores/claimDrafts";
import { createClaimOutbox } from "@/lib/sync/claimOutbox";
import { useNoticeReminders } from "./useNoticeReminders";

function createClaimReporting({ storage, photos, api }: Account): ClaimReporting {
  const store = createClaimDraftStore(storage, photos);
  return { store, outbox: createClaimOutbox({ store, api, photos }) };
}

/** Sends whenever the app runs with a connection, and announces each outcome. */
function OutboxRunner(): null {
  const { t } = useTranslation("claimReport");
  const { store, outbox } = useClaimReporting();
  const navigation = use(NavigationContainerRefContext);
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isLoaded = useClaimDraftStore(({ loadState }) => loadState === "loaded");
  // Caches the policies now, for a report at a place with no signal.
  usePolicies();
  useNoticeReminders();

  function announceOutcome(draftId: string, message: string, isError: boolean): void {
    const openParams: { draftId?: string } | undefined = navigation?.getCurrentRoute()?.params;
    if (openParams?.draftId === draftId) return;
    const openReport = (): void => navigation?.navigate("ClaimReport", { draftId });
    showToast({ message, isError, actions: [{ label: t("open"), onPress: openReport }] });
  }

  const onSent = useEffectEvent(({ receipt: { id, claimNumber, survey } }: SentClaim) => {
    playSuccessHaptic();
    void queryClient.invalidateQueries({ queryKey: CLAIMS_QUERY_KEY });
    announceOutcome(id, t(survey ? "outbox.sentToast" : "outbox.sentUnbookedToast", { claimNumber }), false);
  });
  const onRefused = useEffectEvent((draftId: string) => {
    void queryClient.invalidateQueries({ queryKey: ["policies"] });
    announceOutcome(draftId, t("outbox.refusedToast"), true);
  });

  useEffect(() => void store.getState().loadDrafts(), [store]);
  useEffect(() => {
    if (isLoaded && isOnline) return outbox.start({ onSent, onRefused });
  }, [isLoaded, isOnline, outbox]);
  useOnForeground(outbox.flush);
  return null;
}

export function ClaimOutboxProvider({ children }: { children: ReactNode }): ReactElement {
  const account = useAccount();
  const [claimReporting] = useState(() => createClaimReporting(account));
  return (
    <ClaimReportingContext value={claimReporting}>
      <OutboxRunner />
      {children}
    </ClaimReportingContext>
  );
}
