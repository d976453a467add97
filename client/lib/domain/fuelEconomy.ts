import { sortExpenses, type OrderedExpense } from "./expenseOrder";

export interface FuelRecord extends OrderedExpense {
  /** Defaults to fuel. */
  category?: string | null;
  liters?: number | null;
  fullTank?: boolean | null;
  isPreviousFillMissed?: boolean | null;
  isSecondFuel?: boolean | null;
}

export type MissingEconomyReason =
  | "first_fill"
  | "partial_fill"
  | "missed_fill"
  | "missing_liters"
  | "missing_odometer"
  | "odometer_not_increasing"
  | "previous_odometer_invalid"
  | "second_fuel";

/** The distance and fuel since the previous full tank, or the reason that they are unknown. */
export type FillResult = { distanceKm: number; liters: number } | { reason: MissingEconomyReason };

export interface FuelEconomy {
  kmPerLiterByExpenseId: Map<string, number>;
  averageKmPerLiter: number | null;
}

/** The fills since the last full tank. */
interface Interval {
  startKm: number | null;
  liters: number;
  invalidReason: MissingEconomyReason | null;
}

function addFill(interval: Interval, fill: FuelRecord): void {
  interval.liters += fill.liters ?? 0;
  if (fill.isPreviousFillMissed) interval.invalidReason = "missed_fill";
  else if (!fill.liters) interval.invalidReason ??= "missing_liters";
}

function closeInterval({ startKm, liters, invalidReason }: Interval, endKm: number | null): FillResult {
  if (endKm === null) return { reason: "missing_odometer" };
  if (startKm !== null && endKm <= startKm) return { reason: "odometer_not_increasing" };
  if (invalidReason || startKm === null) return { reason: invalidReason ?? "first_fill" };
  return { distanceKm: endKm - startKm, liters };
}

function openInterval(previous: Interval, startKm: number | null): Interval {
  // A reading that went backwards is probably a typo, and would inflate the next distance.
  const isStartValid = startKm !== null && startKm >= (previous.startKm ?? 0);
  return { startKm, liters: 0, invalidReason: isStartValid ? null : "previous_odometer_invalid" };
}

/** Takes one vehicle's expenses in any order, and returns a result for each fuel expense by its ID. */
export function evaluateFills(expenses: readonly FuelRecord[]): Map<string, FillResult> {
  const results = new Map<string, FillResult>();
  let interval: Interval = { startKm: null, liters: 0, invalidReason: "first_fill" };

  for (const fill of sortExpenses(expenses.filter(({ category }) => (category ?? "fuel") === "fuel"))) {
    if (fill.isSecondFuel) {
      results.set(fill.id, { reason: "second_fuel" });
      continue;
    }
    addFill(interval, fill);
    if (fill.fullTank) {
      results.set(fill.id, closeInterval(interval, fill.odometerKm ?? null));
      interval = openInterval(interval, fill.odometerKm ?? null);
    } else {
      results.set(fill.id, { reason: "partial_fill" });
    }
  }
  return results;
}

/** Total distance over total fuel, so that a short interval does not weigh as much as a long one. */
export function calculateAverageKmPerLiter(results: Iterable<FillResult>): number | null {
  let totalKm = 0;
  let totalLiters = 0;
  for (const result of results) {
    if ("reason" in result) continue;
    totalKm += result.distanceKm;
    totalLiters += result.liters;
  }
  return totalLiters > 0 ? totalKm / totalLiters : null;
}

/** Takes one vehicle's expenses in any order. The figures are unrounded. */
export function calculateFuelEconomy(expenses: readonly FuelRecord[]): FuelEconomy {
  const results = evaluateFills(expenses);
  const kmPerLiterByExpenseId = new Map<string, number>();
  for (const [id, result] of results) {
    if ("liters" in result) kmPerLiterByExpenseId.set(id, result.distanceKm / result.liters);
  }
  return { kmPerLiterByExpenseId, averageKmPerLiter: calculateAverageKmPerLiter(results.values()) };
}
