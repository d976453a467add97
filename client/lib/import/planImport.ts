import { calculateAverageKmPerLiter, evaluateFills } from "@/lib/domain/fuelEconomy";
import { isNewestFirst } from "./dateCells";
import type { ParsedFile } from "./parseExpenseCsv";
import type { ExpenseValues, SkippedRow } from "./types";

export interface VehicleExpense extends ExpenseValues {
  vehicleId: string;
}

export interface ImportTarget {
  /** Rows of a vehicle name that has no ID are left out. */
  vehicleIdByName: ReadonlyMap<string, string | null>;
  /** For rows that name no currency. */
  currency: string;
  existingExpenses: readonly VehicleExpense[];
  today: string;
}

export interface ImportPlan {
  /** Oldest first. */
  newExpenses: VehicleExpense[];
  duplicateLines: number[];
  skippedRows: SkippedRow[];
  totalByCurrency: Map<string, number>;
  averageKmPerLiter: number | null;
}

function getDuplicateKey({ vehicleId, date, category, odometerKm, amount, liters }: VehicleExpense): string {
  return [vehicleId, date, category, odometerKm, amount, liters].join("|");
}

/** Two items of one workshop bill can differ in nothing but their notes. */
function getRepeatKey(expense: VehicleExpense): string {
  return `${getDuplicateKey(expense)}|${expense.category === "fuel" ? "" : expense.note}`;
}

function calculateFileEconomy(expenses: VehicleExpense[]): number | null {
  const fills = expenses.map((expense, index) => ({ ...expense, id: String(index), enteredAt: index }));
  const vehicleIds = [...new Set(fills.map((fill) => fill.vehicleId))];
  return calculateAverageKmPerLiter(
    vehicleIds.flatMap((vehicleId) => [
      ...evaluateFills(fills.filter((fill) => fill.vehicleId === vehicleId)).values(),
    ]),
  );
}

/** Decides what an import would write, without writing anything. */
export function planImport(file: ParsedFile, target: ImportTarget): ImportPlan {
  // Each existing expense matches one row, so that an interrupted import can be completed.
  const unmatchedCountByKey = new Map<string, number>();
  for (const key of target.existingExpenses.map(getDuplicateKey)) {
    unmatchedCountByKey.set(key, (unmatchedCountByKey.get(key) ?? 0) + 1);
  }

  const repeatKeys = new Set<string>();
  const distinctExpenses: VehicleExpense[] = [];
  const newExpenses: VehicleExpense[] = [];
  const duplicateLines: number[] = [];
  const skippedRows = [...file.skippedRows];
  const totalByCurrency = new Map<string, number>();

  for (const { line, vehicleName, ...values } of file.rows) {
    const vehicleId = target.vehicleIdByName.get(vehicleName);
    if (!vehicleId) continue;
    if (values.date > target.today) {
      skippedRows.push({ line, reason: "futureDate" });
      continue;
    }
    const expense = { ...values, vehicleId, currency: values.currency ?? target.currency };

    // Equal rows in our own export were separate records, and must come back as such.
    if (file.format !== "kemudi" && repeatKeys.has(getRepeatKey(expense))) {
      duplicateLines.push(line);
      continue;
    }
    repeatKeys.add(getRepeatKey(expense));
    distinctExpenses.push(expense);

    const key = getDuplicateKey(expense);
    const unmatchedCount = unmatchedCountByKey.get(key) ?? 0;
    if (unmatchedCount > 0) {
      unmatchedCountByKey.set(key, unmatchedCount - 1);
      duplicateLines.push(line);
    } else {
      newExpenses.push(expense);
      totalByCurrency.set(expense.currency, (totalByCurrency.get(expense.currency) ?? 0) + expense.amount);
    }
  }

  return {
    newExpenses: sortOldestFirst(newExpenses),
    duplicateLines,
    skippedRows: skippedRows.sort((left, right) => left.line - right.line),
    totalByCurrency,
    averageKmPerLiter: calculateFileEconomy(sortOldestFirst(distinctExpenses)),
  };
}

/** Keeps the order within a day, which places a fill-up that has no odometer reading. */
function sortOldestFirst(expenses: VehicleExpense[]): VehicleExpense[] {
  const fillDates = expenses.filter(({ category }) => category === "fuel").map(({ date }) => date);
  const inFileOrder = [...expenses];
  if (isNewestFirst(fillDates)) inFileOrder.reverse();
  return inFileOrder.sort((left, right) => Number(left.date > right.date) - Number(left.date < right.date));
}
