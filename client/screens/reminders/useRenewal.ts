import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/useFormat";
import { useToast } from "@/hooks/useToast";
import type { Reminder } from "@/lib/domain/reminder";
import { planRenewal, type DueDateChange, type Renewal } from "@/lib/domain/reminderRenewal";
import { playSuccessHaptic } from "@/lib/haptics";
import { getLocalDate } from "@/lib/i18n/format";
import { useReminderActions } from "./useReminderActions";

export interface RenewalPrompt {
  reminder: Reminder;
  plan: Exclude<Renewal, { kind: "advance" }>;
}

export interface RenewalFlow {
  /** Set while the renewal needs the driver's attention. */
  prompt: RenewalPrompt | null;
  renewReminder(reminder: Reminder): void;
  applyRenewal(reminder: Reminder, change: DueDateChange): Promise<void>;
  closePrompt(): void;
}

/** Pass the result to a `RenewalSheet`. */
export function useRenewal(): RenewalFlow {
  const { t } = useTranslation(["reminders", "common"]);
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const showToast = useToast();
  const { saveReminder } = useReminderActions();
  const [prompt, setPrompt] = useState<RenewalPrompt | null>(null);

  async function applyRenewal(reminder: Reminder, change: DueDateChange): Promise<void> {
    if (!(await saveReminder({ ...reminder, ...change }))) return;
    setPrompt(null);
    playSuccessHaptic();
    showToast({
      message: t("renewal.done", { date: formatDate(change.dueDate) }),
      actions: [
        { label: t("common:undo"), onPress: () => saveReminder(reminder) },
        {
          label: t("renewal.changeDate"),
          onPress: () => navigation.navigate("ReminderDetail", { reminderId: reminder.id, isDatePickerOpen: true }),
        },
      ],
    });
  }

  function renewReminder(reminder: Reminder): void {
    const plan = planRenewal(reminder, getLocalDate(new Date()));
    if (plan.kind === "advance") void applyRenewal(reminder, plan.change);
    else setPrompt({ reminder, plan });
  }

  return { prompt, renewReminder, applyRenewal, closePrompt: () => setPrompt(null) };
}
