import type { ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/TextField";
import { useNow } from "@/hooks/useNow";
import { parseOdometer } from "@/lib/domain/numberInput";
import { suggestMakes, suggestModels } from "@/lib/domain/vehicleCatalog";
import { SuggestionChips } from "./SuggestionChips";

const MIN_YEAR = 1900;

export type VehicleFormValues = Record<"plate" | "make" | "model" | "year" | "odometerKm", string>;

export function VehicleFields({ form }: { form: UseFormReturn<VehicleFormValues> }): ReactElement {
  const { t } = useTranslation(["vehicles", "common"]);
  const { control } = form;
  const [make, model] = useWatch({ control, name: ["make", "model"] });
  const maxYear = useNow().getFullYear() + 1;
  const nameProps = {
    control,
    rules: { required: t("common:errors.required") },
    autoCapitalize: "words",
    autoCorrect: false,
  } as const;

  function applySuggestion(name: "make" | "model", suggestion: string): void {
    form.setValue(name, suggestion, { shouldDirty: true, shouldValidate: true });
    form.setFocus(name === "make" ? "model" : "year");
  }

  function validateYear(text: string): true | string {
    const isInRange = /^\d{4}$/.test(text) && Number(text) >= MIN_YEAR && Number(text) <= maxYear;
    return isInRange || t("form.yearRange", { min: MIN_YEAR, max: maxYear });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="plate"
        label={t("form.plate")}
        placeholder="B 1234 ABC"
        rules={{ required: t("common:errors.invalid_plate") }}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={16}
      />
      <FormTextField
        {...nameProps}
        name="make"
        label={t("form.make")}
        placeholder={t("form.makePlaceholder")}
        maxLength={40}
      />
      <SuggestionChips suggestions={suggestMakes(make)} onSelect={(name) => applySuggestion("make", name)} />
      <FormTextField
        {...nameProps}
        name="model"
        label={t("form.model")}
        placeholder={t("form.modelPlaceholder")}
        maxLength={60}
      />
      <SuggestionChips suggestions={suggestModels(make, model)} onSelect={(name) => applySuggestion("model", name)} />
      <FormTextField
        control={control}
        name="year"
        label={t("form.year")}
        rules={{ validate: validateYear }}
        inputMode="numeric"
        maxLength={4}
      />
      <FormTextField
        control={control}
        name="odometerKm"
        label={t("form.odometer")}
        hint={t("form.odometerHint")}
        isOptional
        suffix="km"
        rules={{ validate: (text) => !text.trim() || parseOdometer(text) !== null || t("form.odometerInvalid") }}
        inputMode="numeric"
        maxLength={12}
      />
    </>
  );
}
