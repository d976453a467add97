import Papa from "papaparse";
import type { Expense } from "@/lib/domain/expense";
import { sortExpenses } from "@/lib/domain/expenseOrder";
import type { DecimalSeparator } from "./numberCells";

const HEADERS = [
  "date",
  "vehicle",
  "category",
  "amount",
  "currency",
  "odometer_km",
  "liters",
  "full_tank",
  "previous_fill_missed",
  "second_fuel",
  "note",
];
// Excel reads a file without a BOM in the system's legacy code page.
const BYTE_ORDER_MARK = "\uFEFF";
// A leading apostrophe keeps a cell from running as a formula. It is itself escaped, so that import can remove it.
const FORMULA_START = /^[=+\-@']/;

export interface ExportRow extends Expense {
  vehicleName: string;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell.slice(1)) ? cell.slice(1) : cell;
}

/** Excel expects semicolons between cells wherever the decimal separator is a comma, as in Indonesia. */
export function writeExpenseCsv(rows: ExportRow[], decimalSeparator: DecimalSeparator): string {
  const formatNumber = (value: number | null): string => String(value ?? "").replace(".", decimalSeparator);
  const data = sortExpenses(rows).map((row) => {
    const flags = [row.fullTank, row.isPreviousFillMissed, row.isSecondFuel];
    return [
      row.date,
      row.vehicleName,
      row.category,
      formatNumber(row.amount),
      row.currency,
      formatNumber(row.odometerKm),
      formatNumber(row.liters),
      ...flags.map((flag) => (row.category === "fuel" ? (flag ? "yes" : "no") : "")),
      row.note ?? "",
    ];
  });
  const csv = Papa.unparse(
    { fields: HEADERS, data },
    {
      delimiter: decimalSeparator === "," ? ";" : ",",
      newline: "\r\n",
      escapeFormulae: FORMULA_START,
      // Quotes keep a note in one cell even when Excel splits at the other delimiter.
      quotes: HEADERS.map((header) => header === "note"),
    },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
