import { DEFAULT_CURRENCY, type Expense, type ExpenseCategory } from "./expense";
import { sortExpenses } from "./expenseOrder";
import { calculateAverageKmPerLiter, evaluateFills, type FillResult } from "./fuelEconomy";

const CHART_MONTH_COUNT = 6;

export interface CurrencyTotal {
  amount: number;
  amountByCategory: Partial<Record<ExpenseCategory, number>>;
}

export interface MonthSummary {
  /** Oldest first. */
  expenses: Expense[];
  totalByCurrency: Map<string, CurrencyTotal>;
  /** The kilometers from the last reading before the month to its own last one. */
  distanceKm: number;
}

export interface ExpenseSummary {
  /** By `YYYY-MM`, oldest first. Months without expenses are left out. */
  months: Map<string, MonthSummary>;
  fillResults: Map<string, FillResult>;
  averageKmPerLiter: number | null;
}

export const EMPTY_MONTH: MonthSummary = { expenses: [], totalByCurrency: new Map(), distanceKm: 0 };

/** Returns the `YYYY-MM` of a `YYYY-MM-DD` date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  const date = new Date(`${month}-01T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** Counts back from the current month in whole pages, so that selecting a visible month does not move the chart. */
export function listChartMonths(selectedMonth: string, currentMonth: string): string[] {
  let firstMonth = shiftMonth(currentMonth, 1 - CHART_MONTH_COUNT);
  while (firstMonth > selectedMonth) firstMonth = shiftMonth(firstMonth, -CHART_MONTH_COUNT);
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => shiftMonth(firstMonth, index));
}

function addToTotal({ totalByCurrency }: MonthSummary, { currency, category, amount }: Expense): void {
  const total = totalByCurrency.get(currency) ?? { amount: 0, amountByCategory: {} };
  total.amount += amount;
  total.amountByCategory[category] = (total.amountByCategory[category] ?? 0) + amount;
  totalByCurrency.set(currency, total);
}

/** Drops a reading that is out of line with both neighbors, because one typo would distort two months. */
function listPlausibleReadings(sortedExpenses: Expense[]): { date: string; km: number }[] {
  const readings = sortedExpenses.flatMap(({ date, odometerKm }) =>
    odometerKm === null ? [] : { date, km: odometerKm },
  );
  const plausibleReadings: typeof readings = [];
  for (const [index, reading] of readings.entries()) {
    const previousKm = plausibleReadings.at(-1)?.km ?? reading.km;
    const nextKm = readings[index + 1]?.km ?? Infinity;
    const isOutlier = previousKm <= nextKm && (reading.km < previousKm || reading.km > nextKm);
    if (!isOutlier) plausibleReadings.push(reading);
  }
  return plausibleReadings;
}

/** Takes one vehicle's expenses in any order. */
export function summarizeExpenses(expenses: readonly Expense[]): ExpenseSummary {
  const sortedExpenses = sortExpenses(expenses);
  const months = new Map<string, MonthSummary>();
  for (const expense of sortedExpenses) {
    const month = getMonth(expense.date);
    const summary: MonthSummary = months.get(month) ?? { expenses: [], totalByCurrency: new Map(), distanceKm: 0 };
    summary.expenses.push(expense);
    addToTotal(summary, expense);
    months.set(month, summary);
  }

  let previousKm: number | undefined;
  for (const { date, km } of listPlausibleReadings(sortedExpenses)) {
    const summary = months.get(getMonth(date));
    if (summary) summary.distanceKm += Math.max(0, km - (previousKm ?? km));
    previousKm = km;
  }

  const fillResults = evaluateFills(sortedExpenses);
  return { months, fillResults, averageKmPerLiter: calculateAverageKmPerLiter(fillResults.values()) };
}

/** The currency of a month's headline figures: rupiah, unless all of its expenses are in other currencies. */
export function getMainCurrency({ totalByCurrency }: MonthSummary): string {
  const [firstCurrency = DEFAULT_CURRENCY] = totalByCurrency.keys();
  return totalByCurrency.has(DEFAULT_CURRENCY) ? DEFAULT_CURRENCY : firstCurrency;
}

export function getTotalAmount(month: MonthSummary, currency: string): number {
  return month.totalByCurrency.get(currency)?.amount ?? 0;
}

export function calculateCostPerKm(month: MonthSummary, currency: string): number | null {
  return month.distanceKm > 0 ? getTotalAmount(month, currency) / month.distanceKm : null;
}
