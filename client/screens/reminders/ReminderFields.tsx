import type { ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip, ChoiceChips } from "@/components/Choices";
import { DateField } from "@/components/DateField";
import { Field } from "@/components/Field";
import { Inline, Stack } from "@/components/Stack";
import { useNow } from "@/hooks/useNow";
import { useReminders } from "@/hooks/useSyncedRecords";
import { NOTICE_DAY_CHOICES, type NoticeDay, type Reminder } from "@/lib/domain/reminder";
import { listPlateReplacementDates } from "@/lib/domain/reminderRenewal";
import { findReminder } from "@/lib/domain/reminderSuggestions";
import { useReminderText } from "./useReminderText";

/** `dueDate` and `repeatMonths` are empty strings until they are set. */
export interface ReminderFormValues extends Pick<Reminder, "type" | "title" | "dueDate" | "noticeDays" | "vehicleId"> {
  repeatMonths: string;
}

interface ReminderFieldProps {
  control: Control<ReminderFormValues>;
}

export function DueDateField({ control }: ReminderFieldProps): ReactElement {
  const { t } = useTranslation("reminders");
  const reminders = useReminders();
  const [type, vehicleId] = useWatch({ control, name: ["type", "vehicleId"] });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: "dueDate", rules: { required: t("form.dueDateRequired") } });
  const taxReminder = type === "plate_replacement" && findReminder(reminders, { type: "registration", vehicleId });

  return (
    <Stack gap="sm">
      <DateField
        label={t("form.dueDate")}
        hint={taxReminder ? t("form.plateDateHint") : undefined}
        error={fieldState.error?.message}
        value={value || null}
        onChange={onChange}
      />
      {taxReminder && (
        <ChoiceChips
          choices={listPlateReplacementDates(taxReminder.dueDate).map((date) => ({
            value: date,
            label: date.slice(0, 4),
          }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Stack>
  );
}

export function NoticeDaysField({ control }: ReminderFieldProps): ReactElement {
  const { t } = useTranslation("reminders");
  const now = useNow();
  const { describeNextNotice } = useReminderText();
  const dueDate = useWatch({ control, name: "dueDate" });
  const { value: noticeDays, onChange } = useController({ control, name: "noticeDays" }).field;

  function toggleNoticeDay(toggledDay: NoticeDay): void {
    onChange(
      NOTICE_DAY_CHOICES.filter((day) => (day === toggledDay ? !noticeDays.includes(day) : noticeDays.includes(day))),
    );
  }

  return (
    <Field label={t("form.noticeDays")} hint={dueDate ? describeNextNotice({ dueDate, noticeDays }, now) : undefined}>
      <Inline isWrapping>
        {NOTICE_DAY_CHOICES.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={t("notices.days", { count: day })}
            icon={noticeDays.includes(day) ? "check" : undefined}
            isSelected={noticeDays.includes(day)}
            onPress={() => toggleNoticeDay(day)}
          />
        ))}
      </Inline>
    </Field>
  );
}
