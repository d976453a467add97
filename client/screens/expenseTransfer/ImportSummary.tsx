import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Stack } from "@/components/Stack";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryStats, SummaryTitle } from "@/components/SummaryCard";
import { UNKNOWN_VALUE, useExpenseFormat } from "@/hooks/useExpenseFormat";
import { useFormat } from "@/hooks/useFormat";
import type { ImportPlan } from "@/lib/import/planImport";
import type { PreviewStep } from "./useImportFlow";
import { useTransferText } from "./useTransferText";

/** `plan` is null until the file's questions are answered. */
export function ImportSummary({
  step: { file, fileName },
  plan,
}: {
  step: PreviewStep;
  plan: ImportPlan | null;
}): ReactElement {
  const { t } = useTranslation("expenseTransfer");
  const { formatEconomy } = useExpenseFormat();
  const { formatMoney, formatNumber } = useFormat();
  const { getCountValues, formatDateRange } = useTransferText();
  const label = <SummaryLabel numberOfLines={1}>{`${t(`formats.${file.format}`)} · ${fileName}`}</SummaryLabel>;

  if (!plan || file.status !== "parsed") {
    return (
      <SummaryCard>
        <Stack gap="xs">
          {label}
          <SummaryTitle>{t("preview.needsAnswers")}</SummaryTitle>
          <SummaryBody>{t("preview.needsAnswersMessage")}</SummaryBody>
        </Stack>
      </SummaryCard>
    );
  }

  const { newExpenses, averageKmPerLiter } = plan;
  const totals = [...plan.totalByCurrency].map(([currency, total]) => formatMoney(total, currency));
  return (
    <SummaryCard>
      <Stack gap="xs">
        {label}
        <SummaryTitle>
          {newExpenses.length > 0 ? t("preview.toAdd", getCountValues(newExpenses.length)) : t("preview.nothingToAdd")}
        </SummaryTitle>
        {newExpenses.length > 0 && <SummaryBody>{formatDateRange(newExpenses)}</SummaryBody>}
      </Stack>
      <Stack gap="sm">
        <SummaryStats
          stats={[
            { label: t("preview.total"), value: totals.join(" + ") || UNKNOWN_VALUE },
            { label: t("preview.economy"), value: formatEconomy(averageKmPerLiter) },
          ]}
        />
        <SummaryStats
          stats={[
            { label: t("preview.rowsFound"), value: formatNumber(file.rows.length + file.skippedRows.length) },
            { label: t("preview.duplicates"), value: formatNumber(plan.duplicateLines.length) },
            { label: t("preview.skipped"), value: formatNumber(plan.skippedRows.length) },
          ]}
        />
      </Stack>
    </SummaryCard>
  );
}
