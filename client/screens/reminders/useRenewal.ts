import { useState } from "react";
import type { Reminder } from "@/lib/domain/reminder";
import { planRenewal, type DueDateChange, type Renewal } from "@/lib/domain/reminderRenewal";
import { playSuccessHaptic } from "@/lib/haptics";
import { getLocalDate } from "@/lib/i18n/format";
import { useReminderActions } from "./useReminderActions";

export interface RenewalStep {
  /** The reminder before the renewal. */
  reminder: Reminder;
  /** An `advance` is already saved. The other kinds wait for the driver. */
  plan: Renewal;
}

export interface RenewalFlow {
  step: RenewalStep | null;
  renewReminder(reminder: Reminder): void;
  applyRenewal(reminder: Reminder, change: DueDateChange): Promise<void>;
  undoRenewal(reminder: Reminder): Promise<void>;
  closeSheet(): void;
}

/** Pass the result to a `RenewalSheet`. */
export function useRenewal(): RenewalFlow {
  const { saveReminder } = useReminderActions();
  const [step, setStep] = useState<RenewalStep | null>(null);

  async function applyRenewal(reminder: Reminder, change: DueDateChange): Promise<void> {
    if (!(await saveReminder({ ...reminder, ...change }))) return;
    playSuccessHaptic();
    setStep({ reminder, plan: { kind: "advance", change } });
  }

  async function undoRenewal(reminder: Reminder): Promise<void> {
    if (await saveReminder(reminder)) setStep(null);
  }

  function renewReminder(reminder: Reminder): void {
    const plan = planRenewal(reminder, getLocalDate(new Date()));
    if (plan.kind === "advance") void applyRenewal(reminder, plan.change);
    else setStep({ reminder, plan });
  }

  return { step, renewReminder, applyRenewal, undoRenewal, closeSheet: () => setStep(null) };
}
