import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/TextField";
import { useVehicles } from "@/hooks/queries/vehicles";
import { useExpenseFormat } from "@/hooks/useExpenseFormat";
import { useFormat } from "@/hooks/useFormat";
import { useVehicleExpenses } from "@/hooks/useSyncedRecords";
import { DEFAULT_CURRENCY, MAX_EXPENSE_AMOUNT } from "@/lib/domain/expense";
import { isValidAmount, isValidLiters, isValidOdometer, type ExpenseFormValues } from "@/lib/domain/expenseForm";
import { parseAmount, parseLiters, parseOdometer } from "@/lib/domain/numberInput";
import { calculateOdometerKm, findLastReadingKm } from "@/lib/domain/odometer";

const MAX_INPUT_LENGTH = 24;

interface NumberFieldProps {
  control: Control<ExpenseFormValues>;
}

export function AmountField({
  control,
  isFocusedAtStart,
}: NumberFieldProps & { isFocusedAtStart: boolean }): ReactElement {
  const { t } = useTranslation("expenses");
  const { formatMoney, formatNumber } = useFormat();
  const [amountText, currency] = useWatch({ control, name: ["amount", "currency"] });
  const amount = parseAmount(amountText);

  function validateAmount(text: string): string | true {
    if (parseAmount(text) === null) return t("form.amountRequired", { example: formatNumber(150_000) });
    return isValidAmount(text) || t("form.amountRange", { maximum: formatNumber(MAX_EXPENSE_AMOUNT) });
  }

  return (
    <FormTextField
      control={control}
      name="amount"
      rules={{ validate: (_value, values) => validateAmount(values.amount) }}
      label={t("form.amount")}
      prefix={currency === DEFAULT_CURRENCY ? "Rp" : currency}
      hint={amount === null ? undefined : formatMoney(amount, currency)}
      inputMode="decimal"
      maxLength={MAX_INPUT_LENGTH}
      autoFocus={isFocusedAtStart}
    />
  );
}

export function LitersField({ control }: NumberFieldProps): ReactElement {
  const { t } = useTranslation("expenses");
  const { formatNumber } = useFormat();
  const { formatLiters, formatUnitPrice } = useExpenseFormat();
  const [litersText, amountText, currency] = useWatch({ control, name: ["liters", "amount", "currency"] });
  const liters = parseLiters(litersText);
  const amount = parseAmount(amountText);
  const hints = [
    liters && formatLiters(liters),
    liters && amount && t("form.perLiter", { price: formatUnitPrice(amount / liters, currency) }),
  ];
  const invalidMessage = t("form.litersInvalid", { example: formatNumber(30.5, 1) });

  return (
    <FormTextField
      control={control}
      name="liters"
      rules={{
        validate: (_value, values) => values.category !== "fuel" || isValidLiters(values.liters) || invalidMessage,
      }}
      label={t("form.liters")}
      suffix="l"
      hint={hints.filter(Boolean).join(" · ")}
      inputMode="decimal"
      maxLength={MAX_INPUT_LENGTH}
    />
  );
}

export function OdometerField({ control, isNew }: NumberFieldProps & { isNew: boolean }): ReactElement {
  const { t } = useTranslation("expenses");
  const { formatNumber } = useFormat();
  const { formatKm } = useExpenseFormat();
  const [odometerText, id, vehicleId, date, category] = useWatch({
    control,
    name: ["odometerKm", "id", "vehicleId", "date", "category"],
  });
  const vehicle = useVehicles().data?.find((candidate) => candidate.id === vehicleId);
  const otherExpenses = useVehicleExpenses(vehicleId).filter((expense) => expense.id !== id);
  const lastKm =
    isNew && vehicle
      ? calculateOdometerKm(vehicle.odometerKm, otherExpenses)
      : findLastReadingKm(otherExpenses.filter((expense) => expense.date < date));
  const odometerKm = parseOdometer(odometerText);
  const hints = [
    odometerKm !== null && formatKm(odometerKm),
    lastKm !== null && t("form.lastReading", { reading: formatKm(lastKm) }),
  ];
  const invalidMessage = t("form.odometerInvalid", { example: formatNumber(48_210) });

  return (
    <FormTextField
      control={control}
      name="odometerKm"
      rules={{ validate: (_value, values) => isValidOdometer(values.odometerKm) || invalidMessage }}
      label={t("form.odometer")}
      isOptional={category !== "fuel"}
      suffix="km"
      hint={hints.filter(Boolean).join(" · ")}
      inputMode="numeric"
      maxLength={MAX_INPUT_LENGTH}
    />
  );
}
