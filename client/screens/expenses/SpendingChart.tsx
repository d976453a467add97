import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Selectable } from "@/components/Choices";
import { Inline } from "@/components/Stack";
import { getTint, radii, spacing } from "@/constants/theme";
import { useExpenseFormat } from "@/hooks/useExpenseFormat";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { EXPENSE_CATEGORIES, type ExpenseCategory } from "@/lib/domain/expense";
import { listChartMonths, type CurrencyTotal, type ExpenseSummary } from "@/lib/domain/expenseSummary";
import { CATEGORY_APPEARANCES } from "./categories";
import { useSelectedMonth } from "./SelectedMonth";

const BAR_WIDTH = 30;
const CHART_HEIGHT = 120;
const SEGMENT_GAP = 2;
const MIN_SEGMENT_HEIGHT = 3;
const SCALED_HEIGHT = CHART_HEIGHT - (EXPENSE_CATEGORIES.length - 1) * (SEGMENT_GAP + MIN_SEGMENT_HEIGHT);

interface Share {
  category: ExpenseCategory;
  amount: number;
}

function listShares(total: CurrencyTotal | undefined): Share[] {
  return EXPENSE_CATEGORIES.map((category) => ({ category, amount: total?.amountByCategory[category] ?? 0 })).filter(
    ({ amount }) => amount > 0,
  );
}

function stackSegments(shares: Share[], maxAmount: number): { category: ExpenseCategory; y: number; height: number }[] {
  let bottom = CHART_HEIGHT;
  return shares.map(({ category, amount }) => {
    const height = Math.max(MIN_SEGMENT_HEIGHT, (amount / maxAmount) * SCALED_HEIGHT);
    const y = bottom - height;
    bottom = y - SEGMENT_GAP;
    return { category, y, height };
  });
}

function StackedBar({ shares, maxAmount }: { shares: Share[]; maxAmount: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={BAR_WIDTH} height={CHART_HEIGHT}>
      {shares.length === 0 && (
        <Rect
          y={CHART_HEIGHT - MIN_SEGMENT_HEIGHT}
          width={BAR_WIDTH}
          height={MIN_SEGMENT_HEIGHT}
          rx={2}
          fill={colors.border}
        />
      )}
      {stackSegments(shares, maxAmount).map(({ category, y, height }) => (
        <Rect
          key={category}
          {...{ y, height }}
          width={BAR_WIDTH}
          rx={Math.min(4, height / 2)}
          fill={colors[CATEGORY_APPEARANCES[category].tone]}
        />
      ))}
    </Svg>
  );
}

export function SpendingChart({ summary, currency }: { summary: ExpenseSummary; currency: string }): ReactElement {
  const { t } = useTranslation("expenses");
  const { colors } = useTheme();
  const { formatMoney } = useFormat();
  const { formatCompactMoney, formatMonth } = useExpenseFormat();
  const { month: selectedMonth, currentMonth, selectMonth } = useSelectedMonth();
  const getTotal = (month: string): CurrencyTotal | undefined =>
    summary.months.get(month)?.totalByCurrency.get(currency);
  const chartMonths = listChartMonths(selectedMonth, currentMonth);
  const maxAmount = Math.max(...chartMonths.map((month) => getTotal(month)?.amount ?? 0));
  const selectedShares = listShares(getTotal(selectedMonth));

  function describeMonth(month: string): string {
    const total = getTotal(month);
    const shares = listShares(total).map(
      ({ category, amount }) => `${t(`categories.${category}`)} ${formatMoney(amount, currency)}`,
    );
    return [`${formatMonth(month)}: ${formatMoney(total?.amount ?? 0, currency)}`, ...shares].join(". ");
  }

  return (
    <Card style={styles.card}>
      <View role="radiogroup" style={styles.columns}>
        {chartMonths.map((month) => {
          const isSelected = month === selectedMonth;
          return (
            <Selectable
              key={month}
              label={describeMonth(month)}
              isSelected={isSelected}
              onPress={() => selectMonth(month)}
              style={[styles.column, isSelected && { backgroundColor: getTint(colors.primary) }]}
            >
              <StackedBar shares={listShares(getTotal(month))} maxAmount={maxAmount} />
              <AppText
                variant={isSelected ? "smallStrong" : "small"}
                tone={isSelected ? undefined : "neutral"}
                maxFontSizeMultiplier={1.3}
              >
                {formatMonth(month, "shortMonth")}
              </AppText>
            </Selectable>
          );
        })}
      </View>
      {selectedShares.length > 0 && (
        <Inline isWrapping justify="center" style={styles.legend}>
          {selectedShares.map(({ category, amount }) => (
            <Inline key={category} gap="xs">
              <View style={[styles.dot, { backgroundColor: colors[CATEGORY_APPEARANCES[category].tone] }]} />
              <AppText variant="caption" tone="neutral">
                {`${t(`categories.${category}`)} ${formatCompactMoney(amount, currency)}`}
              </AppText>
            </Inline>
          ))}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.sm },
  columns: { flexDirection: "row" },
  column: { flex: 1, alignItems: "center", gap: spacing.xs, paddingVertical: spacing.xs, borderRadius: radii.tile },
  legend: { columnGap: spacing.md, rowGap: spacing.xs, paddingBottom: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
