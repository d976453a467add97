import Papa from "papaparse";
import type { CsvRecord } from "./types";

export const DELIMITERS = [",", ";", "\t", "|"];

function countLineBreaks(text: string): number {
  return text.split("\n").length - 1;
}

/** `text` must use LF line endings and have no BOM. Empty rows are dropped. */
export function readCsvRecords(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  let line = 1;
  let offset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step: ({ data, errors, meta }) => {
      const cells = data.map((cell) => cell.trim());
      while (cells.at(-1) === "") cells.pop();
      if (cells.length > 0) records.push({ line, cells, hasInvalidQuotes: errors.length > 0 });
      line += countLineBreaks(text.slice(offset, meta.cursor));
      offset = meta.cursor;
    },
  });
  return records;
}

/** A quote that is not closed on its line merges the following rows into one cell, which would lose them silently. */
export function findUnclosedQuote(records: CsvRecord[]): CsvRecord | undefined {
  return records.find(({ cells, hasInvalidQuotes }) => hasInvalidQuotes && cells.some((cell) => cell.includes("\n")));
}

export interface CsvSection {
  /** Lower case, without the leading `#` characters. */
  name: string;
  records: CsvRecord[];
}

/** Splits a backup at its `## Name` lines. The first record of each section is its header. */
export function splitSections(records: CsvRecord[]): CsvSection[] {
  const sections: CsvSection[] = [];
  for (const record of records) {
    const name = record.cells.length === 1 ? /^#+\s*(\p{L}+)$/u.exec(record.cells[0] ?? "")?.[1] : undefined;
    if (name) sections.push({ name: name.toLowerCase(), records: [] });
    else sections.at(-1)?.records.push(record);
  }
  return sections;
}
