import { StackActions, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { usePolicies } from "@/hooks/queries/policies";
import { useActiveVehicle } from "@/hooks/queries/vehicles";
import { useClaimReporting } from "@/hooks/useClaimDrafts";
import type { Position } from "@/lib/adapters/types";
import { createClaimDraft } from "@/lib/domain/claimDraft";
import { getZonedDateTime } from "@/lib/domain/incidentTime";

export interface SceneDetails {
  time: Date;
  position: Position | undefined;
}

/** Returns a function that creates a draft and replaces the current screen with its wizard. */
export function useStartDraft(): (scene?: SceneDetails) => void {
  const navigation = useNavigation();
  const { store } = useClaimReporting();
  const { data: policies = [] } = usePolicies();
  const activeVehicle = useActiveVehicle();
  // One ID per screen, so that a double tap makes one draft.
  const [draftId] = useState(() => randomUUID());

  return (scene) => {
    const { drafts, addDraft } = store.getState();
    if (drafts.some(({ id }) => id === draftId)) return;

    const draft = createClaimDraft(draftId, new Date());
    const incident = scene && getZonedDateTime(scene.time, draft.timeZone);
    const likelyPolicy = policies.find(({ plate, status }) => plate === activeVehicle?.plate && status === "active");
    void addDraft({
      ...draft,
      policyId: likelyPolicy?.id,
      incidentDate: incident?.date,
      incidentTime: incident?.time,
      position: scene?.position,
    });
    navigation.dispatch(StackActions.replace("ClaimReport", { draftId }));
  };
}
