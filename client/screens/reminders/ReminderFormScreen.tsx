import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { Controller, useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ChoiceTiles } from "@/components/Choices";
import { DiscardGuard, useLeaveForm } from "@/components/DiscardGuard";
import { Screen } from "@/components/Screen";
import { FormTextField } from "@/components/TextField";
import { VehicleField } from "@/components/VehicleField";
import { useActiveVehicle } from "@/hooks/queries/vehicles";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { useReminders } from "@/hooks/useSyncedRecords";
import { useToast } from "@/hooks/useToast";
import {
  MAX_REMINDER_TITLE_LENGTH,
  MAX_REPEAT_MONTHS,
  NOTICE_DAY_CHOICES,
  REMINDER_TYPES,
  type Reminder,
  type ReminderType,
} from "@/lib/domain/reminder";
import { chooseDueDate, DEFAULT_REPEAT_MONTHS } from "@/lib/domain/reminderRenewal";
import { suggestPlateReplacement, type ReminderSuggestion } from "@/lib/domain/reminderSuggestions";
import { playSuccessHaptic } from "@/lib/haptics";
import type { ScreenProps } from "@/navigation/types";
import { MissingReminder } from "./MissingReminder";
import { TYPE_APPEARANCES } from "./reminderAppearance";
import { DueDateField, NoticeDaysField, type ReminderFormValues } from "./ReminderFields";
import { useReminderActions } from "./useReminderActions";

interface ReminderFormProps extends Pick<ScreenProps<"ReminderForm">, "navigation"> {
  reminder?: Reminder;
  suggestion?: ReminderSuggestion;
}

function isValidInterval(text: string): boolean {
  return text === "" || (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_REPEAT_MONTHS);
}

function ReminderForm({ reminder, suggestion, navigation }: ReminderFormProps): ReactElement {
  const { t } = useTranslation(["reminders", "common"]);
  const showToast = useToast();
  const leaveForm = useLeaveForm();
  const permission = useNotificationPermission();
  const { saveReminder } = useReminderActions();
  const reminders = useReminders();
  const activeVehicleId = useActiveVehicle()?.id ?? null;
  const [reminderId] = useState(() => reminder?.id ?? randomUUID());
  const policyId = reminder?.policyId ?? null;

  const getTypeDefaults = (type: ReminderType): Omit<ReminderFormValues, "dueDate" | "noticeDays"> => ({
    type,
    title: t(`defaultTitles.${type}`),
    repeatMonths: String(DEFAULT_REPEAT_MONTHS[type] ?? ""),
    vehicleId: type === "license" ? null : activeVehicleId,
  });
  const { control, handleSubmit, getValues, setValue } = useForm<ReminderFormValues>({
    defaultValues: reminder
      ? { ...reminder, repeatMonths: String(reminder.repeatMonths ?? "") }
      : {
          ...getTypeDefaults(suggestion?.type ?? "registration"),
          ...suggestion,
          dueDate: "",
          noticeDays: [...NOTICE_DAY_CHOICES],
        },
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const type = useWatch({ control, name: "type" });

  /** A field follows the type until the driver changes it. */
  function changeType(nextType: ReminderType): void {
    const [previousDefaults, nextDefaults] = [getTypeDefaults(type), getTypeDefaults(nextType)];
    for (const name of ["type", "title", "repeatMonths", "vehicleId"] as const) {
      if (getValues(name) === previousDefaults[name]) setValue(name, nextDefaults[name], { shouldDirty: true });
    }
  }

  async function submitForm(values: ReminderFormValues): Promise<void> {
    const saved: Reminder = {
      ...values,
      ...chooseDueDate(values.dueDate, reminder),
      id: reminderId,
      title: values.title.trim(),
      repeatMonths: values.repeatMonths === "" ? null : Number(values.repeatMonths),
      policyId,
    };
    if (!(await saveReminder(saved))) return;
    if (permission.status === "undetermined" && saved.noticeDays.length > 0) await permission.askPermission();
    playSuccessHaptic();
    leaveForm();

    const plateSuggestion = reminder ? null : suggestPlateReplacement(reminders, saved);
    if (!plateSuggestion) return showToast({ message: t("form.saved") });
    const openPlateForm = (): void => navigation.navigate("ReminderForm", { suggestion: plateSuggestion });
    showToast({ message: t("form.offerPlates"), actions: [{ label: t("form.addPlates"), onPress: openPlateForm }] });
  }

  return (
    <Screen
      title={t(reminder ? "form.editTitle" : "add")}
      gap="lg"
      footer={<Button label={t("common:save")} isBusy={isSubmitting} onPress={handleSubmit(submitForm)} />}
    >
      {policyId ? (
        <Banner icon="shield" message={t("form.policyNotice")} />
      ) : (
        <ChoiceTiles
          choices={REMINDER_TYPES.map((value) => ({ value, label: t(`types.${value}`), ...TYPE_APPEARANCES[value] }))}
          value={type}
          onChange={changeType}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t("form.name")}
        placeholder={t("form.namePlaceholder")}
        maxLength={MAX_REMINDER_TITLE_LENGTH}
        rules={{ validate: (title) => String(title).trim() !== "" || t("form.nameRequired") }}
      />
      {!policyId && <DueDateField control={control} />}
      <NoticeDaysField control={control} />
      {!policyId && (
        <>
          <FormTextField
            control={control}
            name="repeatMonths"
            label={t("form.repeat")}
            isOptional
            suffix={t("form.months")}
            hint={t("form.repeatHint")}
            inputMode="numeric"
            maxLength={3}
            rules={{
              validate: (text) =>
                isValidInterval(String(text)) || t("form.repeatInvalid", { maximum: MAX_REPEAT_MONTHS }),
            }}
          />
          <Controller
            control={control}
            name="vehicleId"
            render={({ field: { value, onChange } }) => (
              <VehicleField
                label={t("form.vehicle")}
                isOptional
                emptyLabel={t("form.noVehicle")}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </>
      )}
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}

export function ReminderFormScreen({ route, navigation }: ScreenProps<"ReminderForm">): ReactElement {
  const { reminderId, suggestion } = route.params ?? {};
  const reminder = useReminders().find(({ id }) => id === reminderId);
  if (reminderId && !reminder) return <MissingReminder />;
  return <ReminderForm key={reminderId ?? suggestion?.type} {...{ reminder, suggestion, navigation }} />;
}
