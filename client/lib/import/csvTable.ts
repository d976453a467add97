import type { CsvRecord, SkipReason } from "./types";

const MAX_TITLE_ROW_COUNT = 20;

/** Header names per column, in order of preference, in the form that `normalizeHeader` returns. */
export type ColumnAliases<Column extends string> = Record<Column, string[]>;

export interface TableRow<Column extends string> {
  line: number;
  /** An absent column reads as an empty string. */
  values: Record<Column, string>;
  skipReason: SkipReason | undefined;
}

export interface CsvTable<Column extends string> {
  /** Each column's header as written in the file, or an empty string when the column is absent. */
  headers: Record<Column, string>;
  rows: TableRow<Column>[];
}

/** `" Total_Cost (Rp)"` becomes `totalcost`. */
function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[([].*|[^a-z]/gs, "");
}

/** Reads the rows under the first record that names every one of `requiredColumns`. */
export function readTable<Column extends string>(
  records: CsvRecord[],
  aliases: ColumnAliases<Column>,
  requiredColumns: NoInfer<Column>[],
): CsvTable<Column> | null {
  const headerIndex = records
    .slice(0, MAX_TITLE_ROW_COUNT + 1)
    .findIndex(({ cells }) => requiredColumns.every((column) => findColumnIndex(cells, aliases[column]) >= 0));
  const headerCells = records[headerIndex]?.cells;
  if (!headerCells) return null;

  const columnIndexes = (Object.keys(aliases) as Column[]).map(
    (column) => [column, findColumnIndex(headerCells, aliases[column])] as const,
  );
  const selectValues = (cells: string[]): Record<Column, string> =>
    Object.fromEntries(columnIndexes.map(([column, index]) => [column, cells[index] ?? ""])) as Record<Column, string>;
  const isRepeatedHeader = (cells: string[]): boolean => headerCells.every((header, index) => cells[index] === header);

  return {
    headers: selectValues(headerCells),
    rows: records
      .slice(headerIndex + 1)
      .filter(({ cells }) => !isRepeatedHeader(cells))
      .map(({ line, cells, hasInvalidQuotes }) => ({
        line,
        values: selectValues(cells),
        // An unquoted delimiter shifts the later cells into the wrong columns.
        skipReason: hasInvalidQuotes || cells.length > headerCells.length ? "malformedRow" : undefined,
      })),
  };
}

function findColumnIndex(headerCells: string[], aliases: string[]): number {
  const headers = headerCells.map(normalizeHeader);
  return aliases.map((alias) => headers.indexOf(alias)).find((index) => index >= 0) ?? -1;
}
