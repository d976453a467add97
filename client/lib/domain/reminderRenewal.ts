import { addMonths } from "date-fns/addMonths";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { setDate } from "date-fns/setDate";
import type { Reminder, ReminderType } from "./reminder";

export const DEFAULT_REPEAT_MONTHS: Record<ReminderType, number | null> = {
  license: 60,
  registration: 12,
  plate_replacement: 60,
  parking: null,
  insurance: 12,
  custom: null,
};

export type DueDateChange = Pick<Reminder, "dueDate" | "anchorDay">;

/** What Renewed does for a reminder. */
export type Renewal =
  | { kind: "advance"; change: DueDateChange }
  | { kind: "confirmLicenseDate"; suggestedDate: string }
  | { kind: "askForDate" }
  | { kind: "followRegistry" };

function getDayOfMonth(date: string): number {
  return parseISO(date).getDate();
}

/** Lands on `anchorDay`, or on the last day of a month that is too short for it. */
function addAnchoredMonths(date: string, monthCount: number, anchorDay: number): string {
  const month = addMonths(parseISO(date), monthCount);
  return lightFormat(setDate(month, Math.min(anchorDay, getDaysInMonth(month))), "yyyy-MM-dd");
}

/** A date that the driver picks becomes the anchor. An unchanged date keeps the anchor of `previous`. */
export function chooseDueDate(dueDate: string, previous?: DueDateChange): DueDateChange {
  return { dueDate, anchorDay: previous?.dueDate === dueDate ? previous.anchorDay : getDayOfMonth(dueDate) };
}

export function planRenewal(reminder: Reminder, today: string): Renewal {
  const { policyId, repeatMonths, type, dueDate, anchorDay } = reminder;
  // Only the insurer's registry can extend coverage.
  if (policyId) return { kind: "followRegistry" };
  if (repeatMonths === null) return { kind: "askForDate" };
  // An Indonesian license runs from its issue date, not from the previous expiry.
  if (type === "license") {
    return { kind: "confirmLicenseDate", suggestedDate: addAnchoredMonths(today, repeatMonths, getDayOfMonth(today)) };
  }
  return { kind: "advance", change: { dueDate: addAnchoredMonths(dueDate, repeatMonths, anchorDay), anchorDay } };
}

/** Plates are replaced on every fifth tax date, so the next replacement is one of these. */
export function listPlateReplacementDates(taxDueDate: string): string[] {
  return [0, 12, 24, 36, 48].map((monthCount) => addAnchoredMonths(taxDueDate, monthCount, getDayOfMonth(taxDueDate)));
}
