import fc from "fast-check";
import { EXPENSE_CATEGORIES, EXPENSE_DEFAULTS, MAX_LITERS, MAX_ODOMETER_KM } from "@/lib/domain/expense";
import { sortExpenses } from "@/lib/domain/expenseOrder";
import { parseCsvLines } from "../../../tests/support/csvFiles";
import { planImport } from "./planImport";
import { writeExpenseCsv, type ExportRow } from "./writeExpenseCsv";

const WASH: ExportRow = {
  ...EXPENSE_DEFAULTS,
  id: "expense-1",
  vehicleId: "vehicle-1",
  vehicleName: "Avanza",
  category: "wash",
  date: "2024-04-03",
  amount: 50_000.5,
};
const VEHICLE_ID_BY_NAME = new Map([
  ["Avanza", "vehicle-1"],
  ['=Brio; "RS"', "vehicle-2"],
]);

const noteArbitrary = fc
  .string({ unit: fc.oneof(fc.constantFrom(..."=+-@'\",;\n\t#"), fc.string({ unit: "grapheme", maxLength: 1 })) })
  .map((note) => note.trim() || null);

const rowArbitrary = fc
  .record({
    id: fc.uuid(),
    vehicle: fc.constantFrom(...VEHICLE_ID_BY_NAME),
    category: fc.constantFrom(...EXPENSE_CATEGORIES),
    date: fc
      .date({ min: new Date("2000-01-01"), max: new Date("2024-12-31"), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10)),
    amount: fc.integer({ min: 1, max: 100_000_000_000 }).map((cents) => cents / 100),
    currency: fc.constantFrom("IDR", "USD"),
    odometerKm: fc.option(fc.integer({ min: 0, max: MAX_ODOMETER_KM })),
    note: noteArbitrary,
    fill: fc.record({
      liters: fc.option(fc.integer({ min: 1, max: MAX_LITERS * 1000 }).map((milliliters) => milliliters / 1000)),
      fullTank: fc.boolean(),
      isPreviousFillMissed: fc.boolean(),
      isSecondFuel: fc.boolean(),
    }),
  })
  .map(({ vehicle: [vehicleName, vehicleId], fill, ...values }): ExportRow => ({
    ...EXPENSE_DEFAULTS,
    ...values,
    ...(values.category === "fuel" && fill),
    vehicleName,
    vehicleId,
  }));

function importCsv(csv: string): unknown[] {
  const target = { vehicleIdByName: VEHICLE_ID_BY_NAME, currency: "EUR", existingExpenses: [], today: "2025-01-01" };
  return planImport(parseCsvLines([csv]), target).newExpenses;
}

it("imports an export back to the same records", () => {
  const property = fc.property(
    fc.array(rowArbitrary, { minLength: 1 }),
    fc.constantFrom(".", ","),
    (rows, decimalSeparator) => {
      const expected = sortExpenses(rows).map(
        ({ id, vehicleName, receiptPhotoId, importId, enteredAt, ...values }) => values,
      );

      expect(importCsv(writeExpenseCsv(rows, decimalSeparator))).toEqual(expected);
    },
  );

  fc.assert(property, { seed: 20_240_403, numRuns: 300 });
});

it("imports two equal expenses back as two", () => {
  expect(importCsv(writeExpenseCsv([WASH, { ...WASH, id: "expense-2" }], "."))).toHaveLength(2);
});

it("writes a note that starts with = as text", () => {
  expect(writeExpenseCsv([{ ...WASH, note: "=1+1" }], ".")).toContain(`"'=1+1"`);
});

it("starts with a BOM, so that Excel reads UTF-8", () => {
  expect(writeExpenseCsv([WASH], ".")).toMatch(/^\uFEFFdate,vehicle,/);
});

it("separates cells with semicolons when the decimal separator is a comma", () => {
  expect(writeExpenseCsv([WASH], ",")).toContain("2024-04-03;Avanza;wash;50000,5;IDR");
});
