import type { CoverageType, PolicyExtension } from "../tables";
import { createLabelLookup } from "./columns";

const MONTH_NAMES = [
  "jan januari january",
  "feb februari february",
  "mar maret march",
  "apr april",
  "mei may",
  "jun juni june",
  "jul juli july",
  "agu ags agt aug agustus august",
  "sep sept september",
  "okt oct oktober october",
  "nov november",
  "des dec desember december",
].map((names) => names.split(" "));

const TIME_SUFFIX = /[ T]\d{1,2}[:.]\d\d(?:[:.]\d\d)?(?: [AP]M)?$/i;
const YEAR_FIRST_DATE = /^(?<year>\d{4})[/.-](?<month>\d{1,2})[/.-](?<day>\d{1,2})$/;
const DAY_FIRST_DATE = /^(?<day>\d{1,2})[/. -](?<month>\d{1,2}|[a-z]+)[/. -](?<year>\d{4}|\d\d)$/i;
const MONTH_FIRST_DATE = /^(?:0?[1-9]|1[0-2])[/.-](?:1[3-9]|2\d|3[01])[/.-](?:\d\d){1,2}\b/;

const CURRENCY_MARK = /^(?:Rp\.?|IDR) ?| ?(?:Rp|IDR)$|[.,]-$/gi;
// Rupiah amounts have at most two decimals, so a separator before three digits always groups thousands.
const AMOUNT =
  /^(?<whole>\d+|[1-9]\d{0,2}(?<separator>[., ])\d{3}(?:\k<separator>\d{3})*)(?:(?<decimalMark>[.,])(?<fraction>\d\d?))?$/;

const NO_EXTENSIONS = /^(?:-|none|tidak ada)?$/i;

export const parseCoverage = createLabelLookup<CoverageType>({
  comprehensive: ["Comprehensive", "Komprehensif", "All risk", "Gabungan"],
  total_loss_only: ["Total loss only", "Total loss", "TLO", "Kerugian total"],
});

const parseExtension = createLabelLookup<PolicyExtension>({
  flood: ["Flood", "Banjir"],
  earthquake: ["Earthquake", "Gempa", "Gempa bumi"],
  riot: ["Riot", "Huru-hara", "Kerusuhan", "SRCC"],
  terrorism: ["Terrorism", "Terorisme"],
  third_party: ["Third party", "Third-party liability", "Pihak ketiga", "TJH", "TPL"],
  personal_accident: ["Personal accident", "Kecelakaan diri", "PA"],
});

/** Reads a day-first or year-first date as `YYYY-MM-DD`. The caller checks that the date exists. */
export function parseDate(text: string): string | undefined {
  const dateText = text.replace(TIME_SUFFIX, "");
  const { day, month, year } = (DAY_FIRST_DATE.exec(dateText) ?? YEAR_FIRST_DATE.exec(dateText))?.groups ?? {};
  if (!day || !month || !year) return undefined;
  const monthNumber = Number(month) || MONTH_NAMES.findIndex((names) => names.includes(month.toLowerCase())) + 1;
  return [year.padStart(4, "20"), String(monthNumber).padStart(2, "0"), day.padStart(2, "0")].join("-");
}

/** True for a date such as `12/31/2027`, which is valid only with the month first. */
export function isMonthFirstDate(text: string): boolean {
  return MONTH_FIRST_DATE.test(text);
}

/** Reads `150.000.000`, `150,000,000.00`, `Rp 150.000.000,-` and plain digits. */
export function parseAmount(text: string): number | undefined {
  const { whole, separator, decimalMark, fraction = "0" } = AMOUNT.exec(text.replace(CURRENCY_MARK, ""))?.groups ?? {};
  // `150.000.00` has lost a digit. It is not an amount with decimals.
  if (decimalMark && decimalMark === separator) return undefined;
  return whole ? Number(`${whole.replace(/\D/g, "")}.${fraction}`) : undefined;
}

export function parseExtensions(text: string): PolicyExtension[] | undefined {
  if (NO_EXTENSIONS.test(text)) return [];
  const extensions = text
    .split(/[,;|+/&]/)
    .filter((label) => label.trim())
    .map(parseExtension);
  return extensions.every((extension) => extension !== undefined) ? extensions : undefined;
}
