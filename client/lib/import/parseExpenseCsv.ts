import { convertRows } from "./convertRows";
import { DELIMITERS, findUnclosedQuote, readCsvRecords } from "./csvRecords";
import { detectDateOrder } from "./dateCells";
import { drivvoFormat } from "./formats/drivvo";
import { fuelioFormat } from "./formats/fuelio";
import { fuellyFormat } from "./formats/fuelly";
import { kemudiFormat } from "./formats/kemudi";
import { lubeLoggerFormat } from "./formats/lubeLogger";
import { spreadsheetFormat } from "./formats/spreadsheet";
import type { CsvFormat, FormatName, ImportAnswers, ImportQuestion, ImportRow, SkippedRow, SourceRow } from "./types";

export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;

const DETECTION_SAMPLE_LENGTH = 16_384;
// The spreadsheet is last, because its headers also occur in the other formats.
const FORMATS = [kemudiFormat, fuelioFormat, drivvoFormat, fuellyFormat, lubeLoggerFormat, spreadsheetFormat];

export interface RefusedFile {
  status: "refused";
  reason: "tooLarge" | "notCsv" | "unknownFormat" | "noRows" | "unclosedQuote";
  line?: number;
}

export interface AmbiguousFile {
  status: "ambiguous";
  format: FormatName;
  /** Every question that the file raises, answered or not. */
  questions: ImportQuestion[];
}

export interface ParsedFile extends Omit<AmbiguousFile, "status"> {
  status: "parsed";
  rows: ImportRow[];
  skippedRows: SkippedRow[];
}

export type ParseResult = RefusedFile | AmbiguousFile | ParsedFile;

function detectLayout(sample: string): { format: CsvFormat; delimiter: string } | null {
  for (const delimiter of DELIMITERS) {
    const records = readCsvRecords(sample, delimiter);
    const format = FORMATS.find(({ readRows }) => readRows(records) !== null);
    if (format) return { format, delimiter };
  }
  return null;
}

function listQuestions(rows: SourceRow[], ambiguousDate: string | undefined): ImportQuestion[] {
  const hasValue = (cell = ""): boolean => /[1-9]/.test(cell);
  const examples: [ImportQuestion["name"], string | undefined][] = [
    ["dateOrder", ambiguousDate],
    ["distanceUnit", rows.find((row) => !row.distanceUnit && hasValue(row.odometer))?.odometer],
    ["volumeUnit", rows.find((row) => !row.volumeUnit && hasValue(row.volume))?.volume],
  ];
  return examples.flatMap(([name, example]) => (example ? [{ name, example }] : []));
}

/**
 * Recognizes the format of `text` and converts its rows to kilometers and liters.
 * The result is `ambiguous` until `answers` covers every question that the file raises.
 */
export function parseExpenseCsv(text: string, answers: ImportAnswers = {}): ParseResult {
  if (text.length > MAX_FILE_BYTES) return { status: "refused", reason: "tooLarge" };
  if (text.includes("\0") || text.startsWith("%PDF")) return { status: "refused", reason: "notCsv" };

  const normalizedText = text.replace(/^\uFEFF+/, "").replace(/\r\n?/g, "\n");
  if (normalizedText.trim() === "") return { status: "refused", reason: "noRows" };
  const layout = detectLayout(normalizedText.slice(0, DETECTION_SAMPLE_LENGTH));
  if (!layout) return { status: "refused", reason: "unknownFormat" };
  const { format, delimiter } = layout;

  const records = readCsvRecords(normalizedText, delimiter);
  if (records.length > MAX_ROW_COUNT) return { status: "refused", reason: "tooLarge" };
  const unclosedQuote = findUnclosedQuote(records);
  if (unclosedQuote) return { status: "refused", reason: "unclosedQuote", line: unclosedQuote.line };
  const sourceRows = format.readRows(records) ?? [];
  if (sourceRows.length === 0) return { status: "refused", reason: "noRows" };

  const dateOrder = detectDateOrder(sourceRows.map((row) => row.date));
  const isDateOrderKnown = typeof dateOrder === "string";
  const questions = listQuestions(sourceRows, isDateOrderKnown ? undefined : dateOrder.ambiguousCell);
  if (questions.some(({ name }) => !answers[name])) return { status: "ambiguous", format: format.name, questions };

  // A default applies only where no question was raised, so no row depends on it.
  const converted = convertRows(sourceRows, format, {
    dateOrder: isDateOrderKnown ? dateOrder : (answers.dateOrder ?? "dayFirst"),
    distanceUnit: answers.distanceUnit ?? "kilometer",
    volumeUnit: answers.volumeUnit ?? "liter",
  });
  return { status: "parsed", format: format.name, questions, ...converted };
}
