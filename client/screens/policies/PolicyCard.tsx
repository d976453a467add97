import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, PlateBadge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import { Inline, Stack } from "@/components/Stack";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryStats, SummaryTitle } from "@/components/SummaryCard";
import { colorSchemes, fixedColors } from "@/constants/theme";
import type { Policy } from "@/hooks/queries/policies";
import { useFormat } from "@/hooks/useFormat";
import type { PolicyStatusSummary } from "@/lib/domain/policyStatus";

// The card is dark in both schemes.
const STATUS_BADGES: Record<PolicyStatusSummary["status"], { icon: IconName; color: string }> = {
  active: { icon: "check-circle", color: colorSchemes.dark.success },
  expiring: { icon: "clock", color: fixedColors.summaryHighlight },
  upcoming: { icon: "calendar", color: fixedColors.summaryLabel },
  expired: { icon: "x-circle", color: colorSchemes.dark.danger },
};

export function PolicyCard({ policy, status, period }: { policy: Policy } & PolicyStatusSummary): ReactElement {
  const { t } = useTranslation("policies");
  const { formatDate } = useFormat();
  return (
    <SummaryCard>
      <Inline isWrapping justify="space-between">
        <PlateBadge plate={policy.plate} />
        <Badge label={t(`statuses.${status}`)} {...STATUS_BADGES[status]} />
      </Inline>
      <Stack gap="xs">
        <SummaryLabel>{t(`coverages.${period.coverage}.name`)}</SummaryLabel>
        <SummaryTitle>{policy.policyNumber}</SummaryTitle>
        <SummaryBody>{policy.holderName}</SummaryBody>
      </Stack>
      <SummaryStats
        stats={[
          { label: t("card.from"), value: formatDate(period.startDate) },
          { label: t("card.until"), value: formatDate(period.endDate) },
        ]}
      />
    </SummaryCard>
  );
}
