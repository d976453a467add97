import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/States";
import { useActiveVehicle } from "@/hooks/queries/vehicles";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useExpenses } from "@/hooks/useSyncedRecords";
import { convertToFormValues, createFillUpValues } from "@/lib/domain/expenseForm";
import { getLocalDate } from "@/lib/i18n/format";
import type { ScreenProps } from "@/navigation/types";
import { ExpenseForm } from "./ExpenseForm";
import { NoVehiclePlaceholder } from "./NoVehiclePlaceholder";

function NewExpense(): ReactElement {
  const { t } = useTranslation("expenses");
  const vehicle = useActiveVehicle();
  const date = getLocalDate(useNow());
  const [id] = useState(() => randomUUID());
  if (vehicle) return <ExpenseForm initialValues={createFillUpValues({ id, date, vehicleId: vehicle.id })} />;
  return (
    <Screen title={t("add")}>
      <NoVehiclePlaceholder />
    </Screen>
  );
}

function SavedExpense({ expenseId }: { expenseId: string }): ReactElement {
  const { t } = useTranslation("expenses");
  const decimalSeparator = useFormat().formatNumber(0.5, 1).charAt(1);
  const expenses = useExpenses();
  // Read once, so that a sync cannot take the form away while the driver types.
  const [expense] = useState(() => expenses.find(({ id }) => id === expenseId));
  if (expense)
    return <ExpenseForm initialValues={convertToFormValues(expense, decimalSeparator)} savedExpense={expense} />;
  return (
    <Screen title={t("form.editTitle")}>
      <EmptyState icon="trash-2" tone="neutral" title={t("form.missingTitle")} message={t("form.missingMessage")} />
    </Screen>
  );
}

export function ExpenseFormScreen({ route }: ScreenProps<"ExpenseForm">): ReactElement {
  return route.params ? <SavedExpense expenseId={route.params.expenseId} /> : <NewExpense />;
}
