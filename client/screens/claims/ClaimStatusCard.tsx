import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Inline, Stack } from "@/components/Stack";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryStats, SummaryTitle } from "@/components/SummaryCard";
import { fixedColors, radii, spacing } from "@/constants/theme";
import type { ClaimDetail } from "@/hooks/queries/claims";
import { useFormat } from "@/hooks/useFormat";
import { ClaimProgress } from "./ClaimProgress";
import { useClaimHeadline } from "./useClaimHeadline";

function Rejection({ claimId, reason }: { claimId: string; reason: string }): ReactElement {
  const { t } = useTranslation("claims");
  const navigation = useNavigation();
  return (
    <>
      <Stack gap="xs" style={styles.reason}>
        <SummaryLabel>{t("decision.reason")}</SummaryLabel>
        <SummaryBody variant="body" color={fixedColors.white} selectable>
          {reason}
        </SummaryBody>
      </Stack>
      <Button
        label={t("decision.ask")}
        icon="message-circle"
        variant="onSummary"
        onPress={() => navigation.navigate("ClaimMessages", { claimId })}
      />
    </>
  );
}

/** Who acts next, what is happening, and the insurer's decision. */
export function ClaimStatusCard({ claim }: { claim: ClaimDetail }): ReactElement {
  const { t } = useTranslation("claims");
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const { title, message, actorLabel, incidentText } = useClaimHeadline(claim);
  const isDriverNext = claim.nextActor === "driver";
  const actorColor = isDriverNext ? fixedColors.summaryHighlight : fixedColors.white;

  return (
    <SummaryCard>
      <Inline justify="space-between" isWrapping>
        <SummaryLabel>{incidentText}</SummaryLabel>
        {claim.viaApp && actorLabel && <Badge label={t("priority")} icon="zap" color={fixedColors.summaryHighlight} />}
      </Inline>
      <Stack gap="xs" aria-live="polite">
        {actorLabel && (
          <Inline>
            <Icon name={isDriverNext ? "arrow-right-circle" : "clock"} size={16} color={actorColor} />
            <SummaryBody variant="smallStrong" color={actorColor}>
              {actorLabel}
            </SummaryBody>
          </Inline>
        )}
        <SummaryTitle role="heading">{title}</SummaryTitle>
        <SummaryBody>{message}</SummaryBody>
      </Stack>
      {claim.rejectionReason ? (
        <Rejection claimId={claim.id} reason={claim.rejectionReason} />
      ) : (
        <ClaimProgress status={claim.status} isOnSummary />
      )}
      {claim.approvedAmount !== null && (
        <SummaryStats
          stats={[
            { label: t("decision.approvedAmount"), value: formatMoney(claim.approvedAmount) },
            { label: t("decision.deductible"), value: formatMoney(claim.deductible) },
          ]}
        />
      )}
      {claim.status === "submitted" && (
        <Button
          label={t("survey.book")}
          icon="calendar"
          variant="onSummary"
          onPress={() => navigation.navigate("SurveyBooking", { claimId: claim.id })}
        />
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  reason: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: fixedColors.summaryCell },
});
