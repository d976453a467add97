import { buildExpense } from "../../../tests/support/records";
import { calculateCostPerKm, EMPTY_MONTH, getMainCurrency, listChartMonths, summarizeExpenses } from "./expenseSummary";
import type { Expense } from "./expense";

function summarizeJanuary(...expenses: Partial<Expense>[]) {
  const { months } = summarizeExpenses(expenses.map((fields) => buildExpense({ date: "2027-01-10", ...fields })));
  return months.get("2027-01") ?? EMPTY_MONTH;
}

describe("summarizeExpenses", () => {
  it("totals a month by category", () => {
    const january = summarizeJanuary(
      { amount: 400 },
      { amount: 300 },
      { amount: 50, category: "wash" },
      { amount: 9, date: "2026-12-31" },
    );

    expect(january.totalByCurrency.get("IDR")).toEqual({ amount: 750, amountByCategory: { fuel: 700, wash: 50 } });
  });

  it("never adds different currencies", () => {
    const { totalByCurrency } = summarizeJanuary({ amount: 400_000 }, { amount: 80, currency: "MYR" });

    expect([totalByCurrency.get("IDR")?.amount, totalByCurrency.get("MYR")?.amount]).toEqual([400_000, 80]);
  });

  it("measures a month's distance from the last reading before it", () => {
    const january = summarizeJanuary({ date: "2026-12-28", odometerKm: 1000 }, { odometerKm: 1800 });

    expect(january.distanceKm).toBe(800);
  });

  it.each([900, 105_000])("leaves the typo %d out of the distance", (typoKm) => {
    const readings = [10_000, 10_400, typoKm, 11_000];

    const january = summarizeJanuary(...readings.map((odometerKm, day) => ({ date: `2027-01-1${day}`, odometerKm })));

    expect(january.distanceKm).toBe(1000);
  });
});

describe("calculateCostPerKm", () => {
  it("divides the month's total by its distance", () => {
    const january = summarizeJanuary({ date: "2026-12-28", odometerKm: 1000 }, { odometerKm: 1800, amount: 1_240_000 });

    expect(calculateCostPerKm(january, "IDR")).toBe(1550);
  });

  it("is unknown without a distance", () => {
    expect(calculateCostPerKm(summarizeJanuary({ odometerKm: 1000 }), "IDR")).toBeNull();
  });
});

describe("getMainCurrency", () => {
  it.each([
    [["USD"], "USD"],
    [["USD", "IDR"], "IDR"],
    [[], "IDR"],
  ])("for expenses in %j is %s", (currencies, expected) => {
    expect(getMainCurrency(summarizeJanuary(...currencies.map((currency) => ({ currency }))))).toBe(expected);
  });
});

describe("listChartMonths", () => {
  it("ends on the current month while the selection is among the last six", () => {
    expect(listChartMonths("2026-08", "2027-01")).toEqual([
      "2026-08",
      "2026-09",
      "2026-10",
      "2026-11",
      "2026-12",
      "2027-01",
    ]);
  });

  it("shows the previous six months for an earlier selection", () => {
    expect(listChartMonths("2026-07", "2027-01").at(0)).toBe("2026-02");
  });
});
