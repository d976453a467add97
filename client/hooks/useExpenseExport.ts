import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { Expense } from "@/lib/domain/expense";
import { getLocalDate } from "@/lib/i18n/format";
import type { DecimalSeparator } from "@/lib/import/numberCells";
import { writeExpenseCsv } from "@/lib/import/writeExpenseCsv";
import { useVehicles } from "./queries/vehicles";
import { useLanguage } from "./useFormat";
import { useAdapters } from "./useServices";
import { useExpenses } from "./useSyncedRecords";
import { useToast } from "./useToast";

interface ExpenseExport {
  expenses: Expense[];
  defaultDecimalSeparator: DecimalSeparator;
  isSharing: boolean;
  shareExpenses(decimalSeparator: DecimalSeparator): void;
}

/** Without `vehicleId`, exports the expenses of every vehicle. */
export function useExpenseExport(vehicleId?: string): ExpenseExport {
  const { t } = useTranslation("expenseTransfer");
  const { documents } = useAdapters();
  const { data: vehicles = [] } = useVehicles();
  const showToast = useToast();
  const expenses = useExpenses().filter((expense) => !vehicleId || expense.vehicleId === vehicleId);

  const { mutate, isPending } = useMutation({
    mutationFn: (decimalSeparator: DecimalSeparator) => {
      const nameById = new Map(vehicles.map(({ id, make, model, plate }) => [id, `${make} ${model} (${plate})`]));
      const rows = expenses.map((expense) => ({
        ...expense,
        vehicleName: nameById.get(expense.vehicleId) ?? expense.vehicleId,
      }));
      const fileName = `kemudi-${getLocalDate(new Date())}.csv`;
      return documents.shareCsvFile(fileName, writeExpenseCsv(rows, decimalSeparator));
    },
    meta: { isErrorHandled: true },
    onError: () => showToast({ message: t("export.failed"), isError: true }),
  });

  return {
    expenses,
    defaultDecimalSeparator: useLanguage() === "id" ? "," : ".",
    isSharing: isPending,
    shareExpenses: mutate,
  };
}
