import type { Expense } from "./expense";

type Reading = Pick<Expense, "id" | "date" | "odometerKm">;

/**
 * The vehicle's current reading: that of its latest expense, if it is above the one in the vehicle form.
 * It is derived and never stored, so correcting or deleting an expense corrects it.
 */
export function calculateOdometerKm(vehicleOdometerKm: number, expenses: readonly Reading[]): number {
  return Math.max(vehicleOdometerKm, findLastReadingKm(expenses) ?? 0);
}

/** The highest reading on the latest day that has one. */
export function findLastReadingKm(expenses: readonly Reading[]): number | null {
  let lastDate = "";
  let lastKm: number | null = null;
  for (const { date, odometerKm } of expenses) {
    if (odometerKm === null || date < lastDate) continue;
    lastKm = date === lastDate ? Math.max(odometerKm, lastKm ?? 0) : odometerKm;
    lastDate = date;
  }
  return lastKm;
}

/** Returns the previous day's reading if `draft` is below it. Readings of one day may be entered in any order. */
export function findHigherPreviousKm(draft: Reading, expenses: readonly Reading[]): number | null {
  const previousKm = findLastReadingKm(expenses.filter(({ id, date }) => id !== draft.id && date < draft.date));
  return previousKm !== null && draft.odometerKm !== null && draft.odometerKm < previousKm ? previousKm : null;
}
