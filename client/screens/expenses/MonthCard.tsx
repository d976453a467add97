import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Row, RowGroup } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { Inline, Stack } from "@/components/Stack";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryStats, SummaryTitle } from "@/components/SummaryCard";
import { Touchable } from "@/components/Touchable";
import { fixedColors, sizes, spacing } from "@/constants/theme";
import { UNKNOWN_VALUE, useExpenseFormat } from "@/hooks/useExpenseFormat";
import { useFormat } from "@/hooks/useFormat";
import {
  calculateCostPerKm,
  EMPTY_MONTH,
  getMainCurrency,
  getTotalAmount,
  shiftMonth,
  type ExpenseSummary,
} from "@/lib/domain/expenseSummary";
import { useSelectedMonth } from "./SelectedMonth";

function MonthSheet({ months, onClose }: Pick<ExpenseSummary, "months"> & { onClose(): void }): ReactElement {
  const { t } = useTranslation("expenses");
  const { formatMoney } = useFormat();
  const { formatMonth } = useExpenseFormat();
  const { currentMonth, selectMonth } = useSelectedMonth();
  const choices = [...new Set([currentMonth, ...months.keys()])].sort().reverse();

  return (
    <Sheet isOpen title={t("month.choose")} onClose={onClose}>
      <RowGroup>
        {choices.map((month) => {
          const monthSummary = months.get(month) ?? EMPTY_MONTH;
          const currency = getMainCurrency(monthSummary);
          return (
            <Row
              key={month}
              title={formatMonth(month)}
              detail={t("month.entryCount", { count: monthSummary.expenses.length })}
              trailing={
                <AppText variant="bodyStrong">{formatMoney(getTotalAmount(monthSummary, currency), currency)}</AppText>
              }
              onPress={() => {
                selectMonth(month);
                onClose();
              }}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}

export function MonthCard({ summary, currency }: { summary: ExpenseSummary; currency: string }): ReactElement {
  const { t } = useTranslation("expenses");
  const { formatMoney } = useFormat();
  const { formatEconomy, formatKm, formatMonth, formatUnitPrice } = useExpenseFormat();
  const { month, currentMonth, selectMonth } = useSelectedMonth();
  const [isChoosing, setIsChoosing] = useState(false);
  const { months, averageKmPerLiter } = summary;
  const [firstMonth = currentMonth] = months.keys();
  const monthSummary = months.get(month) ?? EMPTY_MONTH;
  const costPerKm = calculateCostPerKm(monthSummary, currency);
  const otherTotals = [...monthSummary.totalByCurrency]
    .filter(([otherCurrency]) => otherCurrency !== currency)
    .map(([otherCurrency, { amount }]) => formatMoney(amount, otherCurrency));

  return (
    <SummaryCard style={styles.card}>
      <Stack>
        <Inline gap="xs" style={styles.controls}>
          <Touchable
            label={`${formatMonth(month)}. ${t("month.choose")}`}
            onPress={() => setIsChoosing(true)}
            style={styles.monthButton}
          >
            <SummaryLabel style={styles.monthLabel}>{formatMonth(month)}</SummaryLabel>
            <Icon name="chevron-down" size={14} color={fixedColors.summaryLabel} />
          </Touchable>
          <IconButton
            label={t("month.previous")}
            icon="chevron-left"
            color={fixedColors.white}
            isDisabled={month <= firstMonth}
            onPress={() => selectMonth(shiftMonth(month, -1))}
          />
          <IconButton
            label={t("month.next")}
            icon="chevron-right"
            color={fixedColors.white}
            isDisabled={month >= currentMonth}
            onPress={() => selectMonth(shiftMonth(month, 1))}
          />
        </Inline>
        <SummaryTitle variant="display" numberOfLines={1} adjustsFontSizeToFit aria-live="polite" style={styles.total}>
          {formatMoney(getTotalAmount(monthSummary, currency), currency)}
        </SummaryTitle>
        {otherTotals.length > 0 && (
          <SummaryBody>{t("month.otherCurrencies", { amounts: otherTotals.join(" · ") })}</SummaryBody>
        )}
      </Stack>
      <SummaryStats
        stats={[
          { label: t("stats.economy"), value: formatEconomy(averageKmPerLiter) },
          { label: t("stats.perKm"), value: costPerKm === null ? UNKNOWN_VALUE : formatUnitPrice(costPerKm, currency) },
          { label: t("stats.driven"), value: costPerKm === null ? UNKNOWN_VALUE : formatKm(monthSummary.distanceKm) },
        ]}
      />
      {averageKmPerLiter === null && <SummaryBody variant="caption">{t("economyHint")}</SummaryBody>}
      {isChoosing && <MonthSheet months={months} onClose={() => setIsChoosing(false)} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  controls: { marginRight: -spacing.sm },
  monthButton: { flex: 1, minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  monthLabel: { flexShrink: 1 },
  total: { marginTop: -spacing.md, pointerEvents: "none" },
});
