import { useMemo } from "react";
import { getMonth, summarizeExpenses, type ExpenseSummary } from "@/lib/domain/expenseSummary";
import { getLocalDate } from "@/lib/i18n/format";
import { useNow } from "./useNow";
import { useVehicleExpenses } from "./useSyncedRecords";

export function useExpenseSummary(vehicleId: string | undefined): ExpenseSummary {
  const expenses = useVehicleExpenses(vehicleId);
  return useMemo(() => summarizeExpenses(expenses), [expenses]);
}

/** As `YYYY-MM`. */
export function useCurrentMonth(): string {
  return getMonth(getLocalDate(useNow()));
}
