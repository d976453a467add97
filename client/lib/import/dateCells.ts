import type { DateOrder } from "./types";

const MONTH_PREFIXES = [
  ["jan"],
  ["feb", "peb"],
  ["mar"],
  ["apr"],
  ["may", "mei"],
  ["jun"],
  ["jul"],
  ["aug", "agu", "ags", "agt"],
  ["sep"],
  ["oct", "okt"],
  ["nov", "nop"],
  ["dec", "des"],
];
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun|sen|sel|rab|kam|jum|sab|min)[a-z']*[.,]*\s+/;
const TIME_OF_DAY = /(t|,?\s+)\d{1,2}[:.]\d{2}([:.]\d{2})?([.,]\d+)?\s*(am|pm|wib|wita|wit|z|utc|[+-][\d:]+)?$/;
const YEAR_FIRST = /^(\d{4})[-/.]?(\d{1,2})[-/.]?(\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2})([-/. ]) ?(\d{1,2})\2 ?(\d{4}|\d{2})$/;
const DAY_BEFORE_MONTH_NAME = /^(?<day>\d{1,2})(st|nd|rd|th)?[-/. ]*(?<month>[a-z]+)[-/., ]*(?<year>\d{4}|\d{2})$/;
const DAY_AFTER_MONTH_NAME = /^(?<month>[a-z]+)[-/. ]*(?<day>\d{1,2})(st|nd|rd|th)?[-/., ]+(?<year>\d{4}|\d{2})$/;
// Days since 1899-12-30, which a spreadsheet writes for a date cell that lost its format.
const SERIAL_DATE = /^([2-6]\d{4})([.,]\d+)?$/;
const MIN_YEAR = 1950;
const MAX_YEAR = 2199;

function stripWeekdayAndTime(text: string): string {
  return text.toLowerCase().replace(/\s+/g, " ").replace(WEEKDAY, "").replace(TIME_OF_DAY, "");
}

function buildDate(year: number, month: number, day: number): string | null {
  const fullYear = year >= 100 ? year : year + (year < 70 ? 2000 : 1900);
  if (fullYear < MIN_YEAR || fullYear > MAX_YEAR) return null;
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.toISOString().slice(0, 10) : null;
}

/** Returns `YYYY-MM-DD`, or null. `dateOrder` applies only to a numeric date that ends with the year. */
export function parseDateCell(text: string, dateOrder: DateOrder): string | null {
  const dateText = stripWeekdayAndTime(text);

  const serial = SERIAL_DATE.exec(dateText);
  if (serial) return new Date(Date.UTC(1899, 11, 30 + Number(serial[1]))).toISOString().slice(0, 10);

  const yearFirst = YEAR_FIRST.exec(dateText);
  if (yearFirst) return buildDate(Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3]));

  const yearLast = YEAR_LAST.exec(dateText);
  if (yearLast) {
    const [first, second, year] = [Number(yearLast[1]), Number(yearLast[3]), Number(yearLast[4])];
    return dateOrder === "dayFirst" ? buildDate(year, second, first) : buildDate(year, first, second);
  }

  const named = (DAY_BEFORE_MONTH_NAME.exec(dateText) ?? DAY_AFTER_MONTH_NAME.exec(dateText))?.groups;
  if (!named) return null;
  const monthIndex = MONTH_PREFIXES.findIndex((prefixes) => prefixes.some((prefix) => named.month?.startsWith(prefix)));
  return buildDate(Number(named.year), monthIndex + 1, Number(named.day));
}

/** Returns the order that `cells` settle, or else a cell that is a different date in each order. */
export function detectDateOrder(cells: string[]): DateOrder | { ambiguousCell: string } {
  const requiredOrders = new Set<DateOrder>();
  let ambiguousCell: string | undefined;
  for (const cell of cells.filter((text) => YEAR_LAST.test(stripWeekdayAndTime(text)))) {
    const dayFirst = parseDateCell(cell, "dayFirst");
    const monthFirst = parseDateCell(cell, "monthFirst");
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) ambiguousCell ??= stripWeekdayAndTime(cell);
    else requiredOrders.add(dayFirst ? "dayFirst" : "monthFirst");
  }

  const [requiredOrder] = requiredOrders;
  if (!ambiguousCell || requiredOrders.size === 1) return requiredOrder ?? "dayFirst";
  // Only day-first locales separate a date with dots.
  return ambiguousCell.includes(".") && !requiredOrder ? "dayFirst" : { ambiguousCell };
}

/** `dates` are `YYYY-MM-DD`, in the order of the file. */
export function isNewestFirst(dates: string[]): boolean {
  return (dates[0] ?? "") > (dates.at(-1) ?? "");
}
