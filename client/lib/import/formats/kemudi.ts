import { EXPENSE_CATEGORIES } from "@/lib/domain/expense";
import { parseFlag } from "../cellValues";
import { readTable } from "../csvTable";
import type { CsvFormat, CsvRecord, SourceRow } from "../types";
import { unescapeFormula } from "../writeExpenseCsv";

const COLUMNS = {
  date: ["date"],
  vehicle: ["vehicle"],
  category: ["category"],
  amount: ["amount"],
  currency: ["currency"],
  odometer: ["odometerkm"],
  liters: ["liters"],
  fullTank: ["fulltank"],
  previousFillMissed: ["previousfillmissed"],
  secondFuel: ["secondfuel"],
  note: ["note"],
};

function readRows(records: CsvRecord[]): SourceRow[] | null {
  const table = readTable(records, COLUMNS, ["date", "amount", "odometer", "previousFillMissed", "secondFuel"]);
  if (!table) return null;
  return table.rows.map(({ line, values, skipReason }) => ({
    line,
    skipReason,
    category: EXPENSE_CATEGORIES.find((category) => category === values.category.toLowerCase()) ?? "other",
    date: values.date,
    amount: values.amount,
    currency: values.currency,
    vehicleName: unescapeFormula(values.vehicle),
    odometer: values.odometer,
    distanceUnit: "kilometer",
    volume: values.liters,
    volumeUnit: "liter",
    isFullTank: parseFlag(values.fullTank),
    isPreviousFillMissed: parseFlag(values.previousFillMissed),
    isSecondFuel: parseFlag(values.secondFuel),
    note: unescapeFormula(values.note),
  }));
}

export const kemudiFormat: CsvFormat = { name: "kemudi", hasFractionalAmounts: false, readRows };
