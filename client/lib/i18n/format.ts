import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { enUS } from "date-fns/locale/en-US";
import { id } from "date-fns/locale/id";
import { parseISO } from "date-fns/parseISO";
import type { Language } from "./index";

export const UTC_OFFSET_HOURS = { WIB: 7, WITA: 8, WIT: 9 } as const;
export type TimeZone = keyof typeof UTC_OFFSET_HOURS;

const MS_PER_HOUR = 3_600_000;
const DATE_PATTERNS = {
  full: "d MMM yyyy",
  short: "d MMM",
  weekday: "EEE, d MMM",
  month: "MMMM yyyy",
  shortMonth: "MMM",
} as const;

const MOBILE_NUMBER_PATTERN = /^\+62(8\d{2})(\d{3,4})(\d{3,5})$/;
// The largest cities have a two-digit area code, and the others have three digits.
const LANDLINE_NUMBER_PATTERN = /^\+62(2[124]|31|61|(?!2[124]|31|61)[2-79]\d{2})(\d{2,4})(\d{4})$/;

type DateStyle = keyof typeof DATE_PATTERNS;
/** A `Date`, an ISO instant, or a `YYYY-MM-DD` calendar date. */
type DateInput = Date | string;

/** With a `zone`, an instant is shown in that zone and with its name. Otherwise it is in the phone's zone. */
export interface Formatter {
  formatNumber(value: number, maxFractionDigits?: number, minFractionDigits?: number): string;
  formatMoney(amount: number, currency?: string): string;
  formatDate(date: DateInput, style?: DateStyle, zone?: TimeZone): string;
  formatTime(instant: DateInput, zone?: TimeZone): string;
  formatDateTime(instant: DateInput, style?: DateStyle, zone?: TimeZone): string;
  /** Such as "2 minutes ago". */
  formatAge(instant: DateInput, now: Date): string;
}

/** Returns a `Date` whose local fields show `input` in `zone`. */
function convertToDisplayDate(input: DateInput, zone?: TimeZone): Date {
  const date = typeof input === "string" ? parseISO(input) : input;
  if (!zone) return date;
  return parseISO(new Date(date.getTime() + UTC_OFFSET_HOURS[zone] * MS_PER_HOUR).toISOString().slice(0, -1));
}

/** Builds `YYYY-MM-DD` from local fields. `toISOString` would shift the day. */
export function getLocalDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

/** Writes an Indonesian E.164 number in national format. Any other `phone` is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(MOBILE_NUMBER_PATTERN, "0$1-$2-$3").replace(LANDLINE_NUMBER_PATTERN, "0$1 $2 $3");
}

export function createFormatter(language: Language): Formatter {
  const locale = language === "id" ? id : enUS;
  // Creating a NumberFormat is slow on Hermes.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  const formatNumber: Formatter["formatNumber"] = (value, maximumFractionDigits = 0, minimumFractionDigits = 0) => {
    const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
    const numberFormat =
      numberFormats.get(key) ?? new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits });
    numberFormats.set(key, numberFormat);
    return numberFormat.format(value);
  };
  const formatDate: Formatter["formatDate"] = (date, style = "full", zone) =>
    format(convertToDisplayDate(date, zone), DATE_PATTERNS[style], { locale });
  const formatTime: Formatter["formatTime"] = (instant, zone) =>
    format(convertToDisplayDate(instant, zone), language === "id" ? "HH.mm" : "HH:mm") + (zone ? ` ${zone}` : "");

  return {
    formatNumber,
    formatDate,
    formatTime,
    formatMoney: (amount, currency = "IDR") =>
      (currency === "IDR" ? "Rp" : `${currency} `) + formatNumber(amount, 2, Number.isInteger(amount) ? 0 : 2),
    formatDateTime: (instant, style = "short", zone) =>
      `${formatDate(instant, style, zone)} · ${formatTime(instant, zone)}`,
    formatAge: (instant, now) =>
      formatDistanceStrict(Math.min(convertToDisplayDate(instant).getTime(), now.getTime() - 1000), now, {
        locale,
        addSuffix: true,
        roundingMethod: "floor",
      }),
  };
}
