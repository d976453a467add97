import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SummaryStats } from "@/components/SummaryCard";
import type { Vehicle } from "@/hooks/queries/vehicles";
import { UNKNOWN_VALUE, useExpenseFormat } from "@/hooks/useExpenseFormat";
import { useCurrentMonth, useExpenseSummary } from "@/hooks/useExpenseSummary";
import { useFormat } from "@/hooks/useFormat";
import { useSyncStatus, useVehicleOdometer } from "@/hooks/useSyncedRecords";
import { EMPTY_MONTH, getMainCurrency, getTotalAmount } from "@/lib/domain/expenseSummary";

export function VehicleStats({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation("expenses");
  const { formatMoney } = useFormat();
  const { formatEconomy, formatKm } = useExpenseFormat();
  const { hasPulled } = useSyncStatus();
  const { months, averageKmPerLiter } = useExpenseSummary(vehicle.id);
  const odometerKm = useVehicleOdometer(vehicle);
  const month = months.get(useCurrentMonth()) ?? EMPTY_MONTH;
  const currency = getMainCurrency(month);
  const isKnown = hasPulled || months.size > 0;

  return (
    <SummaryStats
      stats={[
        {
          label: t("stats.thisMonth"),
          value: isKnown ? formatMoney(getTotalAmount(month, currency), currency) : UNKNOWN_VALUE,
        },
        { label: t("stats.economy"), value: formatEconomy(averageKmPerLiter) },
        { label: t("stats.odometer"), value: formatKm(odometerKm) },
      ]}
    />
  );
}
