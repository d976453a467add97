import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DatePickerModal, TimePickerModal } from "react-native-paper-dates";
import { useFormat, useLanguage } from "@/hooks/useFormat";
import { getLocalDate } from "@/lib/i18n/format";
import { PickerField, type FieldProps } from "./Field";
import { PICKER_LOCALES } from "./PickerTheme";

/** All dates are `YYYY-MM-DD`. */
interface DateChoiceProps {
  label: string;
  value: string | null;
  minDate?: string;
  maxDate?: string;
  onChange(date: string): void;
}

/** The calendar alone. Render it while it should be open. */
export function DatePicker({
  label,
  value,
  minDate,
  maxDate,
  onChange,
  onClose,
}: DateChoiceProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={PICKER_LOCALES[useLanguage()]}
      label={label}
      saveLabel={t("done")}
      startWeekOnMonday
      startYear={1990}
      endYear={2100}
      date={value ? parseISO(value) : undefined}
      validRange={{
        startDate: minDate ? parseISO(minDate) : undefined,
        endDate: maxDate ? endOfDay(parseISO(maxDate)) : undefined,
      }}
      onDismiss={onClose}
      onConfirm={({ date }) => {
        onClose();
        if (date) onChange(getLocalDate(date));
      }}
    />
  );
}

export function DateField({
  value,
  minDate,
  maxDate,
  onChange,
  ...fieldProps
}: FieldProps & DateChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={value ? formatDate(value) : undefined}
        placeholder={t("chooseDate")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          {...{ value, minDate, maxDate, onChange }}
          label={fieldProps.label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** `value` is `HH:mm`. */
export function TimeField({
  value,
  onChange,
  ...fieldProps
}: FieldProps & { value: string | null; onChange(time: string): void }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const [hours, minutes] = value?.split(":").map(Number) ?? [];
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="clock"
        valueText={value ? formatTime(`2000-01-01T${value}`) : undefined}
        placeholder={t("chooseTime")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePickerModal
          visible
          use24HourClock
          {...{ hours, minutes }}
          locale={PICKER_LOCALES[language]}
          label={fieldProps.label}
          confirmLabel={t("done")}
          cancelLabel={t("cancel")}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange([time.hours, time.minutes].map((part) => String(part).padStart(2, "0")).join(":"));
          }}
        />
      )}
    </>
  );
}
