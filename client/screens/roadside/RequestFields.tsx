import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/Banner";
import { ChoiceTiles } from "@/components/Choices";
import { Field, PickerField } from "@/components/Field";
import { LocationPicker } from "@/components/LocationPicker";
import { ConfirmSheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { TextField } from "@/components/TextField";
import { getVehicleName, VehicleSheet } from "@/components/VehicleSheet";
import { useFormat } from "@/hooks/useFormat";
import { isFixPoor } from "@/lib/domain/roadsideProgress";
import { PROBLEM_APPEARANCES, type RoadsideProblem } from "./appearance";
import type { RequestForm } from "./useRequestForm";

const PROBLEMS = Object.keys(PROBLEM_APPEARANCES) as RoadsideProblem[];

export function RequestFields({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation(["roadside", "common"]);
  const { formatNumber } = useFormat();
  const [isChoosingVehicle, setIsChoosingVehicle] = useState(false);
  const { values, hasSubmitted, editValues } = form;
  const { problem, position, vehicle } = values;

  return (
    <Stack gap="lg" style={form.isSending && { pointerEvents: "none" }}>
      <Field label={t("form.problem")} error={hasSubmitted && !problem ? t("form.problemRequired") : undefined}>
        <ChoiceTiles
          choices={PROBLEMS.map((value) => ({ value, label: t(`problems.${value}`), ...PROBLEM_APPEARANCES[value] }))}
          value={problem}
          onChange={(value) => editValues({ problem: value })}
        />
      </Field>
      <Field label={t("form.location")} error={hasSubmitted && !position ? t("form.locationRequired") : undefined}>
        <LocationPicker
          shouldLocateOnMount
          mapHeight={160}
          value={position ?? null}
          onChange={(value) => editValues({ position: value })}
        />
        {position && isFixPoor(position) && <Banner tone="warning" icon="map-pin" message={t("form.poorFix")} />}
      </Field>
      <PickerField
        label={t("form.vehicle")}
        valueText={vehicle && `${getVehicleName(vehicle)} · ${vehicle.plate}`}
        placeholder={t("common:vehicles.choose")}
        onPress={() => setIsChoosingVehicle(true)}
      />
      <TextField
        label={t("form.callbackPhone")}
        error={form.isPhoneRefused ? t("common:errors.invalid_phone") : undefined}
        inputMode="tel"
        autoComplete="tel"
        maxLength={30}
        value={values.callbackPhone}
        onChangeText={(callbackPhone) => editValues({ callbackPhone })}
      />
      <TextField
        label={t("form.note")}
        isOptional
        hint={t("form.noteHint")}
        placeholder={t("form.notePlaceholder")}
        multiline
        maxLength={500}
        value={values.note}
        onChangeText={(note) => editValues({ note })}
      />
      <VehicleSheet
        isOpen={isChoosingVehicle}
        selectedId={vehicle?.id}
        onSelect={(vehicleId) => editValues({ vehicleId })}
        onClose={() => setIsChoosingVehicle(false)}
      />
      <ConfirmSheet
        isOpen={form.isConfirmingPosition}
        title={t("confirmPin.title")}
        message={t("confirmPin.message", { meters: formatNumber(position?.accuracyMeters ?? 0) })}
        confirmLabel={t("confirmPin.confirm")}
        cancelLabel={t("confirmPin.move")}
        isDestructive={false}
        onConfirm={() => form.submitForm({ isPositionConfirmed: true })}
        onClose={form.closeConfirmation}
      />
    </Stack>
  );
}
