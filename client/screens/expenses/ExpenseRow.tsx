import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Inline } from "@/components/Stack";
import { SyncStateLabel } from "@/components/SyncNotices";
import { useExpenseFormat } from "@/hooks/useExpenseFormat";
import { useFormat } from "@/hooks/useFormat";
import { useSyncState } from "@/hooks/useSyncedRecords";
import type { Expense } from "@/lib/domain/expense";
import type { FillResult } from "@/lib/domain/fuelEconomy";
import { CATEGORY_APPEARANCES } from "./categories";

const MAX_TITLE_LENGTH = 60;

function joinParts(parts: (string | false | null | undefined)[], separator = " · "): string {
  return parts.filter(Boolean).join(separator);
}

/** A fill-up is named by its liters, and another expense by the start of its note. */
export function useExpenseTitle(): (expense: Expense) => string {
  const { t } = useTranslation("expenses");
  const { formatLiters } = useExpenseFormat();
  return ({ category, liters, note }) => {
    const categoryName = t(`categories.${category}`);
    if (category === "fuel") return joinParts([categoryName, liters ? formatLiters(liters) : null]);
    const characters = [...(note?.replace(/\s+/g, " ") || categoryName)];
    return characters.slice(0, MAX_TITLE_LENGTH).join("") + (characters.length > MAX_TITLE_LENGTH ? "…" : "");
  };
}

interface ExpenseRowProps {
  expense: Expense;
  /** Undefined unless the expense is a fill-up. */
  fillResult: FillResult | undefined;
  today: string;
}

export function ExpenseRow({ expense, fillResult, today }: ExpenseRowProps): ReactElement {
  const { t } = useTranslation(["expenses", "common"]);
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormat();
  const { formatEconomy, formatKm } = useExpenseFormat();
  const syncState = useSyncState("expense", expense.id);
  const title = useExpenseTitle()(expense);
  const amount = formatMoney(expense.amount, expense.currency);
  const detail = joinParts([
    expense.date === today ? t("common:today") : formatDate(expense.date, "short"),
    expense.odometerKm !== null && formatKm(expense.odometerKm),
  ]);
  const kmPerLiter = fillResult && "liters" in fillResult ? fillResult.distanceKm / fillResult.liters : null;
  const missingReason = fillResult && "reason" in fillResult ? t(`missingEconomy.${fillResult.reason}`) : null;
  const label = joinParts(
    [
      title,
      amount,
      detail,
      kmPerLiter === null ? missingReason : formatEconomy(kmPerLiter),
      expense.receiptPhotoId && t("hasReceipt"),
      syncState !== "synced" && t(`syncStates.${syncState}`),
    ],
    ", ",
  );

  return (
    <Row
      {...CATEGORY_APPEARANCES[expense.category]}
      {...{ title, detail, label }}
      onPress={() => navigation.navigate("ExpenseForm", { expenseId: expense.id })}
      trailing={
        <>
          <AppText variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
            {amount}
          </AppText>
          <Inline gap="xs">
            {expense.receiptPhotoId && <Icon name="paperclip" size={13} tone="neutral" />}
            {fillResult && (
              <AppText variant="caption" tone="neutral">
                {formatEconomy(kmPerLiter)}
              </AppText>
            )}
          </Inline>
        </>
      }
    >
      {missingReason && (
        <AppText variant="caption" tone="neutral">
          {missingReason}
        </AppText>
      )}
      <SyncStateLabel state={syncState} />
    </Row>
  );
}
