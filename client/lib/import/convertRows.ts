import { MAX_EXPENSE_AMOUNT, MAX_LITERS, MAX_NOTE_LENGTH, MAX_ODOMETER_KM } from "@/lib/domain/expense";
import { omitPlaceholder, omitZero } from "./cellValues";
import { isNewestFirst, parseDateCell } from "./dateCells";
import { detectDecimalSeparator, parseNumberCell, type DecimalSeparator } from "./numberCells";
import type { CsvFormat, ImportAnswers, ImportRow, SkippedRow, SkipReason, SourceRow } from "./types";
import { KILOMETERS_PER_UNIT, LITERS_PER_UNIT } from "./units";

interface Notation extends Required<ImportAnswers> {
  amountDecimalSeparators: DecimalSeparator[];
}

function roundTo(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

function detectAmountDecimalSeparators(rows: SourceRow[], format: CsvFormat): DecimalSeparator[] {
  const amountSeparator = detectDecimalSeparator(rows.map((row) => row.amount));
  if (amountSeparator) return [amountSeparator];
  if (!format.hasFractionalAmounts) return [];
  return [detectDecimalSeparator(rows.flatMap((row) => [row.odometer ?? "", row.volume ?? ""])) ?? "."];
}

/** Returns NaN for an invalid cell, which fails every range check. */
function parseOptionalNumber(text: string, decimalSeparators: DecimalSeparator[]): number | null {
  return text === "" ? null : (parseNumberCell(text, decimalSeparators) ?? NaN);
}

function cleanNote(note = ""): string | null {
  // The limit can split a surrogate pair, and the server refuses an unpaired surrogate.
  return (
    note
      .slice(0, MAX_NOTE_LENGTH)
      .replace(/\p{Surrogate}/gu, "")
      .trim() || null
  );
}

function convertRow(row: SourceRow, notation: Notation): ImportRow | SkipReason {
  if (row.skipReason) return row.skipReason;
  const isFuel = row.category === "fuel";

  const date = parseDateCell(row.date, notation.dateOrder);
  if (!date) return "invalidDate";

  // `32.150` is a decimal in the volume column and a grouped integer in the odometer column.
  const volume = isFuel ? parseOptionalNumber(omitZero(omitPlaceholder(row.volume)), [".", ","]) : null;
  const liters = volume === null ? null : roundTo(volume * LITERS_PER_UNIT[row.volumeUnit ?? notation.volumeUnit], 3);
  if (liters !== null && !(liters > 0 && liters <= MAX_LITERS)) return "invalidVolume";

  const reading = parseOptionalNumber(omitPlaceholder(row.odometer), []);
  const odometerKm =
    reading === null ? null : Math.round(reading * KILOMETERS_PER_UNIT[row.distanceUnit ?? notation.distanceUnit]);
  if (odometerKm !== null && !(odometerKm <= MAX_ODOMETER_KM)) return "invalidOdometer";

  const price = parseOptionalNumber(omitPlaceholder(row.amount), notation.amountDecimalSeparators) ?? 0;
  const amount = roundTo(row.isAmountPerVolumeUnit ? price * (volume ?? 0) : price, 2);
  if (amount === 0) return "missingAmount";
  if (!(amount <= MAX_EXPENSE_AMOUNT)) return "invalidAmount";

  const currency = row.currency?.toUpperCase().replace(/^RP\.?$/, "IDR") || null;
  if (currency !== null && !/^[A-Z]{3}$/.test(currency)) return "invalidCurrency";
  if (isFuel && [row.isFullTank, row.isPreviousFillMissed, row.isSecondFuel].includes(null)) return "invalidFlag";

  return {
    line: row.line,
    vehicleName: row.vehicleName ?? "",
    category: row.category,
    date,
    amount,
    currency,
    odometerKm,
    liters,
    fullTank: isFuel ? row.isFullTank === true : null,
    isPreviousFillMissed: isFuel && row.isPreviousFillMissed === true,
    isSecondFuel: isFuel && row.isSecondFuel === true,
    note: cleanNote(row.note),
  };
}

type Conversion = { source: SourceRow; result: ImportRow | SkipReason };

/** A skipped fill-up's liters are unknown, so the next interval of that fuel would show too high an economy. */
function flagFillsAfterSkippedFills(conversions: Conversion[]): void {
  const fillsByTank = new Map<string, Conversion[]>();
  for (const conversion of conversions.filter(({ source }) => source.category === "fuel")) {
    const tank = `${conversion.source.isSecondFuel === true}:${conversion.source.vehicleName}`;
    const fills = fillsByTank.get(tank) ?? [];
    fills.push(conversion);
    fillsByTank.set(tank, fills);
  }

  for (const fills of fillsByTank.values()) {
    const dates = fills.flatMap(({ result }) => (typeof result === "string" ? [] : [result.date]));
    if (isNewestFirst(dates)) fills.reverse();
    fills.forEach(({ result }, index) => {
      const isPreviousSkipped = typeof fills[index - 1]?.result === "string";
      if (typeof result !== "string" && isPreviousSkipped) result.isPreviousFillMissed = true;
    });
  }
}

export function convertRows(
  sourceRows: SourceRow[],
  format: CsvFormat,
  answers: Required<ImportAnswers>,
): { rows: ImportRow[]; skippedRows: SkippedRow[] } {
  const notation = { ...answers, amountDecimalSeparators: detectAmountDecimalSeparators(sourceRows, format) };
  const conversions = sourceRows.map((source) => ({ source, result: convertRow(source, notation) }));
  flagFillsAfterSkippedFills(conversions);
  return {
    rows: conversions.flatMap(({ result }) => (typeof result === "string" ? [] : [result])),
    skippedRows: conversions.flatMap(({ source, result }) =>
      typeof result === "string" ? [{ line: source.line, reason: result }] : [],
    ),
  };
}
