import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import { CsvError, parse, type Options } from "csv-parse";
import { parse as parseAll } from "csv-parse/sync";
import { createFieldError, type ApiError } from "../../../http/errors";
import { COLUMN_HEADERS, COLUMN_NAMES, findColumnName, type ColumnName } from "./columns";

const DELIMITERS = [";", ",", "\t", "|"];
const HEADER_SEARCH_ROW_COUNT = 20;
const HEADER_SEARCH_BYTES = 65_536;
const CHUNK_BYTES = 16_384;
const MAX_ROW_COUNT = 400_000;

const CSV_OPTIONS: Options = {
  bom: true,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 10_000,
};

export interface CsvRow {
  /** As a spreadsheet shows it: title, header and empty rows count. */
  rowNumber: number;
  cells: Record<ColumnName, string>;
  /** A value to the right of the last header, which shows that the row's cells are shifted. */
  extraCell: string | undefined;
}

interface Header {
  delimiter: string;
  rowNumber: number;
  /** The column at each position. Other headers are undefined. */
  columnNames: (ColumnName | undefined)[];
  matchCount: number;
}

/** Refuses the whole file. The console shows `message` to staff. */
export function createFileError(code: string, message: string): ApiError {
  return createFieldError("file", code, message);
}

function listHeaderCandidates(file: Buffer, delimiter: string): Header[] {
  const records = parseAll(file.subarray(0, HEADER_SEARCH_BYTES), {
    ...CSV_OPTIONS,
    delimiter,
    to: HEADER_SEARCH_ROW_COUNT,
    max_record_size: 0,
    skip_records_with_error: true,
  });
  return records.map((record, index) => {
    const columnNames = record.map(findColumnName);
    const matchCount = COLUMN_NAMES.filter((name) => columnNames.includes(name)).length;
    return { delimiter, rowNumber: index + 1, columnNames, matchCount };
  });
}

/** The header is the row, under any delimiter, that names the most columns. */
function findHeader(file: Buffer): Header {
  const [header] = DELIMITERS.flatMap((delimiter) => listHeaderCandidates(file, delimiter)).sort(
    (first, second) => second.matchCount - first.matchCount,
  );
  if (!header?.matchCount) {
    throw createFileError("header_not_found", "No header row was found. Start from the template and save it as CSV.");
  }
  for (const name of COLUMN_NAMES) {
    const columnCount = header.columnNames.filter((candidate) => candidate === name).length;
    const location = `Row ${header.rowNumber}: the column "${COLUMN_HEADERS[name][0]}"`;
    if (columnCount === 0) throw createFileError("missing_column", `${location} is missing.`);
    if (columnCount > 1) throw createFileError("duplicate_column", `${location} appears more than once.`);
  }
  return header;
}

/** Yields to the event loop between chunks, so that other requests are served during an import. */
async function* splitIntoChunks(file: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < file.length; offset += CHUNK_BYTES) {
    yield file.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

function buildRow(record: string[], rowNumber: number, { columnNames }: Header): CsvRow {
  const cells = {} as CsvRow["cells"];
  for (const [index, name] of columnNames.entries()) {
    if (name) cells[name] = (record[index] ?? "").replace(/\s+/g, " ").trim();
  }
  return { rowNumber, cells, extraCell: record.slice(columnNames.length).find((cell) => cell.trim()) };
}

/** Streams the non-empty rows below the header. */
export async function* readCsvRows(file: Buffer): AsyncGenerator<CsvRow> {
  const header = findHeader(file);
  const parser = Readable.from(splitIntoChunks(file)).pipe(parse({ ...CSV_OPTIONS, delimiter: header.delimiter }));
  let rowNumber = 0;
  let dataRowCount = 0;
  try {
    for await (const record of parser as AsyncIterable<string[]>) {
      rowNumber += 1;
      if (rowNumber <= header.rowNumber || record.every((cell) => !cell.trim())) continue;
      dataRowCount += 1;
      if (dataRowCount > MAX_ROW_COUNT) {
        throw createFileError(
          "too_many_rows",
          `The file has more than ${MAX_ROW_COUNT.toLocaleString("en")} rows. Split it.`,
        );
      }
      yield buildRow(record, rowNumber, header);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createFileError(
      "malformed_csv",
      `Row ${parser.info.records + 1} has an unclosed quotation mark or is too long.`,
    );
  }
  if (dataRowCount === 0) throw createFileError("no_rows", "The file has no rows below its header.");
}
