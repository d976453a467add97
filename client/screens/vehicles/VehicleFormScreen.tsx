import { useState, type ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardGuard, useLeaveForm } from "@/components/DiscardGuard";
import { Screen } from "@/components/Screen";
import { getVehicleName } from "@/components/VehicleSheet";
import { useSaveVehicle, useVehicles, type Vehicle } from "@/hooks/queries/vehicles";
import { useFieldErrorHandler } from "@/hooks/useErrorText";
import { useToast } from "@/hooks/useToast";
import { parseOdometer } from "@/lib/domain/numberInput";
import { playSuccessHaptic } from "@/lib/haptics";
import type { ScreenProps } from "@/navigation/types";
import { DeleteVehicleButton } from "./DeleteVehicleButton";
import { SuggestionChips, type SuggestedFieldName } from "./SuggestionChips";
import { useVehicleForm } from "./useVehicleForm";
import { VehicleFields } from "./VehicleFields";

export function VehicleFormScreen({ route }: ScreenProps<"VehicleForm">): ReactElement {
  const { t } = useTranslation(["vehicles", "common"]);
  const showToast = useToast();
  const leaveForm = useLeaveForm();
  const { data: vehicles } = useVehicles();
  // Held in state, so that the screen keeps its content while it closes after a deletion.
  const [vehicle] = useState(() => vehicles?.find(({ id }) => id === route.params?.vehicleId));
  const saveVehicle = useSaveVehicle(vehicle?.id);
  const form = useVehicleForm(vehicle);
  const { isDirty } = useFormState({ control: form.control });
  const onError = useFieldErrorHandler(form);
  const [focusedName, setFocusedName] = useState<SuggestedFieldName | null>(null);
  // The keyboard would cover suggestions that stayed under their field.
  const pinnedName = useKeyboardState(({ isVisible }) => isVisible) ? focusedName : null;

  function finishSave(savedVehicle: Vehicle): void {
    playSuccessHaptic();
    showToast({ message: t("form.saved", { vehicle: getVehicleName(savedVehicle) }) });
    leaveForm();
  }

  const submitForm = form.handleSubmit(({ year, odometerKm, ...texts }) =>
    saveVehicle.mutate(
      { ...texts, year: Number(year), odometerKm: parseOdometer(odometerKm) ?? 0 },
      { onError, onSuccess: finishSave },
    ),
  );

  return (
    <Screen
      title={vehicle ? t("form.editTitle") : t("common:vehicles.add")}
      gap="lg"
      footer={
        <>
          {pinnedName && <SuggestionChips form={form} name={pinnedName} />}
          <Button label={t("common:save")} isBusy={saveVehicle.isPending} onPress={submitForm} />
        </>
      }
    >
      <OfflineBanner message={t("form.offline")} />
      <VehicleFields form={form} pinnedName={pinnedName} onFocusChange={setFocusedName} />
      {vehicle && <DeleteVehicleButton vehicle={vehicle} />}
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}
