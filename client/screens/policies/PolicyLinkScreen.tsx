import type { ReactElement } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CallAction } from "@/components/CallButton";
import { ChoiceChips } from "@/components/Choices";
import { DiscardGuard, useLeaveForm } from "@/components/DiscardGuard";
import { Screen } from "@/components/Screen";
import { SummaryBody, SummaryCard, SummaryTitle } from "@/components/SummaryCard";
import { FormTextField } from "@/components/TextField";
import { useLinkPolicy } from "@/hooks/queries/policies";
import { useActiveVehicle, useVehicles } from "@/hooks/queries/vehicles";
import { useErrorText, useFieldErrorHandler } from "@/hooks/useErrorText";
import { useAdapters } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { hasErrorCode } from "@/lib/api/errors";
import { playSuccessHaptic } from "@/lib/haptics";

export function PolicyLinkScreen(): ReactElement {
  const { t } = useTranslation(["policies", "common"]);
  const { assistancePhone } = useAdapters().settings;
  const showToast = useToast();
  const leaveForm = useLeaveForm();
  const getErrorText = useErrorText();
  const { data: vehicles = [] } = useVehicles();
  const activeVehicle = useActiveVehicle();
  const linking = useLinkPolicy();
  const form = useForm({ defaultValues: { policyNumber: "", plate: activeVehicle?.plate ?? "" } });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const plate = useWatch({ control, name: "plate" });
  const showFieldErrors = useFieldErrorHandler(form);

  function showError(error: Error): void {
    // The failure does not say which value is wrong, and the first field stays visible above the keyboard.
    if (hasErrorCode(error, "policy_link_failed")) form.setError("policyNumber", { message: getErrorText(error) });
    else showToast({ message: getErrorText(error), isError: true });
    showFieldErrors(error);
  }

  function finishLinking(): void {
    playSuccessHaptic();
    showToast({ message: t("link.success") });
    leaveForm();
  }

  const submitForm = form.handleSubmit((values) =>
    linking.mutate(values, { onSuccess: finishLinking, onError: showError }),
  );

  return (
    <Screen
      title={t("link.title")}
      gap="lg"
      footer={<Button label={t("link.submit")} isBusy={linking.isPending} onPress={submitForm} />}
    >
      <SummaryCard>
        <SummaryTitle>{t("link.headline")}</SummaryTitle>
        <SummaryBody>{t("link.introduction")}</SummaryBody>
      </SummaryCard>
      <OfflineBanner message={t("link.offline")} />
      <FormTextField
        control={control}
        name="policyNumber"
        rules={{ required: t("common:errors.required") }}
        label={t("link.policyNumber")}
        hint={t("link.policyNumberHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={60}
      />
      <FormTextField
        control={control}
        name="plate"
        rules={{ required: t("common:errors.required") }}
        label={t("link.plate")}
        placeholder="B 1234 ABC"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={20}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {vehicles.length > 1 && (
        <ChoiceChips
          choices={vehicles.map((vehicle) => ({ value: vehicle.plate, label: vehicle.plate, icon: "car" }))}
          value={plate}
          onChange={(value) => form.setValue("plate", value, { shouldValidate: true })}
        />
      )}
      <CallAction phone={assistancePhone}>
        {(startCall) => (
          <Banner
            icon="lock"
            message={t("link.oneAccount")}
            action={linking.isError ? { label: t("link.callUs"), onPress: startCall } : undefined}
          />
        )}
      </CallAction>
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}
