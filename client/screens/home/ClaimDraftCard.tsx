import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { RowGroup } from "@/components/Row";
import { useUnsentClaims } from "@/hooks/useClaimDrafts";
import { UnsentClaimRow } from "@/screens/claimReport/UnsentClaimRow";

export function ClaimDraftCard(): ReactElement | null {
  const navigation = useNavigation();
  const drafts = useUnsentClaims();
  if (drafts.length === 0) return null;
  return (
    <RowGroup>
      {drafts.map((draft) => (
        <UnsentClaimRow
          key={draft.id}
          draft={draft}
          onPress={() => navigation.navigate("ClaimReport", { draftId: draft.id })}
        />
      ))}
    </RowGroup>
  );
}
