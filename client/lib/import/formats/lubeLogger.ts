import { classifyCost, joinNoteParts, omitZero, parseFlag } from "../cellValues";
import { readTable } from "../csvTable";
import type { CsvFormat, CsvRecord, SourceRow } from "../types";

const COLUMNS = {
  date: ["date"],
  odometer: ["odometer"],
  amount: ["cost"],
  note: ["notes"],
  volume: ["fuelconsumed"],
  fullTank: ["isfilltofull"],
  missed: ["missedfuelup"],
  description: ["description"],
  spreadsheetOnly: ["category", "liters", "litres", "volume"],
};

/** Reads a fuel export or a service record export. Neither names its units. */
function readRows(records: CsvRecord[]): SourceRow[] | null {
  const fuelTable = readTable(records, COLUMNS, ["date", "amount", "volume", "fullTank"]);
  const table = fuelTable ?? readTable(records, COLUMNS, ["date", "amount", "odometer", "description", "note"]);
  if (!table || table.headers.spreadsheetOnly) return null;
  return table.rows.map(({ line, values, skipReason }) => ({
    line,
    skipReason,
    category: fuelTable ? "fuel" : classifyCost(values.description, "service"),
    date: values.date,
    amount: values.amount,
    odometer: omitZero(values.odometer),
    volume: values.volume,
    isFullTank: parseFlag(values.fullTank),
    isPreviousFillMissed: parseFlag(values.missed),
    note: joinNoteParts([values.description, values.note]),
  }));
}

export const lubeLoggerFormat: CsvFormat = { name: "lubeLogger", hasFractionalAmounts: false, readRows };
