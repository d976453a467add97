import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/TextField";
import { useNow } from "@/hooks/useNow";
import { parseOdometer } from "@/lib/domain/numberInput";
import { SuggestionChips, type SuggestedFieldName } from "./SuggestionChips";
import type { VehicleForm } from "./useVehicleForm";

const MIN_YEAR = 1900;

interface VehicleFieldsProps {
  form: VehicleForm;
  /** The field whose suggestions the screen shows above the keyboard. */
  pinnedName: SuggestedFieldName | null;
  onFocusChange(name: SuggestedFieldName | null): void;
}

export function VehicleFields({ form, pinnedName, onFocusChange }: VehicleFieldsProps): ReactElement {
  const { t } = useTranslation(["vehicles", "common"]);
  const { control } = form;
  const maxYear = useNow().getFullYear() + 1;
  const nameProps = {
    control,
    rules: { required: t("common:errors.required") },
    autoCapitalize: "words",
    autoCorrect: false,
    onBlur: () => onFocusChange(null),
  } as const;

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
        onFocus={() => onFocusChange("make")}
      />
      {pinnedName !== "make" && <SuggestionChips form={form} name="make" />}
      <FormTextField
        {...nameProps}
        name="model"
        label={t("form.model")}
        placeholder={t("form.modelPlaceholder")}
        maxLength={60}
        onFocus={() => onFocusChange("model")}
      />
      {pinnedName !== "model" && <SuggestionChips form={form} name="model" />}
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
