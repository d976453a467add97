import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useExpenseExport } from "@/hooks/useExpenseExport";
import { Button } from "./Button";

/** Shares a CSV file of one vehicle's expenses, or of all. Renders nothing when there are none. */
export function ExportExpensesButton({ vehicleId }: { vehicleId?: string }): ReactElement | null {
  const { t } = useTranslation("expenseTransfer");
  const { expenses, defaultDecimalSeparator, isSharing, shareExpenses } = useExpenseExport(vehicleId);
  if (expenses.length === 0) return null;
  return (
    <Button
      label={t("export.beforeDeletion", { count: expenses.length })}
      icon="share"
      variant="secondary"
      isBusy={isSharing}
      onPress={() => shareExpenses(defaultDecimalSeparator)}
    />
  );
}
