import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/Card";
import { Row, RowGroup } from "@/components/Row";
import { useFormat } from "@/hooks/useFormat";
import { listCoverageWarnings } from "@/lib/domain/claimCoverage";
import { useClaimNotice } from "../useClaimNotice";
import type { StepProps } from "./stepProps";

/** What the policy means for this claim. Nothing here blocks the report. */
export function PolicyNotes({ draft, coverage: { period, gap } }: Pick<StepProps, "draft" | "coverage">): ReactElement {
  const { t } = useTranslation("claimReport");
  const { formatMoney } = useFormat();
  const notice = useClaimNotice(draft);
  const warnings = period && draft.type ? listCoverageWarnings(period, draft.type) : [];

  return (
    <Section title={t("notes.title")}>
      <RowGroup>
        {period && (
          <Row
            icon="credit-card"
            title={t("notes.deductible", { amount: formatMoney(period.deductible) })}
            detail={t(period.deductible > 0 ? "notes.deductibleDetail" : "notes.noDeductibleDetail")}
          />
        )}
        {gap !== "none" && (
          <Row icon="shield-off" tone="warning" title={t("notes.uncovered")} detail={t("incident.maybeUncovered")} />
        )}
        {warnings.map((warning) => (
          <Row
            key={warning}
            icon="alert-triangle"
            tone="warning"
            title={t(`notes.${warning}`)}
            detail={t(`notes.${warning}Detail`)}
          />
        ))}
        {notice && notice.daysLeft < 0 && (
          <Row icon="clock" tone="warning" title={notice.label} detail={t("notice.lateMessage")} />
        )}
      </RowGroup>
    </Section>
  );
}
