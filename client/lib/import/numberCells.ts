import { parseAmount, parseLiters } from "@/lib/domain/numberInput";

export type DecimalSeparator = "." | ",";

const SPACE_OR_APOSTROPHE = /[\s'’]/g;
const CURRENCY_OR_UNIT =
  /^(rp\.?|[a-z]{3}|[a-z]{0,2}[$€£¥])|([.,]-|[$€£¥]|idr|usd|eur|km|mi|l|ltr|lit(er|re)s?|gal)$/gi;

/** The two readings differ only for one separator before exactly three digits, as in `9.135`. */
function readNumber(cell: string): {
  grouped: number | null;
  decimal: number | null;
  lastSeparator?: DecimalSeparator;
} {
  const text = cell.replace(SPACE_OR_APOSTROPHE, "").replace(CURRENCY_OR_UNIT, "");
  const lastSeparator = /([.,])\d+$/.exec(text)?.[1] as DecimalSeparator | undefined;
  return { grouped: parseAmount(text), decimal: parseLiters(text), lastSeparator };
}

/** The decimal separator of the first cell that allows only one. */
export function detectDecimalSeparator(cells: string[]): DecimalSeparator | undefined {
  for (const cell of cells) {
    const { grouped, decimal, lastSeparator } = readNumber(cell);
    if (grouped === null || !lastSeparator) continue;
    if (decimal === grouped) return lastSeparator;
    if (decimal === null) return lastSeparator === "." ? "," : ".";
  }
  return undefined;
}

/**
 * Parses a non-negative number in either notation, or returns null.
 * In an ambiguous number, the separator is a decimal one if `decimalSeparators` lists it, and groups digits otherwise.
 */
export function parseNumberCell(cell: string, decimalSeparators: DecimalSeparator[]): number | null {
  const { grouped, decimal, lastSeparator } = readNumber(cell);
  return lastSeparator && decimalSeparators.includes(lastSeparator) ? (decimal ?? grouped) : grouped;
}
