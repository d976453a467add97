import type { Reminder } from "./reminder";

export interface ReminderSuggestion {
  type: "license" | "registration" | "plate_replacement";
  vehicleId: string | null;
}

export function findReminder(
  reminders: readonly Reminder[],
  { type, vehicleId }: Pick<Reminder, "type" | "vehicleId">,
): Reminder | undefined {
  return reminders.find((reminder) => reminder.type === type && reminder.vehicleId === vehicleId);
}

/** Returns the plate replacement that goes with an annual tax reminder, unless it already exists. */
export function suggestPlateReplacement(reminders: readonly Reminder[], reminder: Reminder): ReminderSuggestion | null {
  const suggestion = { type: "plate_replacement", vehicleId: reminder.vehicleId } as const;
  return reminder.type === "registration" && !findReminder(reminders, suggestion) ? suggestion : null;
}

/** The renewals that every Indonesian driver has, and that have no reminder yet. */
export function listSuggestions(reminders: readonly Reminder[], activeVehicleId: string | null): ReminderSuggestion[] {
  const basicSuggestions: ReminderSuggestion[] = [
    { type: "license", vehicleId: null },
    { type: "registration", vehicleId: activeVehicleId },
  ];
  const plateSuggestionByVehicleId = new Map(
    reminders
      .flatMap((reminder) => suggestPlateReplacement(reminders, reminder) ?? [])
      .map((suggestion) => [suggestion.vehicleId, suggestion]),
  );
  return [
    ...plateSuggestionByVehicleId.values(),
    ...basicSuggestions.filter(({ type }) => !reminders.some((reminder) => reminder.type === type)),
  ];
}
