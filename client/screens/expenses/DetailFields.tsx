import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceChips } from "@/components/Choices";
import { DateField } from "@/components/DateField";
import { PickerField } from "@/components/Field";
import { RowGroup, SwitchRow } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { getVehicleName, VehicleSheet } from "@/components/VehicleSheet";
import { useVehicles } from "@/hooks/queries/vehicles";
import { useNow } from "@/hooks/useNow";
import { DEFAULT_CURRENCY } from "@/lib/domain/expense";
import type { ExpenseFormValues } from "@/lib/domain/expenseForm";
import { getLocalDate } from "@/lib/i18n/format";

const COMMON_CURRENCIES = [DEFAULT_CURRENCY, "MYR", "SGD", "BND", "USD", "EUR"];

interface DetailFieldProps {
  control: Control<ExpenseFormValues>;
}

export function FillSwitches({ control }: DetailFieldProps): ReactElement {
  const { t } = useTranslation("expenses");
  const { value: isFull, onChange: setIsFull } = useController({ control, name: "fullTank" }).field;
  const { value: isMissed, onChange: setIsMissed } = useController({ control, name: "isPreviousFillMissed" }).field;
  return (
    <RowGroup>
      <SwitchRow title={t("form.fullTank")} detail={t("form.fullTankDetail")} value={isFull} onChange={setIsFull} />
      <SwitchRow title={t("form.missedFill")} value={isMissed} onChange={setIsMissed} />
    </RowGroup>
  );
}

export function ExpenseDateField({ control }: DetailFieldProps): ReactElement {
  const { t } = useTranslation("expenses");
  const today = getLocalDate(useNow());
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control,
    name: "date",
    rules: { validate: (date) => date <= getLocalDate(new Date()) || t("form.futureDate") },
  });
  return (
    <DateField label={t("form.date")} maxDate={today} error={fieldState.error?.message} {...{ value, onChange }} />
  );
}

export function VehicleField({ control }: DetailFieldProps): ReactElement {
  const { t } = useTranslation(["expenses", "common"]);
  const { value, onChange } = useController({ control, name: "vehicleId" }).field;
  const vehicle = useVehicles().data?.find(({ id }) => id === value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t("form.vehicle")}
        valueText={vehicle && `${getVehicleName(vehicle)} · ${vehicle.plate}`}
        placeholder={t("common:vehicles.choose")}
        onPress={() => setIsOpen(true)}
      />
      <VehicleSheet isOpen={isOpen} selectedId={value} onSelect={onChange} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function CurrencyField({ control }: DetailFieldProps): ReactElement {
  const { t } = useTranslation("expenses");
  const { value, onChange } = useController({ control, name: "currency" }).field;
  const [isOpen, setIsOpen] = useState(false);
  const label = t("form.currency");
  return (
    <>
      <PickerField label={label} valueText={value} placeholder={label} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={label} message={t("form.currencyHint")} onClose={() => setIsOpen(false)}>
        <ChoiceChips
          choices={[...new Set([...COMMON_CURRENCIES, value])].map((code) => ({ value: code, label: code }))}
          value={value}
          onChange={(code) => {
            onChange(code);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
