import { parseCsvLines } from "../../../tests/support/csvFiles";
import { planImport, type ImportPlan, type ImportTarget } from "./planImport";

const FILLS = ["2024-04-01,Bensin,300000,30,10000", "2024-04-08,Bensin,400000,40,10400"];

function planRows(rows: string[], target: Partial<ImportTarget> = {}): ImportPlan {
  return planImport(parseCsvLines(["tanggal,kategori,biaya,liter,odometer,catatan,mata uang,mobil", ...rows]), {
    vehicleIdByName: new Map([["", "vehicle-1"]]),
    currency: "IDR",
    existingExpenses: [],
    today: "2024-05-01",
    ...target,
  });
}

it("drops a fill-up that was submitted twice", () => {
  expect(planRows([...FILLS, ...FILLS.slice(1)])).toMatchObject({ duplicateLines: [4], averageKmPerLiter: 10 });
});

it("keeps equally priced items of one workshop bill", () => {
  const plan = planRows(["2024-04-01,Parts,25000,,10000,Wiper", "2024-04-01,Parts,25000,,10000,Filter"]);

  expect(plan.newExpenses).toHaveLength(2);
});

it("adds nothing when a file is imported again", () => {
  const existingExpenses = planRows(FILLS).newExpenses;

  expect(planRows(FILLS, { existingExpenses })).toMatchObject({ newExpenses: [], duplicateLines: [2, 3] });
});

it("does not match another vehicle's expenses", () => {
  const existingExpenses = planRows(FILLS, { vehicleIdByName: new Map([["", "vehicle-2"]]) }).newExpenses;

  expect(planRows(FILLS, { existingExpenses }).newExpenses).toHaveLength(2);
});

it("skips a date in the future", () => {
  expect(planRows(["2024-05-02,Cuci,50000"]).skippedRows).toEqual([{ line: 2, reason: "futureDate" }]);
});

it("totals each currency separately", () => {
  const plan = planRows([...FILLS, "2024-04-09,Cuci,15,,,,MYR"]);

  expect(Object.fromEntries(plan.totalByCurrency)).toEqual({ IDR: 700_000, MYR: 15 });
});

it("leaves out a vehicle that the driver did not assign", () => {
  expect(planRows(["2024-04-09,Cuci,50000,,,,,Jazz"]).newExpenses).toEqual([]);
});
