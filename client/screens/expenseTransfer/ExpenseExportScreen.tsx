import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ChoiceChips } from "@/components/Choices";
import { Field } from "@/components/Field";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { EmptyState, QueryPlaceholder } from "@/components/States";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import { VehicleField } from "@/components/VehicleField";
import { useExpenseExport } from "@/hooks/useExpenseExport";
import { useExpenses, useSyncStatus } from "@/hooks/useSyncedRecords";
import type { DecimalSeparator } from "@/lib/import/numberCells";
import type { ScreenProps } from "@/navigation/types";
import { useTransferText } from "./useTransferText";

export function ExpenseExportScreen({ navigation }: ScreenProps<"ExpenseExport">): ReactElement {
  const { t } = useTranslation("expenseTransfer");
  const { getCountValues, formatDateRange } = useTransferText();
  const syncStatus = useSyncStatus();
  const hasExpenses = useExpenses().length > 0;
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const { expenses, defaultDecimalSeparator, isSharing, shareExpenses } = useExpenseExport(vehicleId ?? undefined);
  const [decimalSeparator, setDecimalSeparator] = useState(defaultDecimalSeparator);

  if (!hasExpenses) {
    return (
      <Screen title={t("export.title")}>
        {syncStatus.hasPulled ? (
          <EmptyState
            icon="share"
            title={t("export.emptyTitle")}
            message={t("export.emptyMessage")}
            action={{ label: t("start.title"), icon: "download", onPress: () => navigation.replace("ExpenseImport") }}
          />
        ) : (
          <QueryPlaceholder query={syncStatus} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={t("export.title")}
      gap="lg"
      footer={
        <Button
          label={t("export.share")}
          icon="share"
          isBusy={isSharing}
          isDisabled={expenses.length === 0}
          onPress={() => shareExpenses(decimalSeparator)}
        />
      }
    >
      <SummaryCard>
        <Stack gap="xs">
          <SummaryLabel>{t("export.label")}</SummaryLabel>
          <SummaryTitle>{t("expenseCount", getCountValues(expenses.length))}</SummaryTitle>
          {expenses.length > 0 && <SummaryBody>{formatDateRange(expenses)}</SummaryBody>}
        </Stack>
      </SummaryCard>
      <VehicleField
        label={t("export.vehicle")}
        emptyLabel={t("export.allVehicles")}
        value={vehicleId}
        onChange={setVehicleId}
      />
      <Field label={t("export.numberFormat")} hint={t("export.numberFormatHint")}>
        <ChoiceChips<DecimalSeparator>
          choices={[
            { value: ",", label: t("export.decimalComma") },
            { value: ".", label: t("export.decimalPoint") },
          ]}
          value={decimalSeparator}
          onChange={setDecimalSeparator}
        />
      </Field>
      <Banner message={t("export.contents")} />
    </Screen>
  );
}
