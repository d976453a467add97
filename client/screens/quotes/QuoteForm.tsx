import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PhoneField } from "@/components/AccountFields";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardGuard } from "@/components/DiscardGuard";
import { Field, PickerField } from "@/components/Field";
import { Screen } from "@/components/Screen";
import type { ScreenFrameProps } from "@/components/ScreenFrame";
import { FormTextField } from "@/components/TextField";
import { getVehicleName, VehicleSheet } from "@/components/VehicleSheet";
import { useProfile } from "@/hooks/queries/profile";
import { useRequestQuote, type Quote } from "@/hooks/queries/quotes";
import { useVehicles, type Vehicle } from "@/hooks/queries/vehicles";
import { useFieldErrorHandler } from "@/hooks/useErrorText";
import { useFormat } from "@/hooks/useFormat";
import { useIsOnline } from "@/hooks/useIsOnline";
import { hasErrorCode, isRetryableError } from "@/lib/api/errors";
import { MAX_SUM_INSURED, MIN_SUM_INSURED, parseSumInsured } from "@/lib/domain/quote";
import { playSuccessHaptic } from "@/lib/haptics";
import { formatPhone } from "@/lib/i18n/format";
import { CoverageChoices } from "./CoverageChoices";

interface QuoteFormValues extends Pick<Quote, "coverage" | "city" | "phone"> {
  vehicleId: string;
  sumInsured: string;
}

interface QuoteFormProps {
  header: Pick<ScreenFrameProps, "title" | "headerRight">;
  defaultVehicle: Vehicle;
  onSent(quote: Quote): void;
}

export function QuoteForm({ header, defaultVehicle, onSent }: QuoteFormProps): ReactElement {
  const { t } = useTranslation(["quotes", "common"]);
  const { formatMoney, formatNumber } = useFormat();
  const isOnline = useIsOnline();
  const { data: profile } = useProfile();
  const { data: vehicles } = useVehicles();
  const request = useRequestQuote();
  const [id] = useState(randomUUID);
  const [isChoosingVehicle, setIsChoosingVehicle] = useState(false);
  const form = useForm<QuoteFormValues>({
    defaultValues: {
      vehicleId: defaultVehicle.id,
      sumInsured: "",
      coverage: "comprehensive",
      city: "",
      phone: formatPhone(profile?.phone ?? ""),
    },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const [vehicleId, sumInsuredText, coverage] = useWatch({ control, name: ["vehicleId", "sumInsured", "coverage"] });
  const showFieldErrors = useFieldErrorHandler(form);

  const vehicle = vehicles?.find((candidate) => candidate.id === vehicleId) ?? defaultVehicle;
  const sumInsured = parseSumInsured(sumInsuredText);
  // The server may have the request, and would refuse the same ID with other values. Sending it again settles that.
  const isOutcomeUnknown =
    request.isError && isRetryableError(request.error) && !hasErrorCode(request.error, "rate_limited");
  const isEditable = !request.isPending && !isOutcomeUnknown;
  const sumInsuredError = t("request.sumInsuredError", {
    min: formatMoney(MIN_SUM_INSURED),
    max: formatMoney(MAX_SUM_INSURED),
  });

  function finishRequest(quote: Quote): void {
    playSuccessHaptic();
    onSent(quote);
  }

  const submitForm = form.handleSubmit((values) => {
    if (sumInsured === null) return;
    request.mutate(
      { ...values, id, vehicleId: vehicle.id, sumInsured },
      { onSuccess: finishRequest, onError: showFieldErrors },
    );
  });

  return (
    <Screen
      {...header}
      gap="lg"
      footer={
        <>
          <OfflineBanner message={t("request.offline")} />
          {isOutcomeUnknown && isOnline && <Banner tone="warning" message={t("request.outcomeUnknown")} />}
          <Button
            label={t(isOutcomeUnknown ? "request.resend" : "request.submit")}
            icon="send"
            isBusy={request.isPending}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        </>
      }
    >
      <PickerField
        label={t("fields.vehicle")}
        valueText={`${getVehicleName(vehicle)} · ${vehicle.plate}`}
        placeholder={t("common:vehicles.choose")}
        onPress={() => setIsChoosingVehicle(isEditable)}
      />
      <FormTextField
        control={control}
        name="sumInsured"
        rules={{ validate: (text) => parseSumInsured(text) !== null || sumInsuredError }}
        label={t("fields.sumInsured")}
        hint={sumInsured === null ? t("request.sumInsuredHint") : formatMoney(sumInsured)}
        prefix="Rp"
        inputMode="numeric"
        maxLength={22}
        onEndEditing={() => sumInsured !== null && form.setValue("sumInsured", formatNumber(sumInsured))}
        editable={isEditable}
      />
      <Field label={t("fields.coverage")} hint={t("estimate.note")}>
        <CoverageChoices
          plate={vehicle.plate}
          sumInsured={sumInsured}
          value={coverage}
          isDisabled={!isEditable}
          onChange={(value) => form.setValue("coverage", value)}
        />
      </Field>
      <FormTextField
        control={control}
        name="city"
        rules={{ required: t("common:errors.required") }}
        label={t("fields.city")}
        hint={t("request.cityHint")}
        autoCapitalize="words"
        textContentType="addressCity"
        autoComplete="postal-address-locality"
        maxLength={80}
        editable={isEditable}
      />
      <PhoneField control={control} name="phone" hint={t("request.phoneHint")} editable={isEditable} />
      <VehicleSheet
        isOpen={isChoosingVehicle}
        selectedId={vehicle.id}
        onSelect={(selectedId) => form.setValue("vehicleId", selectedId)}
        onClose={() => setIsChoosingVehicle(false)}
      />
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}
