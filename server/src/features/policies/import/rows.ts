import { listFieldErrors } from "../../../http/validation";
import { newPolicySchema } from "../schemas";
import { isMonthFirstDate, parseAmount, parseCoverage, parseDate, parseExtensions } from "./cells";
import { COLUMN_HEADERS, type ColumnName } from "./columns";
import { createFileError, type CsvRow } from "./csvFile";
import type { StagedRow } from "./staging";

const MAX_REPORTED_VALUE_LENGTH = 80;
// What the UTF-8 decoder gives for a letter in another encoding.
const REPLACEMENT_CHARACTER = "\uFFFD";
// Excel saves a long number in a narrow column as 1,23E+08, which has lost digits.
const EXPONENT_NOTATION = /^[\d.,]+E\+\d+$/i;

export interface Rejection {
  rowNumber: number;
  column: ColumnName;
  value: string;
  code: string;
}

export type ParsedRow = StagedRow | Rejection;

/** One month-first date means that the file's other dates, such as 02/01/2027, would be misread. */
function assertDayFirstDates({ rowNumber, cells }: CsvRow): void {
  const column = (["startDate", "endDate"] as const).find((name) => isMonthFirstDate(cells[name]));
  if (!column) return;
  throw createFileError(
    "month_first_date",
    `Row ${rowNumber}, column "${COLUMN_HEADERS[column][0]}": ${cells[column].slice(0, 10)} has the month first. ` +
      "Write every date with the day first, such as 31/12/2027.",
  );
}

/** Applies the rules of the console's policy form to one row, and reports its first error. */
export function parseRow(row: CsvRow): ParsedRow {
  const { rowNumber, cells, extraCell } = row;
  const rejectRow = (column: ColumnName, code: string, value = cells[column]): ParsedRow => ({
    rowNumber,
    column,
    code,
    value: value.slice(0, MAX_REPORTED_VALUE_LENGTH),
  });
  assertDayFirstDates(row);

  const result = newPolicySchema.safeParse({
    ...cells,
    startDate: parseDate(cells.startDate),
    endDate: parseDate(cells.endDate),
    coverage: parseCoverage(cells.coverage),
    sumInsured: parseAmount(cells.sumInsured),
    deductible: parseAmount(cells.deductible),
    extensions: parseExtensions(cells.extensions),
  });
  if (!result.success) {
    const [{ field, code } = { field: "policyNumber", code: "invalid_value" }] = listFieldErrors(result.error);
    const column = field as ColumnName;
    if (EXPONENT_NOTATION.test(cells[column])) return rejectRow(column, "exponent_notation");
    return rejectRow(column, cells[column] ? code : "required");
  }
  if (extraCell) return rejectRow("extensions", "extra_cell", extraCell);
  if (cells.holderName.includes(REPLACEMENT_CHARACTER)) return rejectRow("holderName", "not_utf8");
  return { ...result.data, rowNumber };
}
