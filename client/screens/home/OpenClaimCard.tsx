import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Row, RowGroup } from "@/components/Row";
import { useClaims, type ClaimSummary } from "@/hooks/queries/claims";
import { selectHomeClaim } from "@/lib/domain/claimProgress";
import { useClaimHeadline } from "@/screens/claims/useClaimHeadline";

function ClaimRow({ claim }: { claim: ClaimSummary }): ReactElement {
  const { t } = useTranslation("claims");
  const navigation = useNavigation();
  const { icon, tone, title, incidentText, scheduleText } = useClaimHeadline(claim);
  const detail = scheduleText ?? incidentText;
  const unreadText = claim.unreadMessageCount > 0 && t("messages.unread", { count: claim.unreadMessageCount });

  return (
    <Row
      icon={icon}
      tone={tone}
      title={title}
      detail={detail}
      label={[title, detail, unreadText].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("ClaimDetail", { claimId: claim.id })}
    >
      {unreadText && (
        <AppText variant="captionMedium" tone="primary">
          {unreadText}
        </AppText>
      )}
    </Row>
  );
}

export function OpenClaimCard(): ReactElement | null {
  const claim = selectHomeClaim(useClaims().data ?? []);
  if (!claim) return null;
  return (
    <RowGroup>
      <ClaimRow claim={claim} />
    </RowGroup>
  );
}
