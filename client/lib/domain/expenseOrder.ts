export interface OrderedExpense {
  id: string;
  date: string;
  odometerKm?: number | null;
  enteredAt?: number | null;
}

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

function compareReadings(left: OrderedExpense, right: OrderedExpense): number {
  return compareText(left.date, right.date) || (left.odometerKm ?? -1) - (right.odometerKm ?? -1);
}

function compareEntryOrder(left: OrderedExpense, right: OrderedExpense): number {
  return (
    compareText(left.date, right.date) ||
    (left.enteredAt ?? 0) - (right.enteredAt ?? 0) ||
    compareReadings(left, right) ||
    compareText(left.id, right.id)
  );
}

/** Oldest first. Within a day, readings ascend, and an expense without one keeps the position of its entry. */
export function sortExpenses<Item extends OrderedExpense>(expenses: readonly Item[]): Item[] {
  const inEntryOrder = [...expenses].sort(compareEntryOrder);
  const withReading = inEntryOrder.filter((expense) => expense.odometerKm != null).sort(compareReadings);
  let readingIndex = 0;
  return inEntryOrder.map((expense) =>
    expense.odometerKm == null ? expense : (withReading[readingIndex++] ?? expense),
  );
}
