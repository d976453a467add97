import type { Expense, ExpenseCategory } from "@/lib/domain/expense";

export type FormatName = "kemudi" | "fuelio" | "drivvo" | "fuelly" | "lubeLogger" | "spreadsheet";
export type DateOrder = "dayFirst" | "monthFirst";
export type DistanceUnit = "kilometer" | "mile";
export type VolumeUnit = "liter" | "usGallon" | "ukGallon";

/** What the driver supplies when the file does not settle it. */
export interface ImportAnswers {
  dateOrder?: DateOrder;
  distanceUnit?: DistanceUnit;
  volumeUnit?: VolumeUnit;
}

export interface ImportQuestion {
  name: keyof ImportAnswers;
  /** A cell from the file that the answer applies to. */
  example: string;
}

export type SkipReason =
  | "malformedRow"
  | "invalidDate"
  | "futureDate"
  | "missingAmount"
  | "invalidAmount"
  | "invalidOdometer"
  | "invalidVolume"
  | "invalidFlag"
  | "invalidCurrency"
  | "income"
  | "template";

export interface SkippedRow {
  line: number;
  reason: SkipReason;
}

export interface CsvRecord {
  /** The 1-based line on which the record starts. */
  line: number;
  /** Trimmed, without trailing empty cells. */
  cells: string[];
  hasInvalidQuotes: boolean;
}

/** The row type that every format yields. Dates and numbers are still text, because the whole file decides their notation. */
export interface SourceRow {
  line: number;
  category: ExpenseCategory;
  date: string;
  amount: string;
  isAmountPerVolumeUnit?: boolean;
  currency?: string;
  vehicleName?: string;
  odometer?: string;
  distanceUnit?: DistanceUnit;
  volume?: string;
  volumeUnit?: VolumeUnit;
  /** Null when the cell is neither a yes nor a no. */
  isFullTank?: boolean | null;
  isPreviousFillMissed?: boolean | null;
  isSecondFuel?: boolean | null;
  note?: string;
  skipReason?: SkipReason;
}

export interface CsvFormat {
  name: FormatName;
  /** True for an app that writes amounts with three decimals, so that `67.094` is not 67,094. */
  hasFractionalAmounts: boolean;
  /** Returns null when `records` are in another format. */
  readRows: (records: CsvRecord[]) => SourceRow[] | null;
}

/** The fields of an expense that a CSV file holds. */
export type ExpenseValues = Pick<
  Expense,
  | "category"
  | "date"
  | "amount"
  | "currency"
  | "odometerKm"
  | "liters"
  | "fullTank"
  | "isPreviousFillMissed"
  | "isSecondFuel"
  | "note"
>;

export interface ImportRow extends Omit<ExpenseValues, "currency"> {
  line: number;
  /** Empty when the file names no vehicle. */
  vehicleName: string;
  /** Null when the file names no currency. */
  currency: string | null;
}
